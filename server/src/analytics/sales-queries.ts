import { type Cents, type Marketplace, SOLD_STATES } from '@ticket-inventory/core';
import { and, desc, eq, gte, inArray, lt, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../platform/database/database';
import { events, listings, orders } from '../platform/database/schema';
import type { Period } from './period';

export interface Sales {
  revenue: Cents;
  cost: Cents;
  ticketsSold: number;
}

interface MarketplaceSales extends Sales {
  marketplace: Marketplace;
  /** The seconds from listing to order, added up over every ticket. */
  ticketSeconds: number;
  simulated: boolean;
}

const SALES = {
  revenue: sql`sum(${orders.payoutExpected})`.mapWith(orders.payoutExpected),
  cost: sql`sum(${orders.costEach} * ${orders.quantity})`.mapWith(orders.costEach),
  ticketsSold: sql`sum(${orders.quantity})`.mapWith(Number),
};

export function salesByMarketplace(db: Db, accountId: string, period: Period): Promise<MarketplaceSales[]> {
  const secondsToSell = sql`greatest(date_part('epoch', ${orders.createdAt} - ${orders.listedAt}), 0)`;
  return db
    .select({
      ...SALES,
      marketplace: orders.marketplace,
      ticketSeconds: sql`sum(${secondsToSell} * ${orders.quantity})`.mapWith(Number),
      simulated: sql<boolean>`bool_or(${orders.simulated})`,
    })
    .from(orders)
    .where(soldIn(accountId, period))
    .groupBy(orders.marketplace)
    .orderBy(desc(SALES.revenue), orders.marketplace);
}

export function salesByEvent(
  db: Db,
  accountId: string,
  period: Period,
): Promise<(Sales & { eventId: string; name: string })[]> {
  const name = db.select({ name: events.name }).from(events).where(eq(events.id, orders.eventId));
  return db
    .select({ ...SALES, eventId: orders.eventId, name: sql<string>`${name}` })
    .from(orders)
    .where(soldIn(accountId, period))
    .groupBy(orders.eventId)
    .orderBy(desc(SALES.revenue), orders.eventId);
}

function soldIn(accountId: string, { start, end }: Period): SQL | undefined {
  const { createdAt, state } = orders;
  return and(eq(orders.accountId, accountId), gte(createdAt, start), lt(createdAt, end), inArray(state, SOLD_STATES));
}

/** The tickets available now that could have sold in the period: listed by its end, for an event not over before it. */
export async function stillUnsold(db: Db, accountId: string, { start, end }: Period): Promise<number> {
  const [row] = await db
    .select({ tickets: sql`coalesce(sum(${listings.quantityAvailable}), 0)`.mapWith(Number) })
    .from(listings)
    .where(and(eq(listings.accountId, accountId), gte(listings.eventStartsAt, start), lt(listings.createdAt, end)));
  return row?.tickets ?? 0;
}
