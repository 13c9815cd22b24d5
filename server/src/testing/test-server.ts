import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { features } from '../features';
import type { Settings } from '../platform/settings';
import { createServer, type Server } from '../server';
import { Client } from './client';
import { Seller } from './seller';

export interface TestServer extends Server {
  url: string;
  settings: Settings;
  /** A caller with no session. */
  stranger: Client;
  signUp(): Promise<Seller>;
  /** Moves the server's clock forward, then runs every chore once. */
  advance(ms: number): Promise<void>;
}

/** The real server on a throwaway database: in memory, or on the PostgreSQL that TEST_DATABASE_URL names. */
export async function startTestServer(overrides: Partial<Settings> = {}): Promise<TestServer> {
  const settings: Settings = {
    host: '127.0.0.1',
    port: 0,
    dataDir: null,
    databaseUrl: overrides.databaseUrl ?? (await newDatabase(process.env.TEST_DATABASE_URL)),
    secretKey: randomBytes(32),
    simulator: true,
    trustProxy: false,
    logLevel: 'warn',
    webRoot: null,
    marketplaceSandbox: false,
    marketplaceUrls: {},
    ...overrides,
  };
  let aheadMs = 0;
  const server = await createServer(settings, () => new Date(Date.now() + aheadMs));
  const url = await server.app.listen({ host: settings.host, port: settings.port });
  return {
    ...server,
    url,
    settings,
    stranger: new Client(url),
    signUp: () => Seller.signUp(url),
    async advance(ms) {
      aheadMs += ms;
      for (const { run } of features.flatMap(({ chores = [] }) => chores)) await run(server.context);
    },
  };
}

async function newDatabase(superuserUrl: string | undefined): Promise<string | undefined> {
  if (!superuserUrl) return undefined;
  const name = `test_${randomBytes(8).toString('hex')}`;
  const client = new pg.Client(superuserUrl);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return Object.assign(new URL(superuserUrl), { pathname: `/${name}` }).href;
}
