import { moneyText, type Order, type OrderDetail, runsOf } from '@ticket-inventory/core';
import { type OrderRow, orders } from '../platform/database/schema';
import type { Secrets } from '../platform/secrets';
import { venueStamp } from '../platform/zone-stamp';

/** The columns that `orderView` reads. */
export const SHOWN = {
  id: orders.id,
  accountId: orders.accountId,
  listingId: orders.listingId,
  marketplace: orders.marketplace,
  simulated: orders.simulated,
  externalOrderId: orders.externalOrderId,
  sold: orders.sold,
  quantity: orders.quantity,
  seats: orders.seats,
  payoutExpected: orders.payoutExpected,
  buyer: orders.buyer,
  state: orders.state,
  rejectReason: orders.rejectReason,
  oversold: orders.oversold,
  seatsHeldBack: orders.seatsHeldBack,
  deadlineAt: orders.deadlineAt,
  deadlineEstimated: orders.deadlineEstimated,
  revision: orders.revision,
  claim: orders.claim,
  decision: orders.decision,
  method: orders.method,
  deliveryInput: orders.deliveryInput,
  deliveryStatus: orders.deliveryStatus,
  deliveryMessage: orders.deliveryMessage,
  finishOnSite: orders.finishOnSite,
  marketplaceLabel: orders.marketplaceLabel,
  createdAt: orders.createdAt,
};

/** An order as lists show it, without its secrets. */
export function orderView(order: Pick<OrderRow, keyof typeof SHOWN>): Order {
  const { id, sold, buyer, deliveryInput } = order;
  const { airbill, barcodeIds = [] } = deliveryInput;
  return {
    id,
    accountId: order.accountId,
    listingId: order.listingId,
    marketplace: order.marketplace,
    simulated: order.simulated,
    externalOrderId: order.externalOrderId,
    event: sold.event,
    section: sold.section,
    row: sold.row,
    quantity: order.quantity,
    seats: order.seats,
    payoutExpected: moneyText(order.payoutExpected),
    buyerDeliveryName: buyer.buyerDeliveryName,
    buyerTransferEmail: buyer.buyerTransferEmail,
    shipAddress: buyer.shipAddress,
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
