import { eventInput, venueInstant, zoneStampAt } from '@ticket-inventory/core';
import { t } from '@/i18n';
import type { ChosenEvent } from '@/services/editQueue';
import { problemsIn } from './fieldProblems';

export interface EventValues {
  name: string;
  venue: string;
  venueCity: string;
  venueTimeZone: string;
  /** What the venue's clocks show: `2027-07-09T19:30`. */
  startsAt: string;
  /** Which instant is meant, on the night the clocks show a time twice. */
  occurrence: string;
}

type EventProblems = Partial<Record<keyof EventValues, string>>;

/** The instants at which the venue's clocks show the typed start: usually one, but none or two when they change. */
export function possibleStarts({ startsAt, venueTimeZone }: EventValues): Date[] {
  const [day = '', time = ''] = startsAt.split('T');
  if (!venueTimeZone || Number.isNaN(Date.parse(`${startsAt}:00Z`))) return [];
  const start = venueInstant(day, time, venueTimeZone);
  if (start.kind === 'ambiguous') return [start.earlier, start.later];
  return start.kind === 'exact' ? [start.at] : [];
}

export function readEventForm(values: EventValues): { event?: Omit<ChosenEvent, 'id'>; problems: EventProblems } {
  const starts = possibleStarts(values);
  const start = starts.length > 1 ? starts.find((at) => at.toISOString() === values.occurrence) : starts[0];
  const { data, error } = eventInput.safeParse({ ...values, startsAt: start?.toISOString() });

  const problems: EventProblems = problemsIn(error);
  if (!start) Object.assign(problems, { startsAt: undefined }, startProblem(values, starts));

  const startsAtZone = data && zoneStampAt(data.startsAt, data.venueTimeZone);
  if (!data || !startsAtZone) return { problems };
  const { name, venue, venueTimeZone } = data;
  const unsent = { venueCity: data.venueCity || null };
  const startsAt = data.startsAt.toISOString();
  return { problems, event: { name, venue, venueTimeZone, startsAt, startsAtZone, unsent } };
}

function startProblem({ startsAt, venueTimeZone }: EventValues, starts: readonly Date[]): EventProblems {
  if (Number.isNaN(Date.parse(`${startsAt}:00Z`))) return { startsAt: t('stock.event.startsAtMissing') };
  if (!venueTimeZone) return {};
  if (!zoneStampAt(new Date(), venueTimeZone)) return { venueTimeZone: t('stock.event.zoneUnknown') };
  return starts.length > 1 ? { occurrence: t('stock.event.twiceMissing') } : { startsAt: t('stock.event.skipped') };
}
