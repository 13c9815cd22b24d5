import type { CallInput } from '@ticket-inventory/core';
import { expect, it } from 'vitest';
import { useTestServer } from '../testing/use-test-server';

const server = await useTestServer();
const seller = await (await server.signUp()).connect('stubhub', 'seatgeek');
const { id } = await seller.addListing({ quantityTotal: 12 });

// The closed tabs take turns, so that a page which strayed from its tab would show it.
for (const round of [1, 2, 3]) {
  const marketplace = round === 2 ? 'seatgeek' : 'stubhub';
  const sell = (name: string) => seller.sell(id, { marketplace, quantity: 1, externalOrderId: `${name}${round}` });
  const at = ({ externalOrderId }: { externalOrderId: string }) =>
    ({ params: { marketplace, externalOrderId } }) as const;
  await seller.call('simulateComplete', at(await sell('completed')));
  await seller.call('fulfilOrder', { params: await sell('fulfilled'), body: { method: 'mobile', transferRef: 'T-1' } });
  await seller.call('rejectOrder', { params: await sell('rejected'), body: { reason: 'other' } });
  await seller.call('simulateCancel', at(await sell('cancelled')));
}

async function everyPage(query: CallInput<'listOrders'>['query'], cursor?: string): Promise<string[]> {
  const { items, nextCursor } = await seller.call('listOrders', { query: { ...query, limit: 2, cursor } });
  return [...items.map((order) => order.externalOrderId), ...(nextCursor ? await everyPage(query, nextCursor) : [])];
}

it.each([
  [{ state: 'completed' }, 'completed3 completed2 completed1'],
  [{ state: 'fulfilled' }, 'fulfilled3 fulfilled2 fulfilled1'],
  [{ state: 'rejected' }, 'cancelled3 rejected3 cancelled2 rejected2 cancelled1 rejected1'],
  [{ state: 'cancelled' }, 'cancelled3 cancelled2 cancelled1'],
  [{ state: 'rejected', marketplace: 'stubhub' }, 'cancelled3 rejected3 cancelled1 rejected1'],
  [{ marketplace: 'seatgeek' }, 'cancelled2 rejected2 fulfilled2 completed2'],
  [{ state: 'rejected', q: 'REJECTED' }, 'rejected3 rejected2 rejected1'],
] as const)('pages %o newest first, with each order once', async (query, expected) => {
  expect((await everyPage(query)).join(' ')).toBe(expected);
});

it('finds an order by any part of its number, and not by its digits with another prefix', async () => {
  const other = await (await server.signUp()).connect('stubhub');
  const listing = await other.addListing();
  for (const externalOrderId of ['AB-4471029', 'CD-4471029']) await other.sell(listing.id, { externalOrderId });
  const search = async (q: string) =>
    (await other.call('listOrders', { query: { q } })).items.map((order) => order.externalOrderId);
  expect(await search('ab-44710')).toEqual(['AB-4471029']);
  expect(await search('71029')).toEqual(['CD-4471029', 'AB-4471029']);
  expect(await search('XY-4471029')).toEqual([]);
});
