import { cents, centsOf, formatMoney, marketplaceLabel, type PayableOrder, type Payout } from '@ticket-inventory/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import {
  Button,
  DetailScreen,
  Fact,
  LinkRow,
  Notice,
  PendingScreen,
  Row,
  Section,
  StaleNotice,
  Text,
} from '@/components/ui';
import { usePayout } from '@/hooks/usePayout';
import { t } from '@/i18n';
import { formatDay } from '@/utils/days';
import { PayoutActions } from './PayoutActions';
import { PayoutPill, PayoutTotals } from './PayoutTotals';

// A payout can cover thousands of orders.
const ORDERS_AT_A_TIME = 50;

export function PayoutScreen({ id }: { id: string }): ReactElement {
  const query = usePayout(id);
  const { data: payout, orders } = query;
  if (!payout) return <PendingScreen title={t('payments.detail.kind')} query={query} />;

  return (
    <DetailScreen
      kind={t('payments.detail.kind')}
      title={marketplaceLabel(payout.marketplace, payout.simulated)}
      subtitle={t('payments.detail.receivedOn', {
        day: formatDay(payout.receivedAt),
        reference: payout.externalPayoutId,
      })}
      pills={<PayoutPill state={payout.state} />}
      footer={<PayoutActions payout={payout} />}
    >
      <StaleNotice query={query} />
      <Section icon="calculator-outline" title={t('payments.detail.totals')}>
        <PayoutTotals {...payout} />
        <GapNotice payout={payout} />
        {!!payout.note && (
          <Fact icon="flag-outline" tone="danger" label={t('payments.detail.note')} value={payout.note} />
        )}
      </Section>
      {payout.adjustments.length > 0 && (
        <Section icon="swap-vertical" title={t('payments.detail.adjustments')}>
          {payout.adjustments.map(({ description, amount }, index) => (
            <Row key={index} title={description} trailing={<Text variant="strong">{formatMoney(amount)}</Text>} />
          ))}
        </Section>
      )}
      {orders && <MatchedOrders orders={orders} />}
    </DetailScreen>
  );
}

function GapNotice({ payout }: { payout: Payout }): ReactElement | null {
  const gap = centsOf(payout.difference);
  if (gap === 0 || payout.orderIds.length === 0) return null;
  const amount = formatMoney(cents(Math.abs(gap)));
  return <Notice tone="warning" message={t(gap < 0 ? 'payments.detail.short' : 'payments.detail.over', { amount })} />;
}

function MatchedOrders({ orders }: { orders: readonly PayableOrder[] }): ReactElement {
  const [shown, setShown] = useState(ORDERS_AT_A_TIME);
  return (
    <Section icon="receipt-outline" title={t('payments.detail.orders')}>
      {orders.slice(0, shown).map(({ id, eventName, externalOrderId, quantity, payoutExpected }) => (
        <LinkRow
          key={id}
          title={eventName}
          hint={t('payments.orderLine', { order: externalOrderId, count: quantity })}
          trailing={<Text variant="strong">{formatMoney(payoutExpected)}</Text>}
          onPress={() => router.push(`/order/${id}`)}
        />
      ))}
      {orders.length > shown && (
        <Button
          compact
          variant="soft"
          label={t('payments.detail.more')}
          onPress={() => setShown(shown + ORDERS_AT_A_TIME)}
        />
      )}
      {orders.length === 0 && <Text colour="muted">{t('payments.detail.noOrders')}</Text>}
    </Section>
  );
}
