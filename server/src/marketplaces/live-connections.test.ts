import type { MarketplaceCard } from '@ticket-inventory/core';
import { describe, expect, it } from 'vitest';
import { storedRows } from '../testing/stored-rows';
import { liveStage } from './testing/stage';
import { Trader } from './testing/trading';
import { LIVE_MARKETPLACES, useFakes } from './testing/use-fakes';

const rig = await useFakes();

describe.each(LIVE_MARKETPLACES)('connecting to %s', (id) => {
  const fake = rig.fakes[id];
  const cardOf = async ({ seller }: Trader): Promise<MarketplaceCard | undefined> =>
    (await seller.call('listMarketplaces')).items.find(({ marketplace }) => marketplace === id);

  it('is refused with credentials that do not work, and never shows or stores in the clear ones that do', async () => {
    const trader = new Trader(rig, await rig.server.signUp());
    const [stale, credentials] = [fake.newSeller(), fake.revoke()];
    const refused = await trader.seller.refused('connectMarketplace', { params: { id }, body: { credentials: stale } });
    expect(refused.message).toContain('does not accept these credentials');
    expect(await cardOf(trader)).toMatchObject({ status: 'disconnected' });
    await trader.connect(id, credentials);
    const card = await cardOf(trader);
    expect(card).toMatchObject({ status: 'connected', simulated: false });
    expect(JSON.stringify([card, await storedRows(rig.server)])).not.toContain(
      credentials.clientSecret ?? credentials.secret,
    );
  });

  it('shows revoked credentials as an error, and catches up on the sales it missed once reconnected', async () => {
    const { trader } = await liveStage(rig, id);
    const credentials = fake.revoke();
    const card = await trader.until(
      () => cardOf(trader),
      (seen) => seen?.status === 'error',
    );
    expect(card?.lastError).toContain('Connect with new ones');
    const missed = fake.sell(2);
    await rig.server.advance(3_600_000);
    await trader.connect(id, credentials);
    expect(await trader.order(missed)).toMatchObject({ state: 'new' });
    expect(await cardOf(trader)).toMatchObject({ status: 'connected', lastError: null });
  });

  it('asks before going live without spending the credentials, then clears the simulation', async () => {
    const seller = await (await rig.server.signUp()).connect('seatgeek');
    const trader = new Trader(rig, seller);
    const listing = await seller.addLiveListing({ ticketType: 'barcode' });
    await trader.sendBarcodes(await seller.sell(listing.id));
    await seller.call('simulatePayout', { params: { marketplace: 'seatgeek' }, body: { amount: '10.00' } });
    const body = { credentials: fake.newSeller() };
    const asked = await seller.refused('connectMarketplace', { params: { id }, body });
    expect(asked).toMatchObject({ status: 409, code: 'confirm_going_live' });
    await seller.call('connectMarketplace', { params: { id }, body: { ...body, goLive: true } });
    expect((await seller.call('listOrders')).items).toEqual([]);
    expect((await seller.call('listPayouts')).items).toEqual([]);
    const codes = await seller.call('listBarcodes', { query: { listingId: listing.id } });
    expect(codes.items.map(({ status }) => status)).toEqual(['unused', 'unused']);
    expect(await seller.listingOnce(listing.id)).toMatchObject({ state: 'paused', quantityAvailable: 4 });
    const simulate = { params: { id: 'seatgeek' }, body: { simulated: true } };
    expect(await seller.refused('connectMarketplace', simulate)).toMatchObject({ status: 409 });
  });

  it('cannot be disconnected while an order is open, though its credentials can be replaced', async () => {
    const { trader } = await liveStage(rig, id);
    const order = await trader.order(fake.sell(2));
    const refusal = await trader.seller.refused('disconnectMarketplace', { params: { id } });
    expect(refusal).toMatchObject({ status: 409, message: expect.stringContaining('open orders') });
    await trader.connect(id, fake.revoke());
    await trader.transfer(order);
    await trader.delivered(order.externalOrderId);
    expect(await trader.seller.call('disconnectMarketplace', { params: { id } })).toMatchObject({ notDelisted: [] });
  });

  it('delists on disconnecting', async () => {
    const { trader } = await liveStage(rig, id);
    expect(await trader.seller.call('disconnectMarketplace', { params: { id } })).toMatchObject({ notDelisted: [] });
    expect(fake.offered()).toBeNull();
  });
});
