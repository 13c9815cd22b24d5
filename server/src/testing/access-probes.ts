import type { CallName, Listing, Order } from '@ticket-inventory/core';
import type { RawInput } from './client';
import type { Seller } from './seller';

const marketplace = 'stubhub';
const PDF = Buffer.from('%PDF-1.4\n%%EOF');

type Records = Record<'rule' | 'barcode' | 'airbill' | 'payout' | 'invite' | 'assistant', { id: string }> &
  Record<'order' | 'shipped', Order> & { listing: Listing };

/** One record of each kind, with nothing left for the server's workers to do. */
export async function addRecords(seller: Seller): Promise<Records> {
  await seller.connect(marketplace);
  const rule = await seller.call('createRule', {
    body: { name: 'Match', strategy: 'match', step: '0', zone: 'section', intervalMin: 60, active: false },
  });
  const listing = await seller.addLiveListing({ ticketType: 'barcode' });
  const barcode = await seller.call('addBarcode', { body: { listingId: listing.id, code: 'A123' } });
  const order = await seller.sell(listing.id, { quantity: 1 });
  const paper = await seller.addLiveListing({ ticketType: 'physical' });
  const shipped = await seller.sell(paper.id);
  const { airbill } = await seller.call('createAirbill', { body: { orderId: shipped.id }, file: PDF });
  await seller.orderOnce(shipped.id, ({ delivery }) => delivery?.status === 'confirmed');
  await seller.listingOnce(listing.id, ({ marketplaces }) => marketplaces[0]?.pushedQuantity === 3);
  await seller.listingOnce(paper.id, ({ marketplaces }) => marketplaces[0]?.pushedQuantity === 2);
  return {
    rule,
    listing,
    barcode,
    order,
    shipped,
    airbill: { id: airbill?.id ?? '' },
    payout: await seller.call('simulatePayout', { params: { marketplace }, body: { amount: '10.00' } }),
    invite: await seller.call('createInvite'),
    assistant: (await seller.addAssistant()).session.member,
  };
}

/**
 * For every route, the well-formed calls that name one of `their` records, in the path, query or body, beside the
 * caller's `own`. A new route does not compile until it is listed, if only to say that it takes no id.
 */
export function probesAt(their: Records, own: Records): Record<CallName, RawInput[]> {
  const at = ({ id }: { id: string }, body?: object): RawInput => ({ params: { id }, body });
  const simulated = (params: object, body?: object): RawInput => ({ params: { marketplace, ...params }, body });
  const { externalOrderId } = their.shipped;
  const { eventId, version } = own.listing;
  const newListing = { ...own.listing, id: undefined, section: 'Another' };
  const [order, listing, rule, payout] = [[at(their.order)], [at(their.listing)], [at(their.rule)], [at(their.payout)]];
  return {
    ...{ health: [], signUp: [], signIn: [], openSample: [], signOut: [], readProfile: [], editProfile: [] },
    ...{
      savePushToken: [],
      listNotifications: [],
      listMembers: [],
      listInvites: [],
      createInvite: [],
      deleteAccount: [],
    },
    ...{ listMarketplaces: [], connectMarketplace: [], disconnectMarketplace: [], listEvents: [], listOrders: [] },
    ...{ countOrders: [], listRules: [], createRule: [], listPayouts: [], readAnalytics: [], findBarcode: [] },
    ...{
      readSimulatorBehaviour: [],
      setSimulatorBehaviour: [],
      simulateCancel: [],
      simulatePayout: [],
      listListings: [],
    },
    removeMember: [at(their.assistant)],
    revokeInvite: [at(their.invite)],

    createEvent: [{ body: { ...own.listing.event, name: 'Another', id: their.listing.eventId } }],
    readListing: listing,
    createListing: [{ id: their.listing.id }, { eventId: their.listing.eventId }, { pricingRuleId: their.rule.id }].map(
      (named) => ({ body: { ...newListing, eventId, ...named } }),
    ),
    editListing: [
      at(their.listing, { version, price: '99.00' }),
      at(own.listing, { version, eventId: their.listing.eventId }),
      at(own.listing, { version, pricingRuleId: their.rule.id }),
    ],
    deleteListing: listing,
    retryListing: listing,

    listBarcodes: [{ query: { listingId: their.listing.id } }],
    addBarcode: [{ body: { listingId: their.listing.id, code: 'B456' } }],
    revealBarcode: [at(their.barcode)],
    replaceBarcode: [at(their.barcode, { code: 'B456' })],
    removeBarcode: [at(their.barcode)],

    ...{
      readOrder: order,
      acceptOrder: order,
      claimOrder: order,
      unclaimOrder: order,
      retryOrder: order,
      releaseOrder: order,
    },
    rejectOrder: [at(their.order, { reason: 'other' })],
    completeOrder: [at(their.shipped)],
    fulfilOrder: [their, own].map((records) =>
      at(records.order, { method: 'barcode', barcodeIds: [their.barcode.id] }),
    ),
    correctFulfilment: [at(their.shipped, { carrier: 'UPS', tracking: '1Z999AA10123456784' })],
    findReuse: [at(their.order, { transferRef: 'T1' })],
    createAirbill: [{ body: { orderId: their.shipped.id }, file: PDF }],
    attachAirbillFile: [{ ...at(their.airbill), file: PDF }],
    readAirbillFile: [at(their.airbill)],
    readMarketplaceLabel: [at(their.shipped)],

    ...{
      readRule: rule,
      deleteRule: rule,
      previewRule: rule,
      runRule: rule,
      editRule: [at(their.rule, { name: 'Mine' })],
    },
    ...{ readPayout: payout, listPayableOrders: payout, reconcilePayout: payout, flagPayout: payout },
    matchPayout: [at(their.payout, { orderIds: [] }), at(own.payout, { orderIds: [their.shipped.id] })],

    simulateOrder: [simulated({}, { listingId: their.listing.id, quantity: 1 })],
    simulateComplete: [simulated({ externalOrderId })],
    readSimulatedOrder: [simulated({ externalOrderId })],
    readSimulatedListing: [simulated({ listingId: their.listing.id })],
    simulateComparable: [simulated({}, { eventId: their.listing.eventId, section: '112', price: '1.00' })],
  };
}
