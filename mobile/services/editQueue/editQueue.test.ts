import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Listing } from '@ticket-inventory/core';
import { randomUUID } from 'expo-crypto';
import { queryClient } from '../queries/client';
import { online } from '../state';
import { userSecrets } from '../storage';
import { keepSending, openEditQueue, type EditQueue, type ListingChange, type ListingPatch } from '.';
import { unsentListings, withUnsentEdits } from './overlay';
import { failure, sampleListing, scriptServer, signInAs, type ScriptedServer } from './testing/scriptedServer';

let userId: string;
let queue: EditQueue;
let server: ScriptedServer;
const [first, second] = [sampleListing(), sampleListing()];

const submit = ({ id }: Listing, change: ListingChange, code?: string) =>
  queue.submit({ listingId: id, title: 'Winter Classic', change }, code);
const edit = (listing: Listing, fields: ListingPatch) =>
  submit(listing, { kind: 'edit', version: listing.version, fields });
const create = (listing: Listing) =>
  submit(listing, { kind: 'create', fields: listing, event: { ...first.event, unsent: { venueCity: null } } });
const addCode = (code: string) => submit(first, { kind: 'barcode', seat: null, codeEnding: code.slice(-2) }, code);
const waiting = () => queue.state.get().edits;
const bodies = () => server.calls.map((call) => call.body);

async function reconnect(): Promise<void> {
  online.set(true);
  await queue.flush();
}

beforeEach(() => {
  userId = randomUUID();
  signInAs(userId);
  online.set(false);
  server = scriptServer();
  queue = openEditQueue(userId);
});

afterEach(() => {
  jest.restoreAllMocks();
  queryClient.clear();
});

describe('replaying', () => {
  it('sends edits in order after a restart, each on top of my previous one', async () => {
    await edit(first, { price: '110.00' });
    await edit(second, { paused: true });
    await edit(first, { floor: '90.00' });
    await submit(first, { kind: 'delete', version: 1 });
    expect(server.calls).toEqual([]);

    queue = openEditQueue(userId);
    await reconnect();
    expect(server.calls).toMatchObject([
      { id: first.id, body: { price: '110.00', version: 1 } },
      { id: second.id, body: { paused: true, version: 1 } },
      { id: first.id, body: { floor: '90.00', version: 2 } },
      { id: first.id, name: 'deleteListing', body: { version: 3 } },
    ]);
    expect(waiting()).toEqual([]);
  });

  it('starts by itself when the connection returns', async () => {
    const stop = keepSending(queue);
    await edit(first, { paused: true });
    const emptied = new Promise<void>((resolve) => queue.state.subscribe(() => resolve()));
    online.set(true);
    await emptied;
    stop();
    expect(bodies()).toEqual([{ paused: true, version: 1 }]);
  });

  it('does not conflict with my own edit when the screen still shows the older copy', async () => {
    online.set(true);
    await edit(first, { price: '110.00' });
    queue = openEditQueue(userId);
    await edit(first, { price: '120.00' });
    await edit({ ...first, version: 7 }, { price: '130.00' });
    // Versions 4 to 7 were someone else's, so the first copy is now truly stale.
    await edit(first, { price: '140.00' });
    expect(bodies().map((body) => body.version)).toEqual([1, 2, 7, 1]);
  });

  it.each([0, 429, 503])('keeps its place after status %i, and repeats the same key and body', async (status) => {
    await edit(first, { price: '110.00' });
    await edit(second, { price: '120.00' });
    server.failWith(failure(status, 'no_verdict'));
    await reconnect();
    expect(server.calls).toHaveLength(1);

    await queue.flush();
    expect(server.calls.map((call) => call.id)).toEqual([first.id, first.id, second.id]);
    expect(server.calls[1]).toEqual(server.calls[0]);
    expect(server.calls[2]!.key).not.toBe(server.calls[0]!.key);
  });

  it('survives a 401, and is never sent in another user’s name', async () => {
    await edit(first, { price: '110.00' });
    server.failWith(failure(401, 'signed_out'));
    await reconnect();

    const other = randomUUID();
    signInAs(other);
    await Promise.all([queue.flush(), openEditQueue(other).flush()]);
    expect(server.calls).toHaveLength(1);

    signInAs(userId);
    await openEditQueue(userId).flush();
    expect(server.calls[1]).toEqual(server.calls[0]);
  });

  it('sends nothing that it could not store', async () => {
    online.set(true);
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full.'));
    await expect(edit(first, { price: '110.00' })).rejects.toThrow('The disk is full.');
    expect(server.calls).toEqual([]);
    expect(await edit(first, { price: '110.00' })).toMatchObject({ status: 'sent' });
  });

  it('sends a new event under one key for all its listings, then their edits', async () => {
    await create(first);
    await edit(unsentListings(waiting())[0]!, { paused: true });
    await create(second);
    await reconnect();
    expect(server.calls).toMatchObject([
      { name: 'createEvent', key: first.event.id },
      { name: 'createListing', id: first.id },
      { name: 'editListing', id: first.id, body: { version: 2 } },
      { name: 'createEvent', key: first.event.id },
      { name: 'createListing', id: second.id },
    ]);
  });
});

describe('refusals', () => {
  it('throws one that comes at once, and queues nothing', async () => {
    online.set(true);
    server.failWith(failure(422, 'invalid'));
    await expect(edit(first, { floor: '120.00' })).rejects.toMatchObject({ status: 422, code: 'invalid' });
    expect(waiting()).toEqual([]);
  });

  it('blocks only the refused listing, until its edit is discarded', async () => {
    await edit(first, { row: 'D' });
    await edit(first, { paused: true });
    await edit(second, { row: 'E' });
    server.failWith(failure(409, 'seat_listed'));
    await reconnect();
    expect(bodies()).toMatchObject([{ row: 'D' }, { row: 'E' }]);
    expect(withUnsentEdits(first, waiting())).toMatchObject({ row: 'D', state: 'live', unsent: 'stillOnSale' });

    await queue.discard(waiting()[0]!);
    expect(bodies()[2]).toEqual({ paused: true, version: 1 });
  });

  it('folds a fix into the refused edit, and keeps both if it is refused again', async () => {
    await edit(first, { row: 'D', price: '110.00' });
    await edit(first, { notes: 'Aisle' });
    server.failWith(failure(409, 'seat_listed'), failure(409, 'seat_listed'));
    await reconnect();
    await expect(edit(first, { row: 'E' })).rejects.toMatchObject({ code: 'seat_listed' });

    expect(await edit(first, { row: 'F' })).toMatchObject({ status: 'sent' });
    expect(bodies().at(-1)).toEqual({ row: 'F', price: '110.00', notes: 'Aisle', version: 1 });
    expect(waiting()).toEqual([]);
  });

  describe('after a conflict', () => {
    beforeEach(async () => {
      await edit(first, { price: '110.00' });
      await edit(first, { floor: '90.00' });
      await addCode('A123');
      server.failWith(failure(409, 'stale_version', { ...first, price: '95.00', version: 5 }));
      await reconnect();
    });

    it('keeping mine applies my edits to the server’s copy', async () => {
      expect(waiting()[0]!.refusal?.theirs).toMatchObject({ price: '95.00' });
      await queue.insist(waiting()[0]!);
      expect(bodies().slice(1)).toMatchObject([
        { price: '110.00', version: 5 },
        { floor: '90.00', version: 6 },
        { code: 'A123' },
      ]);
    });

    it('keeping the server’s drops my edits but still sends my barcode', async () => {
      await queue.concede(first.id);
      expect(bodies().slice(1)).toMatchObject([{ code: 'A123' }]);
    });
  });
});

describe('barcodes', () => {
  it('keeps a waiting code out of plain storage, and erases it once sent', async () => {
    await addCode('0012345-SECRET');
    const plain = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(plain)).not.toContain('0012345');

    await reconnect();
    expect(bodies()).toMatchObject([{ listingId: first.id, code: '0012345-SECRET' }]);
    expect(await userSecrets(userId).names()).toEqual([]);
  });

  it('refuses another form of a code that is already waiting', async () => {
    await addCode('050000463916');
    await expect(addCode('0050000463916')).rejects.toMatchObject({ code: 'duplicate_barcode' });
    expect(waiting()).toHaveLength(1);
  });

  it('erases the codes of a new listing that is discarded', async () => {
    await create(first);
    await addCode('A123');
    await queue.discard(waiting()[0]!);
    expect(waiting()).toEqual([]);
    expect(await userSecrets(userId).names()).toEqual([]);
  });
});
