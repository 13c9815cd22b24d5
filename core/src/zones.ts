import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { ZoneStamp } from './contract/fields';

/** A zone's offset and name at one instant, or null if this runtime does not know the zone. */
export function zoneStampAt(at: Date, timeZone: string): ZoneStamp | null {
  const parts = zoneReader(timeZone)?.formatToParts(at);
  if (!parts) return null;
  const text = (type: Intl.DateTimeFormatPartTypes): string => parts.find((part) => part.type === type)?.value ?? '';
  const value = (type: Intl.DateTimeFormatPartTypes): number => Number(text(type));
  const wall = Date.UTC(value('year'), value('month') - 1, value('day'), value('hour') % 24, value('minute'));
  const offsetMinutes = wall / millisecondsInMinute - Math.floor(at.getTime() / millisecondsInMinute);
  return { offsetMinutes, label: text('timeZoneName') };
}

/** The same for the zone that this device is set to. */
export function deviceZoneStamp(at: Date): ZoneStamp {
  const offsetMinutes = 0 - at.getTimezoneOffset();
  const named = zoneStampAt(at, new Intl.DateTimeFormat().resolvedOptions().timeZone);
  return named?.offsetMinutes === offsetMinutes ? named : { offsetMinutes, label: offsetLabel(offsetMinutes) };
}

/** "Sun, Nov 7, 1:30 AM EDT" */
export function formatZoned(at: Date, zone: ZoneStamp): string {
  const wall = wallClock(at, zone);
  return `${DAY.format(wall)}, ${TIME.format(wall).replace(/\s/g, ' ')} ${zone.label}`;
}

/** "2027-11-07" */
export function zonedDay(at: Date, zone: ZoneStamp): string {
  return wallClock(at, zone).toISOString().slice(0, 10);
}

/** An instant on the venue's clocks. Hermes throws on some valid zones, and then the server's stamp stands in. */
export function formatAtVenue(instant: string, timeZone: string, serverStamp: ZoneStamp): string {
  const at = new Date(instant);
  return formatZoned(at, zoneStampAt(at, timeZone) ?? serverStamp);
}

export type VenueInstant =
  | { kind: 'exact'; at: Date }
  /** The clocks go back and show this time twice. */
  | { kind: 'ambiguous'; earlier: Date; later: Date }
  /** The clocks go forward past this time. */
  | { kind: 'skipped' }
  | { kind: 'unknown_zone' };

/** When the venue's clocks show `day` ("2027-11-07") and `time` ("19:30"). */
export function venueInstant(day: string, time: string, timeZone: string): VenueInstant {
  if (!zoneReader(timeZone)) return { kind: 'unknown_zone' };
  const wall = Date.parse(`${day}T${time}:00Z`);
  const offsetAt = (ms: number): number =>
    (zoneStampAt(new Date(ms), timeZone)?.offsetMinutes ?? 0) * millisecondsInMinute;
  const offsets = new Set([offsetAt(wall - millisecondsInDay), offsetAt(wall + millisecondsInDay)]);
  const [earlier, later] = [...offsets]
    .filter((offset) => offsetAt(wall - offset) === offset)
    .map((offset) => new Date(wall - offset));
  if (!earlier) return { kind: 'skipped' };
  return later ? { kind: 'ambiguous', earlier, later } : { kind: 'exact', at: earlier };
}

const DAY = new Intl.DateTimeFormat('en-US', { timeZone: 'UTC', weekday: 'short', month: 'short', day: 'numeric' });
const TIME = new Intl.DateTimeFormat('en-US', { timeZone: 'UTC', hour: 'numeric', minute: '2-digit' });

// Making a formatter costs Hermes milliseconds, which a list of rows cannot spare.
const readers = new Map<string, Intl.DateTimeFormat>();

function zoneReader(timeZone: string): Intl.DateTimeFormat | null {
  const key = timeZone.toLowerCase();
  try {
    const reader =
      readers.get(key) ??
      new Intl.DateTimeFormat('en-US', {
        timeZone,
        timeZoneName: 'short',
        hour12: false,
        year: 'numeric',
        month: 'numeric',
        day: 'numeric',
        hour: 'numeric',
        minute: 'numeric',
      });
    readers.set(key, reader);
    return reader;
  } catch {
    return null;
  }
}

/** The instant at which UTC reads as the zone's clocks do. */
function wallClock(at: Date, { offsetMinutes }: ZoneStamp): Date {
  return new Date(at.getTime() + offsetMinutes * millisecondsInMinute);
}

function offsetLabel(offsetMinutes: number): string {
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `GMT${offsetMinutes < 0 ? '-' : '+'}${hours}${minutes ? `:${String(minutes).padStart(2, '0')}` : ''}`;
}
