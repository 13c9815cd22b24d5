import { formatSeats, placeKey } from '@ticket-inventory/core';
import { and, eq, isNotNull, ne } from 'drizzle-orm';
import type { Db } from '../platform/database/database';
import { barcodes, type ListingRow, tickets } from '../platform/database/schema';
import { conflict, type Refusal } from '../platform/http/refusals';

type Seats = (number | null)[];

const LOCKED_ONCE_SOLD = { eventId: 'event', section: 'section', row: 'row', ticketType: 'ticket type' } as const;

/** Refuses an edit that would lose a sold ticket or strand a barcode. Answers with the seats that orders hold. */
export async function checkSeatChange(tx: Db, before: ListingRow, after: ListingRow): Promise<Seats> {
  const heldRows = await tx
    .select({ seat: tickets.seat })
    .from(tickets)
    .where(and(eq(tickets.listingId, before.id), isNotNull(tickets.orderId)));
  const held = heldRows.map(({ seat }) => seat);
  if (held.length > 0) checkLockedFields(before, after);
  const sold = leftOut(after, held);
  if (sold) throw refusal(sold.field, `Orders hold ${sold.tickets}, which must stay in this listing.`);

  const codes = await tx
    .select({ seat: barcodes.seat })
    .from(barcodes)
    .where(and(eq(barcodes.listingId, before.id), ne(barcodes.status, 'retired')));
  const coded = leftOut(
    after,
    codes.map(({ seat }) => seat),
  );
  if (coded) {
    const remedy = 'Remove the barcodes of the tickets that you are taking out, then save again.';
    throw refusal(coded.field, `This listing has barcodes for ${coded.tickets}. ${remedy}`);
  }
  return held;
}

function checkLockedFields(before: ListingRow, after: ListingRow): void {
  for (const field of Object.keys(LOCKED_ONCE_SOLD) as (keyof typeof LOCKED_ONCE_SOLD)[]) {
    if (placeKey(before[field]) === placeKey(after[field])) continue;
    throw refusal(field, `An order holds tickets from this listing, so its ${LOCKED_ONCE_SOLD[field]} cannot change.`);
  }
}

/** The tickets that the edited listing has no room for, in words, and the field to blame. */
function leftOut(
  { seatFrom, seatTo, quantityTotal }: ListingRow,
  seats: Seats,
): { field: string; tickets: string } | null {
  const numbered = seats.filter((seat) => seat !== null);
  if (numbered.length < seats.length) {
    const described = `${seats.length} general admission ${seats.length === 1 ? 'ticket' : 'tickets'}`;
    if (seatFrom !== null) return { field: 'seatFrom', tickets: described };
    return seats.length > quantityTotal ? { field: 'quantityTotal', tickets: described } : null;
  }
  const outside = numbered.filter((seat) => seatFrom === null || seatTo === null || seat < seatFrom || seat > seatTo);
  if (outside.length === 0) return null;
  const field = seatTo !== null && outside.every((seat) => seat > seatTo) ? 'seatTo' : 'seatFrom';
  return { field, tickets: `${outside.length === 1 ? 'seat' : 'seats'} ${formatSeats(outside)}` };
}

function refusal(field: string, message: string): Refusal {
  return conflict('conflict', message, { fields: { [field]: message } });
}
