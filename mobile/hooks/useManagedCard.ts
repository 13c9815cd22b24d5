import type { MarketplaceCard } from '@ticket-inventory/core';
import { useLocalSearchParams } from 'expo-router';
import { useProfile } from '@/contexts/SignedIn';
import { useRead } from './useRead';

interface ManagedCard {
  /** Undefined until it has loaded, and null if there is none or it is not ours to manage. */
  data: MarketplaceCard | null | undefined;
  error: Error | null;
  refetch: () => unknown;
}

/** The card that the route names. */
export function useManagedCard(): ManagedCard {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { isOwner } = useProfile();
  const { data, error, refetch } = useRead('listMarketplaces', {});
  const card = data && (data.items.find(({ marketplace }) => marketplace === id) ?? null);
  return { data: isOwner ? card : null, error, refetch: () => refetch() };
}
