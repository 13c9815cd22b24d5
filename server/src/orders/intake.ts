import type { OrderReport } from '../marketplaces';
import type { Unit } from '../platform/context';
import type { ConnectionRow, OrderRow } from '../platform/database/schema';
import { newId } from '../platform/ids';
import { eventSummary, holdTickets, requestPushes, type StockedListing } from '../stock';
import { allocate, namedSeats } from './allocation';
import { marketplaceOf } from './moves';
import { announce } from './notices';
import { insertOrder } from './store';

type Source = Pick<ConnectionRow, 'id' | 'marketplace' | 'simulated'>;

/** Records a sale that we had not heard of, gives it its tickets, and queues the pushes. The listing is locked. */
export async function takeNewOrder(
  unit: Unit,
  source: Source,
  listing: StockedListing,
  report: OrderReport,
): Promise<OrderRow> {
  const order = orderFrom(source, listing, report, unit.now);
  const scope = { accountId: listing.accountId, listingIds: [listing.id] };
  await insertOrder(unit.tx, order);
  if (order.state === 'cancelled') {
    // The marketplace lowered its own count for the sale, and may not have put it back.
    await requestPushes(unit, 'publish', { ...scope, connectionId: source.id });
    return order;
  }
  if (!order.oversold) await holdTickets(unit.tx, listing, order);
  await requestPushes(unit, 'cut', scope);
  await announce(unit, order, 'new_order', order.oversold ? 'Oversold order: reject it' : 'New order');
  return order;
}

function orderFrom(source: Source, listing: StockedListing, report: OrderReport, now: Date): OrderRow {
  const { status, buyerDeliveryName, buyerTransferEmail, shipAddress } = report;
  const held =
    status === 'cancelled'
      ? { quantity: report.quantity, seats: namedSeats(listing, report), oversold: false }
      : allocate(listing, report);
  const state = status === 'open' || held.oversold ? 'new' : status;
  const arrival = { at: now.toISOString(), by: marketplaceOf(source) };
  return {
    id: newId(),
    accountId: listing.accountId,
    connectionId: source.id,
    listingId: listing.id,
    eventId: listing.eventId,
    marketplace: source.marketplace,
    simulated: source.simulated,
    externalOrderId: report.externalOrderId,
    sold: { event: eventSummary(listing.event), section: listing.section, row: listing.row },
    method: listing.ticketType,
    costEach: listing.costEach,
    listedAt: listing.createdAt,
    createdAt: report.soldAt ?? now,
    ...held,
    payoutExpected: report.payoutExpected,
    payoutId: null,
    buyer: { buyerDeliveryName, buyerTransferEmail, shipAddress },
    revision: 1,
    finishOnSite: report.finishOnSite?.includes(listing.ticketType) ?? false,
    marketplaceLabel: report.marketplaceLabel ?? false,
    state,
    rejectReason: null,
    seatsHeldBack: false,
    claim: null,
    started: state === 'completed',
    history: [{ ...arrival, action: 'received' }, ...(state === 'new' ? [] : [{ ...arrival, action: state }])],
    deadlineAt: report.deadlineAt ?? listing.event.startsAt,
    deadlineEstimated: report.deadlineAt === null,
    alertedHours: null,
    alertDueAt: null,
    queueAt: null,
    acceptance: status === 'open' ? 'none' : 'confirmed',
    decision: null,
    deliveryInput: {},
    referenceHash: null,
    deliveryStatus: null,
    deliveryMessage: null,
    deliveryUnanswered: false,
    sendAt: null,
    sendAttempts: 0,
    sendSerial: 0,
  };
}
