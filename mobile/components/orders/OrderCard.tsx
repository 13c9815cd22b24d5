import { awaitsDelivery, formatMoney, type Order } from '@ticket-inventory/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, IconTile, Text } from '@/components/ui';
import { t } from '@/i18n';
import { isRefused } from '@/utils/openOrders';
import { Countdown } from './Countdown';
import { FlagPills, StatePill } from './OrderPills';
import { eventStartOf, marketplaceOf, METHOD_ICONS, placeOf, ticketsOf } from './orderText';
import { Phrases } from './Phrases';

interface OrderCardProps {
  order: Order;
  /** For a list that mixes the tabs. */
  showState?: boolean;
  onPress: () => void;
}

/** Tighter than the other cards, because a busy day is a long queue. */
export function OrderCard({ order, showState, onPress }: OrderCardProps): ReactElement {
  const { state, delivery, fulfilment } = order;
  const closed = state === 'cancelled' || state === 'rejected' || state === 'completed';
  return (
    <Card onPress={onPress} testID="order-row">
      <View className="-my-0.5 flex-row gap-3">
        <IconTile
          name={METHOD_ICONS[fulfilment.method]}
          tone={order.oversold || isRefused(order) ? 'danger' : 'brand'}
          shape="small"
        />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={1}>
            {order.event.name}
          </Text>
          <Text variant="small" colour="muted">
            {eventStartOf(order)}
          </Text>
          <Phrases variant="smallStrong" of={[ticketsOf(order), ...placeOf(order)]} />
          <Phrases variant="small" colour="muted" of={[marketplaceOf(order), order.externalOrderId]} />
        </View>
      </View>
      <View className="-mb-1 flex-row flex-wrap items-center gap-1.5 border-t border-line pt-2.5">
        <View className="grow flex-row items-baseline gap-1.5">
          <Text variant="strong">{formatMoney(order.payoutExpected)}</Text>
          <Text variant="caption" colour="muted">
            {t(`orders.method.${fulfilment.method}`)}
          </Text>
        </View>
        {awaitsDelivery(state, delivery?.status) && <Countdown order={order} />}
        {(showState || closed) && <StatePill state={state} />}
        <FlagPills order={order} />
      </View>
    </Card>
  );
}
