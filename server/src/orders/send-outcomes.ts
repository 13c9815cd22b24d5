import { and, eq } from 'drizzle-orm';
import { type MarketplaceFailure, nextTry } from '../marketplaces';
import { rebalancePayout } from '../payouts';
import type { Unit } from '../platform/context';
import { barcodes, type OrderRow } from '../platform/database/schema';
import { giveBack, lockListingOf } from './give-back';
import { marketplaceOf, noted } from './moves';
import { announce } from './notices';
import { lockOrders, saveOrders } from './store';

/** What came of sending an order's waiting decision and delivery. */
export interface SendOutcome {
  /** The order as it was when sent. */
  sent: OrderRow;
  accepted: boolean;
  failure?: MarketplaceFailure;
}

export async function recordOutcomes(unit: Unit, outcomes: readonly SendOutcome[]): Promise<void> {
  const rejections = outcomes.map(({ sent }) => sent).filter(({ state }) => state === 'rejected');
  for (const order of rejections.sort((a, b) => a.listingId.localeCompare(b.listingId)))
    await lockListingOf(unit, order);
  const byId = new Map(outcomes.map((outcome) => [outcome.sent.id, outcome]));
  const changed: OrderRow[] = [];
  for (const order of await lockOrders(unit.tx, [...byId.keys()])) {
    const outcome = byId.get(order.id);
    if (outcome) changed.push(await afterSend(unit, order, outcome));
  }
  await saveOrders(unit.tx, changed);
  for (const { state, decision, payoutId } of changed)
    if (payoutId && state === 'rejected' && !decision) await rebalancePayout(unit, payoutId);
}

async function afterSend(unit: Unit, stored: OrderRow, { sent, accepted, failure }: SendOutcome): Promise<OrderRow> {
  const order: OrderRow = { ...stored, ...(accepted && { acceptance: 'confirmed' }) };
  if (accepted && order.decision?.kind === 'accept') order.decision = null;
  // The order changed meanwhile, and what it now has to say is already waiting.
  if (order.sendSerial !== sent.sendSerial) return order;
  if (failure) return afterFailure(unit, order, sent, failure);
  if (order.state === 'rejected') return giveBack(unit, await lockListingOf(unit, order), order);
  const settled = { ...order, decision: null, sendAt: null };
  if (order.deliveryStatus !== 'sending') return settled;
  const confirmed = { deliveryStatus: 'confirmed', deliveryMessage: null, deliveryUnanswered: false } as const;
  return noted({ ...settled, ...confirmed }, unit.now, { by: marketplaceOf(order), action: 'confirmed' });
}

async function afterFailure(
  unit: Unit,
  order: OrderRow,
  sent: OrderRow,
  failure: MarketplaceFailure,
): Promise<OrderRow> {
  const { message } = failure;
  const delivering = order.deliveryStatus === 'sending';
  const retry = nextTry(failure, order.sendAttempts, unit.now);
  if (failure.kind !== 'refused' && retry.dueAt) {
    const decision = order.decision && { ...order.decision, message };
    return {
      ...order,
      decision,
      sendAt: retry.dueAt,
      sendAttempts: retry.attempts,
      ...(delivering && { deliveryMessage: message }),
    };
  }
  let failed: OrderRow = { ...order, sendAt: null };
  if (failure.kind === 'refused') failed.deliveryUnanswered = sent.deliveryUnanswered;
  if (order.decision) {
    failed.decision = { ...order.decision, status: 'failed', message };
    if (order.state === 'rejected') failed.state = order.acceptance === 'none' || order.oversold ? 'new' : 'accepted';
    failed = noted(failed, unit.now, { by: marketplaceOf(order), action: 'decision_failed', detail: message });
    if (!delivering) await announce(unit, order, 'sync_error', `Could not ${order.decision.kind} an order`);
  }
  return delivering ? refuseDelivery(unit, failed, message) : failed;
}

/** Puts the order back on top of the queue, with the marketplace's words and the seller's input. */
export async function refuseDelivery(unit: Unit, order: OrderRow, message: string): Promise<OrderRow> {
  const sentCodes = and(eq(barcodes.orderId, order.id), eq(barcodes.status, 'delivered'));
  await unit.tx.update(barcodes).set({ status: 'unused', orderId: null }).where(sentCodes);
  await announce(unit, order, 'sync_error', 'Delivery refused');
  const refused = { state: 'accepted', deliveryStatus: 'refused', deliveryMessage: message } as const;
  return noted({ ...order, ...refused }, unit.now, { by: marketplaceOf(order), action: 'refused', detail: message });
}
