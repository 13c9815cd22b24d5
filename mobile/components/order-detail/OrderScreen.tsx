import { awaitsDelivery, formatMoney, orderAllows } from '@ticket-inventory/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Countdown } from '@/components/orders/Countdown';
import { FlagPills, StatePill } from '@/components/orders/OrderPills';
import { eventStartOf, marketplaceOf, METHOD_ICONS, placeOf, ticketsOf } from '@/components/orders/orderText';
import { Recipient } from '@/components/orders/Recipient';
import { Button, DetailScreen, Fact, Pill, Section } from '@/components/ui';
import type { ShownOrder } from '@/hooks/orders/useOrder';
import { t } from '@/i18n';
import { DeadlineFacts } from './DeadlineFacts';
import { DeliverySection } from './DeliverySection';
import { History } from './History';
import { OrderButtons } from './OrderButtons';
import { OrderNotices } from './OrderNotices';
import { RejectSheet } from './RejectSheet';

export function OrderScreen({ order }: { order: ShownOrder }): ReactElement {
  const [rejecting, setRejecting] = useState(false);
  const { method } = order.fulfilment;
  const due = awaitsDelivery(order.state, order.delivery?.status);
  const viewListing = (): void => router.navigate(`/listing/${order.listingId}`);
  return (
    <DetailScreen
      kind={t('orders.detail.kind', { number: order.externalOrderId })}
      title={order.event.name}
      subtitle={`${order.event.venue}\n${eventStartOf(order)}`}
      pills={
        <>
          <StatePill state={order.state} />
          {due && <Countdown order={order} />}
          <FlagPills order={order} />
          {order.simulated && <Pill icon="flask-outline" label={t('common.simulated')} />}
        </>
      }
      footer={orderAllows(order, 'reject') && <OrderButtons order={order} onReject={() => setRejecting(true)} />}
    >
      <OrderNotices order={order} />
      <DeliverySection order={order} />
      <Section
        icon="ticket-outline"
        title={t('orders.detail.sale')}
        action={<Button compact variant="soft" label={t('orders.detail.viewListing')} onPress={viewListing} />}
      >
        <Fact
          icon={METHOD_ICONS[method]}
          label={`${ticketsOf(order)} · ${t(`orders.method.${method}`)}`}
          value={placeOf(order).join('\n')}
        />
        <Fact
          icon="cash-outline"
          label={t('orders.detail.payout', { marketplace: marketplaceOf(order) })}
          value={formatMoney(order.payoutExpected)}
        />
        <DeadlineFacts order={order} />
      </Section>
      <Section icon="person-outline" title={t('orders.detail.buyer')}>
        <Recipient order={order} />
      </Section>
      <History order={order} />
      {rejecting && <RejectSheet order={order} onClosed={() => setRejecting(false)} />}
    </DetailScreen>
  );
}
