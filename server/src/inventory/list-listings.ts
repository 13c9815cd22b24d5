import { id, instantInput, type Listing, type Page, type Parsed } from '@ticket-inventory/core';
import { and, eq, gte, ne, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import * as z from 'zod';
import type { Db } from '../platform/database/database';
import { packedList, packedRow } from '../platform/database/packed';
import { events, listings, offers } from '../platform/database/schema';
import { readCursor, toPage } from '../platform/http/paging';
import { eventMatches } from './events';
import { CONNECTED_OFFERS, listingView } from './listing-views';
import { onVenueDays } from './venue-days';

const listingCursor = z.tuple([instantInput, id]);
const SHOWN = {
  listing: packedRow(listings),
  event: packedRow(events),
  itsOffers: packedList(
    { marketplace: offers.marketplace, state: offers.state, failures: offers.failures },
    CONNECTED_OFFERS,
  ),
};

export async function listListings(
  db: Db,
  accountId: string,
  { eventId, state, from, to, q, cursor, limit }: Parsed<'listListings', 'query'>,
): Promise<Page<Listing>> {
  const after = readCursor(cursor, listingCursor);
  const filters = and(
    eq(listings.accountId, accountId),
    state ? eq(listings.state, state) : ne(listings.state, 'deleted'),
    eventId ? eq(listings.eventId, eventId) : undefined,
    after && sql`(${listings.eventStartsAt}, ${listings.id}) > (${after[0].toISOString()}, ${after[1]})`,
    await onVenueDays(db, accountId, from, to),
  );
  const select = (match?: SQL, startsAt: PgColumn = listings.eventStartsAt): Promise<Listing[]> =>
    firstListings(db, and(filters, match, after && gte(startsAt, after[0])), startsAt, limit + 1);
  // Each way of matching has its own index, which one query with OR could not use.
  const rows = q
    ? inListOrder([
        ...(await select(and(eq(events.accountId, accountId), eventMatches(q)), events.startsAt)),
        ...(await select(sql`lower(${listings.section}) = lower(${q})`)),
      ])
    : await select();
  return toPage(rows, limit, sortKey, (listing) => listing);
}

/** Both tables hold the event's start. The one that `startsAt` names is the one whose index is walked. */
async function firstListings(db: Db, where: SQL | undefined, startsAt: PgColumn, count: number): Promise<Listing[]> {
  const rows = await db
    .select(SHOWN)
    .from(listings)
    .innerJoin(events, eq(events.id, listings.eventId))
    .where(where)
    .orderBy(startsAt, listings.id)
    .limit(count);
  return rows.map(({ listing, event, itsOffers }) => listingView({ ...listing, event }, itsOffers));
}

function sortKey(listing: Listing): string[] {
  return [listing.event.startsAt, listing.id];
}

function inListOrder(rows: readonly Listing[]): Listing[] {
  const distinct = new Map(rows.map((listing) => [sortKey(listing).join(), listing]));
  return [...distinct].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, listing]) => listing);
}
