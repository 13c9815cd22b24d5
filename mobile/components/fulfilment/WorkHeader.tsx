import { awaitsDelivery, type Order } from '@ticket-inventory/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Countdown } from '@/components/orders/Countdown';
import { StatePill } from '@/components/orders/OrderPills';
import { eventStartOf, placeOf, ticketsOf } from '@/components/orders/orderText';
import { Phrases } from '@/components/orders/Phrases';
import { Header, Text } from '@/components/ui';
import { t } from '@/i18n';

/** Keeps the event, the seats and the countdown in view above the work. */
export function WorkHeader({ order }: { order: Order }): ReactElement {
  const due = awaitsDelivery(order.state, order.delivery?.status);
  return (
    <Header
      back
      title={t(`fulfil.title.${order.fulfilment.method}`)}
      action={due ? <Countdown order={order} /> : <StatePill state={order.state} />}
    >
      <View className="-mt-1 pr-8">
        <Text variant="strong" colour="on-solid" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {order.event.name}
        </Text>
        <Text variant="small" colour="on-solid" maxFontSizeMultiplier={1.3}>
          {eventStartOf(order)}
        </Text>
        <Phrases
          variant="smallStrong"
          colour="on-solid"
          maxFontSizeMultiplier={1.3}
          of={[ticketsOf(order), ...placeOf(order)]}
        />
      </View>
    </Header>
  );
}
