import type { ReactElement } from 'react';
import { Button, FailureNotice } from '@/components/ui';
import { useRead } from '@/hooks/useRead';
import { useEntry } from '@/hooks/useSessionActions';
import { t } from '@/i18n';

export function SampleButton(): ReactElement | null {
  const sample = useEntry('openSample');
  const { data: server } = useRead('health', {});
  if (server?.simulator === false) return null;
  return (
    <>
      <Button
        variant="plain"
        icon="sparkles-outline"
        label={t('auth.signIn.sample')}
        busy={sample.isPending}
        onPress={() => sample.mutate({})}
      />
      <FailureNotice error={sample.error} />
    </>
  );
}
