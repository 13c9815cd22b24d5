import {
  formatAtVenue,
  MARKETPLACE_NAMES,
  type EventSummary,
  type Listing,
  type Marketplace,
} from '@ticket-inventory/core';
import { t } from '@/i18n';

export type NamedListing = Pick<Listing, 'event' | 'section' | 'row' | 'seatFrom' | 'seatTo'>;

export function eventTime({ startsAt, venueTimeZone, startsAtZone }: EventSummary): string {
  return formatAtVenue(startsAt, venueTimeZone, startsAtZone);
}

/** "Section 112 · Row F" */
export function sectionAndRow({ section, row }: Pick<Listing, 'section' | 'row'>): string {
  return [t('stock.place.section', { section }), row && t('stock.place.row', { row })].filter(Boolean).join(' · ');
}

/** "Section 112 · Row F · Seats 1–4" */
export function listingPlace(listing: Omit<NamedListing, 'event'>): string {
  const { seatFrom: from, seatTo: to } = listing;
  if (from === null || to === null) return `${sectionAndRow(listing)} · ${t('stock.place.general')}`;
  const seats = from === to ? t('stock.place.seat', { seat: from }) : t('stock.place.seats', { from, to });
  return `${sectionAndRow(listing)} · ${seats}`;
}

export function listingTitle(listing: NamedListing): string {
  return `${listing.event.name}, ${listingPlace(listing)}`;
}

export function marketplaceNames(marketplaces: readonly Marketplace[]): string {
  return marketplaces.map((marketplace) => MARKETPLACE_NAMES[marketplace]).join(', ');
}
