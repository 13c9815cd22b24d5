import { endpoints } from '@ticket-inventory/core';
import { expect, it } from 'vitest';
import { useTestServer } from '../testing/use-test-server';

const server = await useTestServer();

it('answers the health check with its clock', async () => {
  const response = await server.stranger.send('health');
  expect(await response.json()).toEqual({ status: 'ok', simulator: true });
  expect(Number(response.headers.get('x-server-time'))).toBeGreaterThan(Date.UTC(2020, 0));
});

it('describes every call of the contract in its OpenAPI file', async () => {
  const { paths } = (await (await fetch(`${server.url}/openapi.json`)).json()) as {
    paths: Record<string, Record<string, { operationId: string }>>;
  };
  const described = Object.values(paths).flatMap((methods) => Object.values(methods).map((call) => call.operationId));
  expect(described.sort()).toEqual(Object.keys(endpoints).sort());
});

it('compresses a long answer for a caller that accepts it, with the security headers', async () => {
  const ask = (encoding: string) => fetch(`${server.url}/openapi.json`, { headers: { 'accept-encoding': encoding } });
  const [packed, plain] = [await ask('gzip'), await ask('identity')];
  expect([packed, plain].map(({ headers }) => headers.get('content-encoding'))).toEqual(['gzip', null]);
  expect(await packed.text()).toBe(await plain.text());
  expect(packed.headers.get('content-security-policy')).toContain("script-src 'self'");
});
