import { centsOf, formatMoney, type PayoutDetail } from '@ticket-inventory/core';
import { eq } from 'drizzle-orm';
import type { Unit } from '../platform/context';
import { orders, payouts } from '../platform/database/schema';
import { conflict } from '../platform/http/refusals';
import { balanceOf, nothingDue } from './balance';
import { assignOrders, lockOrders } from './payout-orders';
import { lockPayout, readPayout } from './read-payouts';

export async function reconcilePayout({ tx }: Unit, accountId: string, id: string): Promise<PayoutDetail> {
  await lockPayout(tx, accountId, id);
  const current = await readPayout(tx, accountId, id);
  const obstacle = reconcilingObstacle(current);
  if (obstacle) throw conflict('wrong_state', obstacle, { current });
  await tx.update(payouts).set({ state: 'reconciled' }).where(eq(payouts.id, id));
  return { ...current, state: 'reconciled' };
}

function reconcilingObstacle({ state, difference }: PayoutDetail): string | null {
  if (centsOf(difference) === 0) {
    return state === 'discrepancy' ? 'This payout is flagged. Match its orders again to clear the flag.' : null;
  }
  return state === 'unmatched'
    ? 'Match this payout to its orders before you reconcile it.'
    : `This payout differs from its orders by ${formatMoney(difference)}, so it cannot be reconciled.`;
}

/** Without a note, the one it has stays. */
export async function flagPayout({ tx }: Unit, accountId: string, id: string, note?: string): Promise<PayoutDetail> {
  const payout = await lockPayout(tx, accountId, id);
  await tx
    .update(payouts)
    .set({ state: 'discrepancy', note: (note ?? payout.note) || null })
    .where(eq(payouts.id, id));
  return readPayout(tx, accountId, id);
}

/**
 * For after a matched order was saved as cancelled or rejected, or with another expected payout. An order for which
 * nothing is due leaves the payout, and a payout that no longer adds up is a discrepancy even if it was reconciled.
 */
export async function rebalancePayout(unit: Unit, payoutId: string): Promise<void> {
  const { tx } = unit;
  const [payout] = await tx.select().from(payouts).where(eq(payouts.id, payoutId)).for('no key update');
  if (!payout) return;
  const covered = await lockOrders(tx, eq(orders.payoutId, payoutId));
  const lapsed = covered.filter(nothingDue);
  await assignOrders(tx, lapsed, null);
  const { difference } = balanceOf(
    payout.amount,
    covered.filter((order) => !nothingDue(order)),
  );
  const balanced = payout.state === 'reconciled' ? 'reconciled' : 'matched';
  const remarks = lapsed.map((order) => `Order ${order.externalOrderId} ${nothingDue(order)} after it was paid.`);
  await tx
    .update(payouts)
    .set({
      state: difference === 0 ? balanced : 'discrepancy',
      note: [payout.note, ...remarks].filter(Boolean).join(' ') || null,
    })
    .where(eq(payouts.id, payoutId));
  unit.afterCommit(() => unit.context.hints.send(payout.accountId, ['payouts']));
}
