import * as z from 'zod';
import { TICKET_TYPES } from '../listing-rules';
import { DELIVERY_STATUSES, ORDER_STATES, REJECT_REASONS } from '../order-rules';
import type { Endpoint } from './endpoint';
import { eventSummary } from './events';
import { byId, id, instant, marketplaceId, money, optionalText, pageOf, pageQuery, zoneStamp } from './fields';

const AIRBILL_FILE_TYPES = ['image/jpeg', 'application/pdf'] as const;
export type AirbillFileType = (typeof AIRBILL_FILE_TYPES)[number];

const airbill = z.object({
  id,
  orderId: id,
  carrier: z.string().nullable(),
  tracking: z.string().nullable(),
  fileUrl: z.string().nullable(),
  fileType: z.enum(AIRBILL_FILE_TYPES).nullable(),
  shippedAt: instant,
});
export type Airbill = z.infer<typeof airbill>;

export const order = z.object({
  id,
  accountId: id,
  listingId: id,
  marketplace: marketplaceId,
  simulated: z.boolean(),
  externalOrderId: z.string(),
  event: eventSummary,
  section: z.string(),
  row: z.string(),
  quantity: z.int(),
  /** Empty for general admission. An oversold order shows the seats that the marketplace named, and holds none. */
  seats: z.array(z.int()),
  payoutExpected: money,
  buyerDeliveryName: z.string(),
  buyerTransferEmail: z.string().nullable(),
  shipAddress: z.string().nullable(),
  state: z.enum(ORDER_STATES),
  rejectReason: z.enum(REJECT_REASONS).nullable(),
  oversold: z.boolean(),
  seatsNotTogether: z.boolean(),
  /** The order is over, but its tickets may have left; they stay off sale until a member releases them. */
  seatsHeldBack: z.boolean(),
  deadlineAt: instant,
  deadlineZone: zoneStamp,
  /** The marketplace gave no deadline, so it is the event's start. */
  deadlineEstimated: z.boolean(),
  /** Rises when the marketplace changes the recipient. */
  revision: z.int(),
  claim: z.object({ memberId: id, name: z.string(), at: instant }).nullable(),
  /** An accept or reject that the marketplace has not taken yet. */
  decision: z
    .object({
      kind: z.enum(['accept', 'reject']),
      status: z.enum(['sending', 'failed']),
      message: z.string().nullable(),
    })
    .nullable(),
  fulfilment: z.object({
    method: z.enum(TICKET_TYPES),
    /** A secret, so lists leave it out. */
    transferRef: z.string().optional(),
    barcodeIds: z.array(id),
    airbillId: id.optional(),
  }),
  delivery: z.object({ status: z.enum(DELIVERY_STATUSES), message: z.string().nullable() }).nullable(),
  airbill: airbill.nullable(),
  /** The marketplace has no call for this delivery: the seller finishes on its site, then records it here. */
  finishOnSite: z.boolean(),
  /** The marketplace issues its own shipping label, which `readMarketplaceLabel` fetches. */
  marketplaceLabel: z.boolean(),
  createdAt: instant,
});
export type Order = z.infer<typeof order>;

const historyEntry = z.object({
  at: instant,
  /** A member's name, or the marketplace's. */
  by: z.string(),
  action: z.enum([
    'received',
    'changed',
    'claimed',
    'unclaimed',
    'accepted',
    'rejected',
    'decision_failed',
    'fulfilled',
    'corrected',
    'confirmed',
    'refused',
    'completed',
    'cancelled',
    'released',
  ]),
  /** The reference, tracking number, reason or marketplace's message, as it was then. */
  detail: z.string().nullable(),
});
export type HistoryEntry = z.infer<typeof historyEntry>;

export const orderDetail = order.extend({ history: z.array(historyEntry) });
export type OrderDetail = z.infer<typeof orderDetail>;

/** Counting stops here, so that a long history costs nothing. */
export const ORDER_COUNT_CAP = 1000;

const orderCounts = z.record(
  z.enum(['new', 'accepted', 'fulfilled', 'rejected', 'completed', 'overdue', 'dueSoon', 'refused', 'attention']),
  z.int(),
);
export type OrderCounts = z.infer<typeof orderCounts>;

/** What the calls that act on one order have in common. */
export const orderCall = {
  method: 'POST',
  access: 'member',
  params: byId,
  answer: orderDetail,
  changes: ['orders'],
} as const;

export const orderEndpoints = {
  listOrders: {
    method: 'GET',
    path: '/orders',
    summary: 'Orders: open ones refused first and then by deadline, others newest first',
    access: 'member',
    query: pageQuery.extend({
      /** `rejected` includes cancelled orders. */
      state: z.enum(ORDER_STATES).optional(),
      /** `open` awaits delivery; `attention` is overdue, due soon or refused; `unpaid` is completed with no payout. */
      view: z.enum(['open', 'attention', 'unpaid']).optional(),
      marketplace: marketplaceId.optional(),
      /** Part of an order number, a buyer's name or email, or an event's name. */
      q: optionalText(200).optional(),
    }),
    answer: pageOf(order),
  },
  countOrders: {
    method: 'GET',
    path: '/orders/counts',
    summary: 'How many orders each tab holds and how many need attention, up to 1,000 each',
    access: 'member',
    answer: orderCounts,
  },
  readOrder: {
    method: 'GET',
    path: '/orders/:id',
    summary: 'One order, with its history',
    access: 'member',
    params: byId,
    answer: orderDetail,
  },
  acceptOrder: { ...orderCall, path: '/orders/:id/accept', summary: 'Accepts a new order' },
  rejectOrder: {
    ...orderCall,
    path: '/orders/:id/reject',
    summary: 'Rejects an order; its seats go on sale once the marketplace has taken the rejection',
    /** An oversold order needs no reason: it is `tickets_unavailable`. */
    body: z.object({ reason: z.enum(REJECT_REASONS, 'Choose a reason from the list.').optional() }).nullish(),
  },
  claimOrder: {
    ...orderCall,
    path: '/orders/:id/claim',
    summary: 'Tells other members that this one has started on the order',
    body: z.object({ takeOver: z.boolean().optional() }).nullish(),
  },
  unclaimOrder: { ...orderCall, method: 'DELETE', path: '/orders/:id/claim', summary: 'Gives up this member’s claim' },
  retryOrder: {
    ...orderCall,
    path: '/orders/:id/retry',
    summary: 'Sends a failed accept or reject again, or a waiting delivery now',
  },
  completeOrder: {
    ...orderCall,
    access: 'owner',
    path: '/orders/:id/complete',
    summary: 'Marks a delivered order completed',
  },
  releaseOrder: {
    ...orderCall,
    path: '/orders/:id/release',
    summary: 'Puts held-back seats on sale again',
    changes: ['orders', 'listings'],
  },
} as const satisfies Record<string, Endpoint>;
