import { formatMoney, type Analytics } from '@ticket-inventory/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconTile, Text, type IconName } from '@/components/ui';
import { t } from '@/i18n';

export function Figures({ analytics }: { analytics: Analytics }): ReactElement {
  const { revenue, profit, ticketsSold, sellThroughPercent: percent, averageDaysToSell: days } = analytics;
  const dash = t('analytics.noValue');
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap gap-3">
        <Figure icon="cash-outline" label={t('analytics.revenue')} value={formatMoney(revenue)} />
        <Figure
          icon="trending-up"
          label={t('analytics.profit')}
          value={formatMoney(profit)}
          loss={profit.startsWith('-')}
        />
      </View>
      <View className="flex-row gap-3">
        <Figure label={t('analytics.ticketsSold')} value={ticketsSold.toLocaleString('en-US')} />
        <Figure label={t('analytics.sellThrough')} value={percent === null ? dash : `${Number(percent.toFixed(1))}%`} />
        <Figure label={t('analytics.daysToSell')} value={days === null ? dash : days.toFixed(1)} />
      </View>
    </View>
  );
}

interface FigureProps {
  label: string;
  value: string;
  /** Marks one of the two headline figures. */
  icon?: IconName;
  loss?: boolean;
}

function Figure({ label, value, icon, loss }: FigureProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${value}`}
      className={`gap-1 rounded-2xl border border-line bg-card ${icon ? 'min-w-[45%] grow p-4' : 'flex-1 p-3'}`}
    >
      {icon && <IconTile name={icon} shape="small" tone={loss ? 'danger' : 'brand'} />}
      <Text variant={icon ? 'title' : 'heading'} colour={loss ? 'danger' : 'ink'}>
        {value}
      </Text>
      <Text variant="caption" colour="muted">
        {label}
      </Text>
    </View>
  );
}
