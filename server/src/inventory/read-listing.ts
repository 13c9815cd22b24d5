import { type ListingDetail, moneyText, seatsOf } from '@ticket-inventory/core';
import { and, desc, eq } from 'drizzle-orm';
import type { Db } from '../platform/database/database';
import { events, listings, priceChanges } from '../platform/database/schema';
import { found } from '../platform/http/refusals';
import { listingView, offersOf, offerView } from './listing-views';

const PRICE_CHANGES_SHOWN = 200;

export async function readListing(db: Db, accountId: string, id: string): Promise<ListingDetail> {
  const [row] = await db
    .select({ listing: listings, event: events })
    .from(listings)
    .innerJoin(events, eq(events.id, listings.eventId))
    .where(and(eq(listings.id, id), eq(listings.accountId, accountId)));
  const { listing, event } = found(row, 'listing');
  const offers = await offersOf(db, [id]);
  const changes = await db
    .select()
    .from(priceChanges)
    .where(eq(priceChanges.listingId, id))
    .orderBy(desc(priceChanges.at), desc(priceChanges.id))
    .limit(PRICE_CHANGES_SHOWN);
  return {
    ...listingView({ ...listing, event }, offers),
    freeSeats: seatsOf(listing.freeRuns),
    marketplaces: offers.map((offer) => offerView(listing, offer)),
    priceChanges: changes.reverse().map((change) => ({
      ...change,
      oldPrice: moneyText(change.oldPrice),
      newPrice: moneyText(change.newPrice),
      at: change.at.toISOString(),
    })),
  };
}
