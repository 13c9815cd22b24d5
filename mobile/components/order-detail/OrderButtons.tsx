import { orderAllows, type Order } from '@ticket-inventory/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionFeedback } from '@/components/orders/ActionFeedback';
import { fulfilPath } from '@/components/orders/orderText';
import { TakeOverButton } from '@/components/orders/TakeOver';
import { Button } from '@/components/ui';
import { useProfile } from '@/contexts/SignedIn';
import { useOrderAction } from '@/hooks/orders/useOrderAction';
import { useOnline } from '@/hooks/useOnline';
import { t } from '@/i18n';
import { toast } from '@/services/toast';
import { rivalClaim } from '@/utils/openOrders';

export function OrderButtons({ order, onReject }: { order: Order; onReject: () => void }): ReactElement {
  const rival = rivalClaim(order, useProfile().member.id);
  const disabled = !useOnline();
  const accepting = useOrderAction('acceptOrder', order.id);
  if (rival) return <TakeOverButton orderId={order.id} claim={rival} />;

  const accept = async (): Promise<void> => {
    const accepted = await accepting.run({ params: { id: order.id } }, ({ state }) => state === 'accepted');
    if (accepted) toast.success(t('orders.actions.accepted'));
  };

  return (
    <>
      <ActionFeedback action={accepting} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant={order.oversold ? 'danger' : 'dangerSoft'}
          label={t('orders.actions.reject')}
          disabled={disabled}
          onPress={onReject}
          className="grow"
        />
        {orderAllows(order, 'accept') && (
          <Button
            variant="soft"
            label={t('orders.actions.accept')}
            busy={accepting.busy}
            disabled={disabled}
            onPress={accept}
            className="grow"
          />
        )}
        {orderAllows(order, 'fulfil') && (
          <Button
            label={t('orders.actions.fulfil')}
            disabled={disabled}
            onPress={() => router.navigate(fulfilPath(order))}
            className="grow-[4]"
          />
        )}
      </View>
    </>
  );
}
