import AsyncStorage from '@react-native-async-storage/async-storage';
import type { InfiniteData } from '@tanstack/react-query';
import type { Listing, Page } from '@ticket-inventory/core';
import { drafts } from './drafts';
import { openEditQueue } from './editQueue';
import { scriptServer } from './editQueue/testing/scriptedServer';
import { queryClient } from './queries/client';
import { restoreSession } from './session';
import { currentSession } from './state';
import { keychain } from './storage/keychain';
// What a phone on this release holds. Never edit it: an update has to open it without losing unsent work.
import stored from './testing/stored-by-0.1.0.json';

const USER_ID = '00000000-0000-4000-8000-000000000001';
const ORDER_ID = '00000000-0000-4000-8000-000000000002';

describe('a phone last used with 0.1.0', () => {
  beforeEach(async () => {
    await AsyncStorage.multiSet(Object.entries(stored.plain));
    await Promise.all(Object.entries(stored.keychain).map(([key, value]) => keychain.set(key, value)));
    await restoreSession();
  });

  afterEach(() => {
    jest.restoreAllMocks();
    queryClient.clear();
  });

  it('is still signed in, and shows its inventory', () => {
    expect(currentSession.get()?.member.userId).toBe(USER_ID);
    const list = queryClient.getQueryData<InfiniteData<Page<Listing>>>(['listListings', { query: {} }, 'paged']);
    expect(list?.pages[0]?.items).toMatchObject([{ event: { name: 'Winter Classic' }, price: '110.00' }]);
  });

  it('sends its queued edits', async () => {
    const { calls } = scriptServer();
    await openEditQueue(USER_ID).flush();
    expect(calls).toMatchObject([
      { name: 'editListing', body: { paused: true, version: 2 } },
      { name: 'addBarcode', body: { code: '00012345', seat: 1 } },
      { name: 'createEvent', body: { name: 'Summer Nights' } },
      { name: 'createListing', body: { row: 'D', price: '100.00' } },
    ]);
  });

  it('still has its draft of a transfer', async () => {
    expect(await drafts.read(USER_ID, ORDER_ID)).toMatchObject({ transferRef: 'TM-48213' });
  });
});
