import { minutesToMilliseconds } from 'date-fns';
import { expect, it } from 'vitest';
import { edit } from '../inventory/testing/edits';
import { liveStage } from '../marketplaces/testing/stage';
import { useFakes } from '../marketplaces/testing/use-fakes';
import { eventually } from '../testing';

const rig = await useFakes();
const { server } = rig;
const { host } = rig.fakes.viagogo;

/** The bodies of the changes that viagogo has been sent, once there are this many. */
async function changesSent(count: number): Promise<unknown[]> {
  const calls = await eventually(
    async () => host.calls(/^PATCH/),
    ({ length }) => length >= count,
  );
  return calls.map(({ body }) => body);
}

it('merges the changes made during a push into one more, with the latest price and no quantity', async () => {
  const { trader, listing } = await liveStage(rig, 'viagogo');
  const { seller } = trader;
  host.beforeNext(/^PATCH/, async () => {
    for (const price of ['102', '103', '104']) await edit(seller, await seller.listingOnce(listing.id), { price });
  });
  await edit(seller, listing, { price: '101' });
  expect(await changesSent(2)).toEqual(
    [101, 104].map((amount) => ({ ticket_price: { amount, currency_code: 'USD' } })),
  );
});

it('sends cuts first, then deliveries, then prices, whatever order they came in', async () => {
  const { trader, listing, sell } = await liveStage(rig, 'viagogo');
  const { seller } = trader;
  const order = await trader.order(await sell(2));
  const moved = await seller.addLiveListing({ targets: ['viagogo'] });
  const busy = await seller.addLiveListing({ targets: ['viagogo'] });
  host.heard.length = 0;
  host.beforeNext(/^PATCH/, async () => {
    await edit(seller, listing, { price: '90' });
    await trader.transfer(order);
    await edit(seller, moved, { seatFrom: 3, seatTo: 6 });
  });
  await edit(seller, busy, { price: '101' });
  expect((await changesSent(5)).slice(1)).toMatchObject([
    { seating: { seat_from: '3', seat_to: '6' } },
    { confirmed: true },
    { transfer_confirmation_number: expect.any(String) },
    { ticket_price: { amount: 90 } },
  ]);
});

it('offers everything available, gaps and all, where seats are not promised together', async () => {
  const seller = await (await server.signUp()).connect('seatgeek', 'tickpick');
  const { id } = await seller.addLiveListing({ quantityTotal: 6 });
  await seller.sell(id, { seats: [2, 3] });
  await seller.offeredOnce('tickpick', id, 4);
  expect((await seller.listingOnce(id)).freeSeats).toEqual([1, 4, 5, 6]);
});

it('restarts the backoff for a newer change', async () => {
  const seller = await (await server.signUp()).connect('seatgeek', 'tickpick');
  const { id } = await seller.addLiveListing();
  const failsAfter = async (message: string, cause: () => Promise<unknown>) => {
    await seller.behave('tickpick', { mode: 'refuse', message });
    await cause();
    return seller.listingOnce(id, ({ marketplaces }) => marketplaces.some(({ error }) => error === message));
  };
  await failsAfter('First sale', () => seller.sell(id, { quantity: 1 }));
  await failsAfter('First retry', () => server.advance(minutesToMilliseconds(1)));
  await failsAfter('Second sale', () => seller.sell(id, { quantity: 1 }));
  const listing = await failsAfter('A minute later', () => server.advance(minutesToMilliseconds(1)));
  expect(listing).toMatchObject({ state: 'live', liveOn: ['seatgeek'], failingOn: ['tickpick'] });
});

it('is in error only while every target fails, and names a dropped target that is still selling', async () => {
  const seller = await (await server.signUp()).connect('seatgeek', 'tickpick');
  for (const marketplace of ['seatgeek', 'tickpick'] as const) await seller.behave(marketplace, { mode: 'refuse' });
  const { id } = await seller.addListing();
  await seller.listingOnce(id, ({ state }) => state === 'error');
  await seller.behave('tickpick', { mode: 'normal' });
  await seller.call('retryListing', { params: { id } });
  const live = await seller.listingOnce(id, ({ state }) => state === 'live');

  await seller.behave('tickpick', { mode: 'unreachable' });
  await edit(seller, live, { targets: [] });
  const dropped = await seller.listingOnce(id, ({ marketplaces }) => marketplaces.some(({ warning }) => warning));
  expect(dropped.marketplaces.flatMap(({ warning }) => warning ?? [])).toEqual([
    'Still offering 4 on TickPick; you took this listing off sale there',
  ]);
});
