import type { Order } from '@ticket-inventory/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { placeInWords } from '@/components/orders/orderText';
import { Button, Notice } from '@/components/ui';
import { useSentBarcodes } from '@/hooks/barcodes/useBarcodes';
import { t } from '@/i18n';
import { ConfirmedWrite } from './ConfirmedWrite';

export function HeldBackNotice({ order }: { order: Order }): ReactElement {
  const mustReplace = useSentBarcodes(order).some(({ status }) => status === 'delivered');
  const replace = (): void => router.navigate(`/listing/${order.listingId}/barcodes`);
  return (
    <Notice
      tone="warning"
      icon="lock-closed"
      title={t('orders.flags.heldBack')}
      message={t(mustReplace ? 'orders.heldBack.replaceFirst' : 'orders.heldBack.message')}
    >
      {mustReplace ? (
        <Button compact label={t('orders.heldBack.replace')} onPress={replace} />
      ) : (
        <ConfirmedWrite
          call="releaseOrder"
          orderId={order.id}
          button={{ compact: true, label: t('orders.heldBack.release') }}
          title={t('orders.heldBack.askTitle')}
          message={t('orders.heldBack.ask', { seats: placeInWords(order) })}
          confirm={t('orders.heldBack.confirm')}
          done={t('orders.heldBack.done')}
        />
      )}
    </Notice>
  );
}
