import type { Order, TicketType } from '@ticket-inventory/core';
import { hoursToMilliseconds } from 'date-fns';
import { expect, it } from 'vitest';
import { eventually, Seller } from '../testing';
import { useTestServer } from '../testing/use-test-server';

const server = await useTestServer();
const openSample = async (): Promise<Seller> => new Seller(server.url, await server.stranger.call('openSample'));
const distinct = (values: string[]): string[] => [...new Set(values)].sort();

it('fills every screen, and says that it is a sample', async () => {
  const seller = await openSample();
  expect(seller.session.account.sample).toBe(true);
  const listings = await eventually(
    () => seller.call('listListings'),
    ({ items }) => items.every(({ state }) => state !== 'publishing'),
  );
  expect(distinct(listings.items.map(({ state }) => state))).toEqual(['draft', 'live', 'paused', 'sold_out']);

  const orders = (await seller.call('listOrders')).items;
  expect(distinct(orders.map(({ state }) => state))).toEqual([
    'accepted',
    'cancelled',
    'completed',
    'fulfilled',
    'new',
    'rejected',
  ]);
  expect(orders.filter(({ simulated }) => !simulated)).toEqual([]);
  expect(orders.filter(({ oversold }) => oversold)).toHaveLength(1);
  expect(await seller.call('countOrders')).toMatchObject({ overdue: 1, dueSoon: 1, refused: 0 });
  expect((await seller.call('listOrders', { query: { view: 'unpaid' } })).items).not.toEqual([]);

  const payouts = (await seller.call('listPayouts')).items;
  expect(distinct(payouts.map(({ state }) => state))).toEqual(['discrepancy', 'matched', 'reconciled', 'unmatched']);
  const figures = await seller.call('readAnalytics', { query: { from: '2020-01-01', to: '2099-01-01' } });
  expect([figures.byMarketplace.length, figures.byEvent.length, figures.simulated]).toEqual([4, 5, true]);
  expect(Number(figures.profit)).toBeGreaterThan(0);

  const [rule] = (await seller.call('listRules')).items;
  const preview = await seller.call('previewRule', { params: { id: rule?.id ?? '' } });
  expect(preview.items.filter(({ comparable }) => comparable)).toHaveLength(3);
});

it('has a new order of each kind that can be fulfilled at once', async () => {
  const seller = await openSample();
  const { items } = await seller.call('listOrders', { query: { state: 'new' } });
  const [mobile, barcode, physical] = (['mobile', 'barcode', 'physical'] satisfies TicketType[]).map((method) =>
    items.find((order) => order.fulfilment.method === method && !order.oversold),
  ) as [Order, Order, Order];
  const codes = await seller.call('listBarcodes', { query: { listingId: barcode.listingId } });
  const barcodeIds = codes.items
    .filter(({ seat }) => seat !== null && barcode.seats.includes(seat))
    .map(({ id }) => id);

  await seller.call('fulfilOrder', { params: { id: mobile.id }, body: { method: 'mobile', transferRef: 'T-1001' } });
  await seller.call('fulfilOrder', { params: { id: barcode.id }, body: { method: 'barcode', barcodeIds } });
  await seller.call('createAirbill', {
    body: { orderId: physical.id, carrier: 'UPS', tracking: '1Z999AA10123456784' },
  });
  for (const { id } of [mobile, barcode, physical]) {
    expect(await seller.orderOnce(id, ({ delivery }) => delivery?.status !== 'sending')).toMatchObject({
      delivery: { status: 'confirmed' },
    });
  }
});

it('cannot connect a live marketplace', async () => {
  const seller = await openSample();
  const refusal = await seller.refused('connectMarketplace', {
    params: { id: 'viagogo' },
    body: { credentials: {}, goLive: true },
  });
  expect(refusal.message).toMatch(/sample/i);
});

it('is deleted after 7 days, unlike a real account', async () => {
  const [sample, real] = [await openSample(), await server.signUp()];
  await server.advance(hoursToMilliseconds(7 * 24 - 1));
  expect((await sample.send('readProfile')).status).toBe(200);
  await server.advance(hoursToMilliseconds(1));
  expect([(await sample.send('readProfile')).status, (await real.send('readProfile')).status]).toEqual([401, 200]);
});
