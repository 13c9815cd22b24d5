import { awaitsDelivery, orderAllows, type Order } from '@ticket-inventory/core';
import { useState, type ReactElement } from 'react';
import { AirbillFacts } from '@/components/airbill/AirbillFacts';
import { CopyFact } from '@/components/orders/CopyFact';
import { METHOD_ICONS } from '@/components/orders/orderText';
import { Button, Fact, Section } from '@/components/ui';
import { useProfile } from '@/contexts/SignedIn';
import { useSentBarcodes } from '@/hooks/barcodes/useBarcodes';
import type { ShownOrder } from '@/hooks/orders/useOrder';
import { useOnline } from '@/hooks/useOnline';
import { t } from '@/i18n';
import { endingOf, seatLabel } from '@/utils/barcodeText';
import { ConfirmedWrite } from './ConfirmedWrite';
import { CorrectionSheet } from './CorrectionSheet';

/** What was sent, with the ways to correct and to close it. */
export function DeliverySection({ order }: { order: ShownOrder }): ReactElement | null {
  const { isOwner } = useProfile();
  const online = useOnline();
  const [correcting, setCorrecting] = useState(false);
  const { method, transferRef, barcodeIds } = order.fulfilment;
  if (!transferRef && !order.airbill && barcodeIds.length === 0) return null;

  const correct = method !== 'barcode' && orderAllows(order, 'correct') && (
    <Button
      compact
      variant="soft"
      icon="pencil"
      label={t('fulfil.correct.open')}
      disabled={!online}
      onPress={() => setCorrecting(true)}
    />
  );
  const completable = isOwner && orderAllows(order, 'complete') && !awaitsDelivery(order.state, order.delivery?.status);
  return (
    <Section
      icon={METHOD_ICONS[method]}
      title={t(order.airbill ? 'fulfil.airbill.title' : 'orders.detail.delivered')}
      action={correct}
    >
      {!!transferRef && <CopyFact label={t('orders.detail.reference')} value={transferRef} />}
      {order.airbill && <AirbillFacts order={order} airbill={order.airbill} />}
      {method === 'barcode' && <SentBarcodes order={order} />}
      {completable && (
        <ConfirmedWrite
          call="completeOrder"
          orderId={order.id}
          button={{ variant: 'neutral', icon: 'checkmark-done', label: t('orders.actions.complete') }}
          title={t('orders.complete.title')}
          message={t('orders.complete.message')}
          confirm={t('orders.actions.complete')}
          done={t('orders.actions.completed')}
        />
      )}
      <CorrectionSheet order={order} visible={correcting} onClose={() => setCorrecting(false)} />
    </Section>
  );
}

function SentBarcodes({ order }: { order: Order }): ReactElement {
  const lines = useSentBarcodes(order).map((code) => `${seatLabel(code.seat)}: ${endingOf(code)}`);
  const count = t('fulfil.barcodes.delivered', { count: order.fulfilment.barcodeIds.length });
  return (
    <Fact
      icon="qr-code-outline"
      tone="neutral"
      label={t('fulfil.barcodes.sent')}
      value={count}
      hint={lines.join('\n')}
    />
  );
}
