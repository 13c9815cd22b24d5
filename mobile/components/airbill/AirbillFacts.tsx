import { orderAllows, type Airbill } from '@ticket-inventory/core';
import type { ReactElement } from 'react';
import { CopyFact } from '@/components/orders/CopyFact';
import { phoneTime } from '@/components/orders/orderText';
import { Button, Fact } from '@/components/ui';
import { useAttachment } from '@/hooks/fulfilment/useAttachment';
import { useAirbillPhoto, useOpenFile } from '@/hooks/fulfilment/useOrderFiles';
import type { ShownOrder } from '@/hooks/orders/useOrder';
import { t } from '@/i18n';
import { AttachmentCard } from './AttachmentCard';
import { FileSources } from './FileSources';
import { PhotoPreview } from './PhotoPreview';

/** A shipped order's airbill. Its file can be added or replaced for as long as the order can be corrected. */
export function AirbillFacts({ order, airbill }: { order: ShownOrder; airbill: Airbill }): ReactElement {
  const attaching = useAttachment(order.id);
  const photo = useAirbillPhoto(order);
  const opening = useOpenFile(order, 'airbill');
  return (
    <>
      <Fact
        icon="airplane-outline"
        tone="neutral"
        label={t('fulfil.airbill.shipped', { time: phoneTime(airbill.shippedAt) })}
        value={airbill.carrier || t('fulfil.airbill.seeFile')}
      />
      {!!airbill.tracking && <CopyFact label={t('fulfil.airbill.tracking')} value={airbill.tracking} />}
      {airbill.fileType === 'image/jpeg' && !!photo && <PhotoPreview uri={photo} />}
      {airbill.fileType && (
        <Button
          compact
          variant="soft"
          icon="share-outline"
          label={t(airbill.fileType === 'application/pdf' ? 'fulfil.file.openPdf' : 'fulfil.file.openPhoto')}
          busy={opening.isPending}
          onPress={opening.mutate}
        />
      )}
      <AttachmentCard attaching={attaching} airbillId={airbill.id} />
      {orderAllows(order, 'correct') && (
        <FileSources
          attaching={attaching}
          replacing={!!airbill.fileType}
          onChosen={() => attaching.upload(airbill.id)}
        />
      )}
    </>
  );
}
