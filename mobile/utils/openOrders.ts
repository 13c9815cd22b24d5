import { orderAllows, type Order } from '@ticket-inventory/core';

/** The search that stands in for the server's while there is no signal. */
export function matchesSearch(order: Order, search: string): boolean {
  const texts = [order.externalOrderId, order.buyerDeliveryName, order.buyerTransferEmail, order.event.name];
  return texts.some((text) => text?.toLowerCase().includes(search.toLowerCase()));
}

/** The claim of someone else who is working on the order now. */
export function rivalClaim(order: Order, memberId: string): Order['claim'] {
  return orderAllows(order, 'fulfil') && order.claim?.memberId !== memberId ? order.claim : null;
}

/** Where the tickets go: the part of an order that a marketplace may change while a member works on it. */
export function recipientOf({ buyerDeliveryName, buyerTransferEmail, shipAddress }: Order): string {
  return [buyerDeliveryName, buyerTransferEmail, shipAddress].filter(Boolean).join(', ');
}
