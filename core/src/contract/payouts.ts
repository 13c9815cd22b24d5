import * as z from 'zod';
import type { Endpoint } from './endpoint';
import { byId, id, marketplaceId, money, optionalText, pageOf, pageQuery } from './fields';

const PAYOUT_STATES = ['unmatched', 'matched', 'reconciled', 'discrepancy'] as const;
export type PayoutState = (typeof PAYOUT_STATES)[number];

export const payout = z.object({
  id,
  accountId: id,
  marketplace: marketplaceId,
  simulated: z.boolean(),
  externalPayoutId: z.string(),
  amount: money,
  expected: money,
  difference: money,
  receivedAt: z.iso.date(),
  orderIds: z.array(id),
  /** The marketplace's charges (negative) and credits, which may explain a difference. */
  adjustments: z.array(z.object({ description: z.string(), amount: money })),
  state: z.enum(PAYOUT_STATES),
  note: z.string().nullable(),
});
export type Payout = z.infer<typeof payout>;

const payableOrder = z.object({
  id,
  externalOrderId: z.string(),
  eventName: z.string(),
  quantity: z.int(),
  payoutExpected: money,
});
export type PayableOrder = z.infer<typeof payableOrder>;

const payoutDetail = payout.extend({ orders: z.array(payableOrder) });
export type PayoutDetail = z.infer<typeof payoutDetail>;

const payoutCall = {
  method: 'POST',
  access: 'owner',
  params: byId,
  answer: payoutDetail,
  changes: ['payouts'],
} as const;

export const payoutEndpoints = {
  listPayouts: {
    method: 'GET',
    path: '/payouts',
    summary: 'Payouts, newest first',
    access: 'owner',
    query: pageQuery.extend({ marketplace: marketplaceId.optional(), state: z.enum(PAYOUT_STATES).optional() }),
    answer: pageOf(payout),
  },
  readPayout: {
    method: 'GET',
    path: '/payouts/:id',
    summary: 'One payout, with its orders',
    access: 'owner',
    params: byId,
    answer: payoutDetail,
  },
  listPayableOrders: {
    method: 'GET',
    path: '/payouts/:id/candidates',
    summary: 'The sales on this payout’s marketplace that no payout covers',
    access: 'owner',
    params: byId,
    query: pageQuery,
    answer: pageOf(payableOrder),
  },
  matchPayout: {
    ...payoutCall,
    path: '/payouts/:id/match',
    summary: 'Sets the orders that a payout covers',
    body: z.object({ orderIds: z.array(id, 'Choose the orders.').max(10_000) }),
    changes: ['payouts', 'orders'],
  },
  reconcilePayout: { ...payoutCall, path: '/payouts/:id/reconcile', summary: 'Closes a payout that has no difference' },
  flagPayout: {
    ...payoutCall,
    path: '/payouts/:id/flag',
    summary: 'Marks a payout as a discrepancy, with a note',
    body: z.object({ note: optionalText(2000).optional() }).nullish(),
  },
} as const satisfies Record<string, Endpoint>;
