import type { PricingZone, Strategy } from '@ticket-inventory/core';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { accounts } from './accounts';
import { CASCADE, instant, money } from './columns';

export const pricingRules = pgTable(
  'pricing_rules',
  {
    id: uuid().primaryKey(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, CASCADE),
    name: text().notNull(),
    strategy: text().$type<Strategy>().notNull(),
    step: money().notNull(),
    zone: text().$type<PricingZone>().notNull(),
    intervalMin: integer().notNull(),
    active: boolean().notNull(),
    lastRunAt: instant(),
    nextRunAt: instant().notNull(),
  },
  (table) => [index().on(table.accountId), index().on(table.nextRunAt)],
);

export type PricingRuleRow = typeof pricingRules.$inferSelect;
