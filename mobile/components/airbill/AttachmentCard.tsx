import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, FailureNotice, IconButton, Row } from '@/components/ui';
import type { Attaching } from '@/hooks/fulfilment/useAttachment';
import { t } from '@/i18n';
import { PhotoPreview } from './PhotoPreview';

interface AttachmentCardProps {
  attaching: Attaching;
  /** Given once the order has shipped, when the file can be uploaded by itself. */
  airbillId?: string;
  /** The progress of a file that is going up with the form. */
  progress?: number;
}

/** A file that is still on this phone: its preview, and how its upload stands. */
export function AttachmentCard({ attaching, airbillId, ...form }: AttachmentCardProps): ReactElement | null {
  const { file, drop, upload } = attaching;
  if (!file) return null;
  const progress = file.progress ?? form.progress;
  const percent = progress === undefined ? undefined : Math.floor(progress * 100);
  const atRest = airbillId ? t('fulfil.file.waiting') : t('fulfil.file.size', { size: Math.ceil(file.size / 1024) });
  const status = percent === undefined ? atRest : t('fulfil.file.uploading', { percent });

  return (
    <View className="gap-2 rounded-2xl border border-line bg-card p-3">
      {!airbillId && file.kind !== 'pdf' && file.kind !== 'heic' && <PhotoPreview uri={file.uri} />}
      <Row
        icon={file.kind === 'pdf' ? 'document-text' : 'image'}
        title={file.name ?? t('fulfil.file.photo')}
        hint={status}
        trailing={
          percent === undefined && <IconButton icon="trash-outline" label={t('fulfil.file.remove')} onPress={drop} />
        }
      />
      {percent !== undefined && (
        <View
          role="progressbar"
          aria-label={status}
          aria-valuenow={percent}
          aria-valuemin={0}
          aria-valuemax={100}
          className="h-1.5 rounded-full bg-well"
        >
          <View className="h-1.5 rounded-full bg-accent" style={{ width: `${percent}%` }} />
        </View>
      )}
      <FailureNotice error={file.failure} />
      {!!airbillId && percent === undefined && (
        <Button
          compact
          icon="cloud-upload-outline"
          label={t(file.failure ? 'fulfil.file.retry' : 'fulfil.file.upload')}
          onPress={() => upload(airbillId)}
        />
      )}
    </View>
  );
}
