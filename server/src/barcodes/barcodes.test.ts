import type { Barcode } from '@ticket-inventory/core';
import { expect, test } from 'vitest';
import { barcodes } from '../platform/database/schema';
import { eventually, type Refused, type Seller } from '../testing';
import { useTestServer } from '../testing/use-test-server';

const server = await useTestServer();

const add = (seller: Seller, listingId: string, code: string, seat?: number): Promise<Barcode> =>
  seller.call('addBarcode', { body: { listingId, code, seat } });
const refusedAdd = (seller: Seller, listingId: string, code: string, seat?: number): Promise<Refused> =>
  seller.refused('addBarcode', { body: { listingId, code, seat } });
const codesOf = async (seller: Seller, listingId: string): Promise<Barcode[]> =>
  (await seller.call('listBarcodes', { query: { listingId } })).items;

test('acceptance check 7: a code that is on another listing gets a duplicate warning and is not saved', async () => {
  const seller = await server.signUp();
  const [first, second] = [await seller.addListing(), await seller.addListing()];
  await add(seller, first.id, 'A123', 3);
  expect(await refusedAdd(seller, second.id, 'A123')).toMatchObject({
    status: 409,
    code: 'duplicate_barcode',
    message: expect.stringContaining('Winter Classic, section 112, row C, seat 3'),
  });
  expect(await codesOf(seller, second.id)).toEqual([]);
});

test('readings of one ticket are one code, while case and leading zeros count', async () => {
  const seller = await server.signUp();
  const { id } = await seller.addListing({ quantityTotal: 8 });
  for (const code of ['00123', '123', 'ab', 'AB', '050000463916', '01\u001d99']) await add(seller, id, code);
  for (const code of [' ]C100123\n', '0050000463916', '0199']) {
    expect(await refusedAdd(seller, id, code)).toMatchObject({ code: 'duplicate_barcode' });
  }
  expect((await codesOf(seller, id)).map(({ seat }) => seat)).toEqual([1, 2, 3, 4, 5, 6]);
});

test.each([' ', 'A\0B', '1.23457E+15', 'x'.repeat(4097)])(
  'refuses unusable text %# on the code field',
  async (code) => {
    const seller = await server.signUp();
    const { status, fields } = await refusedAdd(seller, (await seller.addListing()).id, code);
    expect([status, Object.keys(fields ?? {})]).toEqual([422, ['code']]);
  },
);

test('a seat takes one code, and only a seat of the listing', async () => {
  const seller = await server.signUp();
  const { id } = await seller.addListing();
  const first = await add(seller, id, 'T1', 1);
  expect(await refusedAdd(seller, id, 'T2', 1)).toMatchObject({ status: 409, fields: { seat: expect.any(String) } });
  expect(await refusedAdd(seller, id, 'T2', 5)).toMatchObject({
    status: 422,
    message: 'This listing has seats 1 to 4.',
  });
  await seller.call('removeBarcode', { params: { id: first.id } });
  expect(await add(seller, id, 'T1')).toMatchObject({ seat: 1 });
});

test('racing scans never give general admission more codes than tickets, nor one code two places', async () => {
  const seller = await server.signUp();
  const floor = await seller.addListing({ seatFrom: null, quantityTotal: 2 });
  await Promise.allSettled(['G1', 'G2', 'G3', 'G4', 'G5'].map((code) => add(seller, floor.id, code)));
  expect((await codesOf(seller, floor.id)).map(({ seat }) => seat)).toEqual([null, null]);

  const listings = await Promise.all([1, 2, 3].map(() => seller.addListing()));
  const tries = await Promise.allSettled(listings.map(({ id }) => add(seller, id, 'ONCE')));
  const refusals = tries.flatMap((attempt) => (attempt.status === 'rejected' ? String(attempt.reason) : []));
  expect(refusals).toEqual(Array(2).fill(expect.stringContaining('duplicate_barcode')));
});

test('a code is stored sealed, listed by its ending, and showing it whole is recorded', async () => {
  const seller = await server.signUp();
  const listing = await seller.addListing();
  const { id } = await add(seller, listing.id, 'SECRET-90417');
  expect(JSON.stringify(await server.context.db.select().from(barcodes))).not.toContain('SECRET');
  expect(await seller.call('revealBarcode', { params: { id } })).toMatchObject({ code: 'SECRET-90417' });
  const codes = await codesOf(seller, listing.id);
  expect(codes).toMatchObject([{ codeEnding: '0417', reveals: [{ by: expect.any(String) }] }]);
  expect(JSON.stringify(codes)).not.toContain('SECRET');
});

test('another account sees nothing of a code, and may hold the same one', async () => {
  const [seller, other] = [await server.signUp(), await server.signUp()];
  const { id, listingId } = await add(seller, (await seller.addListing()).id, 'A123');
  expect((await seller.call('findBarcode', { body: { code: 'A123' } })).match?.barcode.id).toBe(id);
  expect(await other.call('findBarcode', { body: { code: 'A123' } })).toEqual({ match: null });
  for (const call of ['revealBarcode', 'removeBarcode'] as const) {
    expect(await other.refused(call, { params: { id } })).toMatchObject({ status: 404 });
  }
  expect(await other.refused('listBarcodes', { query: { listingId } })).toMatchObject({ status: 404 });
  expect(await add(other, (await other.addListing()).id, 'A123')).toMatchObject({ status: 'unused' });
});

test('a delivered code is never removed or used again, and is replaced only once its delivery is answered', async () => {
  const seller = await (await server.signUp()).connect('stubhub');
  const listing = await seller.addLiveListing({ ticketType: 'barcode' });
  const { id } = await add(seller, listing.id, 'OLD', 1);
  const replacing = { params: { id }, body: { code: 'NEW' } };
  expect((await seller.refused('replaceBarcode', replacing)).message).toContain('has not been delivered');

  const order = { params: { id: (await seller.sell(listing.id, { quantity: 1, seats: [1] })).id } };
  await seller.behave('stubhub', { mode: 'unreachable' });
  await seller.call('fulfilOrder', { ...order, body: { method: 'barcode', barcodeIds: [id] } });
  expect((await seller.refused('replaceBarcode', replacing)).message).toContain('still being sent');
  await seller.behave('stubhub', { mode: 'normal' });
  await eventually(
    () => server.advance(60_000).then(() => seller.orderOnce(order.params.id)),
    ({ delivery }) => delivery?.status === 'confirmed',
  );

  expect(await seller.refused('removeBarcode', { params: { id } })).toMatchObject({ status: 409 });
  await seller.call('replaceBarcode', replacing);
  expect(await codesOf(seller, listing.id)).toMatchObject([
    { seat: 1, status: 'retired' },
    { seat: 1, status: 'unused' },
  ]);
  expect(await refusedAdd(seller, listing.id, 'OLD')).toMatchObject({ code: 'duplicate_barcode' });
});
