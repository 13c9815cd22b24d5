import { type Parsed, venueInstant } from '@ticket-inventory/core';
import { addHours } from 'date-fns';
import { invalid } from '../platform/http/refusals';

/** From `start` up to, but not including, `end`. */
export interface Period {
  start: Date;
  end: Date;
}

export function periodOf({ from, to, timeZone }: Parsed<'readAnalytics', 'query'>): Period {
  if (from > to) throw invalid({ to: 'The last day cannot come before the first.' });
  return { start: firstInstant(new Date(from), timeZone), end: firstInstant(addHours(new Date(to), 24), timeZone) };
}

/** `wall` holds the zone's clock reading as if it were UTC. Where the clocks skip midnight, the day starts later. */
function firstInstant(wall: Date, timeZone: string): Date {
  const reading = wall.toISOString();
  const instant = venueInstant(reading.slice(0, 10), reading.slice(11, 16), timeZone);
  switch (instant.kind) {
    case 'exact':
      return instant.at;
    case 'ambiguous':
      return instant.earlier;
    case 'skipped':
      return firstInstant(addHours(wall, 1), timeZone);
    case 'unknown_zone':
      throw invalid({ timeZone: 'This time zone is not known. Use a name such as America/New_York.' });
  }
}
