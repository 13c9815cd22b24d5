import { type ListingDetail, moneyText, seatsOf } from '@ticket-inventory/core';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Db } from '../platform/database/database';
import { packedList, packedRow } from '../platform/database/packed';
import { prepared } from '../platform/database/prepared';
import { connections, events, listings, offers, priceChanges } from '../platform/database/schema';
import { found } from '../platform/http/refusals';
import { CONNECTED_OFFERS, listingView, offerView } from './listing-views';

const LATEST_CHANGES = sql`
  from ${priceChanges} where ${priceChanges.listingId} = ${listings.id}
  order by ${priceChanges.at} desc, ${priceChanges.id} desc limit 200`;

const selectListing = prepared((db) =>
  db
    .select({
      listing: packedRow(listings),
      event: packedRow(events),
      itsOffers: packedList({ ...getTableColumns(offers), simulated: connections.simulated }, CONNECTED_OFFERS),
      changes: packedList(getTableColumns(priceChanges), LATEST_CHANGES),
    })
    .from(listings)
    .innerJoin(events, eq(events.id, listings.eventId))
    .where(and(eq(listings.id, sql.placeholder('id')), eq(listings.accountId, sql.placeholder('accountId')))),
);

export async function readListing(db: Db, accountId: string, id: string): Promise<ListingDetail> {
  const [row] = await selectListing(db, { accountId, id });
  const { listing, event, itsOffers, changes } = found(row, 'listing');
  return {
    ...listingView({ ...listing, event }, itsOffers),
    freeSeats: seatsOf(listing.freeRuns),
    marketplaces: itsOffers.map((offer) => offerView(listing, offer)),
    priceChanges: changes.reverse().map((change) => ({
      ...change,
      oldPrice: moneyText(change.oldPrice),
      newPrice: moneyText(change.newPrice),
      at: change.at.toISOString(),
    })),
  };
}
