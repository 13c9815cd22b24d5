import type { Order } from './contract/orders';

export type Buyer = Pick<Order, 'buyerDeliveryName' | 'buyerTransferEmail' | 'shipAddress'>;

/** Where the tickets go: the part of an order that a marketplace may change while a member works on it. */
export function recipientOf({ buyerDeliveryName, buyerTransferEmail, shipAddress }: Buyer): string {
  return [buyerDeliveryName, buyerTransferEmail, shipAddress].filter(Boolean).join(', ') || 'nobody';
}

/** What a search for an order looks through, in lower case. */
export function searchedText(externalOrderId: string, buyer: Buyer, eventName: string): string {
  return [externalOrderId, buyer.buyerDeliveryName, buyer.buyerTransferEmail, eventName].join('\n').toLowerCase();
}
