import { cents, centsOf, formatMoney, type PriceChange } from '@ticket-inventory/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Polygon, Polyline } from 'react-native-svg';
import { Row, Section, Text } from '@/components/ui';
import { t } from '@/i18n';
import { usePalette } from '@/theme/usePalette';
import { stepLine } from '@/utils/chartScales';
import { formatMoment } from '@/utils/days';

const LISTED_CHANGES = 3;
const WIDTH = 300;
const HEIGHT = 130;
/** Half a line of text, so that the highest and lowest prices sit level with their labels. */
const INSET = 8;

/** `changes` come oldest first. */
export function PriceHistory({ changes }: { changes: readonly PriceChange[] }): ReactElement {
  const [first, last] = [changes[0], changes.at(-1)];
  return (
    <Section icon="trending-up" title={t('stock.detail.history')}>
      {first && last ? (
        <PriceChart changes={changes} first={first} last={last} />
      ) : (
        <Text colour="muted">{t('stock.detail.noHistory')}</Text>
      )}
      {changes
        .slice(-LISTED_CHANGES)
        .reverse()
        .map(({ id, oldPrice, newPrice, reason, at }) => (
          <Row
            key={id}
            title={t('stock.detail.priceMove', { from: formatMoney(oldPrice), to: formatMoney(newPrice) })}
            hint={`${formatMoment(at)} · ${reason}`}
          />
        ))}
    </Section>
  );
}

interface PriceChartProps {
  changes: readonly PriceChange[];
  first: PriceChange;
  last: PriceChange;
}

function PriceChart({ changes, first, last }: PriceChartProps): ReactElement {
  const palette = usePalette();
  const opening = centsOf(first.oldPrice);
  const steps = changes.map(({ at, newPrice }) => ({ at: Date.parse(at), value: centsOf(newPrice) }));
  const prices = [opening, ...steps.map((step) => step.value)];
  const low = formatMoney(cents(Math.min(...prices)));
  const high = formatMoney(cents(Math.max(...prices)));
  const line = stepLine(opening, steps)
    .map(({ x, y }) => `${x * WIDTH},${INSET + y * (HEIGHT - 2 * INSET)}`)
    .join(' ');
  const summary = t('stock.detail.chart', { first: formatMoney(opening), last: formatMoney(last.newPrice), low, high });

  return (
    <View accessible role="img" aria-label={summary} className="flex-row gap-2">
      <View className="items-end justify-between" style={{ height: HEIGHT }}>
        <AxisLabel text={high} />
        <AxisLabel text={low} />
      </View>
      <View className="flex-1 gap-1">
        <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
          <Polygon points={`0,${HEIGHT} ${line} ${WIDTH},${HEIGHT}`} fill={palette['brand-soft']} />
          <Polyline points={line} fill="none" stroke={palette.brand} strokeWidth={2.5} strokeLinejoin="round" />
        </Svg>
        <View className={`flex-row flex-wrap ${first === last ? 'justify-center' : 'justify-between'}`}>
          <AxisLabel text={formatMoment(first.at)} />
          {first !== last && <AxisLabel text={formatMoment(last.at)} />}
        </View>
      </View>
    </View>
  );
}

function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" colour="muted" maxFontSizeMultiplier={1.3}>
      {text}
    </Text>
  );
}
