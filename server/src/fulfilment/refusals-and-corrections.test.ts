import type { CallInput } from '@ticket-inventory/core';
import { expect, it } from 'vitest';
import { useTestServer } from '../testing/use-test-server';

const server = await useTestServer();
const transfer = { method: 'mobile', transferRef: 'TM-1001' } as const;
const UPS = { carrier: 'UPS', tracking: '1Z999AA10123456784' };

async function ordered(fields: Partial<CallInput<'createListing'>['body']> = {}, deadlineAt?: string) {
  const seller = await (await server.signUp()).connect('stubhub');
  const { id: listingId } = await seller.addLiveListing(fields);
  const order = await seller.sell(listingId, { deadlineAt });
  const there = { params: { marketplace: 'stubhub', externalOrderId: order.externalOrderId } } as const;
  return {
    seller,
    order,
    listingId,
    params: { id: order.id },
    deliveries: async () => (await seller.call('readSimulatedOrder', there)).deliveries,
    once: (status: string) => seller.orderOnce(order.id, ({ delivery }) => delivery?.status === status),
    addCode: async (code: string, onto = listingId) =>
      (await seller.call('addBarcode', { body: { listingId: onto, code } })).id,
  };
}

it('accepts and fulfils an overdue new order in one step, for whoever holds the claim', async () => {
  const { seller, params } = await ordered({}, '2020-01-01T00:00:00Z');
  const assistant = await seller.addAssistant();
  await assistant.call('claimOrder', { params });
  expect(await seller.refused('fulfilOrder', { params, body: transfer })).toMatchObject({
    status: 409,
    code: 'claimed',
  });
  const { history } = await assistant.call('fulfilOrder', { params, body: transfer });
  expect(history.map(({ action }) => action)).toEqual(['received', 'claimed', 'accepted', 'fulfilled']);
});

it('shows a refused accept with its reason, and sends it again on Retry', async () => {
  const { seller, params } = await ordered();
  await seller.behave('stubhub', { mode: 'refuse', message: 'Under review.' });
  await seller.call('acceptOrder', { params });
  const failed = await seller.orderOnce(params.id, ({ decision }) => decision?.status === 'failed');
  expect(failed.decision).toMatchObject({ kind: 'accept', message: 'Under review.' });
  await seller.behave('stubhub', { mode: 'normal' });
  await seller.call('retryOrder', { params });
  expect((await seller.orderOnce(params.id, ({ decision }) => decision === null)).state).toBe('accepted');
});

it('refuses a delivery with the accept ahead of it, and frees its codes so that a typo can be mended', async () => {
  const { seller, params, addCode, deliveries, once } = await ordered({ ticketType: 'barcode' });
  const [right, typo] = [await addCode('RIGHT'), await addCode('TYOP')];
  await seller.behave('stubhub', { mode: 'refuse', message: 'No.' });
  await seller.call('fulfilOrder', { params, body: { method: 'barcode', barcodeIds: [right, typo] } });
  expect(await once('refused')).toMatchObject({
    state: 'accepted',
    decision: { kind: 'accept', status: 'failed' },
    delivery: { message: 'No.' },
    fulfilment: { barcodeIds: [right, typo] },
  });

  await seller.behave('stubhub', { mode: 'normal' });
  await seller.call('removeBarcode', { params: { id: typo } });
  await seller.call('fulfilOrder', { params, body: { method: 'barcode', barcodeIds: [right, await addCode('TYPO')] } });
  expect((await once('confirmed')).decision).toBeNull();
  expect(await deliveries()).toEqual([{ method: 'barcode', barcodes: ['RIGHT', 'TYPO'] }]);
});

it('takes for general admission only this listing’s unused codes, after checking their count', async () => {
  const { seller, listingId, params, addCode } = await ordered({ ticketType: 'barcode', seatFrom: null });
  const [one, two, three] = [await addCode('G1'), await addCode('G2'), await addCode('G3')];
  const elsewhere = await addCode('E1', (await seller.addListing({ seatFrom: null })).id);
  await seller.call('fulfilOrder', { params, body: { method: 'barcode', barcodeIds: [one, two] } });
  const next = { id: (await seller.sell(listingId)).id };
  const refusal = async (barcodeIds: string[]) =>
    (await seller.refused('fulfilOrder', { params: next, body: { method: 'barcode', barcodeIds } })).message;
  expect(await refusal([one, one, elsewhere])).toContain('you selected 3');
  expect(await refusal([three, one])).toContain('already been delivered');
  expect(await refusal([three, elsewhere])).toContain('not on this order’s listing');
});

it('needs a carrier with a number, or a file, and only warns of a number that is mistyped or used', async () => {
  const { seller, listingId, order } = await ordered({ ticketType: 'physical' });
  const refusedFields = async (parts: object) =>
    Object.keys((await seller.refused('createAirbill', { body: { orderId: order.id, ...parts } })).fields ?? {});
  expect(await refusedFields({ carrier: 'UPS' })).toEqual(['tracking']);
  expect(await refusedFields({ tracking: UPS.tracking })).toEqual(['carrier']);

  const mistyped = { carrier: 'UPS', tracking: '1Z999AA10123456780' };
  await seller.call('createAirbill', { body: { orderId: order.id, ...mistyped } });
  const { id } = await seller.sell(listingId);
  const reuse = await seller.call('findReuse', { params: { id }, body: { tracking: '1z999aa1 0123456780' } });
  expect(reuse.usedOn?.id).toBe(order.id);
  const file = Buffer.from('%PDF-1.4\n%%EOF');
  const { airbill } = await seller.call('createAirbill', { body: { orderId: id, ...mistyped }, file });
  expect(airbill).toMatchObject({ ...mistyped, fileType: 'application/pdf' });
});

it('corrects an airbill and keeps both in the history, until the owner marks the order completed', async () => {
  const { seller, order, params, deliveries, once } = await ordered({ ticketType: 'physical' });
  const shipping = { body: { orderId: order.id, carrier: 'FedEx', tracking: '794658132210' } };
  await seller.call('createAirbill', shipping);
  await once('confirmed');
  expect((await seller.refused('createAirbill', shipping)).status).toBe(409);
  await seller.call('correctFulfilment', { params, body: UPS });
  const { history } = await once('confirmed');
  expect(history.flatMap(({ detail }) => detail ?? [])).toEqual(['FedEx 794658132210', `UPS ${UPS.tracking}`]);
  expect((await deliveries()).map(({ tracking }) => tracking)).toEqual(['794658132210', UPS.tracking]);

  expect((await seller.call('completeOrder', { params })).state).toBe('completed');
  expect((await seller.refused('correctFulfilment', { params, body: { tracking: '1' } })).status).toBe(409);
});

it('lists a completed order as unpaid until a payout covers it', async () => {
  const { seller, order, params, once } = await ordered();
  const unpaid = async () => (await seller.call('listOrders', { query: { view: 'unpaid' } })).items.map(({ id }) => id);
  await seller.call('fulfilOrder', { params, body: transfer });
  await once('confirmed');
  expect(await unpaid()).toEqual([]);
  await seller.call('completeOrder', { params });
  expect(await unpaid()).toEqual([order.id]);
  const body = { amount: order.payoutExpected, externalOrderIds: [order.externalOrderId] };
  await seller.call('simulatePayout', { params: { marketplace: 'stubhub' }, body });
  expect(await unpaid()).toEqual([]);
});
