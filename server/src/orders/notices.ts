import type { NoticeType } from '@ticket-inventory/core';
import { queueNotice } from '../notifications';
import type { Unit } from '../platform/context';
import type { OrderRow } from '../platform/database/schema';
import { marketplaceOf } from './moves';

/** Names neither the buyer nor anything entered, since a notice shows on a locked phone. */
export function announce(unit: Unit, order: OrderRow, type: NoticeType, title: string): Promise<void> {
  const body = `${marketplaceOf(order)}: ${order.quantity} × ${order.sold.event.name}, order ${order.externalOrderId}.`;
  return queueNotice(unit, { accountId: order.accountId, title, body, data: { type, orderId: order.id } });
}
