import type { Order, OrderDetail } from '@ticket-inventory/core';
import { useState, type ReactElement } from 'react';
import { ShipmentFields } from '@/components/airbill/ShipmentFields';
import { ReferenceField } from '@/components/fulfilment/ReferenceField';
import { CheckingNotice } from '@/components/orders/ActionFeedback';
import { marketplaceOf } from '@/components/orders/orderText';
import { Sheet } from '@/components/ui';
import { useOrderAction } from '@/hooks/orders/useOrderAction';
import { t } from '@/i18n';
import type { Draft } from '@/services/drafts';
import { toast } from '@/services/toast';
import { referenceOf, referenceProblem, shipmentOf, shipmentProblems } from '@/utils/deliveryInput';

interface CorrectionSheetProps {
  order: Order;
  visible: boolean;
  onClose: () => void;
}

export function CorrectionSheet({ order, visible, onClose }: CorrectionSheetProps): ReactElement {
  const [typed, setTyped] = useState<Partial<Draft>>({});
  const correcting = useOrderAction('correctFulfilment', order.id);
  const edit = (change: Partial<Draft>): void => setTyped((before) => ({ ...before, ...change }));

  const byTransfer = order.fulfilment.method === 'mobile';
  const reference = referenceOf(order, typed);
  const shipment = shipmentOf(order, typed);
  const problems: Record<string, string | undefined> = byTransfer
    ? { transferRef: referenceProblem(reference) }
    : shipmentProblems(shipment, !!order.airbill?.fileUrl);

  const save = async (): Promise<void> => {
    if (Object.values(problems).some(Boolean)) return;
    const body = byTransfer ? { transferRef: reference.trim() } : shipment.body;
    const tookEffect = ({ fulfilment, airbill }: OrderDetail): boolean =>
      Object.entries(body).every(([field, value]) => (Reflect.get(airbill ?? fulfilment, field) ?? '') === value);
    if (!(await correcting.run({ params: { id: order.id }, body }, tookEffect))) return;
    setTyped({});
    onClose();
    toast.success(t('fulfil.correct.done'));
  };

  return (
    <Sheet
      visible={visible}
      title={t(byTransfer ? 'fulfil.correct.title.mobile' : 'fulfil.correct.title.physical')}
      message={t(order.finishOnSite ? 'fulfil.correct.messageOnSite' : 'fulfil.correct.message', {
        marketplace: marketplaceOf(order),
      })}
      submit={{ label: t('fulfil.correct.submit'), busy: correcting.busy, onPress: save }}
      error={correcting.failure}
      onClose={onClose}
    >
      {byTransfer ? (
        <ReferenceField
          order={order}
          value={reference}
          error={problems.transferRef}
          onChange={(transferRef) => edit({ transferRef })}
        />
      ) : (
        <ShipmentFields orderId={order.id} shipment={shipment} errors={problems} onChange={edit} />
      )}
      {correcting.checking && <CheckingNotice />}
    </Sheet>
  );
}
