import { centsOf, formatMoney, MARKETPLACE_NAMES, type Analytics } from '@ticket-inventory/core';
import { useState, type ReactElement } from 'react';
import { Button, ChoiceField, Section } from '@/components/ui';
import { t } from '@/i18n';
import { BarChart, type Bar } from './BarChart';

const MEASURES = ['revenue', 'profit', 'ticketsSold'] as const;
type Measure = (typeof MEASURES)[number];

const EVENTS_AT_A_TIME = 10;

export function Breakdowns({ analytics }: { analytics: Analytics }): ReactElement {
  const [measure, setMeasure] = useState<Measure>('revenue');
  const [eventsShown, setEventsShown] = useState(EVENTS_AT_A_TIME);

  const barOf = (id: string, label: string, totals: Pick<Analytics, Measure>): Bar => {
    const total = totals[measure];
    return typeof total === 'number'
      ? { id, label, value: total, text: total.toLocaleString('en-US') }
      : { id, label, value: centsOf(total), text: formatMoney(total) };
  };
  const highestFirst = (bars: Bar[]): Bar[] => [...bars].sort((a, b) => b.value - a.value);
  const marketplaces = analytics.byMarketplace.map((row) =>
    barOf(row.marketplace, MARKETPLACE_NAMES[row.marketplace], row),
  );
  const events = analytics.byEvent.map((row) => barOf(row.eventId, row.name, row));

  return (
    <>
      <ChoiceField
        label={t('analytics.measure')}
        options={MEASURES.map((value) => ({ value, label: t(`analytics.${value}`) }))}
        value={measure}
        onChange={setMeasure}
      />
      <Section icon="storefront-outline" title={t('analytics.byMarketplace')}>
        <BarChart bars={highestFirst(marketplaces)} />
      </Section>
      <Section icon="calendar-outline" title={t('analytics.byEvent')}>
        <BarChart bars={highestFirst(events).slice(0, eventsShown)} />
        {events.length > eventsShown && (
          <Button
            compact
            variant="soft"
            label={t('analytics.more')}
            onPress={() => setEventsShown(eventsShown + EVENTS_AT_A_TIME)}
          />
        )}
      </Section>
    </>
  );
}
