import { z } from 'zod';
import type { OrderReport } from '../adapter';
import { bareName, lenient, remoteId, remoteInstant, remoteText, ticketCount } from '../remote/fields';
import { usd } from './hal';

/** `byHand` waits for something that this app cannot send, such as a PDF or a QR picture. */
export type Stage = 'open' | 'due' | 'byHand' | 'labelReady' | 'codesRefused' | 'sent' | 'completed' | 'cancelled';

/** The guide gives each state a name and an English text, and a sale may carry either. */
const STATES: Partial<Record<Stage, string[]>> = {
  due: [
    ...['UploadTicketsLinks', 'Upload Ticket Links', 'TransferTDT', 'Upload Transfer Receipts'],
    ...['UploadBarcodes', 'Enter Ticket Barcodes', 'EnterTrackingNumbers', 'Enter Tracking Number'],
    ...['WaitForShippingDetails', 'Wait for Buyer Address Update'],
    ...['WaitUntil2DaysBeforeTheEvent', 'Wait until 3 days before the event'],
  ],
  byHand: ['Upload E-Tickets', 'Upload QR Codes', 'Upload Reservation Code', 'DropOffTickets', 'Deliver by Hand'],
  labelReady: ['PrintShippingLabels', 'Print Shipping Label', 'Wait for Courier Pickup'],
  codesRefused: ['Re-enter Barcodes'],
  sent: ['On the Way', 'Processing Transfer', 'WaitingForBuyerPickup', 'Wait for Buyer Pickup'],
  completed: ['Get Paid', 'Complete'],
  cancelled: ['Cancelled', 'Canceled'],
};

const STAGES = new Map(
  Object.entries(STATES).flatMap(([stage, names]) => names.map((name) => [bareName(name), stage as Stage])),
);

export const ticketHolder = z.object({ full_name: remoteText, email_address: remoteText });

const barcode = z.object({ seat: remoteText, status: remoteText, barcode_values: z.array(z.string()).catch([]) });

export const saleShape = z
  .object({
    id: remoteId,
    number_of_tickets: ticketCount,
    status: remoteText,
    created_at: lenient(remoteInstant),
    confirm_by: lenient(remoteInstant),
    ship_by: lenient(remoteInstant),
    proceeds: lenient(usd),
    seating: lenient(z.object({ seat_from: remoteText, seat_to: remoteText })),
    barcodes: z.array(barcode).catch([]),
    _embedded: lenient(
      z.object({
        ticketholders: z.array(ticketHolder).catch([]),
        delivery_method: lenient(z.object({ type: z.union([z.number(), z.string()]) })),
      }),
    ),
  })
  .transform((sale) => {
    // Under review, awaiting confirmation, an issue and any unknown text all hold the seats and wait for the seller.
    const stage = STAGES.get(bareName(sale.status ?? '')) ?? 'open';
    // Once a sale is on its way, a failed barcode on it is one that has been replaced.
    const failed = stage === 'due' && sale.barcodes.some(({ status }) => status === 'FailedValidation');
    const method = sale._embedded?.delivery_method?.type;
    const posted = stage === 'labelReady' || method === 1 || method === 'Post';
    return { ...sale, stage, posted, codesRefused: stage === 'codesRefused' || failed };
  });
export type Sale = z.infer<typeof saleShape>;

export function statusOf({ stage }: Sale): OrderReport['status'] {
  return stage === 'open' || stage === 'completed' || stage === 'cancelled' ? stage : 'accepted';
}
