import type { OrderDetail } from '@ticket-inventory/core';

const zone = { offsetMinutes: -240, label: 'EDT' };

/** A new mobile order for seats 1 and 2, for tests of parts that need no server. */
export function sampleOrder(fields: Partial<OrderDetail> = {}): OrderDetail {
  const venue = { venue: 'Harbor Arena', venueTimeZone: 'America/New_York' };
  return {
    id: 'order-1',
    accountId: 'account-1',
    listingId: 'listing-1',
    marketplace: 'stubhub',
    simulated: false,
    externalOrderId: 'SH-1',
    event: { id: 'event-1', name: 'Summer Nights', ...venue, startsAt: '2027-07-11T00:00:00Z', startsAtZone: zone },
    section: '112',
    row: 'C',
    quantity: 2,
    seats: [1, 2],
    payoutExpected: '180.00',
    buyerDeliveryName: 'Sample buyer 1',
    buyerTransferEmail: 'buyer@example.com',
    shipAddress: null,
    state: 'new',
    rejectReason: null,
    oversold: false,
    seatsNotTogether: false,
    seatsHeldBack: false,
    deadlineAt: '2027-07-10T18:00:00Z',
    deadlineZone: zone,
    deadlineEstimated: false,
    revision: 0,
    claim: null,
    decision: null,
    fulfilment: { method: 'mobile', barcodeIds: [] },
    delivery: null,
    airbill: null,
    finishOnSite: false,
    marketplaceLabel: false,
    createdAt: '2027-07-01T12:00:00Z',
    history: [],
    ...fields,
  };
}
