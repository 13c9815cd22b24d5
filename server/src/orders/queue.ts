import { awaitsDelivery, nextAlertAt, wasRefused } from '@ticket-inventory/core';
import type { OrderRow } from '../platform/database/schema';

/** An order that a marketplace turned down is queued a century ahead of its deadline, which puts it on top. */
const REFUSED_HEAD_START_MS = 100 * 365 * 86_400_000;
/** Deadlines lie in this century, so only refused orders are queued before this. */
export const FIRST_DEADLINE = '2000-01-01Z';

/** The order with its place in the queue and the time of its next alert. */
export function scheduled(order: OrderRow): OrderRow {
  if (!awaitsDelivery(order.state, order.deliveryStatus)) return { ...order, queueAt: null, alertDueAt: null };
  const refused = wasRefused(order.deliveryStatus, order.decision);
  return {
    ...order,
    queueAt: new Date(order.deadlineAt.getTime() - (refused ? REFUSED_HEAD_START_MS : 0)),
    alertDueAt: nextAlertAt(order.deadlineAt, order.alertedHours),
  };
}
