import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useProfile } from '@/contexts/SignedIn';

/** The layout of screens that only the owner has. An assistant who follows a link to one lands on the start. */
export function OwnerStack(): ReactElement {
  return useProfile().isOwner ? <Stack screenOptions={{ headerShown: false }} /> : <Redirect href="/" />;
}
