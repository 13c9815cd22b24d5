import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useTestServer } from '../testing/use-test-server';

const server = await useTestServer();
const body = { name: 'Gala', venue: 'Hall', venueTimeZone: 'UTC', startsAt: '2098-01-01T00:00:00Z' };

test.each([
  [' america/new york ', 'America/New_York'],
  ['EUROPE/PARIS', 'Europe/Paris'],
  ['Asia/Kolkata', 'Asia/Kolkata'],
])('stores the time zone %j as %s', async (venueTimeZone, stored) => {
  const seller = await server.signUp();
  expect(await seller.addEvent({ venueTimeZone })).toMatchObject({ venueTimeZone: stored });
});

test('refuses an unknown time zone on its field', async () => {
  const seller = await server.signUp();
  const refusal = await seller.refused('createEvent', { body: { ...body, venueTimeZone: 'Mars/Olympus' } });
  expect(refusal).toMatchObject({ status: 422, fields: { venueTimeZone: expect.stringContaining('not known') } });
});

test('refuses an id that is taken, in this account or another', async () => {
  const [seller, other] = [await server.signUp(), await server.signUp()];
  const { id } = await seller.addEvent({ id: randomUUID() });
  for (const caller of [seller, other]) {
    expect(await caller.refused('createEvent', { body: { ...body, id } })).toMatchObject({ status: 409 });
  }
  expect((await other.call('listEvents', { query: {} })).items).toEqual([]);
});

test('pages through coming events, soonest first, and then past ones', async () => {
  const seller = await server.signUp();
  for (const year of ['2001', '2091', '2003', '2090', '2002']) {
    await seller.addEvent({ name: year, startsAt: `${year}-01-01T00:00:00Z` });
  }
  const names: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await seller.call('listEvents', { query: { limit: 1, cursor } });
    names.push(...page.items.map(({ name }) => name));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  expect(names).toEqual(['2090', '2091', '2003', '2002', '2001']);
});

test('searches name and venue by words in any order, taking wildcards as text', async () => {
  const seller = await server.signUp();
  await seller.addEvent({ name: '100% Jazz', venue: 'Blue Room' });
  await seller.addEvent({ name: 'Derby', venue: 'Blue Park' });
  const search = async (q: string): Promise<string[]> =>
    (await seller.call('listEvents', { query: { q } })).items.map(({ name }) => name);
  expect(await search('ROOM  jazz')).toEqual(['100% Jazz']);
  expect(await search('%')).toEqual(['100% Jazz']);
  expect(await search('blue')).toEqual(['100% Jazz', 'Derby']);
});
