import { formatMoney, type PricingRule } from '@ticket-inventory/core';
import { t } from '@/i18n';
import { formatMoment } from '@/utils/days';

/** "$1.00 under the lowest comparable" */
export function ruleSummary({ strategy, step }: PricingRule): string {
  return t(`pricing.summary.${strategy}`, {
    step: strategy === 'undercut_percent' ? `${Number(step)}%` : formatMoney(step),
  });
}

export function lastRun({ lastRunAt }: PricingRule): string {
  return lastRunAt ? t('pricing.lastRun', { when: formatMoment(lastRunAt) }) : t('pricing.neverRun');
}
