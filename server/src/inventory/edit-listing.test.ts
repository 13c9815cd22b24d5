import { expect, test } from 'vitest';
import { useTestServer } from '../testing/use-test-server';
import { edit, refusedEdit } from './testing/edits';

const server = await useTestServer();
const newSeller = async () => (await server.signUp()).connect('stubhub', 'viagogo');

test('a new price is logged and pushed, and other fields stay', async () => {
  const seller = await newSeller();
  const listing = await seller.addLiveListing({ notes: 'Aisle', ceiling: '150' });
  expect(await edit(seller, listing, { price: '$120.5' })).toMatchObject({
    ...{ price: '120.50', notes: 'Aisle', ceiling: '150.00', version: listing.version + 1 },
    priceChanges: [{ oldPrice: '100.00', newPrice: '120.50', reason: expect.stringContaining('Set by') }],
  });
  await seller.listingOnce(listing.id, ({ marketplaces }) =>
    marketplaces.every((offer) => offer.pushedPrice === '120.50'),
  );
});

test('an edit is checked together with the fields that it leaves alone', async () => {
  const seller = await server.signUp();
  const listing = await seller.addListing({ ceiling: '110' });
  expect((await refusedEdit(seller, listing, { price: '79.99' })).fields).toHaveProperty('floor');
  expect((await refusedEdit(seller, listing, { price: '110.01' })).fields).toHaveProperty('ceiling');
  expect(await edit(seller, listing, { price: '200', ceiling: null })).toMatchObject({
    price: '200.00',
    ceiling: null,
  });
});

test('a stale version gets the server’s copy, but a sale does not make a version stale', async () => {
  const seller = await newSeller();
  const listing = await seller.addLiveListing();
  await seller.sell(listing.id);
  expect(await edit(seller, listing, { notes: 'First' })).toMatchObject({ quantityAvailable: 2, priceChanges: [] });
  expect(await refusedEdit(seller, listing, { notes: 'Second' })).toMatchObject({
    status: 409,
    code: 'stale_version',
    current: { notes: 'First', version: listing.version + 1 },
  });
});

test('pausing, resuming and dropping a target reach the marketplaces', async () => {
  const seller = await newSeller();
  const paused = await edit(seller, await seller.addLiveListing(), { paused: true });
  expect(paused.state).toBe('paused');
  await seller.offeredOnce('stubhub', paused.id, 0);
  await seller.offeredOnce('viagogo', paused.id, 0);
  const resumed = await edit(seller, paused, { paused: false });
  await seller.offeredOnce('viagogo', paused.id, 4);
  await edit(seller, resumed, { targets: ['stubhub'] });
  await seller.offeredOnce('viagogo', paused.id, 0);
  await seller.offeredOnce('stubhub', paused.id, 4);
});

test('a cut that fails says what is still on offer, until a retry gets through', async () => {
  const seller = await newSeller();
  const listing = await seller.addLiveListing();
  await seller.behave('viagogo', { mode: 'refuse', message: 'Listing is locked.' });
  await edit(seller, listing, { seatTo: 2, quantityTotal: 2 });
  const failing = await seller.listingOnce(listing.id, ({ marketplaces }) =>
    marketplaces.some((offer) => offer.warning),
  );
  expect(failing).toMatchObject({
    failingOn: ['viagogo'],
    marketplaces: [
      { warning: null },
      { error: 'Listing is locked.', warning: 'Still offering 4 on viagogo; you hold 2' },
    ],
  });
  await seller.behave('viagogo', { mode: 'normal' });
  await seller.call('retryListing', { params: { id: listing.id } });
  await seller.offeredOnce('viagogo', listing.id, 2);
});

test('once an order holds tickets, the place and those seats are locked, and unsold seats are not', async () => {
  const seller = await newSeller();
  const listing = await seller.addLiveListing();
  await seller.sell(listing.id, { seats: [2, 3] });
  const locked = [
    [{ eventId: (await seller.addEvent()).id }, 'eventId'],
    [{ section: '113' }, 'section'],
    [{ row: 'D' }, 'row'],
    [{ ticketType: 'physical' }, 'ticketType'],
    [{ seatTo: 2, quantityTotal: 2 }, 'seatTo'],
    [{ seatFrom: null, seatTo: null }, 'seatFrom'],
  ] as const;
  for (const [changes, field] of locked) {
    expect(await refusedEdit(seller, listing, changes)).toMatchObject({
      status: 409,
      fields: { [field]: expect.any(String) },
    });
  }
  const moved = await edit(seller, listing, { seatFrom: 2, seatTo: 6, quantityTotal: 5 });
  expect(moved).toMatchObject({ quantityAvailable: 3, freeSeats: [4, 5, 6] });
  await seller.offeredOnce('viagogo', listing.id, 3);
});

test('a listing can grow past the number of seats that it began with', async () => {
  const seller = await server.signUp();
  const grown = await edit(seller, await seller.addListing(), { seatTo: 6, quantityTotal: 6 });
  expect(grown).toMatchObject({ quantityTotal: 6, quantityAvailable: 6, freeSeats: [1, 2, 3, 4, 5, 6] });
});

test('general admission cannot shrink below what is sold', async () => {
  const seller = await newSeller();
  const listing = await seller.addLiveListing({ seatFrom: null });
  await seller.sell(listing.id);
  expect((await refusedEdit(seller, listing, { quantityTotal: 1 })).fields).toHaveProperty('quantityTotal');
  expect(await edit(seller, listing, { quantityTotal: 2 })).toMatchObject({ quantityAvailable: 0, state: 'sold_out' });
});

test('moving onto another listing’s seats is refused whole, and moving away frees the old ones', async () => {
  const seller = await server.signUp();
  const { eventId } = await seller.addListing({ row: 'A' });
  const listing = await seller.addListing({ eventId, row: 'B' });
  expect(await refusedEdit(seller, listing, { row: 'a' })).toMatchObject({ code: 'seat_listed' });
  expect(await seller.listingOnce(listing.id)).toEqual(listing);
  await edit(seller, listing, { row: 'Z' });
  expect(await seller.addListing({ eventId, row: 'B' })).toMatchObject({ quantityAvailable: 4 });
});

test('a seat with a barcode cannot be taken out until its code is removed', async () => {
  const seller = await server.signUp();
  const listing = await seller.addListing();
  const { id } = await seller.call('addBarcode', { body: { listingId: listing.id, seat: 4, code: 'T4' } });
  const fewer = { seatTo: 3, quantityTotal: 3 };
  expect((await refusedEdit(seller, listing, fewer)).message).toContain('barcodes for seat 4. Remove');
  await seller.call('removeBarcode', { params: { id } });
  expect((await edit(seller, listing, fewer)).freeSeats).toEqual([1, 2, 3]);
});
