import { isDeepStrictEqual } from 'node:util';
import type { OrderReport } from '../marketplaces';
import { nothingDue, rebalancePayout } from '../payouts';
import type { Unit } from '../platform/context';
import type { OrderRow } from '../platform/database/schema';
import { withReportedDetails, withReportedTickets } from './amendments';
import { giveBack, lockListingOf } from './give-back';
import { marketplaceOf, noted, nothingToSend } from './moves';
import { announce } from './notices';
import { refuseDelivery } from './send-outcomes';
import { lockOrder, saveOrders } from './store';
import type { StockedListing } from '../stock';

/** Applies what a marketplace now says of an order that we have. A repeat changes nothing. */
export async function updateOrder(unit: Unit, known: OrderRow, report: OrderReport): Promise<OrderRow> {
  const listing = await lockListingOf(unit, known);
  const before = await lockOrder(unit.tx, known.accountId, known.id);
  const ended = before.state === 'cancelled' || (before.state === 'rejected' && !before.decision);
  if (ended) return before;
  const after = await (report.status === 'cancelled'
    ? cancel(unit, listing, before)
    : amend(unit, listing, before, report));
  if (isDeepStrictEqual(before, after)) return before;
  await saveOrders(unit.tx, [after]);
  // Any other change leaves the payout as the owner marked it.
  if (after.payoutId && (after.payoutExpected !== before.payoutExpected || nothingDue(after)))
    await rebalancePayout(unit, after.payoutId);
  return after;
}

async function cancel(unit: Unit, listing: StockedListing, order: OrderRow): Promise<OrderRow> {
  // That is how a marketplace reports our own rejection.
  if (order.state === 'rejected') return giveBack(unit, listing, order);
  await announce(unit, order, 'new_order', 'Order cancelled: do not deliver');
  const entry = { by: marketplaceOf(order), action: 'cancelled' } as const;
  return giveBack(unit, listing, noted({ ...order, state: 'cancelled' }, unit.now, entry));
}

async function amend(unit: Unit, listing: StockedListing, before: OrderRow, report: OrderReport): Promise<OrderRow> {
  const order = await withReportedDetails(unit, await withReportedTickets(unit, listing, before, report), report);
  const by = marketplaceOf(order);
  if (report.status === 'completed' && order.state !== 'completed') {
    const deliveryStatus = order.deliveryStatus === 'recorded' ? 'recorded' : order.deliveryStatus && 'confirmed';
    const done = { state: 'completed', started: true, claim: null, deliveryStatus, deliveryMessage: null } as const;
    return noted(nothingToSend({ ...order, ...done }), unit.now, { by, action: 'completed' });
  }
  if (report.lateRefusal && order.state === 'fulfilled' && order.deliveryStatus === 'confirmed') {
    return refuseDelivery(unit, order, report.lateRefusal);
  }
  if (report.status === 'accepted' && order.state === 'new' && !order.oversold) {
    return noted({ ...order, state: 'accepted', acceptance: 'confirmed' }, unit.now, { by, action: 'accepted' });
  }
  return order;
}
