import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addHours, hoursToMilliseconds } from 'date-fns';
import { afterAll, expect, it } from 'vitest';
import { noticesSettled } from '../notifications/testing/notices';
import { PushService } from '../notifications/testing/push-service';
import { startTestServer } from '../testing';
import { storedRows } from '../testing/stored-rows';

const expo = new PushService();
const dataDir = await mkdtemp(join(tmpdir(), 'order-notices-'));
let server = await startTestServer({ ...(await expo.start()), dataDir });
afterAll(async () => {
  await server.close();
  await expo.close();
  await rm(dataDir, { recursive: true });
});

const transfer = { method: 'mobile', transferRef: 'REFERENCE-4471' } as const;

async function ordered(dueInHours = 100) {
  const seller = await (await server.signUp()).connect('stubhub');
  const phone = await expo.addPhone(seller);
  const listing = await seller.addLiveListing();
  const order = await seller.sell(listing.id, { deadlineAt: addHours(server.context.now(), dueInHours).toISOString() });
  await seller.listingOnce(listing.id, ({ marketplaces }) => marketplaces[0]?.pushedQuantity === 2);
  const told = async (hoursLater = 0): Promise<string[]> => {
    await server.advance(hoursToMilliseconds(hoursLater));
    await noticesSettled(server);
    return expo
      .sentTo(phone)
      .map(({ title }) => title)
      .sort();
  };
  return { seller, phone, order, params: { id: order.id }, told };
}

it('catches up on deadline alerts after a restart, and repeats none', async () => {
  const { told } = await ordered(20);
  expect(await told()).toEqual(['New order', 'Order due within 24 hours']);
  await server.close();
  server = await startTestServer(server.settings);
  expect(await told()).toHaveLength(2);
  expect(await told(19)).toEqual(['New order', 'Order due within 2 hours', 'Order due within 24 hours']);
});

it('tells of a sale and of its cancellation at once, each opening the order', async () => {
  const { seller, phone, order, told } = await ordered();
  await seller.call('simulateCancel', { params: { marketplace: 'stubhub', externalOrderId: order.externalOrderId } });
  expect(await told()).toEqual(['New order', 'Order cancelled: do not deliver']);
  expect(expo.sentTo(phone).map(({ data }) => data.orderId)).toEqual([order.id, order.id]);
});

it('tells of a refused delivery without its reference or buyer, and stores the reference sealed', async () => {
  const { seller, phone, order, params, told } = await ordered();
  await seller.behave('stubhub', { mode: 'refuse' });
  await seller.call('fulfilOrder', { params, body: transfer });
  await seller.orderOnce(order.id, ({ delivery }) => delivery?.status === 'refused');
  expect(await told()).toEqual(['Delivery refused', 'New order']);
  const pushed = JSON.stringify(expo.sentTo(phone));
  for (const secret of [transfer.transferRef, order.buyerDeliveryName, order.buyerTransferEmail]) {
    expect(pushed).not.toContain(secret);
  }
  expect(JSON.stringify(await storedRows(server))).not.toContain(transfer.transferRef);
});

it('keeps the alerts running while a delivery is unanswered, and stops them once it is confirmed', async () => {
  const { seller, params, told } = await ordered(24.01);
  await seller.behave('stubhub', { mode: 'unreachable' });
  await seller.call('fulfilOrder', { params, body: transfer });
  expect(await told(0.012)).toEqual(['New order', 'Order due within 24 hours']);
  expect((await seller.call('listOrders', { query: { view: 'open' } })).items).toMatchObject([{ state: 'fulfilled' }]);

  await seller.orderOnce(params.id, ({ delivery }) => Boolean(delivery?.message));
  await seller.behave('stubhub', { mode: 'normal' });
  await seller.call('retryOrder', { params });
  await seller.orderOnce(params.id, ({ delivery }) => delivery?.status === 'confirmed');
  expect(await told(23)).toHaveLength(2);
  expect((await seller.call('listOrders', { query: { view: 'open' } })).items).toEqual([]);
});
