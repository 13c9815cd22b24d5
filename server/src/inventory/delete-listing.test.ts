import { expect, test } from 'vitest';
import { useTestServer } from '../testing/use-test-server';
import { refusedEdit } from './testing/edits';

const server = await useTestServer();

test('deleting delists everywhere and frees the seats and codes; the listing can be read but not edited', async () => {
  const seller = await (await server.signUp()).connect('stubhub', 'viagogo');
  const { id, eventId } = await seller.addLiveListing();
  await seller.call('addBarcode', { body: { listingId: id, code: 'A123' } });
  const deleted = await seller.call('deleteListing', { params: { id } });
  expect(deleted).toMatchObject({ state: 'deleted', quantityAvailable: 0 });
  await seller.offeredOnce('stubhub', id, 0);
  await seller.offeredOnce('viagogo', id, 0);
  expect(await refusedEdit(seller, deleted, { paused: false })).toMatchObject({ status: 409, code: 'wrong_state' });
  const again = await seller.addListing({ eventId });
  expect(await seller.call('addBarcode', { body: { listingId: again.id, code: 'A123' } })).toMatchObject({ seat: 1 });
});

test('an open order blocks deleting, and sold seats cannot be listed again afterwards', async () => {
  const seller = await (await server.signUp()).connect('stubhub');
  const { id, eventId } = await seller.addLiveListing();
  const order = await seller.sell(id, { seats: [1, 2] });
  expect(await seller.refused('deleteListing', { params: { id } })).toMatchObject({
    status: 409,
    message: expect.stringContaining('an open order'),
  });
  await seller.call('fulfilOrder', { params: { id: order.id }, body: { method: 'mobile', transferRef: 'TR-1' } });
  await seller.orderOnce(order.id, ({ delivery }) => delivery?.status === 'confirmed');
  await seller.call('deleteListing', { params: { id } });
  await expect(seller.addListing({ eventId, seatFrom: 2 })).rejects.toThrow('Seat 2 is already sold');
  expect((await seller.addListing({ eventId, seatFrom: 3 })).freeSeats).toEqual([3, 4, 5, 6]);
});

test('a rejection that the marketplace has not taken still blocks deleting', async () => {
  const seller = await (await server.signUp()).connect('stubhub');
  const { id } = await seller.addLiveListing();
  const order = await seller.sell(id);
  await seller.behave('stubhub', { mode: 'unreachable' });
  await seller.call('rejectOrder', { params: { id: order.id }, body: { reason: 'other' } });
  expect(await seller.refused('deleteListing', { params: { id } })).toMatchObject({ status: 409 });
});

test('deleting with a stale version is refused', async () => {
  const seller = await server.signUp();
  const { id, version } = await seller.addListing();
  const refusal = await seller.refused('deleteListing', { params: { id }, body: { version: version - 1 } });
  expect(refusal).toMatchObject({ code: 'stale_version', current: { state: 'draft' } });
});
