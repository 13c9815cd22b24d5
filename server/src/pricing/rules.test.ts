import { millisecondsInMinute } from 'date-fns/constants';
import { expect, test } from 'vitest';
import { edit, refusedEdit } from '../inventory/testing/edits';
import { useTestServer } from '../testing/use-test-server';
import { pricedSeller, UNDERCUT } from './testing/priced-seller';

const server = await useTestServer();

test('an active rule runs once when its interval is up, and an inactive one does not', async () => {
  const active = await pricedSeller(server, { strategy: 'fixed', step: '90' });
  const idle = await pricedSeller(server, { strategy: 'fixed', step: '90', active: false });
  await server.advance(10 * millisecondsInMinute);
  expect((await active.seller.listingOnce(active.listing.id)).price).toBe('100.00');

  await Promise.all([server.advance(5 * millisecondsInMinute), server.advance(0)]);
  const repriced = await active.seller.listingOnce(active.listing.id, ({ price }) => price === '90.00');
  expect(repriced.priceChanges).toHaveLength(1);
  await edit(active.seller, repriced, { price: '95' });
  await server.advance(millisecondsInMinute);
  expect((await active.seller.listingOnce(active.listing.id)).price).toBe('95.00');
  expect(await idle.seller.call('readRule', idle.rule)).toMatchObject({ lastRunAt: null });
});

test('an edit is checked together with the fields that it leaves alone', async () => {
  const { seller, rule } = await pricedSeller(server, { step: '100' });
  const refusal = await seller.refused('editRule', { ...rule, body: { strategy: 'undercut_percent' } });
  expect(refusal.fields).toEqual({ step: 'Enter a percentage below 100.' });
  expect((await seller.refused('editRule', { ...rule, body: { intervalMin: 14 } })).fields).toHaveProperty(
    'intervalMin',
  );
  const renamed = await seller.call('editRule', { ...rule, body: { name: 'Deep' } });
  expect(renamed).toMatchObject({ name: 'Deep', step: '100.00', listingCount: 1 });
  expect((await seller.call('listRules', { query: {} })).items).toEqual([renamed]);
});

test('deleting a rule leaves its listings at their prices', async () => {
  const { seller, listing, rule } = await pricedSeller(server);
  await seller.call('deleteRule', rule);
  expect(await seller.listingOnce(listing.id)).toMatchObject({ pricingRuleId: null, price: '100.00' });
});

test('an assistant may edit a listing, but not assign, drop or touch a rule', async () => {
  const { seller, listing, rule } = await pricedSeller(server);
  const assistant = await seller.addAssistant();
  expect(await refusedEdit(assistant, listing, { pricingRuleId: null })).toMatchObject({ status: 403 });
  await expect(assistant.addListing({ pricingRuleId: rule.params.id })).rejects.toThrow('403');
  expect(await assistant.refused('createRule', { body: UNDERCUT })).toMatchObject({ status: 403 });
  expect(await assistant.refused('runRule', rule)).toMatchObject({ status: 403 });
  expect(await edit(assistant, listing, { notes: 'Aisle' })).toMatchObject({ pricingRuleId: rule.params.id });
});

test('another account can neither use nor run a rule', async () => {
  const { rule } = await pricedSeller(server);
  const other = await server.signUp();
  await expect(other.addListing({ pricingRuleId: rule.params.id })).rejects.toThrow('404');
  for (const call of ['readRule', 'previewRule', 'runRule', 'deleteRule'] as const) {
    expect(await other.refused(call, rule)).toMatchObject({ status: 404 });
  }
});

test('a preview says so when no marketplace is there to report prices', async () => {
  const seller = await server.signUp();
  const { id } = await seller.call('createRule', { body: UNDERCUT });
  await seller.addListing({ pricingRuleId: id });
  expect(await seller.call('previewRule', { params: { id }, query: {} })).toMatchObject({
    items: [{ comparable: null, newPrice: '100.00' }],
    notice: expect.stringContaining('No connected marketplace'),
  });
});
