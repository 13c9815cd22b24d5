import { isDeepStrictEqual } from 'node:util';
import { formatSeats, recipientOf } from '@ticket-inventory/core';
import { eq } from 'drizzle-orm';
import type { OrderReport } from '../marketplaces';
import type { Unit } from '../platform/context';
import { listings, type OrderRow } from '../platform/database/schema';
import { freeTickets, holdTickets, requestPushes, type StockedListing } from '../stock';
import { allocate, namedSeats } from './allocation';
import { lockListingOf } from './give-back';
import { marketplaceOf, noted, nothingToSend } from './moves';
import { announce } from './notices';
import { indexOrder } from './store';

/** Gives an open order other tickets, if the marketplace has changed its quantity or seats. */
export async function withReportedTickets(
  unit: Unit,
  listing: StockedListing,
  order: OrderRow,
  report: OrderReport,
): Promise<OrderRow> {
  const named = namedSeats(listing, report);
  const same = report.quantity === order.quantity && (named.length === 0 || isDeepStrictEqual(named, order.seats));
  if (same || (order.state !== 'new' && order.state !== 'accepted')) return order;
  // The seats that it gives up may already have been sent, so they must not go back on sale unseen.
  if (order.started) await unit.tx.update(listings).set({ paused: true }).where(eq(listings.id, listing.id));
  await freeTickets(unit, listing, order.id);
  const restocked = await lockListingOf(unit, order);
  const held = allocate(restocked, report);
  if (!held.oversold) await holdTickets(unit.tx, restocked, { id: order.id, ...held });
  await requestPushes(unit, 'cut', { accountId: order.accountId, listingIds: [listing.id] });
  const pause = order.started ? ' The listing is paused until you have checked its seats.' : '';
  const detail = `The tickets changed from ${ticketsOf(order)} to ${ticketsOf(held)}.${pause}`;
  return revised(unit, held.oversold ? unaccepted({ ...order, ...held }) : { ...order, ...held }, detail);
}

/** An oversold order can only be rejected, so an acceptance that has not gone out yet never does. */
function unaccepted(order: OrderRow): OrderRow {
  if (order.acceptance !== 'local') return { ...order, state: 'new' };
  return nothingToSend({ ...order, state: 'new', acceptance: 'none' });
}

/** Takes a new payout, deadline or recipient. What a report leaves out stays as we know it. */
export async function withReportedDetails(unit: Unit, before: OrderRow, report: OrderReport): Promise<OrderRow> {
  const moved = report.deadlineAt !== null && report.deadlineAt.getTime() !== before.deadlineAt.getTime();
  const order: OrderRow = {
    ...before,
    payoutExpected: report.payoutExpected,
    finishOnSite: report.finishOnSite?.includes(before.method) ?? before.finishOnSite,
    marketplaceLabel: report.marketplaceLabel ?? before.marketplaceLabel,
    ...(moved && { deadlineAt: report.deadlineAt ?? before.deadlineAt, deadlineEstimated: false, alertedHours: null }),
    buyer: {
      buyerDeliveryName: report.buyerDeliveryName || before.buyer.buyerDeliveryName,
      buyerTransferEmail: report.buyerTransferEmail ?? before.buyer.buyerTransferEmail,
      shipAddress: report.shipAddress ?? before.buyer.shipAddress,
    },
  };
  if (isDeepStrictEqual(order.buyer, before.buyer)) return order;
  await indexOrder(unit.tx, order);
  return revised(
    unit,
    order,
    `The recipient changed from ${recipientOf(before.buyer)} to ${recipientOf(order.buyer)}.`,
  );
}

async function revised(unit: Unit, order: OrderRow, detail: string): Promise<OrderRow> {
  await announce(unit, order, 'new_order', 'Order changed');
  const revision = order.revision + 1;
  return noted({ ...order, revision }, unit.now, { by: marketplaceOf(order), action: 'changed', detail, revision });
}

function ticketsOf({ quantity, seats }: Pick<OrderRow, 'quantity' | 'seats'>): string {
  return seats.length > 0 ? `seats ${formatSeats(seats)}` : `${quantity}`;
}
