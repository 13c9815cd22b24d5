import {
  type Airbill,
  type Buyer,
  type DeliveryProgress,
  type EventSummary,
  type HistoryEntry,
  type Marketplace,
  type Order,
  type OrderState,
  type RejectReason,
  SOLD_STATES,
  type TicketType,
} from '@ticket-inventory/core';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { bytes, CASCADE, instant, money, SET_NULL } from './columns';
import { connections } from './connections';
import { listings } from './listings';
import { payouts } from './payouts';

/** The order's own copy of what was sold. */
export interface SoldDetails {
  event: EventSummary;
  section: string;
  row: string;
}

/** What the seller entered to fulfil. It stays after a refusal. */
export interface DeliveryInput {
  sealedTransferRef?: string;
  barcodeIds?: string[];
  airbill?: Pick<Airbill, 'carrier' | 'tracking' | 'fileType' | 'shippedAt'>;
}

export interface StoredHistoryEntry extends Omit<HistoryEntry, 'detail'> {
  detail?: string;
  sealedDetail?: string;
  /** The revision that this change made. */
  revision?: number;
}

/** Spelt out, since a partial index serves only the queries whose text shows that they fit it. */
export const IS_SALE = sql.raw(`"orders"."state" in (${SOLD_STATES.map((state) => `'${state}'`).join(', ')})`);

export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey(),
    accountId: uuid().notNull(),
    connectionId: uuid()
      .notNull()
      .references(() => connections.id, CASCADE),
    listingId: uuid()
      .notNull()
      .references(() => listings.id, CASCADE),
    eventId: uuid().notNull(),
    marketplace: text().$type<Marketplace>().notNull(),
    simulated: boolean().notNull(),
    externalOrderId: text().notNull(),
    sold: jsonb().$type<SoldDetails>().notNull(),
    method: text().$type<TicketType>().notNull(),
    costEach: money().notNull(),
    listedAt: instant().notNull(),
    createdAt: instant().notNull(),

    quantity: integer().notNull(),
    seats: jsonb().$type<number[]>().notNull(),
    payoutExpected: money().notNull(),
    payoutId: uuid().references(() => payouts.id, SET_NULL),
    buyer: jsonb().$type<Buyer>().notNull(),
    revision: integer().notNull(),
    finishOnSite: boolean().notNull(),
    marketplaceLabel: boolean().notNull(),

    state: text().$type<OrderState>().notNull(),
    rejectReason: text().$type<RejectReason>(),
    oversold: boolean().notNull(),
    seatsHeldBack: boolean().notNull(),
    claim: jsonb().$type<Order['claim']>(),
    /** Someone claimed or fulfilled it at some point, so the tickets may have left. */
    started: boolean().notNull(),
    history: jsonb().$type<StoredHistoryEntry[]>().notNull(),

    deadlineAt: instant().notNull(),
    deadlineEstimated: boolean().notNull(),
    alertedHours: integer(),
    alertDueAt: instant(),
    /** The place in the queue of an order that awaits delivery; otherwise null. */
    queueAt: instant(),
    /** The tab of an order that is past accepting. */
    closedTab: text().generatedAlwaysAs(
      sql`case state when 'new' then null when 'accepted' then null when 'cancelled' then 'rejected' else state end`,
    ),

    /** How far the order's acceptance has got: nowhere, here only, or to the marketplace. */
    acceptance: text().$type<'none' | 'local' | 'confirmed'>().notNull(),
    decision: jsonb().$type<Order['decision']>(),
    deliveryInput: jsonb().$type<DeliveryInput>().notNull(),
    /** The keyed hash of the transfer reference or tracking number, to find one used twice. */
    referenceHash: text(),
    deliveryStatus: text().$type<DeliveryProgress>(),
    deliveryMessage: text(),
    /** A delivery went out and its answer was never stored, so it is read back before another is sent. */
    deliveryUnanswered: boolean().notNull(),
    /** The order is its own outbox: a decision or delivery waits here until the marketplace has answered. */
    sendAt: instant(),
    sendAttempts: integer().notNull(),
    /** Rises whenever what is to be sent changes, so that an answer to an older send is not taken for the newer. */
    sendSerial: integer().notNull(),
  },
  (table) => [
    unique().on(table.connectionId, table.externalOrderId),
    index().on(table.listingId),
    index().on(table.accountId, table.createdAt, table.id),
    index()
      .on(table.accountId, table.queueAt, table.id)
      .where(sql`${table.queueAt} is not null`),
    index()
      .on(table.accountId, table.state, table.queueAt, table.id)
      .where(sql`${table.queueAt} is not null`),
    index()
      .on(table.accountId, table.closedTab, table.createdAt, table.id)
      .where(sql`${table.closedTab} is not null`),
    index('orders_unpaid_index')
      .on(table.accountId, table.createdAt, table.id)
      .where(sql`${table.state} = 'completed' and ${table.payoutId} is null`),
    index().on(table.accountId, table.marketplace, table.createdAt, table.id),
    index('orders_payable_index')
      .on(table.connectionId, table.createdAt, table.id)
      .where(sql`${IS_SALE} and ${table.payoutId} is null`),
    // It holds all that analytics reads, so a year's report never visits the wide rows.
    index('orders_sales_index')
      .on(
        table.accountId,
        table.createdAt,
        table.eventId,
        table.marketplace,
        table.simulated,
        table.quantity,
        table.payoutExpected,
        table.costEach,
        table.listedAt,
      )
      .where(IS_SALE),
    index()
      .on(table.connectionId, table.sendAt)
      .where(sql`${table.sendAt} is not null`),
    index()
      .on(table.alertDueAt)
      .where(sql`${table.alertDueAt} is not null`),
    index()
      .on(table.referenceHash)
      .where(sql`${table.referenceHash} is not null`),
    index()
      .on(table.payoutId)
      .where(sql`${table.payoutId} is not null`),
  ],
);

/** Kept apart from the order so that its many updates do not rewrite the trigram index. */
export const orderSearch = pgTable(
  'order_search',
  {
    orderId: uuid()
      .primaryKey()
      .references(() => orders.id, CASCADE),
    accountId: uuid().notNull(),
    words: text().notNull(),
  },
  (table) => [index().using('gin', table.words.op('gin_trgm_ops'))],
);

export const airbillFiles = pgTable('airbill_files', {
  orderId: uuid()
    .primaryKey()
    .references(() => orders.id, CASCADE),
  content: bytes().notNull(),
});

export type OrderRow = Omit<typeof orders.$inferSelect, 'closedTab'>;
