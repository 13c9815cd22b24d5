import * as z from 'zod';
import { MAX_TICKETS_PER_LISTING, TICKET_TYPES } from '../listing-rules';
import type { Endpoint } from './endpoint';
import {
  id,
  instantInput,
  marketplaceId,
  money,
  moneyInput,
  nothing,
  optionalText,
  requiredText,
  signedMoneyInput,
  wholeNumber,
} from './fields';
import { seatNumber } from './listings';
import { orderDetail } from './orders';
import { payout } from './payouts';

export const SIMULATOR_MODES = ['normal', 'slow', 'unreachable', 'refuse'] as const;

const behaviour = z.object({
  mode: z.enum(SIMULATOR_MODES, 'Choose normal, slow, unreachable or refuse.'),
  message: optionalText(500).optional(),
  delayMs: wholeNumber(0, 3_600_000).optional(),
});
export type SimulatorBehaviour = z.infer<typeof behaviour>;

const receivedDelivery = z.object({
  method: z.enum(TICKET_TYPES),
  transferRef: z.string().optional(),
  barcodes: z.array(z.string()).optional(),
  carrier: z.string().nullish(),
  tracking: z.string().nullish(),
  hasFile: z.boolean().optional(),
});
export type ReceivedDelivery = z.infer<typeof receivedDelivery>;

const externalOrderId = requiredText(200, 'Give the marketplace’s order number.');
const params = z.object({ marketplace: marketplaceId });
const script = { access: 'owner', params } as const;
const orderScript = {
  ...script,
  method: 'POST',
  params: params.extend({ externalOrderId }),
  answer: orderDetail,
  changes: ['orders'],
} as const;

export const simulatorEndpoints = {
  simulateOrder: {
    ...orderScript,
    params,
    path: '/simulator/:marketplace/orders',
    summary: 'Sends an order without checking stock; a repeat with new details changes the order',
    body: z.object({
      listingId: id,
      quantity: wholeNumber(1, MAX_TICKETS_PER_LISTING),
      externalOrderId: externalOrderId.optional(),
      seats: z.array(seatNumber).max(MAX_TICKETS_PER_LISTING).optional(),
      payoutExpected: moneyInput.optional(),
      /** Null sends no deadline. */
      deadlineAt: instantInput.nullish(),
      buyerTransferEmail: optionalText(254).nullish(),
      shipAddress: optionalText(500).nullish(),
    }),
    changes: ['orders', 'listings'],
  },
  simulateCancel: {
    ...orderScript,
    path: '/simulator/:marketplace/orders/:externalOrderId/cancel',
    summary: 'Cancels an order; one that has not arrived yet is remembered, and the answer is null',
    answer: orderDetail.nullable(),
    changes: ['orders', 'listings'],
  },
  simulateComplete: {
    ...orderScript,
    path: '/simulator/:marketplace/orders/:externalOrderId/complete',
    summary: 'Reports an order as delivered',
  },
  readSimulatedOrder: {
    ...script,
    method: 'GET',
    params: orderScript.params,
    path: '/simulator/:marketplace/orders/:externalOrderId',
    summary: 'Each delivery that the marketplace has accepted for an order',
    answer: z.object({ deliveries: z.array(receivedDelivery) }),
  },
  readSimulatedListing: {
    ...script,
    method: 'GET',
    params: params.extend({ listingId: id }),
    path: '/simulator/:marketplace/listings/:listingId',
    summary: 'A listing as the marketplace now offers it',
    answer: z.object({ listed: z.boolean(), quantity: z.int(), price: money }),
  },
  readSimulatorBehaviour: {
    ...script,
    method: 'GET',
    path: '/simulator/:marketplace/behaviour',
    summary: 'How the marketplace answers our calls',
    answer: behaviour,
  },
  setSimulatorBehaviour: {
    ...script,
    method: 'PUT',
    path: '/simulator/:marketplace/behaviour',
    summary: 'Sets how the marketplace answers our calls',
    body: behaviour,
    answer: behaviour,
    changes: ['marketplaces'],
  },
  simulateComparable: {
    ...script,
    method: 'PUT',
    path: '/simulator/:marketplace/comparables',
    summary: 'Sets a competitor’s price in a section; null removes it',
    body: z.object({
      eventId: id,
      section: requiredText(60, 'Enter the section.'),
      priceLevel: optionalText(60).nullish(),
      price: moneyInput.nullable(),
    }),
    answer: nothing,
    changes: ['rules'],
  },
  simulatePayout: {
    ...script,
    method: 'POST',
    path: '/simulator/:marketplace/payouts',
    summary: 'Sends a payout',
    body: z.object({ amount: signedMoneyInput, externalOrderIds: z.array(externalOrderId).max(10_000).optional() }),
    answer: payout,
    changes: ['payouts', 'orders'],
  },
} as const satisfies Record<string, Endpoint>;
