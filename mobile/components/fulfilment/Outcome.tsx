import { orderAllows, orderRefusal } from '@ticket-inventory/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AttachmentCard } from '@/components/airbill/AttachmentCard';
import { DeliveryNotice } from '@/components/orders/DeliveryNotice';
import { OrderCard } from '@/components/orders/OrderCard';
import { ActionBar, Button, IconTile, ScrollBody, Text } from '@/components/ui';
import { useProfile } from '@/contexts/SignedIn';
import { useAttachment } from '@/hooks/fulfilment/useAttachment';
import { useDraftErased } from '@/hooks/fulfilment/useDraft';
import { useOpenOrders } from '@/hooks/orders/useOpenOrders';
import type { ShownOrder } from '@/hooks/orders/useOrder';
import { t } from '@/i18n';
import { rivalClaim } from '@/utils/openOrders';

/** Replaces the form once there is nothing left to enter, and leads on to the next order due. */
export function Outcome({ order }: { order: ShownOrder }): ReactElement {
  useDraftErased(order.id);
  const { member } = useProfile();
  const attaching = useAttachment(order.id);
  const next = useOpenOrders().data?.items.find(
    (other) => other.id !== order.id && orderAllows(other, 'fulfil') && !rivalClaim(other, member.id),
  );
  const leave = (): void => router.dismissTo('/orders');
  const openNext = (): void => {
    leave();
    if (next) router.push(`/order/${next.id}`);
  };

  return (
    <>
      <ScrollBody>
        <Verdict order={order} />
        <DeliveryNotice order={order} />
        {order.airbill && <AttachmentCard attaching={attaching} airbillId={order.airbill.id} />}
        <Text variant={next ? 'label' : 'small'} colour="muted" className="-mb-2 px-1">
          {t(next ? 'fulfil.done.next' : 'fulfil.done.nothingNext')}
        </Text>
        {next && <OrderCard order={next} onPress={openNext} />}
      </ScrollBody>
      <ActionBar>
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant={next ? 'neutral' : 'primary'}
            label={t('fulfil.done.queue')}
            onPress={leave}
            className="grow"
          />
          {next && <Button label={t('fulfil.done.openNext')} onPress={openNext} className="grow" />}
        </View>
      </ActionBar>
    </>
  );
}

function Verdict({ order }: { order: ShownOrder }): ReactElement {
  const fulfilled = order.state === 'fulfilled' || order.state === 'completed';
  const by = order.history?.findLast(({ action }) => action === 'fulfilled')?.by;
  return (
    <View className="flex-row items-center gap-4 px-1 py-2">
      <IconTile name={fulfilled ? 'checkmark' : 'close'} tone={fulfilled ? 'brand' : 'danger'} shape="large" />
      <View aria-live="polite" className="flex-1">
        <Text role="heading" aria-level={2} variant="heading">
          {t(fulfilled ? 'fulfil.done.title' : 'fulfil.done.closed')}
        </Text>
        <Text variant="small" colour="muted">
          {fulfilled ? by && t('orders.history.fulfilled', { by }) : orderRefusal(order, 'fulfil')}
        </Text>
      </View>
    </View>
  );
}
