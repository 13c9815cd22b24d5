import type { RejectReason } from '@ticket-inventory/core';
import type { OrderRef } from '../adapter';
import { nullIfRefused, type RemoteApi } from '../remote/api';
import type { Office } from './office';
import { readOrder, type TheirOrder } from './order';
import { setTransferType } from './shipments';

const REASONS: Record<RejectReason, string> = {
  tickets_unavailable: 'Tickets No Longer Available',
  priced_incorrectly: 'Tickets Priced Incorrectly',
  duplicate_order: 'Duplicate Order',
  suspected_fraud: 'Fraudulent Order',
  other: 'Other',
};

export async function accept({ api, userId }: Office, ours: OrderRef): Promise<void> {
  let order = await readOrder(api, ours);
  if (order.status === 'cancelled') throw api.refusal('has cancelled this order.');
  if (order.status === 'open') {
    refuseIfShared(api, order);
    if (order.fraud_check_status === 'pending') throw api.refusal('is still screening the buyer. Try again shortly.');
    const body = { reviewer_id: userId, ...(ours.seats.length > 0 && { seats: ours.seats }) };
    await api.call('POST', `/orders/${order.id}/accept`, { body });
    order = await readOrder(api, ours);
  }
  // The address to transfer to is given only once the shipment is declared a transfer.
  if (order.shipment?.type?.toUpperCase() === 'TBD' && order.items[0]?.ticket_group.format === 'TM_mobile') {
    await setTransferType(api, order.shipment, 'TMMobile').catch(nullIfRefused);
  }
}

export async function reject({ api, userId }: Office, ours: OrderRef, reason: RejectReason): Promise<void> {
  const order = await readOrder(api, ours);
  if (order.status === 'cancelled') return;
  refuseIfShared(api, order);
  await api.call('POST', `/orders/${order.id}/reject`, { body: { reviewer_id: userId, reason: REASONS[reason] } });
}

/** An answer covers the whole order, and with it seats that the seller is not looking at. */
function refuseIfShared(api: RemoteApi, { items }: TheirOrder): void {
  if (items.length > 1) throw api.refusal('sold several listings in this one order. Answer it on its site.');
}
