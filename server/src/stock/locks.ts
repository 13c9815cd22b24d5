import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../platform/database/database';
import { packedRow } from '../platform/database/packed';
import { anyId, prepared } from '../platform/database/prepared';
import { type EventRow, events, type ListingRow, listings } from '../platform/database/schema';

// A listing's row is the lock on its tickets. Take it before any of its orders, and several only in order of id.

export interface StockedListing extends ListingRow {
  event: EventRow;
}

const selectOne = prepared((db) =>
  db
    .select({ listing: packedRow(listings), event: packedRow(events) })
    .from(listings)
    .innerJoin(events, eq(events.id, listings.eventId))
    .where(and(eq(listings.id, sql.placeholder('id')), eq(listings.accountId, sql.placeholder('accountId'))))
    .for('no key update', { of: listings }),
);

/** Finds a deleted listing too. */
export async function lockListing(tx: Db, accountId: string, id: string): Promise<StockedListing | undefined> {
  const [row] = await selectOne(tx, { accountId, id });
  return row && { ...row.listing, event: row.event };
}

const LOCK_MANY = `select from listings where id = ${anyId('$1')} order by id for no key update`;

export async function lockListings(tx: Db, ids: readonly string[]): Promise<void> {
  await tx.run(LOCK_MANY, [ids]);
}
