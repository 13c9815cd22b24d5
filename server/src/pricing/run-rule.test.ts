import { expect, test } from 'vitest';
import { edit } from '../inventory/testing/edits';
import { useTestServer } from '../testing/use-test-server';
import { pricedSeller } from './testing/priced-seller';

const server = await useTestServer();

test('acceptance check 5: undercutting 90.00 by 1.00 sets 89.00 and logs the change', async () => {
  const { seller, listing, rule, compete } = await pricedSeller(server);
  await compete('90.00');
  expect(await seller.call('runRule', rule)).toEqual({ checked: 1, changed: 1, notice: null });
  expect(await seller.call('runRule', rule)).toMatchObject({ changed: 0 });
  expect(await seller.listingOnce(listing.id)).toMatchObject({
    price: '89.00',
    version: listing.version,
    priceChanges: [{ oldPrice: '100.00', newPrice: '89.00', reason: expect.stringContaining('$90.00') }],
  });
  await seller.listingOnce(listing.id, ({ marketplaces }) =>
    marketplaces.every((offer) => offer.pushedPrice === '89.00'),
  );
});

test('acceptance check 6: a comparable of 70.00 stops the price at the floor of 80.00', async () => {
  const { compete, priceAfterRun } = await pricedSeller(server);
  await compete('70.00');
  expect(await priceAfterRun()).toBe('80.00');
});

test('the comparable is the lowest of any marketplace in the listing’s own section', async () => {
  const { compete, priceAfterRun } = await pricedSeller(
    server,
    { strategy: 'match', step: '0' },
    { section: 'Loge A' },
  );
  await compete('81.00', { section: 'Loge B' });
  expect(await priceAfterRun()).toBe('100.00');
  await compete('95.00');
  await compete('93.00', { marketplace: 'viagogo', section: 'loge a' });
  expect(await priceAfterRun()).toBe('93.00');
});

test('a price level compares across sections, and a listing without one is left alone', async () => {
  const { seller, listing, compete, priceAfterRun } = await pricedSeller(server, { zone: 'price_level' });
  await compete('85.00');
  await compete('90.00', { section: '300', priceLevel: 'Gold' });
  expect(await priceAfterRun()).toBe('100.00');
  await edit(seller, listing, { priceLevel: 'gold' });
  expect(await priceAfterRun()).toBe('89.00');
});

test('a fixed price needs no comparable, and stops at the ceiling', async () => {
  const { priceAfterRun } = await pricedSeller(server, { strategy: 'fixed', step: '150' }, { ceiling: '130' });
  expect(await priceAfterRun()).toBe('130.00');
});

test('a preview shows the price that a run sets, and writes nothing', async () => {
  const percent = { strategy: 'undercut_percent', step: '5' } as const;
  const { seller, listing, rule, compete, priceAfterRun } = await pricedSeller(server, percent, { floor: '10' });
  await compete('20.10');
  const { items } = await seller.call('previewRule', { ...rule, query: {} });
  expect(items).toMatchObject([{ listingId: listing.id, comparable: '20.10', oldPrice: '100.00', newPrice: '19.10' }]);
  expect(await seller.listingOnce(listing.id)).toMatchObject({ price: '100.00', priceChanges: [] });
  expect(await priceAfterRun()).toBe('19.10');
});

test.each([{ mode: 'unreachable' }, { mode: 'refuse' }, { mode: 'slow', delayMs: 20_000 }] as const)(
  'while a marketplace is $mode, a price is not raised, and the run says why',
  async (behaviour) => {
    const { seller, listing, rule, compete, priceAfterRun } = await pricedSeller(server, {}, { targets: [] });
    await compete('120.00');
    await seller.behave('viagogo', behaviour);
    const { changed, notice } = await seller.call('runRule', rule);
    expect([changed, notice]).toEqual([0, expect.stringContaining('viagogo (simulated) gave no prices')]);
    expect((await seller.listingOnce(listing.id)).price).toBe('100.00');
    await seller.behave('viagogo', { mode: 'normal' });
    expect(await priceAfterRun()).toBe('119.00');
  },
);

test('a price still falls while a marketplace is away', async () => {
  const { seller, compete, priceAfterRun } = await pricedSeller(server);
  await compete('90.00');
  await seller.behave('viagogo', { mode: 'unreachable' });
  expect(await priceAfterRun()).toBe('89.00');
});

test('a floor raised during a run is respected', async () => {
  const { seller, listing, compete, priceAfterRun } = await pricedSeller(server, {}, { targets: [] });
  await compete('85.00');
  await seller.behave('viagogo', { mode: 'slow', delayMs: 500 });
  await Promise.all([priceAfterRun(), edit(seller, listing, { floor: '95', price: '100' })]);
  const { price, floor } = await seller.listingOnce(listing.id);
  expect(Number(price)).toBeGreaterThanOrEqual(Number(floor));
});

test('repricing stops when the event starts', async () => {
  const { seller, listing, rule } = await pricedSeller(server, { strategy: 'fixed', step: '90' });
  await edit(seller, listing, { eventId: (await seller.addEvent({ startsAt: '2020-01-01T00:00:00Z' })).id });
  expect(await seller.call('runRule', rule)).toMatchObject({ checked: 0, changed: 0 });
});
