import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { useProfile } from '@/contexts/SignedIn';
import { t } from '@/i18n';

export function SampleNotice(): ReactElement | null {
  if (!useProfile().account.sample) return null;
  return <Notice icon="sparkles" title={t('account.sample.label')} message={t('account.sample.message')} />;
}
