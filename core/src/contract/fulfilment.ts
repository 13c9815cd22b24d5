import * as z from 'zod';
import { MAX_TICKETS_PER_LISTING } from '../listing-rules';
import { type Endpoint, fileAnswer } from './endpoint';
import { byId, id, nothing, optionalText, requiredText, wholeNumber } from './fields';
import { orderCall, orderDetail } from './orders';

export const MAX_AIRBILL_BYTES = 20 * 1024 * 1024;
export const MAX_AIRBILL_PIXELS = 100_000_000;
const MAX_TRANSFER_REF_LENGTH = 2000;
export const NO_TRANSFER_REF = 'Enter the transfer’s confirmation number or link.';

export const transferRefText = requiredText(MAX_TRANSFER_REF_LENGTH, NO_TRANSFER_REF);

const trackingText = optionalText(200).transform((typed) => typed.replace(/\s/g, '').toUpperCase());
const carrierText = optionalText(60);
const revision = wholeNumber(0, 2_000_000_000).optional();

export interface AirbillParts {
  carrier?: string | null;
  tracking?: string | null;
}

/** An airbill is a carrier with a tracking number, or a file, or both. */
export function airbillProblems({ carrier, tracking }: AirbillParts, hasFile: boolean): Record<string, string> {
  if (tracking && !carrier) return { carrier: 'Choose the carrier for this tracking number.' };
  if (!tracking && !hasFile) return { tracking: 'Enter a tracking number, or attach a photo or PDF of the airbill.' };
  return {};
}

export const fulfilmentEndpoints = {
  fulfilOrder: {
    ...orderCall,
    path: '/orders/:id/fulfil',
    summary: 'Delivers by mobile transfer or barcodes, accepting the order if it is new',
    body: z.discriminatedUnion(
      'method',
      [
        z.object({ method: z.literal('mobile'), transferRef: transferRefText, revision }),
        z.object({
          method: z.literal('barcode'),
          barcodeIds: z.array(id, 'Select the barcodes to deliver.').max(MAX_TICKETS_PER_LISTING),
          revision,
        }),
      ],
      'Use "mobile" or "barcode". Physical tickets are fulfilled with an airbill.',
    ),
    changes: ['orders', 'barcodes'],
  },
  correctFulfilment: {
    ...orderCall,
    method: 'PUT',
    path: '/orders/:id/fulfilment',
    summary: 'Corrects a reference, carrier or tracking number, and sends it again',
    body: z.object({
      transferRef: transferRefText.optional(),
      carrier: carrierText.optional(),
      tracking: trackingText.optional(),
    }),
  },
  findReuse: {
    method: 'POST',
    path: '/orders/:id/reuse',
    summary: 'Names another order that already has this reference or tracking number',
    access: 'member',
    params: byId,
    body: z.object({ transferRef: transferRefText.optional(), tracking: trackingText.optional() }),
    answer: z.object({ usedOn: z.object({ id, externalOrderId: z.string() }).nullable() }),
  },
  createAirbill: {
    method: 'POST',
    path: '/airbills',
    summary: 'Ships a physical order, accepting it if it is new',
    access: 'member',
    multipart: true,
    body: z.object({
      orderId: id,
      carrier: carrierText.optional(),
      tracking: trackingText.optional(),
      revision: z.coerce.number<number>().int().optional(),
    }),
    answer: orderDetail,
    changes: ['orders'],
  },
  attachAirbillFile: {
    ...orderCall,
    method: 'PUT',
    path: '/airbills/:id/file',
    summary: 'Attaches or replaces an airbill’s photo or PDF',
    multipart: true,
    body: nothing,
  },
  readAirbillFile: {
    method: 'GET',
    path: '/airbills/:id/file',
    summary: 'The stored JPEG or PDF',
    access: 'member',
    params: byId,
    answer: fileAnswer,
    download: true,
  },
  readMarketplaceLabel: {
    method: 'GET',
    path: '/orders/:id/label',
    summary: 'The shipping label that the marketplace issued for this order',
    access: 'member',
    params: byId,
    answer: fileAnswer,
    download: true,
    slow: true,
  },
} as const satisfies Record<string, Endpoint>;
