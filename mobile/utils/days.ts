import { dayInput } from '@ticket-inventory/core';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { t } from '@/i18n';

/** `2027-07-09` as "Jul 9, 2027". */
export function formatDay(day: string): string {
  return format(parseISO(day), 'MMM d, yyyy');
}

/** An instant on this device's clock: "Jul 9, 7:30 PM". */
export function formatMoment(instant: string): string {
  return format(parseISO(instant), 'MMM d, h:mm a');
}

/** What is wrong with each end of a range of days. An empty end is left open. */
export function rangeProblems({ from, to }: { from: string; to: string }): { from?: string; to?: string } {
  const problemOf = (day: string): string | undefined =>
    day ? dayInput.safeParse(day).error?.issues[0]?.message : undefined;
  const backwards = from && to && to < from ? t('stock.filters.backwards') : undefined;
  return { from: problemOf(from), to: problemOf(to) ?? backwards };
}
