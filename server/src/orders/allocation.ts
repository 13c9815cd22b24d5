import { allocateSeats } from '@ticket-inventory/core';
import type { OrderReport } from '../marketplaces';
import type { ListingRow, OrderRow } from '../platform/database/schema';

/** Seats count as named only if there is one for each ticket; otherwise we choose. */
export function namedSeats(listing: ListingRow, { seats, quantity }: OrderReport): number[] {
  const distinct = [...new Set(seats)].sort((a, b) => a - b);
  return listing.seatFrom !== null && distinct.length === quantity ? distinct : [];
}

export function allocate(listing: ListingRow, report: OrderReport): Pick<OrderRow, 'quantity' | 'seats' | 'oversold'> {
  const { quantity } = report;
  if (listing.seatFrom === null) return { quantity, seats: [], oversold: quantity > listing.quantityAvailable };
  const named = namedSeats(listing, report);
  const allocation = allocateSeats(listing.freeRuns, quantity, named);
  return { quantity, seats: allocation ?? named, oversold: !allocation };
}
