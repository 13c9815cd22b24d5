import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { Client, startTestServer } from './testing';

it('will not start with another SECRET_KEY, and starts again with the right one', async () => {
  const dataDir = await mkdtemp(join(tmpdir(), 'secret-key-'));
  onTestFinished(() => rm(dataDir, { recursive: true }));
  const first = await startTestServer({ dataDir });
  const { session } = await first.signUp();
  await first.close();

  await expect(startTestServer({ ...first.settings, secretKey: randomBytes(32) })).rejects.toThrow(
    'SECRET_KEY is not the key',
  );
  const again = await startTestServer(first.settings);
  onTestFinished(() => again.close());
  expect((await new Client(again.url, session.token).call('readProfile')).member).toEqual(session.member);
});

it('has nothing simulated with SIMULATOR=off', async () => {
  const server = await startTestServer({ simulator: false });
  onTestFinished(() => server.close());
  const seller = await server.signUp();
  expect(seller.session.server.simulator).toBe(false);
  expect((await server.stranger.refused('openSample')).status).toBe(404);
  expect((await seller.refused('readSimulatorBehaviour', { params: { marketplace: 'stubhub' } })).status).toBe(404);
  await seller.refused('connectMarketplace', { params: { id: 'stubhub' }, body: { simulated: true } });
  expect((await seller.call('listMarketplaces')).items.filter(({ status }) => status !== 'disconnected')).toEqual([]);
});
