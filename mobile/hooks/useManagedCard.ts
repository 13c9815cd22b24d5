import type { MarketplaceCard } from '@ticket-inventory/core';
import { useLocalSearchParams } from 'expo-router';
import { useProfile } from '@/contexts/SignedIn';
import { useRead } from './useRead';

/** The card that the route names: undefined while it loads, and null if there is none or it is not ours to manage. */
export function useManagedCard(): MarketplaceCard | null | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { isOwner } = useProfile();
  const { data, error } = useRead('listMarketplaces', {});
  if (isOwner && !data && !error) return undefined;
  return (isOwner && data?.items.find(({ marketplace }) => marketplace === id)) || null;
}
