import { minutesToMilliseconds } from 'date-fns';
import { afterAll, expect, it } from 'vitest';
import { noticesSettled } from '../notifications/testing/notices';
import { PushService } from '../notifications/testing/push-service';
import { useTestServer } from '../testing/use-test-server';

const expo = new PushService();
const server = await useTestServer(await expo.start());
afterAll(() => expo.close());

async function selling() {
  const seller = await (await server.signUp()).connect('stubhub', 'viagogo', 'tickpick');
  const { id } = await seller.addLiveListing();
  const viagogoSays = async (error: string | null, listingId = id) => {
    const { marketplaces } = await seller.listingOnce(listingId, (listing) =>
      listing.marketplaces.some((offer) => offer.marketplace === 'viagogo' && offer.error === error),
    );
    return marketplaces.find(({ marketplace }) => marketplace === 'viagogo');
  };
  return { seller, id, viagogoSays };
}

it('delists a sold-out listing everywhere, without waiting for a slow marketplace', async () => {
  const { seller, id } = await selling();
  await seller.behave('viagogo', { mode: 'slow', delayMs: 9000 });
  await seller.sell(id, { quantity: 4 });
  await seller.offeredOnce('tickpick', id, 0);
  expect(
    (await seller.call('readSimulatedListing', { params: { marketplace: 'viagogo', listingId: id } })).listed,
  ).toBe(true);
  await seller.offeredOnce('viagogo', id, 0);
  expect((await seller.listingOnce(id)).state).toBe('sold_out');
});

it('warns of a failed cut, retries after 1, 5 and 15 minutes, then waits for Retry', async () => {
  const { seller, id, viagogoSays } = await selling();
  await seller.behave('viagogo', { mode: 'refuse', message: 'Try 1' });
  await seller.sell(id);
  expect((await viagogoSays('Try 1'))?.warning).toMatch(/^Still offering 4 on viagogo.*you hold 2/);
  for (const [index, minutes] of [1, 5, 15].entries()) {
    await seller.behave('viagogo', { mode: 'refuse', message: `Try ${index + 2}` });
    await server.advance(minutesToMilliseconds(minutes));
    await viagogoSays(`Try ${index + 2}`);
  }
  const scheduled =
    'select from push_requests join offers on offers.id = offer_id where listing_id = $1 and due_at is not null';
  expect(await server.context.db.run(scheduled, [id])).toEqual([]);
  await seller.behave('viagogo', { mode: 'normal' });
  await seller.call('retryListing', { params: { id } });
  expect(await viagogoSays(null)).toMatchObject({ state: 'live', pushedQuantity: 2, warning: null });
});

it('announces an outage once, however many listings it touches', async () => {
  const { seller, viagogoSays } = await selling();
  const token = await expo.addPhone(seller);
  await seller.behave('viagogo', { mode: 'unreachable', message: 'Down' });
  for (let count = 0; count < 3; count += 1) await viagogoSays('Down', (await seller.addListing()).id);
  await noticesSettled(server);
  expect(expo.sentTo(token).map(({ body }) => body)).toEqual(['Down']);
});

it('delists before disconnecting, names where that failed, and publishes again on connecting', async () => {
  const { seller, id } = await selling();
  const disconnect = (marketplace: 'viagogo' | 'tickpick') =>
    seller.call('disconnectMarketplace', { params: { id: marketplace } });
  await seller.behave('viagogo', { mode: 'unreachable' });
  expect(await disconnect('viagogo')).toMatchObject({ status: 'disconnected', notDelisted: ['viagogo'] });
  expect((await disconnect('tickpick')).notDelisted).toEqual([]);
  expect(
    (await seller.call('readSimulatedListing', { params: { marketplace: 'tickpick', listingId: id } })).listed,
  ).toBe(false);
  await seller.connect('tickpick');
  await seller.offeredOnce('tickpick', id, 4);
});
