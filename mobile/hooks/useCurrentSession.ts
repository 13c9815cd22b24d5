import type { Session } from '@ticket-inventory/core';
import { landing } from '@/services/session';
import { currentSession } from '@/services/state';
import { useStore } from '@/utils/store';

/** For the layouts that choose between signed in and out. Screens take `useProfile`. */
export function useCurrentSession(): Session | null {
  return useStore(currentSession);
}

export function useStartPath(): string {
  const tab = useStore(landing);
  return useCurrentSession() ? tab : '/sign-in';
}
