import { alertThreshold } from '@ticket-inventory/core';
import { lte } from 'drizzle-orm';
import type { Unit } from '../platform/context';
import { orders } from '../platform/database/schema';
import type { Chore } from '../platform/feature';
import { announce } from './notices';
import { saveOrders } from './store';

const BATCH = 100;

export const sendDeadlineAlerts: Chore = {
  name: 'send deadline alerts',
  everyMs: 1000,
  async run(context) {
    while ((await context.transact(alertSome)) === BATCH);
  },
};

async function alertSome(unit: Unit): Promise<number> {
  const { tx, now } = unit;
  const due = await tx
    .select()
    .from(orders)
    .where(lte(orders.alertDueAt, now))
    .limit(BATCH)
    .for('no key update', { skipLocked: true });
  const alerted = due.map((order) => ({ ...order, alertedHours: alertThreshold(order.deadlineAt, now) }));
  for (const order of alerted) {
    const title = order.deadlineAt <= now ? 'Order overdue' : `Order due within ${order.alertedHours} hours`;
    await announce(unit, order, 'order_deadline', title);
  }
  await saveOrders(tx, alerted);
  return due.length;
}
