import { centsOf, formatMoney, type Payout, type PayoutState } from '@ticket-inventory/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pill, Text } from '@/components/ui';
import { t } from '@/i18n';
import type { Tone } from '@/theme/tones';

export const PAYOUT_TONES: Record<PayoutState, Tone> = {
  unmatched: 'warning',
  matched: 'info',
  reconciled: 'brand',
  discrepancy: 'danger',
};

export function PayoutPill({ state }: { state: PayoutState }): ReactElement {
  return <Pill label={t(`payments.state.${state}`)} tone={PAYOUT_TONES[state]} />;
}

type Totals = Pick<Payout, 'amount' | 'expected' | 'difference' | 'orderIds'>;

/** With no order matched there is nothing to compare, so the whole payout does not read as a surplus. */
export function PayoutTotals({ amount, expected, difference, orderIds }: Totals): ReactElement {
  const matched = orderIds.length > 0;
  const gap = centsOf(difference);
  const dash = t('analytics.noValue');
  return (
    <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2 rounded-xl bg-well p-3">
      <Total label={t('payments.expected')} value={matched ? formatMoney(expected) : dash} />
      <Total label={t('payments.received')} value={formatMoney(amount)} />
      <Total
        label={t('payments.difference')}
        value={matched ? `${gap > 0 ? '+' : ''}${formatMoney(gap)}` : dash}
        wrong={matched && gap !== 0}
      />
    </View>
  );
}

function Total({ label, value, wrong }: { label: string; value: string; wrong?: boolean }): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label} ${value}`}>
      <Text variant="caption" colour="muted">
        {label}
      </Text>
      <Text variant="strong" colour={wrong ? 'danger' : 'ink'}>
        {value}
      </Text>
    </View>
  );
}
