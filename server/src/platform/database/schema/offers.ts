import type { Marketplace, OfferState, SeatRun } from '@ticket-inventory/core';
import { bigint, boolean, index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { CASCADE, instant, money } from './columns';
import { connections } from './connections';
import { listings } from './listings';

/** `cut` lowers or delists, `publish` sends everything and may raise the quantity, `price` sends the price alone. */
export type PushKind = 'cut' | 'publish' | 'price';

/** One listing on one marketplace: the API's MarketplaceListing. Only the connection's lease holder updates it. */
export const offers = pgTable(
  'offers',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** For marketplaces that want our id as an integer. */
    number: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    listingId: uuid()
      .notNull()
      .references(() => listings.id, CASCADE),
    connectionId: uuid()
      .notNull()
      .references(() => connections.id, CASCADE),
    marketplace: text().$type<Marketplace>().notNull(),
    externalId: text(),
    state: text().$type<OfferState>().notNull().default('pending'),
    /** On sale there as far as we know, which it can be while `state` is `error`. */
    listed: boolean().notNull().default(false),
    pushedPrice: money(),
    pushedQuantity: integer().notNull().default(0),
    pushedRun: jsonb().$type<SeatRun>(),
    /** The marketplace's message for each kind of push whose last try failed. */
    failures: jsonb().$type<Partial<Record<PushKind, string>>>().notNull().default({}),
  },
  (table) => [unique().on(table.listingId, table.connectionId), index().on(table.connectionId, table.number)],
);

/**
 * The pushes still owed. A change only ever inserts here and a worker deletes only the rows it read, so neither waits
 * for the other and no change is lost. A row carries no values: they are read when the push is sent.
 */
export const pushRequests = pgTable(
  'push_requests',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    offerId: uuid()
      .notNull()
      .references(() => offers.id, CASCADE),
    connectionId: uuid().notNull(),
    kind: text().$type<PushKind>().notNull(),
    attempts: integer().notNull().default(0),
    /** Null once the retries are used up. */
    dueAt: instant(),
  },
  (table) => [index().on(table.connectionId, table.kind, table.dueAt), index().on(table.offerId)],
);

export type OfferRow = typeof offers.$inferSelect;
