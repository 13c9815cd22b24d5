import { afterAll } from 'vitest';
import type { Settings } from '../platform/settings';
import { startTestServer, type TestServer } from './test-server';

/** One server for a test file: `const server = await useTestServer()`. */
export async function useTestServer(overrides?: Partial<Settings>): Promise<TestServer> {
  const server = await startTestServer(overrides);
  afterAll(() => server.close());
  return server;
}
