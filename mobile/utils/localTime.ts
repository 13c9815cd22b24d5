import { deviceZoneStamp, formatZoned } from '@ticket-inventory/core';

/** An instant on this phone's clock, with its zone. */
export function formatLocalTime(instant: string): string {
  const at = new Date(instant);
  return formatZoned(at, deviceZoneStamp(at));
}
