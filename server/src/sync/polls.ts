import { id as uuid } from '@ticket-inventory/core';
import { addSeconds } from 'date-fns';
import { and, eq } from 'drizzle-orm';
import type { MarketplaceFailure, OfferRef, OrderReport, Polled } from '../marketplaces';
import { findReported, takeNewOrder, updateOrder } from '../orders';
import { takePayout } from '../payouts';
import type { Unit } from '../platform/context';
import { type ConnectionRow, connections, offers } from '../platform/database/schema';
import { lockListing } from '../stock';
import { attempt, type Lane } from './lane';

const ORDERS = {
  cursor: 'orderCursor',
  dueAt: 'pollOrdersAt',
  everySeconds: 10,
  topics: ['orders', 'listings', 'barcodes', 'payouts'],
} as const;
const PAYOUTS = {
  cursor: 'payoutCursor',
  dueAt: 'pollPayoutsAt',
  everySeconds: 300,
  topics: ['payouts', 'orders'],
} as const;

export function pollOrders(lane: Lane): Promise<MarketplaceFailure | undefined> {
  return poll(lane, ORDERS, lane.adapter.pollOrders?.bind(lane.adapter), takeReport);
}

export function pollPayouts(lane: Lane): Promise<MarketplaceFailure | undefined> {
  return poll(lane, PAYOUTS, lane.adapter.pollPayouts?.bind(lane.adapter), takePayout);
}

/** Reads every page. The cursor moves only after a page's reports are stored, and taking one twice is harmless. */
async function poll<Report>(
  lane: Lane,
  feed: typeof ORDERS | typeof PAYOUTS,
  readPage: ((cursor: string | null) => Promise<Polled<Report>>) | undefined,
  take: (unit: Unit, connection: ConnectionRow, report: Report) => Promise<unknown>,
): Promise<MarketplaceFailure | undefined> {
  const { context, connection } = lane;
  const store = (change: Partial<ConnectionRow>) =>
    context.db.update(connections).set(change).where(eq(connections.id, connection.id));
  if (!readPage) return void (connection[feed.dueAt] && (await store({ [feed.dueAt]: null })));
  await store({ [feed.dueAt]: addSeconds(context.now(), feed.everySeconds) });
  return attempt(lane, async () => {
    for (let more = true; more;) {
      const page = await readPage(connection[feed.cursor]);
      for (const report of page.reports) await context.transact((unit) => take(unit, connection, report));
      if (page.reports.length > 0) context.hints.send(connection.accountId, feed.topics);
      await store({ [feed.cursor]: page.cursor });
      connection[feed.cursor] = page.cursor;
      more = page.more;
    }
  });
}

async function takeReport(unit: Unit, connection: ConnectionRow, report: OrderReport): Promise<void> {
  const known = await findReported(unit.tx, connection.id, report.externalOrderId);
  if (known) return void (await updateOrder(unit, known, report));
  const listingId = await ourListing(unit, connection, report.listing);
  const listing = listingId && (await lockListing(unit.tx, connection.accountId, listingId));
  if (listing) await takeNewOrder(unit, connection, listing, report);
}

/** A sale of a listing that was made elsewhere matches no offer, and is left alone. */
async function ourListing(
  { tx }: Unit,
  connection: ConnectionRow,
  { listingId, number, externalId }: Partial<OfferRef>,
): Promise<string | undefined> {
  const match =
    (listingId && uuid.safeParse(listingId).success && eq(offers.listingId, listingId)) ||
    (number && Number.isSafeInteger(number) && eq(offers.number, number)) ||
    (externalId && eq(offers.externalId, externalId));
  if (!match) return undefined;
  const [offer] = await tx
    .select({ listingId: offers.listingId })
    .from(offers)
    .where(and(eq(offers.connectionId, connection.id), match));
  return offer?.listingId;
}
