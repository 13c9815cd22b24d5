import { eq, sql } from 'drizzle-orm';
import { packed, packedRow } from '../platform/database/packed';
import { prepared } from '../platform/database/prepared';
import { type ListingRow, listings, type OfferRow, offers, type PushKind } from '../platform/database/schema';
import type { Lane } from './lane';

const { eventId, section, row, split, ticketType, price } = listings;
const { deleted, paused, quantityAvailable, freeRuns, targets } = listings;
const LISTING = {
  eventId,
  section,
  row,
  split,
  ticketType,
  price,
  deleted,
  paused,
  quantityAvailable,
  freeRuns,
  targets,
};

export interface DueOffer {
  offer: OfferRow;
  listing: Pick<ListingRow, keyof typeof LISTING>;
  /** Read in the same snapshot as the values, so the values include every change that these ask for. */
  requests: { id: number; kind: PushKind; attempts: number }[];
}

const value = sql.placeholder;

const selectDue = prepared((db) =>
  db
    .select({
      offer: packedRow(offers),
      listing: packed(LISTING),
      requests: sql<DueOffer['requests']>`(
        select json_agg(json_build_object('id', owed.id, 'kind', owed.kind, 'attempts', owed.attempts))
        from push_requests owed where owed.offer_id = ${offers.id})`,
    })
    .from(offers)
    .innerJoin(listings, eq(listings.id, offers.listingId))
    .where(
      sql`${offers.id} = any(array(
        select offer_id from push_requests
        where connection_id = ${value('connectionId')} and kind = ${value('kind')} and due_at <= ${value('now')}
        order by due_at limit ${value('limit')}))`,
    ),
);

export function dueOffers({ context, connection, adapter }: Lane, kind: PushKind): Promise<DueOffer[]> {
  return selectDue(context.db, {
    connectionId: connection.id,
    kind,
    now: context.now().toISOString(),
    limit: adapter.concurrency,
  });
}
