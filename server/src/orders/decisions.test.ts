import { expect, it } from 'vitest';
import { useTestServer } from '../testing/use-test-server';

const server = await useTestServer();
const body = { reason: 'priced_incorrectly' } as const;

async function ordered(quantity = 2) {
  const seller = await (await server.signUp()).connect('stubhub', 'viagogo');
  const { id: listingId } = await seller.addLiveListing();
  const order = await seller.sell(listingId, { quantity });
  await seller.offeredOnce('viagogo', listingId, 4 - quantity);
  return { seller, listingId, order, params: { id: order.id } };
}

it('acceptance check 4: rejecting puts the quantity back everywhere', async () => {
  const { seller, listingId, params } = await ordered();
  expect((await seller.call('rejectOrder', { params, body })).state).toBe('rejected');
  await seller.offeredOnce('viagogo', listingId, 4);
  await seller.offeredOnce('stubhub', listingId, 4);
  expect((await seller.listingOnce(listingId)).quantityAvailable).toBe(4);
});

it('keeps the seats with the order while the marketplace will not take its rejection', async () => {
  const { seller, listingId, params } = await ordered(4);
  await seller.behave('stubhub', { mode: 'refuse', message: 'Too late to reject.' });
  await seller.call('rejectOrder', { params, body });
  const back = await seller.orderOnce(params.id, ({ state }) => state === 'new');
  expect(back.decision).toEqual({ kind: 'reject', status: 'failed', message: 'Too late to reject.' });
  expect((await seller.listingOnce(listingId)).state).toBe('sold_out');
  await seller.behave('stubhub', { mode: 'normal' });
  await seller.call('retryOrder', { params });
  expect((await seller.listingOnce(listingId, ({ state }) => state === 'live')).quantityAvailable).toBe(4);
});

it('holds back the seats of a claimed order that is cancelled, until they are released', async () => {
  const { seller, listingId, order, params } = await ordered();
  await seller.call('claimOrder', { params });
  const cancelled = await seller.call('simulateCancel', {
    params: { marketplace: 'stubhub', externalOrderId: order.externalOrderId },
  });
  expect(cancelled).toMatchObject({ state: 'cancelled', seatsHeldBack: true });
  expect((await seller.listingOnce(listingId)).quantityAvailable).toBe(2);
  await seller.call('releaseOrder', { params });
  await seller.offeredOnce('viagogo', listingId, 4);
});

it('keeps others off a claimed order until they take it over, and names the winner of a race', async () => {
  const { seller, params } = await ordered();
  const assistant = await seller.addAssistant();
  await seller.call('claimOrder', { params });
  expect(await assistant.refused('rejectOrder', { params, body })).toMatchObject({ status: 409, code: 'claimed' });
  await assistant.call('claimOrder', { params, body: { takeOver: true } });
  await assistant.call('acceptOrder', { params });
  expect((await seller.refused('acceptOrder', { params })).message).toContain(
    `accepted by ${assistant.session.member.name} on`,
  );
});

it('pages the queue by deadline, counts what needs attention, searches, and shows each change', async () => {
  const seller = await (await server.signUp()).connect('stubhub');
  const { id } = await seller.addListing();
  const due = (hours: number) => new Date(Date.now() + hours * 3_600_000).toISOString();
  for (const [externalOrderId, hours] of [
    ['LATER', 30],
    ['OVERDUE', -1],
    ['SOON_1', 1],
  ] as const) {
    await seller.sell(id, { quantity: 1, externalOrderId, deadlineAt: due(hours) });
  }
  const first = await seller.call('listOrders', { query: { state: 'new', limit: 2 } });
  const second = await seller.call('listOrders', { query: { state: 'new', cursor: first.nextCursor ?? '' } });
  expect([...first.items, ...second.items].map((order) => order.externalOrderId)).toEqual([
    'OVERDUE',
    'SOON_1',
    'LATER',
  ]);
  expect(await seller.call('countOrders')).toMatchObject({ new: 3, overdue: 1, dueSoon: 1, attention: 2 });
  const search = async () => (await seller.call('listOrders', { query: { q: 'n_' } })).items;
  const [match, ...others] = await search();
  expect([match?.externalOrderId, others]).toEqual(['SOON_1', []]);
  await seller.call('acceptOrder', { params: { id: match?.id ?? '' } });
  expect((await search())[0]?.state).toBe('accepted');
});
