import AsyncStorage from '@react-native-async-storage/async-storage';
import type { InfiniteData } from '@tanstack/react-query';
import { eraseCopy } from '../inventoryCopy/storage';
import { chooseEntries, type CacheEntry } from './cacheEntries';
import { queryClient } from './client';

const ROOT = 'cache:';
/** Raise this when an answer's shape changes, so that a new app never draws an old one. */
const FORMAT = 1;
const SAVE_DELAY_MS = 500;

const prefixFor = (userId: string): string => `${ROOT}${FORMAT}:${userId}:`;
let stored = new Map<string, string | null>();

async function storedKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Fills the query cache with what this user last saw, all of it marked stale. */
export async function restoreCache(userId: string): Promise<void> {
  stored = new Map(await AsyncStorage.multiGet(await storedKeys(ROOT)));
  const entries = [...stored]
    .filter(([key]) => key.startsWith(prefixFor(userId)))
    .map(([, text]) => JSON.parse(String(text)) as CacheEntry)
    .sort((a, b) => a.page - b.page);
  for (const { key, cursor, loadedAt, data } of entries) {
    const { pages = [], pageParams = [] } = queryClient.getQueryData<InfiniteData<unknown>>(key) ?? {};
    const paged = { pages: [...pages, data], pageParams: [...pageParams, cursor] };
    const updatedAt = loadedAt ?? queryClient.getQueryState(key)?.dataUpdatedAt ?? 1;
    queryClient.setQueryData(key, key[2] === 'paged' ? paged : data, { updatedAt });
  }
  await queryClient.invalidateQueries();
}

/** Writes the entries that changed since the last save, and removes those that no longer fit. */
export async function saveCache(userId: string): Promise<void> {
  const before = stored;
  const chosen = [...chooseEntries(queryClient.getQueryCache().getAll())].map(([name, text]): [string, string] => [
    prefixFor(userId) + name,
    text,
  ]);
  stored = new Map(chosen);
  const dropped = [...before.keys()].filter((key) => !stored.has(key));
  const changed = chosen.filter(([key, text]) => before.get(key) !== text);
  await Promise.all([
    dropped.length > 0 && AsyncStorage.multiRemove(dropped),
    changed.length > 0 && AsyncStorage.multiSet(changed),
  ]);
}

/** Saves shortly after each answer, until the returned function is called. */
export function keepCacheStored(userId: string): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const save = (): void => {
    timer = undefined;
    // A full disk costs only the offline copy. Forgetting what was written makes the next save try all of it again.
    saveCache(userId).catch(() => stored.forEach((_, key) => stored.set(key, null)));
  };
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success') timer ??= setTimeout(save, SAVE_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

export async function clearCache(): Promise<void> {
  queryClient.clear();
  stored = new Map();
  await Promise.all([AsyncStorage.multiRemove(await storedKeys(ROOT)), eraseCopy()]);
}
