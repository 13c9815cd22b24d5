import type { EventSummary, Listing } from '@ticket-inventory/core';

/** What the listing form sets. */
export type ListingFields = Pick<
  Listing,
  | 'eventId'
  | 'section'
  | 'row'
  | 'priceLevel'
  | 'seatFrom'
  | 'seatTo'
  | 'quantityTotal'
  | 'split'
  | 'ticketType'
  | 'costEach'
  | 'price'
  | 'floor'
  | 'ceiling'
  | 'notes'
  | 'targets'
>;

export type ListingPatch = Partial<ListingFields & Pick<Listing, 'paused' | 'pricingRuleId'>>;

export interface ChosenEvent extends EventSummary {
  /** Made on this device, so it has to be sent before the listing that names it. */
  unsent?: { venueCity: string | null };
}

/** `version` is that of the copy the member was looking at. */
export type ListingChange =
  | { kind: 'create'; fields: ListingFields; event: ChosenEvent }
  | { kind: 'edit'; version: number; fields: ListingPatch; event?: ChosenEvent }
  | { kind: 'delete'; version: number }
  | { kind: 'barcode'; seat: number | null; format?: string; codeEnding: string };

export interface Refusal {
  status: number;
  code: string;
  message: string;
  fields: Record<string, string>;
  /** The server's copy, when the cause is that someone else changed the listing first. */
  theirs?: Listing;
}

export interface QueuedEdit {
  /** Its Idempotency-Key. What is sent under it may change only after a refusal, which leaves a key unused. */
  key: string;
  listingId: string;
  /** Names the listing, which may be neither cached nor on the server by the time this is reviewed. */
  title: string;
  change: ListingChange;
  refusal?: Refusal;
}

/** Versions `from` to `to` of a listing differ only by this member's own edits. */
interface OwnVersions {
  listingId: string;
  from: number;
  to: number;
}

export interface QueueState {
  edits: QueuedEdit[];
  ownVersions: OwnVersions[];
}
