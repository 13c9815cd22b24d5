import type { PricingRule } from '@ticket-inventory/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  CardFooter,
  CardHeading,
  CardWell,
  FactLine,
  Header,
  PagedList,
  Pill,
  Screen,
  Text,
} from '@/components/ui';
import { usePages } from '@/hooks/useRead';
import { t } from '@/i18n';
import { lastRun, ruleInterval, ruleSummary } from './ruleText';

const addRule = (): void => router.push('/pricing/new');

export function RulesScreen(): ReactElement {
  const rules = usePages('listRules', {});
  const count = rules.data?.length;
  return (
    <Screen>
      <Header
        back
        title={t('pricing.title')}
        subtitle={count && !rules.hasMore ? t('pricing.count', { count }) : undefined}
        action={<Button compact variant="header" icon="add-circle" label={t('pricing.add')} onPress={addRule} />}
      />
      <PagedList
        query={rules}
        renderItem={(rule) => <RuleCard rule={rule} />}
        empty={{
          icon: 'flash-outline',
          title: t('pricing.empty.title'),
          message: t('pricing.empty.message'),
          action: { label: t('pricing.addRule'), icon: 'add', onPress: addRule },
        }}
      />
    </Screen>
  );
}

export function ActivePill({ active }: { active: boolean }): ReactElement {
  return <Pill label={t(active ? 'pricing.active' : 'pricing.inactive')} tone={active ? 'brand' : 'neutral'} />;
}

function RuleCard({ rule }: { rule: PricingRule }): ReactElement {
  return (
    <Card onPress={() => router.push(`/pricing/${rule.id}`)}>
      <CardHeading
        icon="flash-outline"
        tone={rule.active ? 'brand' : 'neutral'}
        title={rule.name}
        subtitle={ruleInterval(rule)}
        trailing={<ActivePill active={rule.active} />}
      />
      <CardWell>
        <FactLine icon="trending-down" text={ruleSummary(rule)} />
        {rule.strategy !== 'fixed' && <FactLine icon="location-outline" text={t(`pricing.zone.${rule.zone}`)} />}
      </CardWell>
      <CardFooter>
        <Text variant="smallStrong">{t('pricing.listings', { count: rule.listingCount })}</Text>
        <Text variant="small" colour="muted">
          {lastRun(rule)}
        </Text>
      </CardFooter>
    </Card>
  );
}
