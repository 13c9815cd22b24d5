import type { Cents } from './money';

export const SPLITS = ['any', 'pairs', 'all'] as const;
export const TICKET_TYPES = ['mobile', 'barcode', 'physical'] as const;
export const LISTING_STATES = ['draft', 'publishing', 'live', 'paused', 'sold_out', 'error', 'deleted'] as const;
export const OFFER_STATES = ['pending', 'live', 'delisted', 'error'] as const;
export type Split = (typeof SPLITS)[number];
export type TicketType = (typeof TICKET_TYPES)[number];
export type ListingState = (typeof LISTING_STATES)[number];
/** The state of one listing on one marketplace. */
export type OfferState = (typeof OFFER_STATES)[number];

export const MAX_TICKETS_PER_LISTING = 10_000;

export interface ListingTerms {
  row?: string;
  seatFrom?: number | null;
  seatTo?: number | null;
  quantityTotal: number;
  split: Split;
  price: Cents;
  floor: Cents;
  ceiling?: Cents | null;
}

/** The rules that span several fields, as a message for each field at fault. */
export function listingProblems(terms: ListingTerms): Partial<Record<keyof ListingTerms, string>> {
  const { seatFrom = null, seatTo = null, ceiling = null, quantityTotal, price, floor } = terms;
  const problems: Partial<Record<keyof ListingTerms, string>> = {};
  if (terms.split === 'pairs' && quantityTotal % 2 === 1) problems.split = 'Selling in pairs needs an even quantity.';
  if (seatFrom !== null && seatTo !== null) {
    const count = seatTo - seatFrom + 1;
    if (count < 1) problems.seatTo = 'The last seat cannot come before the first.';
    else if (count !== quantityTotal) problems.quantityTotal = `Seats ${seatFrom} to ${seatTo} make ${count} tickets.`;
    if (!terms.row) problems.row = 'Enter the row.';
  } else if (seatFrom !== seatTo) {
    problems[seatFrom === null ? 'seatFrom' : 'seatTo'] = 'Enter both seat numbers, or neither for general admission.';
  }
  if (floor <= 0) problems.floor = 'The floor must be above zero.';
  else if (floor > price) problems.floor = 'The floor cannot be above the price.';
  if (ceiling !== null && ceiling < price) problems.ceiling = 'The ceiling cannot be below the price.';
  return problems;
}

interface ListingFacts {
  deleted: boolean;
  paused: boolean;
  quantityAvailable: number;
}

/** The state that keeps a listing off every marketplace, if one applies. */
export function offSaleState({ deleted, paused, quantityAvailable }: ListingFacts): ListingState | null {
  if (deleted) return 'deleted';
  if (quantityAvailable === 0) return 'sold_out';
  return paused ? 'paused' : null;
}

/** `offers` holds one state for each connected target. One that is delisted is about to be published again. */
export function listingState(facts: ListingFacts, offers: readonly OfferState[]): ListingState {
  const offSale = offSaleState(facts);
  if (offSale) return offSale;
  if (offers.length === 0) return 'draft';
  if (offers.includes('live')) return 'live';
  return offers.every((state) => state === 'error') ? 'error' : 'publishing';
}
