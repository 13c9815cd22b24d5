import { millisecondsInDay, millisecondsInHour, millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { alertThreshold, DUE_SOON_HOURS } from './deadline-alerts';

/** `urgent` and `soon` begin where the two deadline alerts go out. */
export type Urgency = 'overdue' | 'urgent' | 'soon' | 'later';

export function urgencyAt(deadline: Date, now: Date): Urgency {
  if (deadline <= now) return 'overdue';
  const hours = alertThreshold(deadline, now);
  if (hours === null) return 'later';
  return hours === DUE_SOON_HOURS ? 'urgent' : 'soon';
}

/** The time to a deadline, or since it, rounded down: "2d 4h", "3h 12m", "42m 07s" and, once it has passed, "12m". */
export function countdownSpan(deadline: Date, now: Date): string {
  const span = Math.abs(deadline.getTime() - now.getTime());
  const days = Math.floor(span / millisecondsInDay);
  const hours = Math.floor(span / millisecondsInHour) % 24;
  const minutes = Math.floor(span / millisecondsInMinute) % 60;
  const seconds = Math.floor(span / millisecondsInSecond) % 60;
  if (days > 0) return `${days}d ${hours}h`;
  if (hours > 0) return `${hours}h ${minutes}m`;
  if (minutes === 0) return `${seconds}s`;
  return deadline > now ? `${minutes}m ${String(seconds).padStart(2, '0')}s` : `${minutes}m`;
}
