import type { MarketplaceCard } from '@ticket-inventory/core';
import { Redirect } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { Screen } from '@/components/ui';
import { useManagedCard } from '@/hooks/useManagedCard';

/** Draws an owner's screen about one marketplace. The list explains anything that stands in the way. */
export function WithCard({ screen: Body }: { screen: ComponentType<{ card: MarketplaceCard }> }): ReactElement {
  const card = useManagedCard();
  if (card === null) return <Redirect href="/marketplaces" />;
  return <Screen>{card && <Body card={card} />}</Screen>;
}
