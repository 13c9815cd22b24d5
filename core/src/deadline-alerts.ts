import { millisecondsInHour } from 'date-fns/constants';

export const DUE_SOON_HOURS = 2;
const ALERT_HOURS = [24, DUE_SOON_HOURS];

const hoursBefore = (deadline: Date, hours: number): Date => new Date(deadline.getTime() - hours * millisecondsInHour);

/** The tightest threshold, in hours, that `now` is inside. */
export function alertThreshold(deadline: Date, now: Date): number | null {
  return ALERT_HOURS.filter((hours) => hoursBefore(deadline, hours) <= now).at(-1) ?? null;
}

/** When the next alert is due, given the threshold last sent for this deadline. */
export function nextAlertAt(deadline: Date, sentHours: number | null): Date | null {
  const hours = ALERT_HOURS.find((candidate) => sentHours === null || candidate < sentHours);
  return hours === undefined ? null : hoursBefore(deadline, hours);
}
