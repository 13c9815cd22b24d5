import type { PushData, Session } from '@ticket-inventory/core';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { followChanges } from '@/services/changeHints';
import { watchConnectivity } from '@/services/connectivity';
import { deviceNotifications } from '@/services/device/notifications';
import { keepInventoryCopied } from '@/services/inventoryCopy/refresh';
import { syncPush } from '@/services/push';
import { keepCacheStored } from '@/services/queries/storedCache';
import { noteProfile } from '@/services/session';
import { useRead } from './useRead';

/** Everything that runs in the background while someone is signed in. */
export function useSessionServices({ token, member }: Session): void {
  const { data: profile } = useRead('readProfile', {});
  useEffect(() => void (profile && noteProfile(profile)), [profile]);
  useEffect(() => watchConnectivity(), []);
  useEffect(() => followChanges(token), [token]);
  useEffect(() => keepCacheStored(member.userId), [member.userId]);
  useEffect(() => keepInventoryCopied(member.userId), [member.userId]);
  // Offline, a listing's card and form need to know which marketplaces are connected, and which simulated.
  useRead('listMarketplaces', {});
  useEffect(() => deviceNotifications.onOpened((data) => router.navigate(subjectOf(data))), []);
  useEffect(() => {
    void syncPush();
    // The permission can be changed in the system's settings while the app waits.
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && void syncPush());
    return () => subscription.remove();
  }, []);
}

function subjectOf({ type, orderId, listingId, payoutId }: Partial<PushData>): string {
  if (orderId) return `/order/${orderId}`;
  if (listingId) return `/listing/${listingId}`;
  if (payoutId) return `/payout/${payoutId}`;
  if (type === 'sync_error') return '/marketplaces';
  return type === 'price_change' ? '/inventory' : '/orders';
}
