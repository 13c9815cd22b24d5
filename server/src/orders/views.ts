import { moneyText, type Order, type OrderDetail, runsOf } from '@ticket-inventory/core';
import type { OrderRow } from '../platform/database/schema';
import type { Secrets } from '../platform/secrets';
import { venueStamp } from '../platform/zone-stamp';

/** An order as lists show it, without its secrets. */
export function orderView(order: OrderRow): Order {
  const { id, sold, deliveryInput } = order;
  const { airbill, barcodeIds = [] } = deliveryInput;
  return {
    id,
    accountId: order.accountId,
    listingId: order.listingId,
    marketplace: order.marketplace,
    simulated: order.simulated,
    externalOrderId: order.externalOrderId,
    ...sold,
    quantity: order.quantity,
    seats: order.seats,
    payoutExpected: moneyText(order.payoutExpected),
    ...order.buyer,
    state: order.state,
    rejectReason: order.state === 'rejected' ? order.rejectReason : null,
    oversold: order.oversold,
    seatsNotTogether: runsOf(order.seats).length > 1,
    seatsHeldBack: order.seatsHeldBack,
    deadlineAt: order.deadlineAt.toISOString(),
    deadlineZone: venueStamp(order.deadlineAt, sold.event.venueTimeZone),
    deadlineEstimated: order.deadlineEstimated,
    revision: order.revision,
    claim: order.claim,
    decision: order.decision,
    // An order has at most one airbill, which therefore shares its id.
    fulfilment: { method: order.method, barcodeIds, airbillId: airbill && id },
    delivery: order.deliveryStatus && { status: order.deliveryStatus, message: order.deliveryMessage },
    airbill: airbill ? { id, orderId: id, ...airbill, fileUrl: airbill.fileType && `/airbills/${id}/file` } : null,
    finishOnSite: order.finishOnSite,
    marketplaceLabel: order.marketplaceLabel,
    createdAt: order.createdAt.toISOString(),
  };
}

export function orderDetailView(secrets: Secrets, order: OrderRow): OrderDetail {
  const view = orderView(order);
  const open = (sealed: string | undefined): string | undefined => sealed && secrets.open(sealed);
  return {
    ...view,
    fulfilment: { ...view.fulfilment, transferRef: open(order.deliveryInput.sealedTransferRef) },
    history: order.history.map(({ at, by, action, detail, sealedDetail }) => ({
      at,
      by,
      action,
      detail: open(sealedDetail) ?? detail ?? null,
    })),
  };
}
