import type { InfiniteData, Query } from '@tanstack/react-query';
import type { CallName } from '@ticket-inventory/core';
import type { CallKey } from './client';

/** Android gives an app 6 MB of AsyncStorage, and the inventory's copy and unsent edits need their share. */
export const CACHE_BUDGET_BYTES = 2_000_000;
/** Android cannot read back a row much past 2 MB. */
const ENTRY_LIMIT_BYTES = 1_000_000;

/** What is kept for reading offline, most needed first. Open orders come before all of it. */
const KEPT_CALLS: readonly CallName[] = [
  'countOrders',
  'listMarketplaces',
  'listRules',
  'listListings',
  'listOrders',
  'listPayouts',
  'listEvents',
  'readOrder',
  'listBarcodes',
  'readListing',
  'readPayout',
  'readAnalytics',
];

/** One answer, or one page of a paged list. */
export interface CacheEntry {
  key: CallKey;
  page: number;
  cursor?: unknown;
  /** On a listing, and on the first page of a list of them, to be weighed against the inventory's copy. */
  loadedAt?: number;
  data: unknown;
}

/** The text to store under each name: as much as fits the budget, and never a later page without those before it. */
export function chooseEntries(queries: readonly Query[]): Map<string, string> {
  const candidates = queries
    .filter(isKept)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap((query) => entriesOf(query).map((entry) => ({ entry, hash: query.queryHash })))
    .sort((a, b) => rank(a.entry) - rank(b.entry));

  const chosen = new Map<string, string>();
  const cutShort = new Set<string>();
  let room = CACHE_BUDGET_BYTES;
  for (const { entry, hash } of candidates) {
    if (cutShort.has(hash)) continue;
    const name = `${hash}:${entry.page}`;
    const { text, size } = encode(name, entry);
    if (size > Math.min(room, ENTRY_LIMIT_BYTES)) cutShort.add(hash);
    else {
      chosen.set(name, text);
      room -= size;
    }
  }
  return chosen;
}

const encoded = new WeakMap<object, { heading: string; text: string; size: number }>();

/** An answer is the same object until it changes. Encoding them all at each save would make scrolling stutter. */
function encode(name: string, entry: CacheEntry): { text: string; size: number } {
  const data = entry.data as object;
  const heading = JSON.stringify([name, entry.cursor, entry.loadedAt]);
  const known = encoded.get(data);
  if (known?.heading === heading) return known;
  // Lists carry no secret, and a replacer makes encoding a long one several times slower.
  const text = JSON.stringify(entry, entry.key[0] === 'readOrder' ? withoutSecrets : undefined);
  const fresh = { heading, text, size: new TextEncoder().encode(name + text).length };
  encoded.set(data, fresh);
  return fresh;
}

function filtersOf([, input]: CallKey): { state?: string; view?: string; q?: string } {
  return (input as { query?: object }).query ?? {};
}

function isKept({ queryKey, state }: Query): boolean {
  const key = queryKey as CallKey;
  return state.data !== undefined && KEPT_CALLS.includes(key[0]) && key[2] !== 'local' && !filtersOf(key).q;
}

function entriesOf({ queryKey, state }: Query): CacheEntry[] {
  const key = queryKey as CallKey;
  const loadedAt = key[0] === 'listListings' || key[0] === 'readListing' ? state.dataUpdatedAt : undefined;
  if (key[2] !== 'paged') return [{ key, page: 0, loadedAt, data: state.data }];
  const { pages, pageParams } = state.data as InfiniteData<unknown>;
  return pages.map((data, page) => ({
    key,
    page,
    cursor: pageParams[page],
    loadedAt: page ? undefined : loadedAt,
    data,
  }));
}

/** Every list's first page comes before any list's second, so that one long list cannot crowd out the others. */
function rank({ key, page }: CacheEntry): number {
  const { state, view } = filtersOf(key);
  const openOrders = key[0] === 'listOrders' && (view === 'open' || state === 'new' || state === 'accepted');
  return openOrders ? -1 : page * KEPT_CALLS.length + KEPT_CALLS.indexOf(key[0]);
}

/** An order holds its transfer reference in two places: its fulfilment, and the details of its history. */
function withoutSecrets(field: string, value: unknown): unknown {
  if (field === 'transferRef') return undefined;
  return field === 'detail' ? null : value;
}
