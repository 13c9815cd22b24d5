import { placeKey, zonedDay, type Listing, type ListingState } from '@ticket-inventory/core';

export interface ListingFilters {
  q?: string;
  state?: ListingState;
  eventId?: string;
  /** Days at the venue, both included. */
  from?: string;
  to?: string;
}

/** The server's filters, for rows that it cannot be asked about: those still queued, and all of them offline. */
export function passesFilters(listing: Listing, { q, state, eventId, from, to }: ListingFilters): boolean {
  const { event } = listing;
  const day = zonedDay(new Date(event.startsAt), event.startsAtZone);
  return (
    (!state || listing.state === state) &&
    (!eventId || listing.eventId === eventId) &&
    (!from || day >= from) &&
    (!to || day <= to) &&
    mentions([event.name, event.venue, listing.section], q ?? '')
  );
}

/** Whether every word of a search occurs somewhere in the texts. */
export function mentions(texts: readonly string[], search: string): boolean {
  const all = placeKey(texts.join(' '));
  return placeKey(search)
    .split(' ')
    .every((word) => all.includes(word));
}
