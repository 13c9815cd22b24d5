import type { ListingDetail } from '@ticket-inventory/core';
import { Trader } from './trading';
import type { Live, Rig } from './use-fakes';

/** A seller with four seats on sale, and the marketplace's side of the trade, whether it is simulated or a fake. */
export interface Stage {
  trader: Trader;
  listing: ListingDetail;
  offered: () => Promise<{ quantity: number; price: number } | null>;
  sell: (quantity: number) => Promise<string>;
  cancel: (orderId: string) => Promise<unknown>;
  complete: (orderId: string) => Promise<unknown>;
  pay: (orderId: string) => Promise<unknown>;
  changeBuyerEmail: (orderId: string, email: string) => Promise<unknown>;
}

export type ListingFields = Parameters<Trader['seller']['addListing']>[0];

export async function liveStage(rig: Rig, marketplace: Live, fields: ListingFields = {}): Promise<Stage> {
  const trader = new Trader(rig, await rig.server.signUp());
  await trader.connect(marketplace);
  const fake = rig.fakes[marketplace];
  return {
    trader,
    listing: await trader.seller.addLiveListing({ targets: [marketplace], ...fields }),
    offered: () => Promise.resolve(fake.offered()),
    sell: (quantity) => Promise.resolve(fake.sell(quantity)),
    cancel: (id) => Promise.resolve(fake.cancel(id)),
    complete: (id) => Promise.resolve(fake.complete(id)),
    pay: (id) => Promise.resolve(fake.pay(id)),
    changeBuyerEmail: (id, email) => Promise.resolve(fake.changeBuyerEmail(id, email)),
  };
}

export async function simulatedStage(rig: Rig): Promise<Stage> {
  const marketplace = 'seatgeek';
  const seller = await (await rig.server.signUp()).connect(marketplace);
  const trader = new Trader(rig, seller);
  const listing = await seller.addLiveListing();
  return {
    trader,
    listing,
    async offered() {
      const offer = await seller.call('readSimulatedListing', { params: { marketplace, listingId: listing.id } });
      return offer.listed && offer.quantity > 0 ? { quantity: offer.quantity, price: Number(offer.price) } : null;
    },
    sell: async (quantity) => (await seller.sell(listing.id, { quantity })).externalOrderId,
    cancel: (externalOrderId) => seller.call('simulateCancel', { params: { marketplace, externalOrderId } }),
    complete: (externalOrderId) => seller.call('simulateComplete', { params: { marketplace, externalOrderId } }),
    async pay(id) {
      const body = { amount: (await trader.order(id)).payoutExpected, externalOrderIds: [id] };
      return seller.call('simulatePayout', { params: { marketplace }, body });
    },
    changeBuyerEmail: (externalOrderId, buyerTransferEmail) =>
      seller.sell(listing.id, { externalOrderId, buyerTransferEmail }),
  };
}
