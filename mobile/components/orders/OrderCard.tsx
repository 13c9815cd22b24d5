import { awaitsDelivery, formatMoney, type Order } from '@ticket-inventory/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, CardFooter, CardHeading, CardWell, FactLine, Text } from '@/components/ui';
import { t } from '@/i18n';
import { Countdown } from './Countdown';
import { FlagPills, StatePill } from './OrderPills';
import { eventStartOf, marketplaceOf, METHOD_ICONS, placeOf, ticketsOf } from './orderText';

interface OrderCardProps {
  order: Order;
  /** For a list that mixes the tabs. */
  showState?: boolean;
  onPress?: () => void;
}

export function OrderCard({ order, showState, onPress }: OrderCardProps): ReactElement {
  const { method } = order.fulfilment;
  const due = awaitsDelivery(order.state, order.delivery?.status);
  const stateInDoubt =
    showState || order.state === 'cancelled' || order.state === 'rejected' || order.state === 'completed';
  return (
    <Card onPress={onPress} testID="order-row">
      <CardHeading
        icon={METHOD_ICONS[method]}
        tone={order.oversold || order.delivery?.status === 'refused' ? 'danger' : 'brand'}
        title={order.event.name}
        subtitle={eventStartOf(order)}
      />
      <CardWell>
        <FactLine icon="ticket-outline" text={`${ticketsOf(order)} · ${placeOf(order)}`} />
        <FactLine icon="storefront-outline" text={`${marketplaceOf(order)} · ${order.externalOrderId}`} />
      </CardWell>
      <CardFooter>
        <View>
          <Text variant="strong">{formatMoney(order.payoutExpected)}</Text>
          <Text variant="caption" colour="muted">
            {t(`orders.method.${method}`)}
          </Text>
        </View>
        <View className="min-w-[55%] flex-1 flex-row flex-wrap justify-end gap-1.5">
          {stateInDoubt && <StatePill state={order.state} />}
          <FlagPills order={order} />
          {due && <Countdown order={order} />}
        </View>
      </CardFooter>
    </Card>
  );
}
