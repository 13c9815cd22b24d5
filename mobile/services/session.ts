import type { Profile, Session } from '@ticket-inventory/core';
import { createStore } from '@/utils/store';
import { dropKeptFiles } from './airbill-files/device-files';
import { api } from './api';
import { restoreClock } from './clock';
import { clearDownloads } from './device/downloads';
import { deviceNotifications } from './device/notifications';
import { clearCache, restoreCache } from './queries/storedCache';
import { restoreServerAddress } from './serverAddress';
import { currentSession, farewell } from './state';
import { userSecrets, userStorage } from './storage';
import { emptyShelf } from './storage/plain';
import { secretShelf } from './storage/secret';

export type Landing = '/inventory' | '/orders';

const SESSION_KEY = 'session';
const vault = secretShelf('device:');

/** The tab that the app opens on. A returning seller has come for the orders. */
export const landing = createStore<Landing>('/orders');

/** Loads what the last run stored, so that the first screen needs no network. */
export async function restoreSession(): Promise<void> {
  const [session] = await Promise.all([vault.get<Session>(SESSION_KEY), restoreServerAddress(), restoreClock()]);
  if (session) await restoreCache(session.member.userId).catch(clearCache);
  currentSession.set(session);
}

export async function beginSession(session: Session, opensOn: Landing): Promise<void> {
  await clearCache();
  await vault.set(SESSION_KEY, session);
  farewell.set(null);
  landing.set(opensOn);
  currentSession.set(session);
}

export async function noteProfile(profile: Profile): Promise<void> {
  const session = currentSession.get();
  if (session?.member.id !== profile.member.id) return;
  const updated = { ...session, ...profile };
  currentSession.set(updated);
  await vault.set(SESSION_KEY, updated);
}

/** Once a session is over, however it ended, erases what the server had shown it. Unsent work is left. */
export function forgetEndedSessions(): () => void {
  return currentSession.subscribe(() => {
    if (currentSession.get()) return;
    clearDownloads();
    void Promise.all([vault.remove(SESSION_KEY), clearCache(), deviceNotifications.clear()]);
  });
}

export async function signOut(userId: string): Promise<void> {
  // Handing a phone over must not depend on a signal.
  await api.call('signOut', {}).catch(() => {});
  await leaveNothing(userId, null);
}

/** Ends the session on this phone, and erases the user's drafts and unsent edits too. */
export async function leaveNothing(userId: string, message: string | null): Promise<void> {
  farewell.set(message);
  currentSession.set(null);
  await Promise.all([emptyShelf(userStorage(userId)), emptyShelf(userSecrets(userId)), dropKeptFiles(userId)]);
}
