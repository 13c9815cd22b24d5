import { expect, it } from 'vitest';
import { useTestServer } from '../testing/use-test-server';

const server = await useTestServer();

async function selling(fields = {}) {
  const seller = await (await server.signUp()).connect('stubhub', 'viagogo');
  const { id } = await seller.addLiveListing(fields);
  const available = async () => (await seller.listingOnce(id)).quantityAvailable;
  return { seller, id, available };
}

it('acceptance check 3: an order lowers the quantity here and on the other marketplace', async () => {
  const { seller, id, available } = await selling();
  expect(await seller.sell(id)).toMatchObject({
    state: 'new',
    seats: [1, 2],
    oversold: false,
    payoutExpected: '180.00',
  });
  expect(await available()).toBe(2);
  await seller.offeredOnce('viagogo', id, 2);
});

it('holds exactly 4 seats when 50 orders arrive at once for the last 4', async () => {
  const { seller, id, available } = await selling();
  const sales = Array.from({ length: 50 }, (_, n) =>
    seller.sell(id, { quantity: 1, marketplace: n % 2 ? 'stubhub' : 'viagogo' }),
  );
  const held = (await Promise.all(sales)).filter(({ oversold }) => !oversold);
  expect(held.flatMap(({ seats }) => seats).sort()).toEqual([1, 2, 3, 4]);
  expect(await available()).toBe(0);
  await seller.offeredOnce('viagogo', id, 0);
});

it('records nothing of a sale if a seat that the listing counts as free is in fact held', async () => {
  const { seller, id, available } = await selling();
  await seller.sell(id);
  await server.context.db.run(`update listings set free_runs = '[[1, 2]]' where id = $1`, [id]);
  const body = { listingId: id, quantity: 2 };
  expect((await seller.send('simulateOrder', { params: { marketplace: 'viagogo' }, body })).status).toBe(500);
  expect([(await seller.call('listOrders')).items.length, await available()]).toEqual([1, 2]);
});

it('takes named seats, then the shortest run that fits, and flags a sale across a gap', async () => {
  const { seller, id } = await selling({ quantityTotal: 8 });
  expect((await seller.sell(id, { quantity: 1, seats: [6] })).seats).toEqual([6]);
  expect((await seller.sell(id, { quantity: 1 })).seats).toEqual([7]);
  expect(await seller.sell(id, { quantity: 6 })).toMatchObject({ seats: [1, 2, 3, 4, 5, 8], seatsNotTogether: true });
});

it('invents no seats for general admission, and records an order that breaks the split', async () => {
  const { seller, id, available } = await selling({ seatFrom: null, split: 'pairs' });
  expect(await seller.sell(id, { quantity: 3 })).toMatchObject({ seats: [], oversold: false });
  expect(await available()).toBe(1);
});

it('changes no stock for a repeat, however many arrive at once', async () => {
  const { seller, id, available } = await selling();
  const repeats = await Promise.all(Array.from({ length: 5 }, () => seller.sell(id, { externalOrderId: 'A-1' })));
  expect(new Set(repeats.map((order) => order.id)).size).toBe(1);
  expect(await available()).toBe(2);
});

it('remembers a cancellation that arrives before its order', async () => {
  const { seller, id, available } = await selling();
  await seller.call('simulateCancel', { params: { marketplace: 'stubhub', externalOrderId: 'A-1' } });
  expect((await seller.sell(id, { externalOrderId: 'A-1' })).state).toBe('cancelled');
  expect(await available()).toBe(4);
  expect((await seller.call('listOrders', { query: { state: 'rejected' } })).items).toHaveLength(1);
});

it('lets an oversold order only be rejected, which returns nothing', async () => {
  const { seller, id, available } = await selling();
  await seller.sell(id, { quantity: 3 });
  const order = await seller.sell(id, { marketplace: 'viagogo' });
  const params = { id: order.id };
  expect(order).toMatchObject({ state: 'new', oversold: true });
  expect((await seller.refused('acceptOrder', { params })).status).toBe(409);
  expect((await seller.call('rejectOrder', { params })).rejectReason).toBe('tickets_unavailable');
  await seller.orderOnce(order.id, ({ decision }) => decision === null);
  expect(await available()).toBe(1);
  await seller.offeredOnce('viagogo', id, 1);
});

it('flags an order for a deleted listing as oversold', async () => {
  const { seller, id } = await selling();
  await seller.call('deleteListing', { params: { id } });
  expect((await seller.sell(id)).oversold).toBe(true);
});
