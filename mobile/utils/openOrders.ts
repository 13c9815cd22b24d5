import {
  ORDER_COUNT_CAP,
  orderAllows,
  searchedText,
  urgencyAt,
  wasRefused,
  type Order,
  type Urgency,
} from '@ticket-inventory/core';

/** The search that stands in for the server's while there is no signal. */
export function matchesSearch(order: Order, search: string): boolean {
  return searchedText(order.externalOrderId, order, order.event.name).includes(search.toLowerCase());
}

/** The claim of someone else who is working on the order now. */
export function rivalClaim(order: Order, memberId: string): Order['claim'] {
  return orderAllows(order, 'fulfil') && order.claim?.memberId !== memberId ? order.claim : null;
}

/** The sum of some counts, with a plus if the server stopped counting one of them. */
export function countText(...counts: number[]): number | string {
  const sum = counts.reduce((total, count) => total + count, 0);
  return counts.includes(ORDER_COUNT_CAP) ? `${sum}+` : sum;
}

export function isRefused({ delivery, decision }: Order): boolean {
  return wasRefused(delivery?.status, decision);
}

/** How many orders are refused or have one of these urgencies. They lead the queue, so each tick finds their end by halving. */
export function countLeading(queue: readonly Order[], urgencies: readonly Urgency[], now: Date): number {
  let [low, high] = [0, queue.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const order = queue[middle] as Order;
    if (isRefused(order) || urgencies.includes(urgencyAt(new Date(order.deadlineAt), now))) low = middle + 1;
    else high = middle;
  }
  return low;
}
