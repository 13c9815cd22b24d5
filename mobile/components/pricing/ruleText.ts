import { formatMoney, type PricingRule } from '@ticket-inventory/core';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { t } from '@/i18n';
import { formatMoment } from '@/utils/days';

/** "$1.00 under the lowest comparable" */
export function ruleSummary({ strategy, step }: PricingRule): string {
  return t(`pricing.summary.${strategy}`, {
    step: strategy === 'undercut_percent' ? `${Number(step)}%` : formatMoney(step),
  });
}

export function ruleInterval({ intervalMin }: PricingRule): string {
  if (intervalMin % minutesInDay === 0) return t('pricing.every.days', { count: intervalMin / minutesInDay });
  if (intervalMin % minutesInHour === 0) return t('pricing.every.hours', { count: intervalMin / minutesInHour });
  return t('pricing.every.minutes', { count: intervalMin });
}

export function lastRun({ lastRunAt }: PricingRule): string {
  return lastRunAt ? t('pricing.lastRun', { when: formatMoment(lastRunAt) }) : t('pricing.neverRun');
}
