import { MAX_AIRBILL_BYTES } from '@ticket-inventory/core';
import { expect, it } from 'vitest';
import { useTestServer } from '../../testing/use-test-server';

const server = await useTestServer({ trustProxy: 'loopback' });
const seller = await server.signUp();

/** The statuses of calls that a proxy passes on for one address. */
async function statusesFrom(address: string, url: string, count: number): Promise<number[]> {
  const statuses: number[] = [];
  while (statuses.length < count) {
    const answer = await server.app.inject({
      method: 'POST',
      url,
      payload: {},
      headers: { 'x-forwarded-for': address },
    });
    statuses.push(answer.statusCode);
  }
  return statuses;
}

it.each([
  { url: '/auth/sign-in', allowed: 30 },
  { url: '/auth/sign-up', allowed: 60 },
])('allows one address $allowed tries a minute at $url', async ({ url, allowed }) => {
  expect(await statusesFrom('192.0.2.1', url, allowed + 1)).toEqual([...Array<number>(allowed).fill(422), 429]);
  expect(await statusesFrom('192.0.2.2', url, 1)).toEqual([422]);
});

it('limits an address’s calls without a session, but not a member’s', async () => {
  expect((await statusesFrom('192.0.2.3', '/invites', 1201)).slice(-2)).toEqual([401, 429]);
  const headers = { 'x-forwarded-for': '192.0.2.3', authorization: `Bearer ${seller.token}` };
  expect((await server.app.inject({ method: 'POST', url: '/invites', headers })).statusCode).toBe(200);
});

it('refuses JSON over 1 MB and a file over 20 MB', async () => {
  const headers = { authorization: `Bearer ${seller.token}` };
  const json = await server.app.inject({
    method: 'PATCH',
    url: '/me',
    headers,
    payload: { name: 'x'.repeat(1024 * 1024) },
  });
  expect(json.statusCode).toBe(413);
  const file = await seller.refused('createAirbill', { body: {}, file: Buffer.alloc(MAX_AIRBILL_BYTES + 1) });
  expect(file).toMatchObject({ status: 413, fields: { file: expect.stringContaining('20 MB') } });
});
