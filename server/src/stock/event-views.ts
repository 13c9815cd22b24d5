import type { EventSummary, Marketplace } from '@ticket-inventory/core';
import type { OfferedEvent } from '../marketplaces';
import type { EventRow } from '../platform/database/schema';
import { venueStamp } from '../platform/zone-stamp';

export function eventSummary({ id, name, venue, venueTimeZone, startsAt }: EventRow): EventSummary {
  const startsAtZone = venueStamp(startsAt, venueTimeZone);
  return { id, name, venue, venueTimeZone, startsAt: startsAt.toISOString(), startsAtZone };
}

export function offeredEvent(event: EventRow, marketplace: Marketplace): OfferedEvent {
  const { id, name, venue, venueCity, venueTimeZone, startsAt, externalIds } = event;
  return { id, name, venue, venueCity, venueTimeZone, startsAt, externalId: externalIds[marketplace] ?? null };
}
