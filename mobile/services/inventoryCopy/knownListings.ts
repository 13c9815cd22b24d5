import type { Listing } from '@ticket-inventory/core';
import { passesFilters } from '@/utils/listingFilters';
import { loadedAnswers, rowsOf } from '../queries/client';
import { readCopy } from './storage';

export interface KnownListings {
  /** In the server's order. */
  items: Listing[];
  /** Whether they include every listing of an event still to come. */
  whole: boolean;
}

/** The last that this device saw of each listing, in its copy or on a screen. Null if it has seen no inventory. */
export async function knownListings(userId: string): Promise<KnownListings | null> {
  const copy = await readCopy(userId);
  const seen = [
    ...loadedAnswers('listListings').map(({ at, data }) => ({ at, rows: rowsOf<Listing>(data) })),
    ...loadedAnswers('readListing').map(({ at, data }) => ({ at, rows: [data as Listing] })),
  ].sort((a, b) => a.at - b.at);
  if (!copy && seen.length === 0) return null;

  // A listing that a later copy should hold, and does not, has been deleted.
  const superseded = (row: Listing, at: number): boolean =>
    copy !== null && at < copy.takenAt && passesFilters(row, { from: copy.from });
  const current = seen.flatMap(({ at, rows }) => rows.filter((row) => !superseded(row, at)));
  const latest = new Map([...(copy?.listings ?? []), ...current].map((row) => [row.id, row]));
  const items = [...latest.values()].filter((row) => row.state !== 'deleted').sort(soonestFirst);
  return { items, whole: copy?.cutShort === false };
}

function soonestFirst(a: Listing, b: Listing): number {
  return (a.event.startsAt === b.event.startsAt ? a.id < b.id : a.event.startsAt < b.event.startsAt) ? -1 : 1;
}
