import { type Cents, type Marketplace, SOLD_STATES } from '@ticket-inventory/core';
import { and, eq, gte, inArray, lt, sql } from 'drizzle-orm';
import type { Db } from '../platform/database/database';
import { events, listings, orders } from '../platform/database/schema';
import type { Period } from './period';

/** The sales on one marketplace or for one event: the other is null. */
export interface SalesGroup {
  marketplace: Marketplace | null;
  eventId: string | null;
  revenue: Cents;
  cost: Cents;
  ticketsSold: number;
  /** The seconds from listing to order, added up over every ticket. */
  ticketSeconds: number;
  simulated: boolean;
}

/** Both breakdowns from one pass over the period's orders, highest revenue first. */
export function salesGroups(db: Db, accountId: string, { start, end }: Period): Promise<SalesGroup[]> {
  const { marketplace, eventId, quantity, createdAt } = orders;
  const revenue = sql`sum(${orders.payoutExpected})`.mapWith(orders.payoutExpected);
  const secondsToSell = sql`greatest(date_part('epoch', ${createdAt} - ${orders.listedAt}), 0)`;
  return db
    .select({
      marketplace,
      eventId,
      revenue,
      cost: sql`sum(${orders.costEach} * ${quantity})`.mapWith(orders.costEach),
      ticketsSold: sql`sum(${quantity})`.mapWith(Number),
      ticketSeconds: sql`sum(${secondsToSell} * ${quantity})`.mapWith(Number),
      simulated: sql<boolean>`bool_or(${orders.simulated})`,
    })
    .from(orders)
    .where(
      and(
        eq(orders.accountId, accountId),
        gte(createdAt, start),
        lt(createdAt, end),
        inArray(orders.state, SOLD_STATES),
      ),
    )
    .groupBy(sql`grouping sets (${marketplace}, ${eventId})`)
    .orderBy(sql`${revenue} desc`, marketplace, eventId);
}

/** The tickets available now that could have sold in the period: listed by its end, for an event not over before it. */
export async function stillUnsold(db: Db, accountId: string, { start, end }: Period): Promise<number> {
  const [row] = await db
    .select({ tickets: sql`coalesce(sum(${listings.quantityAvailable}), 0)`.mapWith(Number) })
    .from(listings)
    .where(and(eq(listings.accountId, accountId), gte(listings.eventStartsAt, start), lt(listings.createdAt, end)));
  return row?.tickets ?? 0;
}

export async function eventNames(db: Db, ids: readonly string[]): Promise<Map<string, string>> {
  const rows = await db
    .select({ id: events.id, name: events.name })
    .from(events)
    .where(sql`${events.id} = any(${sql.param(ids)}::uuid[])`);
  return new Map(rows.map(({ id, name }) => [id, name]));
}
