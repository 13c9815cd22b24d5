import type { Order } from '@ticket-inventory/core';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { t } from '@/i18n';
import { CopyFact } from './CopyFact';
import { marketplaceOf } from './orderText';

/** Who gets the tickets, as the marketplace gave it. */
export function Recipient({ order }: { order: Order }): ReactElement {
  const { buyerDeliveryName: name, buyerTransferEmail: email, shipAddress: address } = order;
  const { method } = order.fulfilment;
  const missing = (method === 'mobile' && !email) || (method === 'physical' && !address);
  return (
    <>
      {!!name && <CopyFact label={t('orders.detail.name')} value={name} />}
      {!!email && <CopyFact label={t('orders.detail.email')} value={email} />}
      {!!address && <CopyFact label={t('orders.detail.address')} value={address} />}
      {missing && (
        <Notice tone="warning" message={t(`orders.noRecipient.${method}`, { marketplace: marketplaceOf(order) })} />
      )}
      <CopyFact label={t('orders.detail.number')} value={order.externalOrderId} />
    </>
  );
}
