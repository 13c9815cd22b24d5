import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Notice } from '@/components/ui';
import { t } from '@/i18n';
import type { QueuedEdit } from '@/services/editQueue';

export function UnsentSummary({ edits }: { edits: readonly QueuedEdit[] }): ReactElement {
  const refused = edits.filter((edit) => edit.refusal).length;
  return (
    <Notice
      tone={refused ? 'danger' : 'warning'}
      icon={refused ? undefined : 'cloud-upload-outline'}
      message={refused ? t('edits.toReview', { count: refused }) : t('edits.waiting', { count: edits.length })}
    >
      <Button compact variant="neutral" label={t('edits.view')} onPress={() => router.push('/listing/unsent')} />
    </Notice>
  );
}
