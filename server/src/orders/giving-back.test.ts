import { millisecondsInDay } from 'date-fns/constants';
import { expect, it } from 'vitest';
import { edit } from '../inventory/testing/edits';
import { useTestServer } from '../testing/use-test-server';

const server = await useTestServer();

async function ordered() {
  const seller = await (await server.signUp()).connect('stubhub', 'viagogo');
  const listing = await seller.addLiveListing();
  const order = await seller.sell(listing.id);
  const params = { id: order.id };
  return {
    seller,
    listing,
    order,
    params,
    answered: () => seller.orderOnce(order.id, ({ decision }) => decision?.status !== 'sending'),
    reject: () => seller.call('rejectOrder', { params, body: { reason: 'other' } }),
    freeSeats: async () => (await seller.listingOnce(listing.id)).freeSeats,
  };
}

it('frees just the seats of an accepted order that is rejected, and leaves a paused listing paused', async () => {
  const { seller, listing, params, answered, reject } = await ordered();
  await seller.sell(listing.id, { quantity: 1 });
  await seller.call('acceptOrder', { params });
  await edit(seller, listing, { paused: true });
  await reject();
  expect(await answered()).toMatchObject({ state: 'rejected', rejectReason: 'other', seatsHeldBack: false });
  const after = await seller.listingOnce(listing.id, ({ marketplaces }) =>
    marketplaces.every(({ state }) => state === 'delisted'),
  );
  expect(after).toMatchObject({ state: 'paused', freeSeats: [1, 2, 4] });
});

it('keeps the seats off sale while a rejection is unanswered, and an order accepted if it is refused', async () => {
  const { seller, params, answered, reject, freeSeats } = await ordered();
  await seller.call('acceptOrder', { params });
  await answered();
  await seller.behave('stubhub', { mode: 'unreachable', message: 'Down' });
  await reject();
  await seller.orderOnce(params.id, ({ decision }) => decision?.message === 'Down');
  expect(await freeSeats()).toEqual([3, 4]);
  await seller.behave('stubhub', { mode: 'refuse' });
  await seller.call('retryOrder', { params });
  expect(await answered()).toMatchObject({ state: 'accepted', seats: [1, 2], decision: { status: 'failed' } });
  expect(await freeSeats()).toEqual([3, 4]);
});

it('holds back the seats of a rejected order that someone had started, even if they put it down', async () => {
  const { seller, params, answered, reject, freeSeats } = await ordered();
  await seller.call('claimOrder', { params });
  await seller.call('unclaimOrder', { params });
  await reject();
  expect([(await answered()).seatsHeldBack, await freeSeats()]).toEqual([true, [3, 4]]);
  await (await seller.addAssistant()).call('releaseOrder', { params });
  expect(await freeSeats()).toEqual([1, 2, 3, 4]);
  expect((await seller.refused('releaseOrder', { params })).status).toBe(409);
});

it('keeps an order’s own copy of its details after the listing has moved', async () => {
  const { seller, listing, order, answered, reject } = await ordered();
  await reject();
  await answered();
  await edit(seller, listing, { eventId: (await seller.addEvent({ name: 'Other' })).id, section: '300', row: 'Z' });
  expect(await seller.orderOnce(order.id)).toMatchObject({ event: listing.event, section: '112', row: 'C' });
});

it('takes one order number from two marketplaces for two orders', async () => {
  const { seller, listing, order } = await ordered();
  const other = await seller.sell(listing.id, { marketplace: 'viagogo', externalOrderId: order.externalOrderId });
  expect(other).toMatchObject({ marketplace: 'viagogo', seats: [3, 4] });
});

it('lets nobody start or fulfil an oversold order, and never rejects it by itself', async () => {
  const { seller, listing } = await ordered();
  const params = { id: (await seller.sell(listing.id, { marketplace: 'viagogo', seats: [2, 3] })).id };
  const refusal = { status: 409, message: expect.stringContaining('oversold') };
  expect(await seller.refused('claimOrder', { params })).toMatchObject(refusal);
  const body = { method: 'mobile', transferRef: 'TM-1' };
  expect(await seller.refused('fulfilOrder', { params, body })).toMatchObject(refusal);
  await server.advance(30 * millisecondsInDay);
  expect(await seller.orderOnce(params.id)).toMatchObject({ state: 'new', oversold: true, decision: null });
  expect((await seller.listingOnce(listing.id)).freeSeats).toEqual([3, 4]);
});

it('reopens a payout when one of its orders is rejected', async () => {
  const { seller, order, params, answered, reject } = await ordered();
  await seller.call('acceptOrder', { params });
  const { id } = await seller.call('simulatePayout', {
    params: { marketplace: 'stubhub' },
    body: { amount: order.payoutExpected, externalOrderIds: [order.externalOrderId] },
  });
  await reject();
  await answered();
  expect(await seller.call('readPayout', { params: { id } })).toMatchObject({ state: 'discrepancy', orderIds: [] });
});
