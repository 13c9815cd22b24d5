import type { Session } from '@ticket-inventory/core';
import { createStore } from '@/utils/store';

export const currentSession = createStore<Session | null>(null);

/** What the sign-in screen says about how the last session ended. */
export const farewell = createStore<string | null>(null);

/** False only once the network or our server is known to be away. */
export const online = createStore(true);
