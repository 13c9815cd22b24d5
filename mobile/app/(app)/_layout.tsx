import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
// Loaded with the queue, so that the first tap on an order does not wait for its code and styles.
import '@/components/order-detail/OrderScreen';
import { SessionScope } from '@/components/shell/SessionScope';
import { useCurrentSession } from '@/hooks/useCurrentSession';

// A screen opened from a link or a notification gets the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactElement | null {
  const session = useCurrentSession();
  if (!session) return null;
  return (
    <SessionScope session={session}>
      <Stack screenOptions={{ headerShown: false }} />
    </SessionScope>
  );
}
