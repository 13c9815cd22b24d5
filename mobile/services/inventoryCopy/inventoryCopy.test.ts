import AsyncStorage from '@react-native-async-storage/async-storage';
import { MARKETPLACES, type Listing } from '@ticket-inventory/core';
import { randomUUID } from 'expo-crypto';
import { api } from '../api';
import { failure, sampleListing, signInAs } from '../editQueue/testing/scriptedServer';
import { queryClient } from '../queries/client';
import { clearCache, restoreCache, saveCache } from '../queries/storedCache';
import { currentSession } from '../state';
import { knownListings } from './knownListings';
import { COPY_BUDGET_BYTES, copyInventory, keepInventoryCopied } from './refresh';

const USER = 'user';

/** Five listings an event, on every marketplace, each with prices and a note of its own. */
function inventoryOf(count: number, noteLength = 60): Listing[] {
  const template = sampleListing();
  const events = Array.from({ length: Math.ceil(count / 5) }, (_, index) => ({
    ...template.event,
    id: randomUUID(),
    name: `Lakeshore Pilots vs. Granite Bay, game ${index}`,
    startsAt: new Date(Date.UTC(2098, 0, 1, index)).toISOString(),
  }));
  return events.flatMap((event, index) =>
    Array.from({ length: 5 }, () => randomUUID())
      .sort()
      .map((id, row) => ({
        ...template,
        ...{ id, event, eventId: event.id, targets: [...MARKETPLACES], liveOn: [...MARKETPLACES] },
        ...{ price: `${100 + index}.0${row}`, floor: `${index}.1${row}`, costEach: `${index}.2${row}` },
        notes: id.padEnd(noteLength, 'é'),
        updatedAt: new Date(Date.UTC(2027, 0, 1, 0, index, row)).toISOString(),
      })),
  );
}

function serve(listings: Listing[]): jest.SpyInstance {
  return jest.spyOn(api, 'call').mockImplementation(async (_, input) => {
    const { cursor = '0', limit } = (input as unknown as { query: { cursor?: string; limit: number } }).query;
    const end = Number(cursor) + limit;
    return { items: listings.slice(Number(cursor), end), nextCursor: end < listings.length ? `${end}` : null } as never;
  });
}

async function storedBytes(): Promise<number> {
  return Buffer.byteLength((await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).flat().join(''));
}

beforeEach(() => signInAs(USER));
afterEach(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  await clearCache();
});

it('holds all of 5,000 listings, unchanged, inside its budget', async () => {
  const listings = inventoryOf(5000);
  serve(listings);
  await copyInventory(USER);
  expect(await storedBytes()).toBeLessThan(COPY_BUDGET_BYTES);
  expect(await knownListings(USER)).toEqual({ items: listings, whole: true });
  expect(await knownListings('another')).toBeNull();
});

it('keeps the soonest events when not all fit, and frees the room when the inventory shrinks', async () => {
  const listings = inventoryOf(2000, 1000);
  serve(listings);
  await copyInventory(USER);
  expect(await storedBytes()).toBeLessThan(COPY_BUDGET_BYTES);
  expect(await knownListings(USER)).toEqual({ items: listings.slice(0, 750), whole: false });

  serve([]);
  await copyInventory(USER);
  expect(await storedBytes()).toBeLessThan(200);
});

it('gives the later of the copy and what a screen loaded, also after a restart', async () => {
  const [sold, paused, deleted, gone, added] = inventoryOf(5) as [Listing, Listing, Listing, Listing, Listing];
  const past = { ...sold, id: randomUUID(), event: { ...sold.event, startsAt: '2020-01-01T00:00:00.000Z' } };
  const earlier = { items: [past, sold, gone], nextCursor: null };
  queryClient.setQueryData(['listListings', { query: {} }], earlier, { updatedAt: Date.now() - 1000 });
  serve([{ ...sold, quantityAvailable: 2 }, paused, deleted]);
  await copyInventory(USER);
  for (const row of [{ ...paused, state: 'paused' }, { ...deleted, state: 'deleted' }, added]) {
    queryClient.setQueryData(['readListing', { params: { id: row.id } }], row);
  }

  await saveCache(USER);
  queryClient.clear();
  await restoreCache(USER);
  expect((await knownListings(USER))?.items).toMatchObject([
    { id: past.id },
    { id: sold.id, quantityAvailable: 2 },
    { id: paused.id, state: 'paused' },
    { id: added.id },
  ]);
});

it('renews the copy by itself, and keeps the last one when that fails', async () => {
  jest.useFakeTimers();
  const call = serve(inventoryOf(5));
  const stop = keepInventoryCopied(USER);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(call).toHaveBeenCalledTimes(1);

  call.mockRejectedValue(failure(503, 'unavailable'));
  await jest.advanceTimersByTimeAsync(60_000);
  expect(call).toHaveBeenCalledTimes(2);
  expect((await knownListings(USER))?.items).toHaveLength(5);

  serve(inventoryOf(10));
  await jest.advanceTimersByTimeAsync(60_000);
  expect((await knownListings(USER))?.items).toHaveLength(10);
  stop();
});

it('is erased when the session ends, even while it is being renewed', async () => {
  serve(inventoryOf(5));
  await copyInventory(USER);
  const renewing = copyInventory(USER);
  currentSession.set(null);
  await Promise.all([clearCache(), renewing]);
  expect(await storedBytes()).toBe(0);
});
