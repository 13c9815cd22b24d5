import { type ZoneStamp, zoneStampAt } from '@ticket-inventory/core';
import { LRUCache } from 'lru-cache';

// Zones change their offset on a quarter hour at the finest, and asking Intl for every row of a list is slow.
const QUARTER_HOUR_MS = 900_000;
const stamps = new LRUCache<string, ZoneStamp>({ max: 20_000 });

export function venueStamp(at: Date, timeZone: string): ZoneStamp {
  const key = `${timeZone} ${Math.floor(at.getTime() / QUARTER_HOUR_MS)}`;
  let stamp = stamps.get(key);
  if (!stamp) {
    stamp = zoneStampAt(at, timeZone) ?? { offsetMinutes: 0, label: 'UTC' };
    stamps.set(key, stamp);
  }
  return stamp;
}
