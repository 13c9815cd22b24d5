import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RuleScreen } from '@/components/pricing/RuleScreen';
import { PendingScreen } from '@/components/ui';
import { useRule } from '@/hooks/pricing/useRule';
import { t } from '@/i18n';

export default function RuleRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRule(id);
  return query.data ? (
    <RuleScreen rule={query.data} />
  ) : (
    <PendingScreen title={t('pricing.detail.kind')} query={query} />
  );
}
