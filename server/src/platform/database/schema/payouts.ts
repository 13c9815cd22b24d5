import type { Marketplace, PayoutState } from '@ticket-inventory/core';
import { boolean, date, index, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { CASCADE, money } from './columns';
import { connections } from './connections';

export const payouts = pgTable(
  'payouts',
  {
    id: uuid().primaryKey(),
    accountId: uuid().notNull(),
    connectionId: uuid()
      .notNull()
      .references(() => connections.id, CASCADE),
    marketplace: text().$type<Marketplace>().notNull(),
    simulated: boolean().notNull(),
    externalPayoutId: text().notNull(),
    amount: money().notNull(),
    receivedAt: date().notNull(),
    adjustments: jsonb().$type<{ description: string; amount: string }[]>().notNull(),
    state: text().$type<PayoutState>().notNull(),
    note: text(),
  },
  (table) => [
    unique().on(table.connectionId, table.externalPayoutId),
    index().on(table.accountId, table.receivedAt, table.id),
  ],
);

export type PayoutRow = typeof payouts.$inferSelect;
