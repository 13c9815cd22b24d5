import type { ReactElement } from 'react';
import { AttentionStrip } from '@/components/orders/AttentionStrip';
import {
  DateField,
  EmptyState,
  FilterPills,
  Header,
  Loaded,
  Notice,
  Screen,
  ScrollBody,
  Section,
} from '@/components/ui';
import { RANGES, useDateRange } from '@/hooks/analytics/useDateRange';
import { useRead } from '@/hooks/useRead';
import { t } from '@/i18n';
import { formatDay, rangeProblems } from '@/utils/days';
import { Breakdowns } from './Breakdowns';
import { Figures } from './Figures';

export function AnalyticsScreen(): ReactElement {
  const { name, days, choose, setCustom } = useDateRange();
  const problems = rangeProblems(days);
  const errorOn = (end: 'from' | 'to'): string | undefined => (days[end] ? problems[end] : t('analytics.dayMissing'));
  const valid = !errorOn('from') && !errorOn('to');
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const query = useRead('readAnalytics', { query: { ...days, timeZone } }, { enabled: valid });

  return (
    <Screen>
      <Header
        title={t('common.tabs.analytics')}
        subtitle={valid ? t('analytics.span', { from: formatDay(days.from), to: formatDay(days.to) }) : undefined}
      >
        <FilterPills
          value={name}
          onChange={choose}
          options={RANGES.map((value) => ({ value, label: t(`analytics.range.${value}`) }))}
        />
      </Header>
      <AttentionStrip />
      <ScrollBody>
        {name === 'custom' && (
          <Section icon="calendar-outline" title={t('analytics.dates')}>
            {(['from', 'to'] as const).map((end) => (
              <DateField
                key={end}
                label={t(`analytics.${end}`)}
                value={days[end]}
                error={errorOn(end)}
                onChange={(day) => setCustom({ ...days, [end]: day })}
              />
            ))}
          </Section>
        )}
        {valid && (
          <Loaded query={query}>
            {(analytics) => (
              <>
                {analytics.simulated && <Notice message={t('analytics.simulated')} />}
                <Figures analytics={analytics} />
                {analytics.ticketsSold > 0 ? (
                  <Breakdowns analytics={analytics} />
                ) : (
                  <EmptyState
                    icon="stats-chart-outline"
                    title={t('analytics.empty.title')}
                    message={t('analytics.empty.message')}
                  />
                )}
              </>
            )}
          </Loaded>
        )}
      </ScrollBody>
    </Screen>
  );
}
