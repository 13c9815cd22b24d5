import { orderAllows, type Order } from '@ticket-inventory/core';
import type { ReactElement } from 'react';
import { Button, Notice } from '@/components/ui';
import { useOnline } from '@/hooks/useOnline';
import { useWrite } from '@/hooks/useWrite';
import { t } from '@/i18n';
import { toast } from '@/services/toast';
import { DELIVERY_TONES } from './OrderPills';
import { marketplaceOf } from './orderText';

/** How the delivery stands with the marketplace, in its own words where it gave any. */
export function DeliveryNotice({ order }: { order: Order }): ReactElement | null {
  if (!order.delivery || order.state === 'cancelled' || order.state === 'rejected') return null;
  const { status, message } = order.delivery;
  const marketplace = marketplaceOf(order);
  const stalled = status === 'sending' && !!message;
  return (
    <Notice
      tone={stalled ? 'warning' : DELIVERY_TONES[status]}
      icon={status === 'sending' ? 'paper-plane' : undefined}
      title={t(`orders.notices.${status}Title`, { marketplace })}
      message={message ?? t(`orders.notices.${status}`, { marketplace })}
    >
      {stalled ? <RetryButton orderId={order.id} /> : undefined}
    </Notice>
  );
}

export function FinishOnSiteNotice({ order }: { order: Order }): ReactElement | null {
  if (!order.finishOnSite || !orderAllows(order, 'fulfil')) return null;
  const title = t('orders.notices.finishOnSiteTitle', { marketplace: marketplaceOf(order) });
  return <Notice icon="open-outline" title={title} message={t('orders.notices.finishOnSite')} />;
}

export function RetryButton({ orderId }: { orderId: string }): ReactElement {
  const { mutate, isPending } = useWrite('retryOrder');
  const retry = (): void => mutate({ params: { id: orderId } }, { onError: toast.failure });
  return (
    <Button
      compact
      icon="refresh"
      label={t('orders.actions.retry')}
      busy={isPending}
      disabled={!useOnline()}
      onPress={retry}
    />
  );
}
