import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RuleForm } from '@/components/pricing/RuleForm';
import { PendingScreen } from '@/components/ui';
import { useRule } from '@/hooks/pricing/useRule';
import { t } from '@/i18n';

export default function EditRuleRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRule(id);
  return query.data ? (
    <RuleForm rule={query.data} />
  ) : (
    <PendingScreen title={t('pricing.form.editTitle')} query={query} />
  );
}
