import { formatSeats, placeKey, seatsOf } from '@ticket-inventory/core';
import { and, eq, inArray, isNull, ne } from 'drizzle-orm';
import type { Db } from '../platform/database/database';
import { type ListingRow, listings, tickets } from '../platform/database/schema';
import { conflict, type Refusal } from '../platform/http/refusals';
import { recountTickets } from '../stock';

/** Null stands for a general admission ticket. */
type Seat = number | null;

const ADD_TICKETS = `
  insert into tickets (listing_id, event_id, section_key, row_key, seat)
  select $1, $2, $3, $4, seat from jsonb_to_recordset($5::text::jsonb) as given (seat int)
  on conflict do nothing returning seat`;

/** Makes the listing's free tickets match its terms, around those that orders hold. It needs the listing's lock. */
export async function layOutTickets(tx: Db, listing: ListingRow, held: readonly Seat[]): Promise<void> {
  const { id, eventId, section, row } = listing;
  const wanted = freeSeatsOf(listing, held);
  await tx.delete(tickets).where(and(eq(tickets.listingId, id), isNull(tickets.orderId)));
  const given = JSON.stringify(wanted.map((seat) => ({ seat })));
  const added = await tx.run(ADD_TICKETS, [id, eventId, placeKey(section), placeKey(row), given]);
  if (added.length < wanted.length) throw await seatClash(tx, listing, wanted);
  await recountTickets(tx, listing);
}

function freeSeatsOf({ seatFrom, seatTo, quantityTotal }: ListingRow, held: readonly Seat[]): Seat[] {
  if (seatFrom === null || seatTo === null) return Array<Seat>(quantityTotal - held.length).fill(null);
  const taken = new Set(held);
  return seatsOf([[seatFrom, seatTo]]).filter((seat) => !taken.has(seat));
}

async function seatClash(tx: Db, listing: ListingRow, wanted: readonly Seat[]): Promise<Refusal> {
  const clashes = await tx
    .select({ seat: tickets.seat, other: listings })
    .from(tickets)
    .innerJoin(listings, eq(listings.id, tickets.listingId))
    .where(
      and(
        eq(tickets.eventId, listing.eventId),
        eq(tickets.sectionKey, placeKey(listing.section)),
        eq(tickets.rowKey, placeKey(listing.row)),
        inArray(
          tickets.seat,
          wanted.filter((seat) => seat !== null),
        ),
        ne(tickets.listingId, listing.id),
      ),
    )
    .orderBy(tickets.seat);
  const other = clashes[0]?.other;
  if (!other) return conflict('seat_listed', 'Another listing held these seats a moment ago. Save again.');
  const seats = clashes.flatMap((clash) => (clash.other.id === other.id ? (clash.seat ?? []) : []));
  const subject = seats.length === 1 ? `Seat ${formatSeats(seats)} is` : `Seats ${formatSeats(seats)} are`;
  const range = formatSeats(seatsOf([[other.seatFrom ?? 0, other.seatTo ?? 0]]));
  const name = `section ${other.section}, row ${other.row}, seats ${range}`;
  const message = other.deleted
    ? `${subject} already sold, from your deleted listing for ${name}. Choose other seats.`
    : `${subject} already in your listing for ${name}. Choose other seats, or edit that listing.`;
  return conflict('seat_listed', message, { fields: { seatFrom: message } });
}
