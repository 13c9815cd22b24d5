import { type CallName, endpointFor, endpoints } from '@ticket-inventory/core';
import { expect, it } from 'vitest';
import { Client } from './testing';
import { addRecords, probesAt } from './testing/access-probes';
import { useTestServer } from './testing/use-test-server';

const server = await useTestServer();
const [owner, outsider] = [await server.signUp(), await server.signUp()];
const assistant = await owner.addAssistant();
const their = await addRecords(owner);
const probes = probesAt(their, await addRecords(outsider));

const ROUTES = Object.keys(endpoints) as CallName[];
const PUBLIC: CallName[] = ['health', 'signUp', 'signIn', 'openSample'];
// Stated apart from the contract, so that a slip in its `access` column fails here.
const OWNER_ONLY = /^\/(members|invites|account|marketplaces\/|pricing-rules|payouts|simulator|orders\/:id\/complete)/;

async function ownersView(): Promise<unknown[]> {
  const lists = [
    'listEvents',
    'listListings',
    'listOrders',
    'listRules',
    'listPayouts',
    'listMembers',
    'listInvites',
  ] as const;
  return Promise.all([
    ...lists.map((name) => owner.call(name)),
    owner.call('listBarcodes', { query: { listingId: their.listing.id } }),
    owner.orderOnce(their.order.id),
  ]);
}

it.each(ROUTES.filter((name) => !PUBLIC.includes(name)))('%s needs a session', async (name) => {
  for (const caller of [server.stranger, new Client(server.url, 'made-up')]) {
    expect((await caller.refused(name, probes[name][0])).status).toBe(401);
  }
});

it.each(ROUTES.filter((name) => OWNER_ONLY.test(endpointFor(name).path)))(
  'acceptance check 12: %s refuses an assistant',
  async (name) => {
    expect(await assistant.refused(name, probes[name][0])).toMatchObject({ status: 403, code: 'not_allowed' });
  },
);

it('lets an assistant make every other call, except to assign a pricing rule', async () => {
  const others = ROUTES.filter(
    (name) => !OWNER_ONLY.test(endpointFor(name).path) && !PUBLIC.includes(name) && name !== 'signOut',
  );
  for (const name of others) expect([200, 404, 422], name).toContain((await assistant.send(name)).status);
  const { id, version } = their.listing;
  expect(
    (await assistant.refused('editListing', { params: { id }, body: { version, pricingRuleId: their.rule.id } }))
      .status,
  ).toBe(403);
});

it.each(ROUTES.filter((name) => probes[name].length > 0))(
  '%s treats another account’s records as unknown',
  async (name) => {
    const before = await ownersView();
    for (const probe of probes[name]) {
      const { status, current } = await outsider.refused(name, probe);
      // An id in a body may be a fault of that field, or taken.
      const named = JSON.stringify([probe.params, probe.query]);
      const inAddress = Object.values(their).some(({ id }) => named.includes(id));
      expect(inAddress ? [404] : [404, 409, 422], JSON.stringify(probe)).toContain(status);
      expect(current).toBeUndefined();
    }
    expect(await ownersView()).toEqual(before);
  },
);

it('shows a newcomer nothing of other accounts, and lets their simulator touch nothing there', async () => {
  const before = await ownersView();
  const newcomer = await (await server.signUp()).connect('stubhub');
  for (const name of ['listEvents', 'listListings', 'listOrders', 'listRules', 'listPayouts', 'listInvites'] as const) {
    expect((await newcomer.call(name)).items, name).toEqual([]);
  }
  expect((await newcomer.call('listListings', { query: { eventId: their.listing.eventId } })).items).toEqual([]);
  expect((await newcomer.call('listMembers')).items).toEqual([newcomer.session.member]);
  expect(await newcomer.call('findBarcode', { body: { code: 'A123' } })).toEqual({ match: null });
  expect(Object.values(await newcomer.call('countOrders')).filter(Boolean)).toEqual([]);
  const range = { query: { from: '2020-01-01', to: '2099-01-01' } };
  expect([await owner.call('readAnalytics', range), await newcomer.call('readAnalytics', range)]).toMatchObject([
    { ticketsSold: 2 },
    { ticketsSold: 0 },
  ]);

  const { marketplace, externalOrderId } = their.shipped;
  expect(await newcomer.call('simulateCancel', { params: { marketplace, externalOrderId } })).toBeNull();
  const payout = await newcomer.call('simulatePayout', {
    params: { marketplace },
    body: { amount: '1.00', externalOrderIds: [externalOrderId] },
  });
  expect(payout.orderIds).toEqual([]);
  expect(await ownersView()).toEqual(before);
});
