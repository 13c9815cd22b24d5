import { offSaleState, runsOf, runsWithout } from '@ticket-inventory/core';
import { and, eq, isNull } from 'drizzle-orm';
import type { Unit } from '../platform/context';
import type { Db } from '../platform/database/database';
import { barcodes, type ListingRow, listings, tickets } from '../platform/database/schema';
import { publishListings } from './push-requests';

// Each function here needs the listing's lock.

// If a ticket that the listing counted as free is held, the count becomes null, which the table refuses.
const hold = (freeTicketIds: string): string => `
  with held as (update tickets set order_id = $2 where id = any(array(${freeTicketIds})) and order_id is null returning 1)
  update listings set free_runs = $4::text::jsonb, state = $5,
    quantity_available = case when quantity_available - (select count(*) from held) = $3::int then $3::int end
  where id = $1`;
const FREE = 'select id from tickets where listing_id = $1 and order_id is null';
const HOLD_SEATS = hold(`${FREE} and seat = any($6::int[])`);
const HOLD_ANY = hold(`${FREE} order by order_id, seat limit $6`);

interface Holder {
  id: string;
  quantity: number;
  /** Empty for general admission. */
  seats: readonly number[];
}

export async function holdTickets(tx: Db, listing: ListingRow, { id, quantity, seats }: Holder): Promise<void> {
  const quantityAvailable = listing.quantityAvailable - quantity;
  const state = offSaleState({ ...listing, quantityAvailable }) ?? listing.state;
  const values = [listing.id, id, quantityAvailable, JSON.stringify(runsWithout(listing.freeRuns, seats)), state];
  await (seats.length > 0 ? tx.write(HOLD_SEATS, [...values, seats]) : tx.write(HOLD_ANY, [...values, quantity]));
}

/** Takes back exactly what the order holds, and offers it again. A deleted listing's tickets just go. */
export async function freeTickets(unit: Unit, listing: ListingRow, orderId: string): Promise<void> {
  const { tx } = unit;
  await tx.update(tickets).set({ orderId: null }).where(eq(tickets.orderId, orderId));
  await recountTickets(tx, listing);
  await publishListings(unit, { accountId: listing.accountId, listingIds: [listing.id] });
}

/** Sums up the free tickets on the listing, after rows were added, removed or freed. A deleted listing keeps none. */
export async function recountTickets(
  tx: Db,
  { id, deleted, quantityTotal }: Pick<ListingRow, 'id' | 'deleted' | 'quantityTotal'>,
): Promise<void> {
  const isFree = and(eq(tickets.listingId, id), isNull(tickets.orderId));
  if (deleted) {
    await tx.delete(tickets).where(isFree);
    await tx.delete(barcodes).where(and(eq(barcodes.listingId, id), eq(barcodes.status, 'unused')));
  }
  const free = await tx.select({ seat: tickets.seat }).from(tickets).where(isFree);
  const freeRuns = runsOf(free.flatMap(({ seat }) => seat ?? []));
  // The database checks one count against the other, so an edited total is stored with it.
  await tx.update(listings).set({ quantityTotal, quantityAvailable: free.length, freeRuns }).where(eq(listings.id, id));
}
