import type { ConnectionStatus, Marketplace } from '@ticket-inventory/core';
import { boolean, pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';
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

export type ConnectionRow = typeof connections.$inferSelect;
