import { awaitsDelivery, DUE_SOON_HOURS, marketplaceLabel, type Order, type PushData } from '@ticket-inventory/core';
import { subHours } from 'date-fns/subHours';
import { t } from '@/i18n';

// iOS keeps only an app's 64 soonest notifications.
const MAX_REMINDERS = 60;

export interface Reminder {
  /** Changes with the deadline, so that a moved deadline replaces its reminder. */
  identifier: string;
  inSeconds: number;
  title: string;
  body: string;
  data: PushData;
}

/** The reminders that should be waiting on this phone. `now` is the server's time. */
export function planReminders(orders: readonly Order[], now: Date): Reminder[] {
  return orders
    .filter((order) => awaitsDelivery(order.state, order.delivery?.status))
    .map((order) => reminderFor(order, now))
    .filter(({ inSeconds }) => inSeconds > 0)
    .sort((a, b) => a.inSeconds - b.inSeconds)
    .slice(0, MAX_REMINDERS);
}

function reminderFor(order: Order, now: Date): Reminder {
  return {
    identifier: `${order.id}@${order.deadlineAt}`,
    inSeconds: Math.floor((subHours(order.deadlineAt, DUE_SOON_HOURS).getTime() - now.getTime()) / 1000),
    title: t('orders.reminder.title'),
    body: t('orders.reminder.body', {
      event: order.event.name,
      tickets: t('orders.tickets', { count: order.quantity }),
      marketplace: marketplaceLabel(order.marketplace, order.simulated),
      number: order.externalOrderId,
    }),
    data: { type: 'order_deadline', orderId: order.id },
  };
}
