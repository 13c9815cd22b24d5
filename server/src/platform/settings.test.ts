import { mkdtemp, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { loadSettings } from './settings';

let DATA_DIR: string;
beforeEach(async () => {
  DATA_DIR = await mkdtemp(join(tmpdir(), 'settings-'));
});
afterEach(() => rm(DATA_DIR, { recursive: true }));

it('serves this machine alone by default, and takes an empty variable as unset', async () => {
  expect(await loadSettings({ DATA_DIR, PORT: '', DATABASE_URL: ' ' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    databaseUrl: undefined,
    simulator: true,
    trustProxy: false,
    marketplaceSandbox: false,
  });
});

it('makes one private key, even for starts that race, and keeps it', async () => {
  const racing = await Promise.all([1, 2, 3].map(() => loadSettings({ DATA_DIR })));
  const { secretKey } = await loadSettings({ DATA_DIR });
  expect(secretKey).toHaveLength(32);
  expect(racing.map((settings) => settings.secretKey)).toEqual([secretKey, secretKey, secretKey]);
  expect((await stat(join(DATA_DIR, 'secret.key'))).mode & 0o777).toBe(0o600);
});

it('does not replace a damaged key', async () => {
  await writeFile(join(DATA_DIR, 'secret.key'), 'abc');
  await expect(loadSettings({ DATA_DIR })).rejects.toThrow('Restore it from your backup.');
});

it('needs a given key with PostgreSQL', async () => {
  const DATABASE_URL = 'postgres://127.0.0.1/tickets';
  await expect(loadSettings({ DATA_DIR, DATABASE_URL })).rejects.toThrow('SECRET_KEY is required with DATABASE_URL');
  const { secretKey } = await loadSettings({ DATA_DIR, DATABASE_URL, SECRET_KEY: 'AB'.repeat(32) });
  expect(secretKey).toEqual(Buffer.alloc(32, 0xab));
});

it('reads switches in any case, and a list of proxies', async () => {
  const settings = await loadSettings({ DATA_DIR, SIMULATOR: 'Off', TRUST_PROXY: 'loopback, 10.1.0.0/16' });
  expect(settings).toMatchObject({ simulator: false, trustProxy: 'loopback, 10.1.0.0/16' });
});

it('names every wrong setting, without repeating its value', async () => {
  const wrong = { DATA_DIR, PORT: 'eighty', SECRET_KEY: 'hunter2', SIMULATOR: 'maybe', SMPP_URL: 'hunter2' };
  await expect(loadSettings(wrong)).rejects.toMatchObject({
    message: [
      'PORT must be a whole number from 0 to 65535.',
      'SECRET_KEY must be 64 hex digits, as `openssl rand -hex 32` prints.',
      'SIMULATOR must be "on" or "off".',
      'SMPP_URL must be an address like smpp://user:password@host:2775.',
    ].join('\n'),
  });
});
