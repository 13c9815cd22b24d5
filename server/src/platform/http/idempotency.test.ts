import { hoursToMilliseconds } from 'date-fns';
import { expect, it } from 'vitest';
import type { Seller } from '../../testing';
import { storedRows } from '../../testing/stored-rows';
import { useTestServer } from '../../testing/use-test-server';

const server = await useTestServer();

const event = {
  name: 'Spring Gala',
  venue: 'Harbor Arena',
  venueTimeZone: 'America/New_York',
  startsAt: '2098-03-01T00:30:00Z',
};
const idempotencyKey = 'first';
const invitesOf = async (seller: Seller): Promise<number> => (await seller.call('listInvites')).items.length;

it('gives repeats the first answer and writes once, even when they arrive together', async () => {
  const seller = await server.signUp();
  const together = await Promise.all([1, 2, 3, 4, 5].map(() => seller.call('createInvite', { idempotencyKey })));
  const later = await seller.call('createInvite', { idempotencyKey });
  expect(together).toEqual([later, later, later, later, later]);
  expect(await invitesOf(seller)).toBe(1);
});

it('repeats the answer of a write that could not be done twice', async () => {
  const seller = await server.signUp();
  const params = { id: (await seller.call('createInvite')).id };
  await seller.call('revokeInvite', { params, idempotencyKey });
  expect((await seller.send('revokeInvite', { params, idempotencyKey })).status).toBe(200);
  expect((await seller.send('revokeInvite', { params })).status).toBe(404);
});

it('refuses a key that was used for another body or another call, and writes nothing', async () => {
  const seller = await server.signUp();
  await seller.call('createEvent', { body: event, idempotencyKey });
  const reused = { status: 409, code: 'idempotency_key_reused' };
  expect(
    await seller.refused('createEvent', { body: { ...event, name: 'Autumn Gala' }, idempotencyKey }),
  ).toMatchObject(reused);
  expect(await seller.refused('createInvite', { idempotencyKey })).toMatchObject(reused);
  expect([(await seller.call('listEvents')).items.length, await invitesOf(seller)]).toEqual([1, 0]);
});

it('does not use a key up on a refused write', async () => {
  const seller = await server.signUp();
  await seller.refused('editProfile', { body: { phone: '12' }, idempotencyKey });
  expect((await seller.call('editProfile', { body: { name: 'Desk' }, idempotencyKey })).member.name).toBe('Desk');
});

it('keeps each member’s keys apart', async () => {
  const owner = await server.signUp();
  for (const seller of [owner, await owner.addAssistant()]) {
    const { member } = await seller.call('editProfile', { body: { name: 'Desk' }, idempotencyKey });
    expect(member.id).toBe(seller.session.member.id);
  }
});

it('forgets a key after 7 days', async () => {
  const seller = await server.signUp();
  const first = await seller.call('createInvite', { idempotencyKey });
  await server.advance(hoursToMilliseconds(7 * 24 - 1));
  expect(await seller.call('createInvite', { idempotencyKey })).toEqual(first);
  await server.advance(hoursToMilliseconds(1));
  expect((await seller.call('createInvite', { idempotencyKey })).id).not.toBe(first.id);
});

it('stores no invite code, barcode or transfer reference in the clear', async () => {
  const seller = await (await server.signUp()).connect('stubhub');
  const [barcode, transferRef] = ['WHOLE-BARCODE-7731', 'TRANSFER-REF-5520'];
  const { code } = await seller.call('createInvite', { idempotencyKey: 'invite' });
  const listingId = (await seller.addListing({ ticketType: 'barcode' })).id;
  const { id } = await seller.call('addBarcode', { body: { listingId, code: barcode }, idempotencyKey: 'add' });
  await seller.call('revealBarcode', { params: { id }, idempotencyKey: 'reveal' });
  const order = await seller.sell((await seller.addListing()).id);
  await seller.call('fulfilOrder', {
    params: { id: order.id },
    body: { method: 'mobile', transferRef },
    idempotencyKey: 'fulfil',
  });
  await seller.orderOnce(order.id, ({ delivery }) => delivery?.status === 'confirmed');

  const stored = JSON.stringify(await storedRows(server));
  expect(stored).toContain(order.externalOrderId);
  expect([code, barcode, transferRef].filter((secret) => stored.includes(secret))).toEqual([]);
});
