import {
  deviceZoneStamp,
  formatAtVenue,
  formatSeats,
  formatZoned,
  marketplaceLabel,
  type Order,
  type TicketType,
} from '@ticket-inventory/core';
import type { IconName } from '@/components/ui';
import { t } from '@/i18n';

export const METHOD_ICONS: Record<TicketType, IconName> = {
  mobile: 'phone-portrait-outline',
  barcode: 'barcode-outline',
  physical: 'cube-outline',
};

export function marketplaceOf(order: Order): string {
  return marketplaceLabel(order.marketplace, order.simulated);
}

export function ticketsOf(order: Order): string {
  return t('orders.tickets', { count: order.quantity });
}

/** "Sec 112 · Row F" and, unless it is general admission, "Seats 1–2". */
export function placeOf({ section, row, seats }: Order, separator = ' · '): string[] {
  const where = t('orders.place.section', { section }) + (row ? separator + t('orders.place.row', { row }) : '');
  if (seats.length === 0) return [where];
  return [where, t('orders.place.seats', { count: seats.length, seats: formatSeats(seats) })];
}

/** The same, to stand inside a sentence. */
export function placeInWords(order: Order): string {
  return placeOf(order, ', ').join(', ');
}

export function eventStartOf({ event }: Order): string {
  return formatAtVenue(event.startsAt, event.venueTimeZone, event.startsAtZone);
}

export function phoneTime(instant: string): string {
  const at = new Date(instant);
  return formatZoned(at, deviceZoneStamp(at));
}

const FULFIL_SCREENS = { mobile: 'transfer', barcode: 'barcodes', physical: 'airbill' } as const;

export function fulfilPath({ id, fulfilment }: Order): string {
  return `/order/${id}/${FULFIL_SCREENS[fulfilment.method]}`;
}
