import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button, IconButton, Notice, Row, Sheet } from '@/components/ui';
import { useEditReview } from '@/hooks/inventory/useEditReview';
import { t } from '@/i18n';
import type { QueuedEdit } from '@/services/editQueue';
import { isFormChange } from '@/services/editQueue/transitions';
import { ConflictChoice } from './ConflictChoice';
import { describeChange } from './editText';

/** One listing's queued edits, with a way forward for the one that was refused. */
export function ListingEdits({ edits }: { edits: readonly QueuedEdit[] }): ReactElement {
  const { insist, discard, concede } = useEditReview();
  const [doomed, setDoomed] = useState<QueuedEdit | null>(null);
  const [asking, setAsking] = useState(false);
  const refused = edits.find((edit) => edit.refusal);
  const theirs = refused?.refusal?.theirs;
  const waiting = edits.filter((edit) => edit !== refused && !(theirs && 'version' in edit.change));

  const ask = (edit: QueuedEdit): void => {
    setDoomed(edit);
    setAsking(true);
  };
  const confirm = (): void => {
    setAsking(false);
    if (doomed) discard(doomed);
  };

  return (
    <>
      {refused && theirs && (
        <ConflictChoice
          theirs={theirs}
          edits={edits}
          onKeepTheirs={() => concede(refused.listingId)}
          onKeepMine={() => insist(refused)}
        />
      )}
      {refused && !theirs && (
        <RefusedEdit edit={refused} onRetry={() => insist(refused)} onDiscard={() => ask(refused)} />
      )}
      {waiting.map((edit) => {
        const change = describeChange(edit.change);
        return (
          <Row
            key={edit.key}
            title={change}
            hint={t(refused ? 'edits.blocked' : 'edits.status.unsent')}
            trailing={
              <IconButton icon="trash-outline" label={t('edits.discardChange', { change })} onPress={() => ask(edit)} />
            }
          />
        );
      })}
      <Sheet
        visible={asking}
        title={t('edits.discardTitle')}
        message={t(doomed?.change.kind === 'create' ? 'edits.discardListing' : 'edits.discardMessage')}
        submit={{ label: t('edits.discardConfirm'), variant: 'danger', onPress: confirm }}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

interface RefusedEditProps {
  edit: QueuedEdit;
  onRetry: () => void;
  onDiscard: () => void;
}

function RefusedEdit({ edit: { listingId, change, refusal }, onRetry, onDiscard }: RefusedEditProps): ReactElement {
  const reasons = Object.values(refusal?.fields ?? {}).join(' ') || (refusal?.message ?? '');
  return (
    <Notice tone="danger" title={t('edits.refused', { change: describeChange(change) })} message={reasons}>
      {isFormChange(change) && (
        <Button compact label={t('edits.fix')} onPress={() => router.push(`/listing/${listingId}/edit`)} />
      )}
      <Button compact variant="neutral" label={t('common.retry')} onPress={onRetry} />
      <Button compact variant="neutral" label={t('edits.discard')} onPress={onDiscard} />
    </Notice>
  );
}
