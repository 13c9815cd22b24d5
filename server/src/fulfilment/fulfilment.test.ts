import type { TicketType } from '@ticket-inventory/core';
import { minutesToMilliseconds } from 'date-fns';
import { expect, it } from 'vitest';
import { useTestServer } from '../testing/use-test-server';

const server = await useTestServer();
const transfer = { method: 'mobile', transferRef: 'TM-1001' } as const;

async function ordered(ticketType: TicketType = 'mobile') {
  const seller = await (await server.signUp()).connect('stubhub');
  const { id: listingId } = await seller.addLiveListing({ ticketType });
  const order = await seller.sell(listingId, { buyerTransferEmail: 'first@example.com' });
  await seller.listingOnce(listingId, ({ marketplaces }) => marketplaces[0]?.pushedQuantity === 2);
  const there = { marketplace: 'stubhub', externalOrderId: order.externalOrderId } as const;
  return {
    seller,
    order,
    there,
    params: { id: order.id },
    deliveries: async () => (await seller.call('readSimulatedOrder', { params: there })).deliveries,
    once: (status: string) => seller.orderOnce(order.id, ({ delivery }) => delivery?.status === status),
    addCode: async (seat: number) =>
      (await seller.call('addBarcode', { body: { listingId, seat, code: `CODE-${seat}` } })).id,
  };
}

it('makes one delivery from two fulfils at once, and sends a correction again', async () => {
  const { seller, params, deliveries, once } = await ordered();
  const answers = await Promise.all([1, 2].map(() => seller.send('fulfilOrder', { params, body: transfer })));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  await once('confirmed');
  await seller.call('correctFulfilment', { params, body: { transferRef: 'TM-1002' } });
  const { history } = await once('confirmed');
  expect(history.flatMap(({ detail }) => detail ?? [])).toEqual(['TM-1001', 'TM-1002']);
  expect((await deliveries()).map(({ transferRef }) => transferRef)).toEqual(['TM-1001', 'TM-1002']);
  expect(JSON.stringify(await seller.call('listOrders'))).not.toContain('TM-100');
});

it('refuses a fulfil made for an earlier recipient, naming both', async () => {
  const { seller, order, params } = await ordered();
  await seller.sell(order.listingId, {
    externalOrderId: order.externalOrderId,
    buyerTransferEmail: 'second@example.com',
  });
  const refusal = await seller.refused('fulfilOrder', { params, body: { ...transfer, revision: order.revision } });
  expect(refusal).toMatchObject({
    status: 409,
    message: expect.stringMatching(/first@example.com.*second@example.com/),
  });
});

it('acceptance check 8: the barcode count must match, and so must the seats', async () => {
  const { seller, params, addCode, deliveries, once } = await ordered('barcode');
  const [one, two, three] = [await addCode(1), await addCode(2), await addCode(3)];
  const refusal = async (barcodeIds: string[]) =>
    (await seller.refused('fulfilOrder', { params, body: { method: 'barcode', barcodeIds } })).message;
  expect(await refusal([one])).toContain('needs 2 barcodes, and you selected 1');
  expect(await refusal([one, one])).toContain('selected twice');
  expect(await refusal([one, three])).toContain('Seat 3 is not part of this order');
  await seller.call('fulfilOrder', { params, body: { method: 'barcode', barcodeIds: [two, one] } });
  await once('confirmed');
  expect(await deliveries()).toEqual([{ method: 'barcode', barcodes: ['CODE-1', 'CODE-2'] }]);
});

it('releases a cancelled order’s seats only after its sent barcodes are replaced', async () => {
  const { seller, params, there, addCode, once } = await ordered('barcode');
  const barcodeIds = [await addCode(1), await addCode(2)];
  await seller.call('fulfilOrder', { params, body: { method: 'barcode', barcodeIds } });
  await once('confirmed');
  await seller.call('simulateCancel', { params: there });
  expect((await seller.refused('releaseOrder', { params })).status).toBe(409);
  for (const id of barcodeIds) await seller.call('replaceBarcode', { params: { id }, body: { code: `NEW-${id}` } });
  expect((await seller.call('releaseOrder', { params })).seatsHeldBack).toBe(false);
});

it('acceptance check 9: an airbill ships an accepted order', async () => {
  const { seller, params, once } = await ordered('physical');
  await seller.call('acceptOrder', { params });
  await seller.call('createAirbill', {
    body: { orderId: params.id, carrier: 'UPS', tracking: '1z 999 aa1 0123456784' },
  });
  expect(await once('confirmed')).toMatchObject({
    state: 'fulfilled',
    airbill: { carrier: 'UPS', tracking: '1Z999AA10123456784' },
  });
});

it('retries an outage after 1, 5 and 15 minutes, then hands the order back with its input', async () => {
  const { seller, params, once } = await ordered();
  await seller.behave('stubhub', { mode: 'unreachable', message: 'Try 1' });
  await seller.call('fulfilOrder', { params, body: transfer });
  for (const [index, minutes] of [1, 5, 15].entries()) {
    const waiting = await seller.orderOnce(params.id, ({ delivery }) => delivery?.message === `Try ${index + 1}`);
    expect(waiting.delivery?.status).toBe('sending');
    await seller.behave('stubhub', { mode: 'unreachable', message: `Try ${index + 2}` });
    await server.advance(minutesToMilliseconds(minutes));
  }
  expect(await once('refused')).toMatchObject({ state: 'accepted', fulfilment: { transferRef: 'TM-1001' } });
  expect((await seller.call('countOrders')).refused).toBe(1);
});

it('reads back a delivery whose answer was lost, and does not send it again', async () => {
  const { seller, params, deliveries, once } = await ordered();
  await seller.call('acceptOrder', { params });
  await seller.orderOnce(params.id, ({ decision }) => decision === null);
  await seller.behave('stubhub', { mode: 'slow', delayMs: 60_000 });
  await seller.call('fulfilOrder', { params, body: transfer });
  await seller.orderOnce(params.id, ({ delivery }) => Boolean(delivery?.message));
  expect(await deliveries()).toHaveLength(1);
  await seller.behave('stubhub', { mode: 'normal' });
  await seller.call('retryOrder', { params });
  await once('confirmed');
  expect(await deliveries()).toHaveLength(1);
});
