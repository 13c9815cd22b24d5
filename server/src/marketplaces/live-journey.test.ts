import type { OrderDetail } from '@ticket-inventory/core';
import { expect, it } from 'vitest';
import { LABEL_PDF } from './testing/fake-marketplace';
import { liveStage } from './testing/stage';
import { Trader } from './testing/trading';
import { LIVE_MARKETPLACES, useFakes } from './testing/use-fakes';
import { LABEL_TRACKING } from './ticket-evolution/testing/fake-routes';

const rig = await useFakes();
const { fakes } = rig;

function ship({ seller }: Trader, { id: orderId }: OrderDetail, file?: Buffer): Promise<OrderDetail> {
  return seller.call('createAirbill', { body: { orderId, carrier: 'FedEx', tracking: LABEL_TRACKING }, file });
}

it.each([
  ['stubhub', 'mobile', 'confirmed'],
  ['stubhub', 'barcode', 'confirmed'],
  ['viagogo', 'physical', 'confirmed'],
  ['ticketevolution', 'mobile', 'confirmed'],
  ['ticketevolution', 'barcode', 'recorded'],
  ['ticketevolution', 'physical', 'confirmed'],
] as const)(
  'lists on all three, sells on %s, delivers %s tickets as %s, and reconciles',
  async (buyer, ticketType, status) => {
    const trader = new Trader(rig, await rig.server.signUp());
    for (const marketplace of LIVE_MARKETPLACES) await trader.connect(marketplace);
    await trader.seller.addLiveListing({ ticketType, targets: [...LIVE_MARKETPLACES] });
    const offers = (): unknown[] => LIVE_MARKETPLACES.map((marketplace) => fakes[marketplace].offered()?.seats.join());
    expect(offers()).toEqual(['1,2,3,4', '1,2,3,4', '1,2,3,4']);

    const id = fakes[buyer].sell(2);
    const order = await trader.order(id);
    await trader.until(offers, (all) => all.every((seats) => seats === '3,4'));

    expect(order.finishOnSite).toBe(status === 'recorded');
    if (ticketType === 'mobile') await trader.transfer(order);
    else if (ticketType === 'barcode') await trader.sendBarcodes(order);
    else await ship(trader, order, LABEL_PDF);
    await trader.delivered(id, status);
    await trader.until(
      () => fakes[buyer].standing(id),
      (now) => now === (status === 'recorded' ? 'accepted' : 'delivered'),
    );

    fakes[buyer].complete(id);
    await trader.order(id, ({ state }) => state === 'completed');
    fakes[buyer].pay(id);
    const payout = await trader.payout(buyer);
    expect(await trader.seller.call('reconcilePayout', { params: { id: payout.id } })).toMatchObject({
      state: 'reconciled',
      amount: buyer === 'ticketevolution' ? '194.00' : '180.00',
      orderIds: [order.id],
    });
  },
);

it.each(['viagogo', 'ticketevolution'] as const)('ships on the label that %s issues', async (marketplace) => {
  const { trader } = await liveStage(rig, marketplace, { ticketType: 'physical' });
  fakes.ticketevolution.paperShipment = 'FedEx';
  const id = fakes[marketplace].sell(2);
  const order = await trader.order(id, ({ marketplaceLabel }) => marketplaceLabel);
  const params = { id: order.id };
  await trader.seller.call('acceptOrder', { params });
  await trader.order(id, ({ decision }) => decision === null);
  expect(await trader.seller.call('readMarketplaceLabel', { params })).toEqual(LABEL_PDF);
  await ship(trader, order);
  await trader.delivered(id);
});

it('takes a refund off a Ticket Evolution payout, and leaves out a pending payment', async () => {
  const fake = fakes.ticketevolution;
  const { trader } = await liveStage(rig, 'ticketevolution');
  const id = fake.sell(2);
  fake.complete(id);
  fake.pay(id, { state: 'pending' });
  fake.pay(id);
  fake.pay(id, { is_refund: true, amount: '20.0' });
  expect(await trader.payout('ticketevolution')).toMatchObject({
    state: 'discrepancy',
    amount: '174.00',
    adjustments: [{ amount: '-20.00' }],
  });
});
