import { MARKETPLACE_NAMES, MARKETPLACES, type Marketplace, type MarketplaceCard } from '@ticket-inventory/core';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Button, Notice, Section, SwitchRow } from '@/components/ui';
import { t } from '@/i18n';
import type { ListingValues } from '@/utils/listingForm';

interface TargetsSectionProps {
  control: Control<ListingValues>;
  /** Undefined while it is not known which are connected. */
  connected: readonly MarketplaceCard[] | undefined;
}

export function TargetsSection({ control, connected }: TargetsSectionProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'targets' });
  const [savedTargets] = useState(field.value ?? []);
  const [showingAll, setShowingAll] = useState(false);
  const connectedIds = connected?.map((card) => card.marketplace) ?? [];
  const targets = field.value ?? connectedIds;
  const shown = new Set([...connectedIds, ...savedTargets, ...targets, ...(showingAll ? MARKETPLACES : [])]);
  const hidden = MARKETPLACES.length - shown.size;

  const hintFor = (marketplace: Marketplace): string | undefined => {
    const card = connected?.find((candidate) => candidate.marketplace === marketplace);
    if (card?.simulated) return t('common.simulated');
    return connected && !card ? t('stock.form.notConnected') : undefined;
  };
  const toggle = (marketplace: Marketplace, on: boolean): void =>
    field.onChange(on ? [...targets, marketplace] : targets.filter((target) => target !== marketplace));

  return (
    <Section icon="storefront-outline" title={t('stock.field.targets')}>
      {connected?.length === 0 && <Notice message={t('stock.form.noMarketplace')} />}
      {fieldState.error?.message !== undefined && <Notice tone="danger" message={fieldState.error.message} />}
      <View className="gap-1">
        {MARKETPLACES.filter((marketplace) => shown.has(marketplace)).map((marketplace) => (
          <SwitchRow
            key={marketplace}
            title={MARKETPLACE_NAMES[marketplace]}
            hint={hintFor(marketplace)}
            value={targets.includes(marketplace)}
            onChange={(on) => toggle(marketplace, on)}
          />
        ))}
        {hidden > 0 && (
          <Button
            compact
            variant="plain"
            label={t('stock.form.showOthers', { count: hidden })}
            onPress={() => setShowingAll(true)}
          />
        )}
      </View>
    </Section>
  );
}
