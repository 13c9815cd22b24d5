import { zoneStampAt } from '@ticket-inventory/core';
import { addMinutes } from 'date-fns';
import type { OfferedEvent } from '../adapter';

/** The start on the venue's clocks, by which marketplaces match events: "2027-11-07", "19:30" and "-05:00". */
export function venueStart({ startsAt, venueTimeZone }: OfferedEvent): { day: string; time: string; offset: string } {
  const minutes = zoneStampAt(startsAt, venueTimeZone)?.offsetMinutes ?? 0;
  const wall = addMinutes(startsAt, minutes).toISOString();
  const offset = addMinutes(0, Math.abs(minutes)).toISOString().slice(11, 16);
  return { day: wall.slice(0, 10), time: wall.slice(11, 16), offset: (minutes < 0 ? '-' : '+') + offset };
}
