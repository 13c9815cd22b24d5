import { type Cents, moneyText, type PayableOrder } from '@ticket-inventory/core';
import { inArray, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../platform/database/database';
import { orders } from '../platform/database/schema';

export const PAYABLE_COLUMNS = {
  id: orders.id,
  externalOrderId: orders.externalOrderId,
  eventName: sql<string>`${orders.sold} -> 'event' ->> 'name'`,
  quantity: orders.quantity,
  payoutExpected: orders.payoutExpected,
};

export function payableView(order: Omit<PayableOrder, 'payoutExpected'> & { payoutExpected: Cents }): PayableOrder {
  const { id, externalOrderId, eventName, quantity } = order;
  return { id, externalOrderId, eventName, quantity, payoutExpected: moneyText(order.payoutExpected) };
}

type LockedOrder = Pick<
  typeof orders.$inferSelect,
  'id' | 'connectionId' | 'externalOrderId' | 'payoutExpected' | 'payoutId' | 'state' | 'oversold'
>;

/** Locked, so that two payouts cannot both take an order. */
export function lockOrders(tx: Db, where: SQL | undefined): Promise<LockedOrder[]> {
  const { id, connectionId, externalOrderId, payoutExpected, payoutId, state, oversold } = orders;
  return tx
    .select({ id, connectionId, externalOrderId, payoutExpected, payoutId, state, oversold })
    .from(orders)
    .where(where)
    .orderBy(id)
    .for('no key update');
}

export async function assignOrders(tx: Db, chosen: readonly { id: string }[], payoutId: string | null): Promise<void> {
  const ids = chosen.map(({ id }) => id);
  await tx.update(orders).set({ payoutId }).where(inArray(orders.id, ids));
}
