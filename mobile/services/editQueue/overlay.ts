import type { Listing } from '@ticket-inventory/core';
import { UNSENT_VERSION } from './transitions';
import type { ChosenEvent, QueuedEdit } from './types';

export type UnsentStatus = 'unsent' | 'stillOnSale' | 'review';

export interface ShownListing extends Listing {
  event: ChosenEvent;
  /** How its queued edits stand, or null when it has none. */
  unsent: UnsentStatus | null;
}

/** A listing with the member's unsent edits applied. Its `state` stays the server's, since that is what buyers see. */
export function withUnsentEdits(listing: Listing, queued: readonly QueuedEdit[]): ShownListing {
  const edits = queued.filter((edit) => edit.listingId === listing.id);
  const edited = edits.reduce((copy, { change }): Listing => {
    if (change.kind !== 'edit') return copy;
    const added = (change.fields.quantityTotal ?? copy.quantityTotal) - copy.quantityTotal;
    const quantityAvailable = Math.max(0, copy.quantityAvailable + added);
    return { ...copy, ...change.fields, event: change.event ?? copy.event, quantityAvailable };
  }, listing);
  return { ...edited, unsent: unsentStatus(listing, edited, edits) };
}

function unsentStatus(saved: Listing, edited: Listing, edits: readonly QueuedEdit[]): UnsentStatus | null {
  if (edits.length === 0) return null;
  const onSale = saved.state === 'live' || saved.state === 'publishing';
  if (onSale && (edited.paused || edits.some(({ change }) => change.kind === 'delete'))) return 'stillOnSale';
  return edits.some((edit) => edit.refusal) ? 'review' : 'unsent';
}

/** The listings that so far exist only in the queue, newest first. */
export function unsentListings(queued: readonly QueuedEdit[]): Listing[] {
  const listings = queued.flatMap(({ listingId, change }): Listing[] => {
    if (change.kind !== 'create') return [];
    return [
      {
        ...change.fields,
        id: listingId,
        event: change.event,
        quantityAvailable: change.fields.quantityTotal,
        state: 'draft',
        paused: false,
        pricingRuleId: null,
        liveOn: [],
        failingOn: [],
        version: UNSENT_VERSION,
        accountId: '',
        updatedAt: '',
      },
    ];
  });
  return listings.reverse();
}

/** The events that queued edits name and the server has not seen. */
export function unsentEvents(queued: readonly QueuedEdit[]): ChosenEvent[] {
  return queued.flatMap(({ change }) => ('event' in change && change.event?.unsent ? [change.event] : []));
}
