import type { OrderDetail } from '@ticket-inventory/core';
import { millisecondsInDay } from 'date-fns/constants';
import { expect, test } from 'vitest';
import type { Seller } from '../testing';
import { useTestServer } from '../testing/use-test-server';
import { periodOf } from './period';

const server = await useTestServer();
const ALWAYS = { query: { from: '2000-01-01', to: '2099-12-31' } };

const accept = (seller: Seller, { id }: OrderDetail): Promise<OrderDetail> =>
  seller.call('acceptOrder', { params: { id } });

test('of 10 tickets at 30.00, 2 sell on day 1 for 90.00 and 3 on day 6 for 150.00', async () => {
  const seller = await (await server.signUp()).connect('stubhub', 'viagogo');
  const { id, eventId } = await seller.addLiveListing({ quantityTotal: 10, costEach: '30.00' });
  await server.advance(millisecondsInDay);
  await accept(seller, await seller.sell(id, { quantity: 2, payoutExpected: '90.00' }));
  await server.advance(5 * millisecondsInDay);
  await accept(seller, await seller.sell(id, { marketplace: 'viagogo', quantity: 3, payoutExpected: '150.00' }));
  const totals = { revenue: '240.00', profit: '90.00', ticketsSold: 5 };
  expect(await seller.call('readAnalytics', ALWAYS)).toEqual({
    ...{ ...totals, sellThroughPercent: 50, averageDaysToSell: 4, simulated: true },
    byMarketplace: [
      { marketplace: 'viagogo', revenue: '150.00', profit: '60.00', ticketsSold: 3 },
      { marketplace: 'stubhub', revenue: '90.00', profit: '30.00', ticketsSold: 2 },
    ],
    byEvent: [{ eventId, name: 'Winter Classic', ...totals }],
  });
});

test('new, rejected and cancelled orders are not sales, and an empty denominator is null', async () => {
  const seller = await (await server.signUp()).connect('stubhub');
  const none = { revenue: '0.00', ticketsSold: 0, averageDaysToSell: null, byEvent: [] };
  expect(await seller.call('readAnalytics', ALWAYS)).toMatchObject({ ...none, sellThroughPercent: null });
  const { id } = await seller.addLiveListing({ quantityTotal: 8 });
  await seller.sell(id);
  await seller.call('rejectOrder', { params: { id: (await seller.sell(id)).id }, body: { reason: 'other' } });
  const { marketplace, externalOrderId } = await accept(seller, await seller.sell(id));
  await seller.call('simulateCancel', { params: { marketplace, externalOrderId } });
  expect(await seller.call('readAnalytics', ALWAYS)).toMatchObject({ ...none, sellThroughPercent: 0 });
});

test('a sale counts on its own day only, at the cost it had then, and a loss is negative', async () => {
  const seller = await (await server.signUp()).connect('stubhub');
  const { id, version } = await seller.addLiveListing({ costEach: '60.00' });
  const { createdAt } = await accept(seller, await seller.sell(id, { payoutExpected: '119.50' }));
  await seller.call('editListing', { params: { id }, body: { version, costEach: '1.00' } });
  const profitOn = async (daysLater: number): Promise<string> => {
    const day = new Date(Date.parse(createdAt) + daysLater * millisecondsInDay).toISOString().slice(0, 10);
    return (await seller.call('readAnalytics', { query: { from: day, to: day } })).profit;
  };
  expect(await Promise.all([-1, 0, 1].map(profitOn))).toEqual(['0.00', '-0.50', '0.00']);
});

test.each([
  ['2027-11-07', 'America/New_York', '2027-11-07T04:00Z', '2027-11-08T05:00Z'],
  ['2018-11-04', 'America/Sao_Paulo', '2018-11-04T03:00Z', '2018-11-05T02:00Z'],
])('%s in %s is the day that its clocks show', (day, timeZone, start, end) => {
  expect(periodOf({ from: day, to: day, timeZone })).toEqual({ start: new Date(start), end: new Date(end) });
});

test('refuses a backward range and an unknown zone on their fields', async () => {
  const seller = await server.signUp();
  const fieldsFor = async (query: object): Promise<unknown> =>
    (await seller.refused('readAnalytics', { query })).fields;
  expect(await fieldsFor({ from: '2027-02-01', to: '2027-01-01' })).toHaveProperty('to');
  expect(await fieldsFor({ ...ALWAYS.query, timeZone: 'Mars/Olympus' })).toHaveProperty('timeZone');
});
