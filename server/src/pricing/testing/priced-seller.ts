import type { CallInput, ListingDetail, Marketplace } from '@ticket-inventory/core';
import type { Seller, TestServer } from '../../testing';

export const UNDERCUT = {
  name: 'Undercut',
  strategy: 'undercut_amount',
  step: '1.00',
  zone: 'section',
  intervalMin: 15,
  active: true,
} as const;

interface PricedSeller {
  seller: Seller;
  /** At 100.00 with a floor of 80.00, under the rule. */
  listing: ListingDetail;
  rule: { params: { id: string } };
  compete(
    price: string,
    where?: { marketplace?: Marketplace; section?: string; priceLevel?: string },
  ): Promise<unknown>;
  /** Runs the rule, and answers with the listing's price. */
  priceAfterRun(): Promise<string>;
}

export async function pricedSeller(
  server: TestServer,
  ruleFields: Partial<CallInput<'createRule'>['body']> = {},
  listingFields: Partial<CallInput<'createListing'>['body']> = {},
): Promise<PricedSeller> {
  const seller = await (await server.signUp()).connect('stubhub', 'viagogo');
  const { id } = await seller.call('createRule', { body: { ...UNDERCUT, ...ruleFields } });
  const listing = await seller.addListing({ pricingRuleId: id, ...listingFields });
  const { eventId, section } = listing;
  return {
    seller,
    listing,
    rule: { params: { id } },
    compete: (price, { marketplace = 'stubhub', ...zone } = {}) =>
      seller.call('simulateComparable', { params: { marketplace }, body: { eventId, section, price, ...zone } }),
    async priceAfterRun() {
      await seller.call('runRule', { params: { id } });
      return (await seller.listingOnce(listing.id)).price;
    },
  };
}
