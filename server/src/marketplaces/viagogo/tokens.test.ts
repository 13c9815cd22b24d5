import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { connections } from '../../platform/database/schema';
import { checkCredentials, liveAdapter } from '../live';
import { anOffer, bareAdapter } from '../testing/bare-adapter';
import { useFakes } from '../testing/use-fakes';
import { hostsOf } from './hosts';

const rig = await useFakes();
const { context } = rig.server;
const fake = rig.fakes.viagogo;
const RENEWAL = /POST \/oauth2/;

it('spends a refresh token once, however many workers find the access token expired', async () => {
  const { connection } = await bareAdapter(rig, 'viagogo');
  for (const renewals of [2, 3]) {
    await rig.server.advance(3_600_000);
    await Promise.all(Array.from({ length: 8 }, () => liveAdapter(context, connection).delist(anOffer())));
    expect(fake.host.calls(RENEWAL).map(({ status }) => status)).toEqual(Array(renewals).fill(200));
  }
});

it('keeps the next refresh token when it is told to stop in the middle of a renewal', async () => {
  const { connection, adapter } = await bareAdapter(rig, 'viagogo');
  const stop = new AbortController();
  fake.account.expireAccessTokens();
  fake.host.beforeNext(RENEWAL, () => Promise.resolve(stop.abort()));
  await expect(liveAdapter(context, connection, stop.signal).delist(anOffer())).rejects.toMatchObject({
    kind: 'outage',
  });
  fake.account.expireAccessTokens();
  await expect(adapter.publish(anOffer())).resolves.toBeDefined();
});

it('carries on with credentials that the seller replaced during a renewal', async () => {
  const { connection, adapter } = await bareAdapter(rig, 'viagogo');
  const thisOne = eq(connections.id, connection.id);
  let sealedCredentials = '';
  fake.account.expireAccessTokens();
  fake.host.beforeNext(RENEWAL, async () => {
    sealedCredentials = await checkCredentials(context, 'viagogo', fake.revoke());
    await context.db.update(connections).set({ sealedCredentials }).where(thisOne);
  });
  await adapter.publish(anOffer());
  expect(await context.db.select().from(connections).where(thisOne)).toMatchObject([{ sealedCredentials }]);
});

it('takes a fault of the token endpoint for an outage, and renews at the next call', async () => {
  const { adapter } = await bareAdapter(rig, 'viagogo');
  fake.account.expireAccessTokens();
  fake.host.spoilNext(RENEWAL, { status: 503 });
  await expect(adapter.publish(anOffer())).rejects.toMatchObject({ kind: 'outage' });
  await expect(adapter.publish(anOffer())).resolves.toBeDefined();
});

it('names the scopes that a token lacks', async () => {
  const credentials = fake.newSeller();
  fake.account.scope = 'read:sellerlistings write:sellerlistings write:requestedevents read:sales';
  await expect(checkCredentials(context, 'viagogo', credentials)).rejects.toThrow('lacks write:sales, read:payment.');
});

it('knows the official hosts', () => {
  const settings = { ...rig.server.settings, marketplaceUrls: {} };
  expect(hostsOf(settings, 'stubhub')).toEqual({
    apiUrl: 'https://api.stubhub.net/v2',
    tokenUrl: 'https://account.stubhub.com/oauth2/token',
  });
  expect(hostsOf({ ...settings, marketplaceSandbox: true }, 'viagogo')).toEqual({
    apiUrl: 'https://sandbox.api.viagogo.net/v2',
    tokenUrl: 'https://sandbox.account.viagogo.com/oauth2/token',
  });
});
