import type { Cents, Marketplace } from '@ticket-inventory/core';
import { and, eq, gte, lt, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../platform/database/database';
import { events, IS_SALE, listings, orders } from '../platform/database/schema';
import type { Period } from './period';

/** What one event sold on one marketplace. */
export interface Sales {
  marketplace: Marketplace;
  eventId: string;
  eventName: string;
  revenue: Cents;
  cost: Cents;
  ticketsSold: number;
  /** The seconds from listing to order, added up over every ticket. */
  ticketSeconds: number;
  simulated: boolean;
}

export function salesIn(db: Db, accountId: string, period: Period): Promise<Sales[]> {
  const secondsToSell = sql`greatest(date_part('epoch', ${orders.createdAt} - ${orders.listedAt}), 0)`;
  const eventName = db.select({ name: events.name }).from(events).where(eq(events.id, orders.eventId));
  return db
    .select({
      marketplace: orders.marketplace,
      eventId: orders.eventId,
      eventName: sql<string>`${eventName}`,
      revenue: sql`sum(${orders.payoutExpected})`.mapWith(orders.payoutExpected),
      cost: sql`sum(${orders.costEach} * ${orders.quantity})`.mapWith(orders.costEach),
      ticketsSold: sql`sum(${orders.quantity})`.mapWith(Number),
      ticketSeconds: sql`sum(${secondsToSell} * ${orders.quantity})`.mapWith(Number),
      simulated: sql<boolean>`bool_or(${orders.simulated})`,
    })
    .from(orders)
    .where(soldIn(accountId, period))
    .groupBy(orders.eventId, orders.marketplace);
}

function soldIn(accountId: string, { start, end }: Period): SQL | undefined {
  const { createdAt } = orders;
  return and(eq(orders.accountId, accountId), gte(createdAt, start), lt(createdAt, end), IS_SALE);
}

/** The tickets available now that could have sold in the period: listed by its end, for an event not over before it. */
export async function stillUnsold(db: Db, accountId: string, { start, end }: Period): Promise<number> {
  const [row] = await db
    .select({ tickets: sql`coalesce(sum(${listings.quantityAvailable}), 0)`.mapWith(Number) })
    .from(listings)
    .where(and(eq(listings.accountId, accountId), gte(listings.eventStartsAt, start), lt(listings.createdAt, end)));
  return row?.tickets ?? 0;
}
