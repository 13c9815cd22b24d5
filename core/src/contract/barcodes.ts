import * as z from 'zod';
import { BARCODE_STATUSES, barcodeProblem, cleanBarcode } from '../barcodes';
import type { Endpoint } from './endpoint';
import { byId, id, instant, nothing, optionalText, pageOf } from './fields';
import { seatNumber } from './listings';

const barcode = z.object({
  id,
  listingId: id,
  seat: z.int().nullable(),
  /** The code's last characters. `revealBarcode` gives it whole. */
  codeEnding: z.string(),
  format: z.string(),
  status: z.enum(BARCODE_STATUSES),
  orderId: id.nullable(),
  /** Who has seen the whole code, and when. */
  reveals: z.array(z.object({ by: z.string(), at: instant })),
});
export type Barcode = z.infer<typeof barcode>;

export const barcodeText = z
  .string('Enter or scan a code.')
  .transform(cleanBarcode)
  .superRefine((code, context) => {
    const message = barcodeProblem(code);
    if (message) context.addIssue({ code: 'custom', message });
  });

const reading = z.object({ code: barcodeText, format: optionalText(40).optional() });

export const barcodeEndpoints = {
  listBarcodes: {
    method: 'GET',
    path: '/barcodes',
    summary: 'All of a listing’s codes, by seat, in one page',
    access: 'member',
    query: z.object({ listingId: id }),
    answer: pageOf(barcode),
  },
  addBarcode: {
    method: 'POST',
    path: '/barcodes',
    summary: 'Adds a code to a seat, by default the first without one; a duplicate gets 409',
    access: 'member',
    body: reading.extend({ listingId: id, seat: seatNumber.nullish() }),
    answer: barcode,
    changes: ['barcodes'],
  },
  findBarcode: {
    method: 'POST',
    path: '/barcodes/find',
    summary: 'Says where in the account a code is, if anywhere',
    access: 'member',
    body: reading.pick({ code: true }),
    answer: z.object({ match: z.object({ barcode, place: z.string() }).nullable() }),
  },
  revealBarcode: {
    method: 'POST',
    path: '/barcodes/:id/reveal',
    summary: 'Gives a whole code, and records who saw it',
    access: 'member',
    params: byId,
    answer: barcode.extend({ code: z.string() }),
    changes: ['barcodes'],
  },
  replaceBarcode: {
    method: 'POST',
    path: '/barcodes/:id/replace',
    summary: 'Retires a delivered code and gives its seat a new one',
    access: 'member',
    params: byId,
    body: reading,
    answer: barcode,
    changes: ['barcodes'],
  },
  removeBarcode: {
    method: 'DELETE',
    path: '/barcodes/:id',
    summary: 'Removes an unused code',
    access: 'member',
    params: byId,
    answer: nothing,
    changes: ['barcodes'],
  },
} as const satisfies Record<string, Endpoint>;
