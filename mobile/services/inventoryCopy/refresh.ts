import { focusManager } from '@tanstack/react-query';
import { MAX_PAGE_SIZE } from '@ticket-inventory/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';
import { api } from '../api';
import { serverNow } from '../clock';
import { currentSession, online } from '../state';
import { chunksOf, readCopyLabel, storeCopy } from './storage';

/** Of Android's 6 MB of AsyncStorage, the cached answers take two, and unsent edits need their share. */
export const COPY_BUDGET_BYTES = 2_000_000;
/** A larger inventory is copied less often, which bounds the mobile data that it uses: 5,000 listings each half hour. */
const FRESH_MS_A_CHUNK = 1.5 * millisecondsInMinute;
const CHECK_MS = 3000;

/** Keeps a copy of the inventory on the device, loaded or not, until the returned function is called. */
export function keepInventoryCopied(userId: string): () => void {
  let timer: ReturnType<typeof setTimeout> | null = setTimeout(check, CHECK_MS);

  async function check(): Promise<void> {
    // A failure costs only freshness: the last copy stays.
    const wait = await copyIfDue(userId).then(
      () => CHECK_MS,
      () => millisecondsInMinute,
    );
    timer &&= setTimeout(check, wait);
  }

  return () => {
    if (timer) clearTimeout(timer);
    timer = null;
  };
}

async function copyIfDue(userId: string): Promise<void> {
  if (!online.get() || !focusManager.isFocused()) return;
  const last = await readCopyLabel(userId);
  const fresh = last && Math.abs(Date.now() - last.takenAt) < Math.max(last.chunks, 1) * FRESH_MS_A_CHUNK;
  if (!fresh) await copyInventory(userId);
}

/** Stores the listings of events still to come, soonest first, as far as the budget goes. */
export async function copyInventory(userId: string): Promise<void> {
  const takenAt = Date.now();
  // A venue's day can be behind this device's.
  const from = format(subDays(serverNow(), 1), 'yyyy-MM-dd');
  const chunks: string[] = [];
  let room = COPY_BUDGET_BYTES;
  let cursor: string | undefined;
  do {
    const page = await api.call('listListings', { query: { from, cursor, limit: MAX_PAGE_SIZE } });
    // Signing out has erased the copy, and it must stay erased.
    if (currentSession.get()?.member.userId !== userId) return;
    for (const chunk of chunksOf(page.items)) {
      room -= new TextEncoder().encode(chunk).length;
      if (room >= 0) chunks.push(chunk);
    }
    cursor = page.nextCursor ?? undefined;
  } while (cursor && room >= 0);
  await storeCopy(userId, { takenAt, from, cutShort: room < 0 }, chunks);
}
