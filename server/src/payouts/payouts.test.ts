import { cents, type Marketplace, type OrderDetail, type Payout } from '@ticket-inventory/core';
import { eq } from 'drizzle-orm';
import { afterAll, assert, expect, test } from 'vitest';
import { noticesSettled } from '../notifications/testing/notices';
import { PushService } from '../notifications/testing/push-service';
import { connections } from '../platform/database/schema';
import type { Seller } from '../testing';
import { useTestServer } from '../testing/use-test-server';
import { takePayout } from '.';

const expo = new PushService();
const server = await useTestServer(await expo.start());
afterAll(() => expo.close());

const newSeller = async (): Promise<Seller> => (await server.signUp()).connect('stubhub', 'viagogo');

/** An accepted order that expects 50.00. */
async function sale(seller: Seller, marketplace: Marketplace = 'stubhub'): Promise<OrderDetail> {
  const { id } = await seller.sell((await seller.addLiveListing()).id, { marketplace, payoutExpected: '50.00' });
  return seller.call('acceptOrder', { params: { id } });
}

async function completedSale(seller: Seller): Promise<OrderDetail> {
  const { id, marketplace, externalOrderId } = await sale(seller);
  await seller.call('fulfilOrder', { params: { id }, body: { method: 'mobile', transferRef: `TR-${id}` } });
  await seller.orderOnce(id, ({ delivery }) => delivery?.status === 'confirmed');
  return seller.call('simulateComplete', { params: { marketplace, externalOrderId } });
}

function pay(seller: Seller, amount: string, ...named: { externalOrderId: string }[]): Promise<Payout> {
  const body = { amount, externalOrderIds: named.map((order) => order.externalOrderId) };
  return seller.call('simulatePayout', { params: { marketplace: 'stubhub' }, body });
}

const on = ({ id }: Payout) => ({ params: { id } });
const matching = (payout: Payout, ...chosen: OrderDetail[]) => ({
  ...on(payout),
  body: { orderIds: chosen.map(({ id }) => id) },
});

test('acceptance check 10: 95.00 matched to two completed orders of 50.00 is a discrepancy of −5.00', async () => {
  const seller = await newSeller();
  const sales = [await completedSale(seller), await completedSale(seller)];
  const payout = await pay(seller, '95.00');
  expect(payout.state).toBe('unmatched');
  const figures = { state: 'discrepancy', expected: '100.00', difference: '-5.00' };
  expect(await seller.call('matchPayout', matching(payout, ...sales))).toMatchObject(figures);
  expect((await seller.call('listPayouts', { query: { state: 'discrepancy' } })).items).toMatchObject([figures]);
  expect(await seller.refused('reconcilePayout', on(payout))).toMatchObject({ status: 409 });
});

test('a payout that adds up is matched, and only the owner reconciles it; one cent more is a discrepancy', async () => {
  const seller = await newSeller();
  expect(await pay(seller, '50.01', await sale(seller))).toMatchObject({ state: 'discrepancy', difference: '0.01' });
  const payout = await pay(seller, '50.00', await sale(seller));
  expect(payout).toMatchObject({ state: 'matched', difference: '0.00', note: null });
  expect(await (await seller.addAssistant()).refused('reconcilePayout', on(payout))).toMatchObject({ status: 403 });
  expect(await (await newSeller()).refused('reconcilePayout', on(payout))).toMatchObject({ status: 404 });
  expect(await seller.call('reconcilePayout', on(payout))).toMatchObject({ state: 'reconciled' });
  expect(await seller.refused('matchPayout', matching(payout))).toMatchObject({ status: 409 });
});

test('a flag keeps its note, and blocks reconciling until the orders are matched again', async () => {
  const seller = await newSeller();
  const order = await sale(seller);
  const payout = await pay(seller, '50.00', order);
  const flagged = await seller.call('flagPayout', { ...on(payout), body: { note: 'Not in the bank' } });
  expect(flagged).toMatchObject({ state: 'discrepancy', note: 'Not in the bank' });
  expect((await seller.refused('reconcilePayout', on(payout))).message).toContain('flagged');
  expect(await seller.call('matchPayout', matching(payout, order, order))).toMatchObject({ state: 'matched' });
});

test('an order that is unknown or already paid is left out and named in the note', async () => {
  const seller = await newSeller();
  const [paid, owed] = [await sale(seller), await sale(seller)];
  await pay(seller, '50.00', paid);
  expect(await pay(seller, '150.00', paid, owed, { externalOrderId: 'X9' })).toMatchObject({
    ...{ state: 'discrepancy', orderIds: [owed.id], difference: '100.00' },
    note: `Order ${paid.externalOrderId} is already in another payout. Order X9 is not among your orders here.`,
  });
});

test('an order belongs to one payout of its own marketplace, and is a candidate again once taken out', async () => {
  const seller = await newSeller();
  const [order, elsewhere, done] = [await sale(seller), await sale(seller, 'viagogo'), await completedSale(seller)];
  const payouts = [await pay(seller, '50.00'), await pay(seller, '50.00')] as const;
  const candidates = async (): Promise<string[]> =>
    (await seller.call('listPayableOrders', { ...on(payouts[0]), query: {} })).items.map(({ id }) => id);
  expect(await seller.refused('matchPayout', matching(payouts[0], elsewhere))).toMatchObject({ status: 422 });

  const answers = await Promise.all(payouts.map((payout) => seller.send('matchPayout', matching(payout, order))));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await candidates()).toEqual([done.id]);
  for (const payout of payouts) {
    expect(await seller.call('matchPayout', matching(payout))).toMatchObject({ state: 'unmatched' });
  }
  expect(await candidates()).toEqual([order.id, done.id]);
});

test('a reconciled payout reopens when one of its orders is cancelled', async () => {
  const seller = await newSeller();
  const [kept, { marketplace, externalOrderId }] = [await sale(seller), await sale(seller)];
  const payout = await pay(seller, '100.00', kept, { externalOrderId });
  await seller.call('reconcilePayout', on(payout));
  await seller.call('simulateCancel', { params: { marketplace, externalOrderId } });
  expect(await seller.call('readPayout', on(payout))).toMatchObject({
    ...{ state: 'discrepancy', difference: '50.00', orderIds: [kept.id] },
    note: `Order ${externalOrderId} was cancelled after it was paid.`,
  });
});

test('an oversold order is payable only once the marketplace has completed it', async () => {
  const seller = await newSeller();
  const order = await seller.sell((await seller.addListing()).id, { quantity: 5, payoutExpected: '50.00' });
  const payout = await pay(seller, '50.00', order);
  expect(payout).toMatchObject({ state: 'unmatched', note: expect.stringContaining('is oversold') });
  await seller.call('simulateComplete', { params: { marketplace: 'stubhub', externalOrderId: order.externalOrderId } });
  expect(await seller.call('matchPayout', matching(payout, order))).toMatchObject({ state: 'matched' });
});

test('a payout that is reported twice is recorded and announced once, as first reported', async () => {
  const seller = await (await server.signUp()).connect('stubhub');
  const phone = await expo.addPhone(seller);
  const { db, transact } = server.context;
  const [connection] = await db.select().from(connections).where(eq(connections.accountId, seller.session.account.id));
  assert(connection);
  const report = { externalPayoutId: 'P1', receivedAt: '2027-01-05', externalOrderIds: [], adjustments: [] };
  const first = await transact((unit) => takePayout(unit, connection, { ...report, amount: cents(500) }));
  expect(await transact((unit) => takePayout(unit, connection, { ...report, amount: cents(900) }))).toEqual(first);
  expect((await seller.call('listPayouts', { query: {} })).items).toMatchObject([{ amount: '5.00' }]);
  await noticesSettled(server);
  expect(expo.sentTo(phone)).toMatchObject([{ title: '$5.00 from StubHub (simulated)', data: { payoutId: first.id } }]);
});

test('a flag outlasts the completion of its payout’s order', async () => {
  const seller = await newSeller();
  const { marketplace, externalOrderId } = await sale(seller);
  const payout = await pay(seller, '50.00', { externalOrderId });
  await seller.call('flagPayout', { ...on(payout), body: { note: 'Not in the bank' } });
  await seller.call('simulateComplete', { params: { marketplace, externalOrderId } });
  expect((await seller.call('readPayout', on(payout))).state).toBe('discrepancy');
});
