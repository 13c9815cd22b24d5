import type { Barcode, BarcodeStatus } from '@ticket-inventory/core';
import { sql } from 'drizzle-orm';
import { bigint, index, integer, jsonb, pgTable, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { CASCADE, SET_NULL } from './columns';
import { listings } from './listings';
import { orders } from './orders';

/** One row a ticket, with room for one order: a seat cannot be held twice. */
export const tickets = pgTable(
  'tickets',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    listingId: uuid()
      .notNull()
      .references(() => listings.id, CASCADE),
    eventId: uuid().notNull(),
    /** The section and row as `placeKey` gives them. */
    sectionKey: text().notNull(),
    rowKey: text().notNull(),
    /** Null for general admission. */
    seat: integer(),
    orderId: uuid().references(() => orders.id, SET_NULL),
  },
  (table) => [
    uniqueIndex('tickets_one_listing_a_seat')
      .on(table.eventId, table.sectionKey, table.rowKey, table.seat)
      .where(sql`${table.seat} is not null`),
    index().on(table.listingId, table.orderId, table.seat),
    index()
      .on(table.orderId)
      .where(sql`${table.orderId} is not null`),
  ],
);

export const barcodes = pgTable(
  'barcodes',
  {
    id: uuid().primaryKey(),
    accountId: uuid().notNull(),
    listingId: uuid()
      .notNull()
      .references(() => listings.id, CASCADE),
    seat: integer(),
    sealedCode: text().notNull(),
    /** The keyed hash of the code's `barcodeIdentity`. */
    codeHash: text().notNull(),
    codeEnding: text().notNull(),
    format: text().notNull(),
    status: text().$type<BarcodeStatus>().notNull(),
    /** The order that it was delivered to. */
    orderId: uuid().references(() => orders.id, SET_NULL),
    reveals: jsonb().$type<Barcode['reveals']>().notNull().default([]),
  },
  (table) => [
    unique('barcodes_unique_code').on(table.accountId, table.codeHash),
    uniqueIndex('barcodes_one_a_seat')
      .on(table.listingId, table.seat)
      .where(sql`${table.status} <> 'retired'`),
    index().on(table.listingId),
    index()
      .on(table.orderId)
      .where(sql`${table.orderId} is not null`),
  ],
);

export type BarcodeRow = typeof barcodes.$inferSelect;
