import { useQuery } from '@tanstack/react-query';
import { useProfile } from '@/contexts/SignedIn';
import { knownListings, type KnownListings } from '@/services/inventoryCopy/knownListings';
import type { CallKey } from '@/services/queries/client';
import { useOnline } from '../useOnline';

/** The listings on this device, to stand in while it is offline or the server's answer has failed. */
export function useKnownListings(failure: Error | null): KnownListings | undefined {
  const { userId } = useProfile().member;
  const needed = !useOnline() || failure !== null;
  const { data } = useQuery({
    queryKey: ['listListings', {}, 'local'] satisfies CallKey,
    queryFn: () => knownListings(userId),
    enabled: needed,
  });
  return (needed && data) || undefined;
}
