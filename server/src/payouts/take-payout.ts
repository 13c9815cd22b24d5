import { formatMoney, marketplaceLabel, moneyText, type Payout } from '@ticket-inventory/core';
import { and, eq, inArray } from 'drizzle-orm';
import type { PayoutReport } from '../marketplaces';
import { queueNotice } from '../notifications';
import type { Unit } from '../platform/context';
import type { Db } from '../platform/database/database';
import { type ConnectionRow, orders, type PayoutRow, payouts } from '../platform/database/schema';
import { found } from '../platform/http/refusals';
import { newId } from '../platform/ids';
import { nothingDue, stateOnMatching } from './balance';
import { assignOrders, lockOrders } from './payout-orders';
import { readPayout } from './read-payouts';

const REMARKS_SHOWN = 10;

/** Records a payout, matches it to the orders that it names, and tells the owner. A repeat changes nothing. */
export async function takePayout(unit: Unit, connection: ConnectionRow, report: PayoutReport): Promise<Payout> {
  const { tx } = unit;
  const { id: connectionId, accountId, marketplace, simulated } = connection;
  const { externalPayoutId, amount, receivedAt } = report;
  const adjustments = report.adjustments.map((entry) => ({ ...entry, amount: moneyText(entry.amount) }));
  const source = { accountId, connectionId, marketplace, simulated, externalPayoutId };
  const [added] = await tx
    .insert(payouts)
    .values({ id: newId(), ...source, amount, receivedAt, adjustments, state: 'unmatched' })
    .onConflictDoNothing()
    .returning();
  if (!added) {
    const [known] = await tx
      .select({ id: payouts.id })
      .from(payouts)
      .where(and(eq(payouts.connectionId, connectionId), eq(payouts.externalPayoutId, externalPayoutId)));
    return readPayout(tx, accountId, found(known, 'payout').id);
  }
  await matchNamedOrders(tx, added, [...new Set(report.externalOrderIds)]);
  const payout = await readPayout(tx, accountId, added.id);
  await queueNotice(unit, {
    accountId,
    title: `${formatMoney(amount)} from ${marketplaceLabel(marketplace, simulated)}`,
    body: standingOf(payout),
    data: { type: 'payout_received', payoutId: payout.id },
  });
  unit.afterCommit(() => unit.context.hints.send(accountId, ['payouts', 'orders']));
  return payout;
}

/** An order that cannot be matched is named in the note, since it is the likely cause of a difference. */
async function matchNamedOrders(tx: Db, { id, connectionId, amount }: PayoutRow, named: string[]): Promise<void> {
  const ours = await lockOrders(tx, and(eq(orders.connectionId, connectionId), inArray(orders.externalOrderId, named)));
  const obstacles = new Map(
    ours.map((order) => [order.externalOrderId, order.payoutId ? 'is already in another payout' : nothingDue(order)]),
  );
  const covered = ours.filter((order) => obstacles.get(order.externalOrderId) === null);
  const remarks = named
    .filter((number) => obstacles.get(number) !== null)
    .map((number) => `Order ${number} ${obstacles.get(number) ?? 'is not among your orders here'}.`);
  const unshown = remarks.splice(REMARKS_SHOWN).length;
  if (unshown > 0) remarks.push(`${unshown} more could not be matched either.`);
  await assignOrders(tx, covered, id);
  await tx
    .update(payouts)
    .set({ state: stateOnMatching(amount, covered), note: remarks.join(' ') || null })
    .where(eq(payouts.id, id));
}

function standingOf({ state, difference }: Payout): string {
  if (state === 'unmatched') return 'This payout is not matched to any order yet.';
  return state === 'matched'
    ? 'This payout matches its orders and is ready to reconcile.'
    : `This payout differs from its orders by ${formatMoney(difference)}.`;
}
