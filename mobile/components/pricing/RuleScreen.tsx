import type { PricingRule } from '@ticket-inventory/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, DetailScreen, Fact, FailureNotice, goBack, IconButton, Notice, Section, Sheet } from '@/components/ui';
import { useWrite } from '@/hooks/useWrite';
import { t } from '@/i18n';
import { toast } from '@/services/toast';
import { ActivePill } from './RulesScreen';
import { lastRun, ruleInterval, ruleSummary } from './ruleText';

export function RuleScreen({ rule }: { rule: PricingRule }): ReactElement {
  const { id, strategy } = rule;
  const run = useWrite('runRule');
  const edit = (): void => router.push(`/pricing/${id}/edit`);
  const preview = (): void => router.push(`/pricing/${id}/preview`);

  return (
    <DetailScreen
      kind={t('pricing.detail.kind')}
      title={rule.name}
      subtitle={ruleSummary(rule)}
      pills={<ActivePill active={rule.active} />}
      action={<IconButton variant="glass" icon="create-outline" label={t('pricing.detail.edit')} onPress={edit} />}
      footer={
        <>
          <FailureNotice error={run.error} />
          {!!run.data?.notice && <Notice tone="warning" message={run.data.notice} />}
          {run.data && (
            <Notice
              tone="brand"
              message={t('pricing.detail.ran', { changed: run.data.changed, checked: run.data.checked })}
            />
          )}
          <View className="flex-row gap-3">
            <Button
              variant="soft"
              icon="eye-outline"
              className="flex-1"
              label={t('pricing.detail.preview')}
              onPress={preview}
            />
            <Button
              icon="play"
              className="flex-1"
              label={t('pricing.detail.run')}
              busy={run.isPending}
              onPress={() => run.mutate({ params: { id } })}
            />
          </View>
        </>
      }
    >
      <Section icon="flash-outline" title={t('pricing.form.rule')}>
        <Fact icon="trending-down" label={t('pricing.form.strategy')} value={t(`pricing.strategy.${strategy}`)} />
        {strategy !== 'fixed' && (
          <Fact icon="location-outline" label={t('pricing.form.zone')} value={t(`pricing.zone.${rule.zone}`)} />
        )}
        <Fact icon="time-outline" label={t('pricing.form.schedule')} value={ruleInterval(rule)} hint={lastRun(rule)} />
        <Fact
          icon="ticket-outline"
          label={t('pricing.detail.assigned')}
          value={t('pricing.listings', { count: rule.listingCount })}
          hint={t('pricing.detail.assignedHint')}
        />
      </Section>
      <DeleteRule id={id} />
    </DetailScreen>
  );
}

function DeleteRule({ id }: { id: string }): ReactElement {
  const { mutate, isPending, isSuccess, error } = useWrite('deleteRule');
  const [asking, setAsking] = useState(false);
  const onSuccess = (): void => {
    setAsking(false);
    toast.success(t('pricing.detail.deleted'));
  };
  return (
    <>
      <Button
        variant="dangerSoft"
        icon="trash-outline"
        label={t('pricing.detail.delete')}
        onPress={() => setAsking(true)}
      />
      <Sheet
        visible={asking}
        title={t('pricing.detail.deleteTitle')}
        message={t('pricing.detail.deleteMessage')}
        submit={{
          label: t('common.delete'),
          variant: 'danger',
          busy: isPending,
          onPress: () => mutate({ params: { id } }, { onSuccess }),
        }}
        error={error}
        onClose={() => setAsking(false)}
        onClosed={() => isSuccess && goBack()}
      />
    </>
  );
}
