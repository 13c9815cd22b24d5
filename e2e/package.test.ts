import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { it, onTestFinished } from 'vitest';
import { ROOT } from '../scripts/paths';
import { Seller } from '../server/src/testing/seller';
import { expect } from './support';
import { ensureChromium, launchChromium } from './support/chromium';
import { openPhone } from './support/phone';
import { startServer } from './support/server';

async function run(cwd: string, program: string, ...args: string[]) {
  const { stdout } = await promisify(execFile)(program, args, { cwd, maxBuffer: 1 << 26 });
  return stdout.trim();
}

const SOURCES = {
  'the tarball': async (folder: string) => {
    const printed = await run(ROOT, 'npm', 'pack', '--silent', '--pack-destination', folder);
    return join(folder, printed.split('\n').at(-1)!);
  },
  // This installs the last commit, not the working tree.
  'a local git URL': async () => `git+${pathToFileURL(ROOT)}`,
};

it.each(Object.entries(SOURCES))('installs from %s, serves the app, and fulfils an order', async (_, source) => {
  const folder = await mkdtemp(join(tmpdir(), 'ticket-inventory-installed-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'package.json'), '{}');
  await run(folder, 'npm', 'install', '--no-audit', '--no-fund', await source(folder));
  const installed = (name: string) => existsSync(join(folder, 'node_modules', name));
  expect(['fastify', 'expo', 'react-native', 'tsx'].filter(installed)).toEqual(['fastify']);

  const command = join(folder, 'node_modules', '.bin', 'ticket-inventory');
  expect(await run(folder, command, '--help')).toContain('reset-password EMAIL');
  const server = await startServer({ command });
  onTestFinished(() => server.close());
  const seller = await (await Seller.signUp(server.url)).connect('stubhub');
  const { id } = await seller.sell((await seller.addLiveListing()).id);
  await seller.call('fulfilOrder', { params: { id }, body: { method: 'mobile', transferRef: 'TR-1001' } });
  await seller.orderOnce(id, ({ delivery }) => delivery?.status === 'confirmed');

  ensureChromium();
  const browser = await launchChromium();
  onTestFinished(() => browser.close());
  const { page, problems } = await openPhone(browser, server.url, { session: seller.session, path: `/order/${id}` });
  await expect(page.getByText('TR-1001').first()).toBeVisible();
  expect(problems).toEqual([]);
});
