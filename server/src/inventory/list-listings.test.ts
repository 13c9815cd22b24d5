import type { CallInput } from '@ticket-inventory/core';
import { expect, test } from 'vitest';
import { useTestServer } from '../testing/use-test-server';
import { edit } from './testing/edits';

const server = await useTestServer();
const seller = await server.signUp();

async function listAt(name: string, startsAt: string, venueTimeZone: string, section = '1') {
  return seller.addListing({
    section,
    notes: name,
    eventId: (await seller.addEvent({ name, startsAt, venueTimeZone })).id,
  });
}

// At this instant it is Friday the 10th in Phoenix and Saturday the 11th in New York.
await listAt('Phoenix', '2093-07-11T06:30:00Z', 'America/Phoenix');
await listAt('York', '2093-07-11T06:30:00Z', 'America/New_York', 'Phoenix');
const auckland = await listAt('Auckland', '2093-07-10T12:30:00Z', 'Pacific/Auckland');
await edit(seller, await listAt('Later', '2094-01-01T00:00:00Z', 'UTC'), { paused: true });
await seller.call('deleteListing', { params: { id: (await listAt('Gone', '2092-01-01T00:00:00Z', 'UTC')).id } });

test.each<[CallInput<'listListings'>['query'], string[]]>([
  [{}, ['Auckland', 'Phoenix', 'York', 'Later']],
  [{ to: '2093-07-10' }, ['Phoenix']],
  [{ from: '2093-07-11', to: '2093-07-11' }, ['Auckland', 'York']],
  [{ from: '2093-07-12' }, ['Later']],
  [{ state: 'paused' }, ['Later']],
  [{ state: 'deleted' }, ['Gone']],
  [{ eventId: auckland.eventId }, ['Auckland']],
  [{ q: 'phoenix' }, ['Phoenix', 'York']],
  [{ q: 'arena LAT' }, ['Later']],
  [{ q: '_' }, []],
])('pages through the listings for filter %#', async (filter, expected) => {
  const names: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await seller.call('listListings', { query: { ...filter, limit: 1, cursor } });
    names.push(...page.items.map(({ event }) => event.name));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  expect(names).toEqual(expected);
});

test('refuses a cursor from elsewhere', async () => {
  expect(await seller.refused('listListings', { query: { cursor: 'abc' } })).toMatchObject({ status: 422 });
});
