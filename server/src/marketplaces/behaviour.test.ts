import { describe, expect, it } from 'vitest';
import { liveStage, simulatedStage, type Stage } from './testing/stage';
import { LIVE_MARKETPLACES, useFakes } from './testing/use-fakes';

const rig = await useFakes();

describe.each(['simulated', ...LIVE_MARKETPLACES] as const)('the %s adapter', (kind) => {
  const arrange = (): Promise<Stage> => (kind === 'simulated' ? simulatedStage(rig) : liveStage(rig, kind));

  it('publishes, reprices and delists', async () => {
    const { trader, listing, offered } = await arrange();
    const params = { id: listing.id };
    expect(await offered()).toMatchObject({ quantity: 4, price: 100 });
    await trader.seller.call('editListing', { params, body: { version: listing.version, price: '119.99' } });
    expect(await trader.until(offered, (offer) => offer?.price === 119.99)).toMatchObject({ quantity: 4 });
    await trader.seller.call('deleteListing', { params });
    await trader.until(offered, (offer) => offer === null);
  });

  it('takes a sale from order to matched payout', async () => {
    const { trader, offered, sell, complete, pay } = await arrange();
    const id = await sell(2);
    const order = await trader.order(id);
    expect(order).toMatchObject({ state: 'new', quantity: 2, seats: [1, 2], oversold: false });
    await trader.until(offered, (offer) => offer?.quantity === 2);
    await trader.transfer(order);
    await trader.delivered(id);
    await complete(id);
    await trader.order(id, ({ state }) => state === 'completed');
    await pay(id);
    expect(await trader.payout(order.marketplace)).toMatchObject({ state: 'matched', orderIds: [order.id] });
  });

  it('offers the seats again once it has taken a rejection', async () => {
    const { trader, offered, sell } = await arrange();
    const order = await trader.order(await sell(4));
    await trader.until(offered, (offer) => offer === null);
    await trader.seller.call('rejectOrder', { params: { id: order.id }, body: { reason: 'priced_incorrectly' } });
    await trader.until(offered, (offer) => offer?.quantity === 4);
    expect(await trader.order(order.externalOrderId)).toMatchObject({ state: 'rejected', decision: null });
  });

  it('follows a change of recipient, and then a cancellation', async () => {
    const { trader, offered, sell, cancel, changeBuyerEmail } = await arrange();
    const id = await sell(2);
    const { revision } = await trader.order(id);
    await changeBuyerEmail(id, 'other@example.com');
    const changed = await trader.order(id, ({ buyerTransferEmail }) => buyerTransferEmail === 'other@example.com');
    expect(changed.revision).toBeGreaterThan(revision);
    await cancel(id);
    await trader.order(id, ({ state }) => state === 'cancelled');
    await trader.until(offered, (offer) => offer?.quantity === 4);
  });
});
