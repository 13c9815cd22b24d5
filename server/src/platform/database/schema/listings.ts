import type { ListingState, Marketplace, SeatRun, Split, TicketType } from '@ticket-inventory/core';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { accounts } from './accounts';
import { CASCADE, instant, money, SET_NULL } from './columns';
import { pricingRules } from './pricing-rules';

export const events = pgTable(
  'events',
  {
    id: uuid().primaryKey(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, CASCADE),
    name: text().notNull(),
    venue: text().notNull(),
    venueCity: text(),
    venueTimeZone: text().notNull(),
    startsAt: instant().notNull(),
    externalIds: jsonb().$type<Partial<Record<Marketplace, string>>>().notNull().default({}),
  },
  (table) => [
    index().on(table.accountId, table.startsAt, table.id),
    index('events_search_index').using('gin', sql`(${table.name} || ' ' || ${table.venue}) gin_trgm_ops`),
  ],
);

export const listings = pgTable(
  'listings',
  {
    id: uuid().primaryKey(),
    accountId: uuid().notNull(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, CASCADE),
    /** The event's start, repeated here so that one index orders the inventory. */
    eventStartsAt: instant().notNull(),
    section: text().notNull(),
    row: text().notNull(),
    priceLevel: text(),
    seatFrom: integer(),
    seatTo: integer(),
    quantityTotal: integer().notNull(),
    /** This and `freeRuns` sum up the free ticket rows, and change with them under the listing's lock. */
    quantityAvailable: integer().notNull(),
    freeRuns: jsonb().$type<SeatRun[]>().notNull(),
    split: text().$type<Split>().notNull(),
    ticketType: text().$type<TicketType>().notNull(),
    costEach: money().notNull(),
    price: money().notNull(),
    floor: money().notNull(),
    ceiling: money(),
    notes: text(),
    pricingRuleId: uuid().references(() => pricingRules.id, SET_NULL),
    paused: boolean().notNull(),
    deleted: boolean().notNull(),
    state: text().$type<ListingState>().notNull(),
    targets: jsonb().$type<Marketplace[]>().notNull(),
    version: integer().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.accountId, table.eventStartsAt, table.id),
    index().on(table.accountId, table.state, table.eventStartsAt, table.id),
    index('listings_section_index').on(table.accountId, sql`lower(${table.section})`, table.eventStartsAt, table.id),
    index().on(table.eventId),
    index().on(table.pricingRuleId, table.id),
    check('listings_available', sql`${table.quantityAvailable} between 0 and ${table.quantityTotal}`),
  ],
);

export const priceChanges = pgTable(
  'price_changes',
  {
    id: uuid().primaryKey(),
    listingId: uuid()
      .notNull()
      .references(() => listings.id, CASCADE),
    oldPrice: money().notNull(),
    newPrice: money().notNull(),
    reason: text().notNull(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.listingId, table.at)],
);

export type EventRow = typeof events.$inferSelect;
export type ListingRow = typeof listings.$inferSelect;
