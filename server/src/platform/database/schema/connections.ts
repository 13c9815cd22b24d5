import type { ConnectionStatus, Marketplace } from '@ticket-inventory/core';
import { boolean, pgTable, primaryKey, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';
import { accounts } from './accounts';
import { CASCADE, instant } from './columns';

export const connections = pgTable(
  'connections',
  {
    id: uuid().primaryKey(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, CASCADE),
    marketplace: text().$type<Marketplace>().notNull(),
    status: text().$type<ConnectionStatus>().notNull(),
    simulated: boolean().notNull(),
    sealedCredentials: text(),
    /** Someone is trading the single-use refresh token for the next. It runs on the database's clock. */
    refreshingUntil: timestamp({ withTimezone: true }),
    lastSyncAt: instant(),
    lastError: text(),
    /** Set while pushes fail, so that an outage is announced once. */
    failingSince: instant(),
    orderCursor: text(),
    payoutCursor: text(),
    /** Null for a marketplace that is not polled. */
    pollOrdersAt: instant(),
    pollPayoutsAt: instant(),
    /** Whoever holds the lease is the only one calling the marketplace. It runs on the database's clock. */
    leaseId: uuid(),
    leaseUntil: timestamp({ withTimezone: true }),
    /** A request is waiting for the lease, so workers leave it alone until then. */
    reservedUntil: timestamp({ withTimezone: true }),
  },
  (table) => [unique().on(table.accountId, table.marketplace)],
);

/** What the seller has been told about records that could not be taken in, so that each is said once. */
export const connectionWarnings = pgTable(
  'connection_warnings',
  {
    connectionId: uuid()
      .notNull()
      .references(() => connections.id, CASCADE),
    message: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.connectionId, table.message] })],
);

export type ConnectionRow = typeof connections.$inferSelect;
