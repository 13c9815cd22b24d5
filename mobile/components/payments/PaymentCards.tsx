import { formatMoney, marketplaceLabel, type Order, type Payout } from '@ticket-inventory/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card, CardFooter, CardHeading, Pill, Text } from '@/components/ui';
import { t } from '@/i18n';
import { formatDay } from '@/utils/days';
import { PAYOUT_TONES, PayoutPill, PayoutTotals } from './PayoutTotals';

export function PayoutCard({ payout }: { payout: Payout }): ReactElement {
  const { id, marketplace, simulated, receivedAt, state, note } = payout;
  return (
    <Card onPress={() => router.push(`/payout/${id}`)}>
      <CardHeading
        icon="wallet-outline"
        tone={PAYOUT_TONES[state]}
        title={marketplaceLabel(marketplace, simulated)}
        subtitle={formatDay(receivedAt)}
        trailing={<PayoutPill state={state} />}
      />
      <PayoutTotals {...payout} />
      {!!note && (
        <Text variant="small" colour="muted" numberOfLines={2}>
          {note}
        </Text>
      )}
    </Card>
  );
}

export function UnpaidOrderCard({ order }: { order: Order }): ReactElement {
  return (
    <Card onPress={() => router.push(`/order/${order.id}`)}>
      <CardHeading
        icon="hourglass-outline"
        tone="warning"
        title={order.event.name}
        subtitle={t('payments.orderLine', { order: order.externalOrderId, count: order.quantity })}
        trailing={<Pill tone="warning" label={t('payments.notPaid')} />}
      />
      <CardFooter>
        <Text variant="heading">{formatMoney(order.payoutExpected)}</Text>
        <Text variant="small" colour="muted">
          {marketplaceLabel(order.marketplace, order.simulated)}
        </Text>
      </CardFooter>
    </Card>
  );
}
