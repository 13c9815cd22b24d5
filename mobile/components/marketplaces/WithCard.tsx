import type { MarketplaceCard } from '@ticket-inventory/core';
import { Redirect } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { PendingScreen } from '@/components/ui';
import { useManagedCard } from '@/hooks/useManagedCard';
import { t } from '@/i18n';

/** Draws an owner's screen about one marketplace. Anyone else, and an unknown name, land on the list. */
export function WithCard({ screen: Body }: { screen: ComponentType<{ card: MarketplaceCard }> }): ReactElement {
  const { data: card, ...query } = useManagedCard();
  if (card === null) return <Redirect href="/marketplaces" />;
  return card ? (
    <Body card={card} />
  ) : (
    <PendingScreen title={t('marketplaces.connection')} query={{ ...query, data: card }} />
  );
}
