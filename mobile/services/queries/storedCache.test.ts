import AsyncStorage from '@react-native-async-storage/async-storage';
import type { InfiniteData } from '@tanstack/react-query';
import { CACHE_BUDGET_BYTES } from './cacheEntries';
import { queryClient } from './client';
import { clearCache, restoreCache, saveCache } from './storedCache';

const listingsKey = ['listListings', {}, 'paged'];
const ordersKey = ['listOrders', { query: { view: 'open' } }, 'paged'];

function pagesOf(rows: number): InfiniteData<unknown> {
  const pageParams = Array.from({ length: rows / 50 }, (_, page) => String(page));
  const items = (page: string): object[] =>
    Array.from({ length: 50 }, (_, row) => ({ id: `${page}-${row}`, notes: 'é'.repeat(500) }));
  return { pageParams, pages: pageParams.map((page) => ({ items: items(page), nextCursor: `${Number(page) + 1}` })) };
}

async function restartAs(userId: string): Promise<void> {
  await saveCache('user');
  queryClient.clear();
  await restoreCache(userId);
}

async function storedText(): Promise<string> {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, text]) => text).join('');
}

afterEach(clearCache);

it('keeps every open order and the first of 5,000 listings inside its budget', async () => {
  queryClient.setQueryData(listingsKey, pagesOf(5000));
  queryClient.setQueryData(ordersKey, pagesOf(1000));
  await restartAs('user');

  expect(Buffer.byteLength(await storedText())).toBeLessThan(CACHE_BUDGET_BYTES);
  expect(queryClient.getQueryData(ordersKey)).toEqual(pagesOf(1000));
  const { pages } = queryClient.getQueryData<InfiniteData<unknown>>(listingsKey)!;
  expect(pages.length).toBeGreaterThan(10);
  expect(pages).toEqual(pagesOf(5000).pages.slice(0, pages.length));
});

it('stores an order without its transfer reference', async () => {
  const order = { id: 'order-1', fulfilment: { transferRef: 'TR-SECRET' }, history: [{ detail: 'TR-SECRET' }] };
  queryClient.setQueryData(['readOrder', { params: { id: order.id } }], order);
  await saveCache('user');
  expect(await storedText()).toContain('order-1');
  expect(await storedText()).not.toContain('TR-SECRET');
});

it('shows one user nothing of another', async () => {
  queryClient.setQueryData(ordersKey, pagesOf(50));
  await restartAs('another');
  expect(queryClient.getQueryData(ordersKey)).toBeUndefined();
});
