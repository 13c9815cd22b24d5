export const ORDER_STATES = ['new', 'accepted', 'rejected', 'fulfilled', 'completed', 'cancelled'] as const;
export const DELIVERY_STATUSES = ['sending', 'confirmed', 'refused', 'recorded'] as const;
export const REJECT_REASONS = [
  'tickets_unavailable',
  'priced_incorrectly',
  'duplicate_order',
  'suspected_fraud',
  'other',
] as const;
export type OrderState = (typeof ORDER_STATES)[number];
export type DeliveryProgress = (typeof DELIVERY_STATUSES)[number];
export type RejectReason = (typeof REJECT_REASONS)[number];

/** The states that count as a sale in analytics and payouts. */
export const SOLD_STATES = ['accepted', 'fulfilled', 'completed'] as const satisfies OrderState[];

interface Transition {
  from: readonly OrderState[];
  /** Completes "…so it cannot be". */
  done: string;
  needsTickets?: true;
}

/** What a member may do to an order. It drives both the server's refusals and the app's buttons. */
const TRANSITIONS = {
  accept: { from: ['new'], done: 'accepted', needsTickets: true },
  reject: { from: ['new', 'accepted'], done: 'rejected' },
  claim: { from: ['new', 'accepted'], done: 'started', needsTickets: true },
  fulfil: { from: ['new', 'accepted'], done: 'fulfilled', needsTickets: true },
  correct: { from: ['fulfilled'], done: 'corrected' },
  complete: { from: ['fulfilled'], done: 'marked completed' },
  release: { from: ['rejected', 'cancelled'], done: 'released' },
} satisfies Record<string, Transition>;
export type OrderAction = keyof typeof TRANSITIONS;

interface OrderStanding {
  state: OrderState;
  oversold: boolean;
}

/** Why the action is not possible now, or null if it is. */
export function orderRefusal({ state, oversold }: OrderStanding, action: OrderAction): string | null {
  const { from, done, needsTickets }: Transition = TRANSITIONS[action];
  if (state === done) return `This order is already ${state}.`;
  if (!from.includes(state)) return `This order is ${state}, so it cannot be ${done}.`;
  return needsTickets && oversold ? 'This order is oversold: its seats are gone, so it can only be rejected.' : null;
}

export function orderAllows(order: OrderStanding, action: OrderAction): boolean {
  return orderRefusal(order, action) === null;
}

/** The countdown and the alerts run until the marketplace has the tickets. */
export function awaitsDelivery(state: OrderState, delivery: DeliveryProgress | null | undefined): boolean {
  return state === 'new' || state === 'accepted' || (state === 'fulfilled' && delivery === 'sending');
}

/** The marketplace turned down the delivery, or would not take the acceptance. Such an order heads the queue. */
export function wasRefused(
  delivery: DeliveryProgress | null | undefined,
  decision: { status: string } | null,
): boolean {
  return delivery === 'refused' || decision?.status === 'failed';
}
