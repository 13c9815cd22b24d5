import type { Order } from '@ticket-inventory/core';
import { useState, type ReactElement } from 'react';
import { AttachmentCard } from '@/components/airbill/AttachmentCard';
import { FileSources } from '@/components/airbill/FileSources';
import { ShipmentFields } from '@/components/airbill/ShipmentFields';
import { marketplaceOf } from '@/components/orders/orderText';
import { Recipient } from '@/components/orders/Recipient';
import { Button, Notice, Section } from '@/components/ui';
import { useAttachment } from '@/hooks/fulfilment/useAttachment';
import { useDelivery } from '@/hooks/fulfilment/useDelivery';
import { useOpenFile } from '@/hooks/fulfilment/useOrderFiles';
import { t } from '@/i18n';
import { shipmentOf, shipmentProblems } from '@/utils/deliveryInput';
import type { FormProps } from './FulfilScreen';
import { WorkBody } from './WorkBody';

export function AirbillForm({ work }: FormProps): ReactElement {
  const { order, draft, edit } = work;
  const delivery = useDelivery('createAirbill', order.id);
  const attaching = useAttachment(order.id);
  const [progress, setProgress] = useState<number>();
  const shipment = shipmentOf(order, draft);
  const { file } = attaching;
  const hasFile = Boolean(file ?? order.airbill?.fileUrl);
  const problems = shipmentProblems(shipment, hasFile);
  const [problem] = Object.values(problems);

  const ship = async (): Promise<void> => {
    // With a tracking number the order ships now and its file follows, so a slow upload cannot cost the deadline.
    const alongside = !shipment.body.tracking && file ? { file: file.part, onProgress: setProgress } : undefined;
    const body = { ...shipment.body, orderId: order.id, revision: draft.seen.revision };
    const airbill = (await delivery.submit(problem ? null : { body, ...alongside }))?.airbill;
    setProgress(undefined);
    if (airbill && alongside) attaching.drop();
    else if (airbill) attaching.upload(airbill.id);
  };

  return (
    <WorkBody
      work={work}
      action={delivery}
      problem={delivery.tried ? problem : null}
      submitLabel={t('fulfil.airbill.submit')}
      onSubmit={() => void ship()}
    >
      {order.marketplaceLabel && <MarketplaceLabel order={order} />}
      <Section icon="location-outline" title={t('fulfil.airbill.shipTo')}>
        <Recipient order={order} />
      </Section>
      <Section icon="cube-outline" title={t('fulfil.airbill.shipment')}>
        <ShipmentFields
          orderId={order.id}
          shipment={shipment}
          errors={delivery.tried ? problems : {}}
          onChange={edit}
        />
        <AttachmentCard attaching={attaching} progress={progress} />
        <FileSources
          attaching={attaching}
          replacing={hasFile}
          hint={hasFile ? undefined : t('fulfil.airbill.fileHint')}
        />
      </Section>
    </WorkBody>
  );
}

function MarketplaceLabel({ order }: { order: Order }): ReactElement {
  const opening = useOpenFile(order, 'label');
  return (
    <Notice icon="print" message={t('fulfil.airbill.label', { marketplace: marketplaceOf(order) })}>
      <Button compact label={t('fulfil.airbill.openLabel')} busy={opening.isPending} onPress={opening.mutate} />
    </Notice>
  );
}
