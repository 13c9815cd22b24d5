import { MARKETPLACE_NAMES, type PayoutDetail } from '@ticket-inventory/core';
import { and, eq, inArray, notInArray } from 'drizzle-orm';
import type { Unit } from '../platform/context';
import { orders, payouts } from '../platform/database/schema';
import { conflict, invalid, notFound } from '../platform/http/refusals';
import { nothingDue, stateOnMatching } from './balance';
import { assignOrders, lockOrders } from './payout-orders';
import { lockPayout, readPayout } from './read-payouts';

/** The orders given replace those that the payout covered. */
export async function matchPayout(
  { tx }: Unit,
  accountId: string,
  id: string,
  orderIds: string[],
): Promise<PayoutDetail> {
  const payout = await lockPayout(tx, accountId, id);
  if (payout.state === 'reconciled') {
    throw conflict('wrong_state', 'This payout is reconciled. Flag it first to change its orders.');
  }
  const chosen = await lockOrders(tx, and(eq(orders.accountId, accountId), inArray(orders.id, orderIds)));
  if (chosen.length < new Set(orderIds).size) throw notFound('order');
  for (const order of chosen) {
    const named = `Order ${order.externalOrderId}`;
    if (order.connectionId !== payout.connectionId) {
      throw invalid({
        orderIds: `${named} was not sold on ${MARKETPLACE_NAMES[payout.marketplace]}, which sent this payout.`,
      });
    }
    const cause = nothingDue(order);
    if (cause) throw invalid({ orderIds: `${named} ${cause}, so no payout is due for it.` });
    if (order.payoutId !== null && order.payoutId !== id) {
      throw conflict('conflict', `${named} is already in another payout. Take it out of that one first.`);
    }
  }
  await tx
    .update(orders)
    .set({ payoutId: null })
    .where(and(eq(orders.payoutId, id), notInArray(orders.id, orderIds)));
  await assignOrders(tx, chosen, id);
  await tx
    .update(payouts)
    .set({ state: stateOnMatching(payout.amount, chosen) })
    .where(eq(payouts.id, id));
  return readPayout(tx, accountId, id);
}
