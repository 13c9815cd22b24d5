import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MatchScreen } from '@/components/payments/MatchScreen';
import { PendingScreen } from '@/components/ui';
import { useRead } from '@/hooks/useRead';
import { t } from '@/i18n';

export default function MatchRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead('readPayout', { params: { id } });
  return query.data ? (
    <MatchScreen payout={query.data} />
  ) : (
    <PendingScreen title={t('payments.detail.match')} query={query} />
  );
}
