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

/** "Sec 112 · Row F · Seats 1–2" */
export function placeOf(order: Order, separator = ' · '): string {
  return [rowOf(order, separator), seatRangeOf(order)].filter(Boolean).join(separator);
}

/** "Sec 112 · Row F" */
export function rowOf({ section, row }: Order, separator = ' · '): string {
  return t('orders.place.section', { section }) + (row ? separator + t('orders.place.row', { row }) : '');
}

/** Empty for general admission. */
export function seatRangeOf({ seats }: Order): string {
  return seats.length > 0 ? t('orders.place.seats', { count: seats.length, seats: formatSeats(seats) }) : '';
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
