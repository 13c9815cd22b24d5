import { expect, test } from 'vitest';
import type { Refused, Seller } from '../testing';
import { useTestServer } from '../testing/use-test-server';

const server = await useTestServer();

async function refusedListing(seller: Seller, fields: Record<string, unknown>): Promise<Refused> {
  const place = { section: '112', row: 'C', seatFrom: 1, seatTo: 4, quantityTotal: 4 };
  const terms = { split: 'any', ticketType: 'mobile', costEach: '60', price: '100', floor: '80', targets: [] };
  const eventId = fields.eventId ?? (await seller.addEvent()).id;
  return seller.refused('createListing', { body: { eventId, ...place, ...terms, ...fields } });
}

test('acceptance check 1: a new listing is publishing, then live, with a live marketplace row', async () => {
  const seller = await (await server.signUp()).connect('stubhub');
  const added = await seller.addListing({ quantityTotal: 4, price: '100.00', floor: '80.00' });
  expect(added).toMatchObject({ state: 'publishing', quantityAvailable: 4, marketplaces: [{ state: 'pending' }] });
  expect(await seller.listingOnce(added.id, ({ state }) => state === 'live')).toMatchObject({
    liveOn: ['stubhub'],
    marketplaces: [{ marketplace: 'stubhub', state: 'live', pushedPrice: '100.00', pushedQuantity: 4 }],
  });
});

test('acceptance check 2: a floor above the price is refused on the floor, and nothing is saved', async () => {
  const seller = await server.signUp();
  const { status, fields } = await refusedListing(seller, { floor: '120', price: '100' });
  expect([status, fields]).toEqual([422, { floor: 'The floor cannot be above the price.' }]);
  expect((await seller.call('listListings', { query: {} })).items).toEqual([]);
});

test('a listing with no connected target is a draft', async () => {
  const seller = await server.signUp();
  expect(await seller.addListing({ targets: ['viagogo'] })).toMatchObject({ state: 'draft', marketplaces: [] });
});

test('general admission has a quantity and no seat numbers, and can be listed twice', async () => {
  const seller = await server.signUp();
  const floor = { section: 'Floor', row: undefined, seatFrom: null, quantityTotal: 10_000 };
  const first = await seller.addListing(floor);
  expect(first).toMatchObject({ row: '', seatFrom: null, seatTo: null, quantityAvailable: 10_000, freeSeats: [] });
  expect(await seller.addListing({ ...floor, eventId: first.eventId, quantityTotal: 3 })).toMatchObject({
    quantityAvailable: 3,
  });
});

test('a seat is in one listing only, however its section and row are typed', async () => {
  const seller = await server.signUp();
  const { eventId } = await seller.addListing({ section: 'Upper 12' });
  const overlap = { eventId, section: ' upper  12', row: 'c ', seatFrom: 3, seatTo: 6 };
  expect(await refusedListing(seller, overlap)).toMatchObject({
    status: 409,
    code: 'seat_listed',
    message: expect.stringContaining('Seats 3–4 are already in your listing for section Upper 12, row C, seats 1–4'),
  });
  expect((await seller.addListing({ eventId, section: 'Upper 12', seatFrom: 5 })).freeSeats).toEqual([5, 6, 7, 8]);
});

test('of several listings racing for one seat, one is saved', async () => {
  const seller = await server.signUp();
  const { id: eventId } = await seller.addEvent();
  const tries = await Promise.allSettled([1, 2, 3, 4].map((seatFrom) => seller.addListing({ eventId, seatFrom })));
  const refusals = tries.flatMap((attempt) => (attempt.status === 'rejected' ? String(attempt.reason) : []));
  expect(refusals).toEqual(Array(3).fill(expect.stringContaining('seat_listed')));
  expect((await seller.call('listListings', { query: {} })).items).toHaveLength(1);
});

test('refuses an id that is taken, and another account’s event', async () => {
  const [seller, other] = [await server.signUp(), await server.signUp()];
  const { id, eventId } = await seller.addListing();
  expect(await refusedListing(other, { id })).toMatchObject({ status: 409 });
  expect(await refusedListing(other, { eventId })).toMatchObject({ status: 404 });
  expect(await other.refused('readListing', { params: { id } })).toMatchObject({ status: 404 });
});
