import { randomBytes, randomInt } from 'node:crypto';
import { type Parsed, scaleCents } from '@ticket-inventory/core';
import { addHours, min } from 'date-fns';
import { type OrderReport, simulated } from '../marketplaces';
import { findReported, takeNewOrder, updateOrder } from '../orders';
import type { Unit } from '../platform/context';
import type { ConnectionRow, OrderRow } from '../platform/database/schema';
import { found, invalid } from '../platform/http/refusals';
import type { StockedListing } from '../stock';

type Sale = Parsed<'simulateOrder', 'body'>;

const PAYOUT_PERCENT = 90;
const HOURS_TO_DELIVER = 48;

export async function sendSale(
  unit: Unit,
  connection: ConnectionRow,
  listing: StockedListing,
  sale: Sale,
): Promise<OrderRow> {
  if (sale.seats?.length && new Set(sale.seats).size !== sale.quantity) {
    throw invalid({ seats: 'Name one seat for each ticket, or none.' });
  }
  const externalOrderId = sale.externalOrderId ?? `SIM-${randomBytes(5).toString('hex').toUpperCase()}`;
  const fresh = await simulated.sell(unit.tx, connection.id, externalOrderId, listing.id, sale.quantity);
  const known = fresh ? undefined : await findReported(unit.tx, connection.id, externalOrderId);
  if (known) {
    const {
      payoutExpected = known.payoutExpected,
      deadlineAt = null,
      buyerTransferEmail = null,
      shipAddress = null,
    } = sale;
    return updateOrder(unit, known, {
      ...reportOf(known, 'open'),
      payoutExpected,
      deadlineAt,
      buyerTransferEmail,
      shipAddress,
    });
  }
  // A number that the marketplace knows and we do not was cancelled before it arrived.
  return takeNewOrder(unit, connection, listing, {
    ...madeUp(listing, sale, unit.now),
    externalOrderId,
    status: fresh ? 'open' : 'cancelled',
  });
}

export async function sendCancellation(
  unit: Unit,
  connection: ConnectionRow,
  externalOrderId: string,
): Promise<OrderRow | undefined> {
  await simulated.cancel(unit.tx, connection.id, externalOrderId);
  const known = await findReported(unit.tx, connection.id, externalOrderId);
  return known && updateOrder(unit, known, reportOf(known, 'cancelled'));
}

export async function sendCompletion(
  unit: Unit,
  connection: ConnectionRow,
  externalOrderId: string,
): Promise<OrderRow> {
  const known = found(await findReported(unit.tx, connection.id, externalOrderId), 'order');
  return updateOrder(unit, known, reportOf(known, 'completed'));
}

function reportOf(
  { externalOrderId, listingId, quantity, payoutExpected, buyer }: OrderRow,
  status: OrderReport['status'],
): OrderReport {
  return {
    externalOrderId,
    listing: { listingId },
    status,
    quantity,
    seats: [],
    payoutExpected,
    deadlineAt: null,
    ...buyer,
  };
}

function madeUp(listing: StockedListing, sale: Sale, now: Date): Omit<OrderReport, 'externalOrderId' | 'status'> {
  const buyer = randomInt(10, 1000);
  const shipped = listing.ticketType === 'physical';
  const {
    quantity,
    seats = [],
    payoutExpected = scaleCents(listing.price, quantity * PAYOUT_PERCENT, 100),
    deadlineAt = min([addHours(now, HOURS_TO_DELIVER), listing.event.startsAt]),
    buyerTransferEmail = shipped ? null : `buyer${buyer}@example.com`,
    shipAddress = shipped ? `${buyer} Sample Street, Springfield, IL 62701` : null,
  } = sale;
  const recipient = { buyerDeliveryName: `Sample buyer ${buyer}`, buyerTransferEmail, shipAddress };
  return { listing: { listingId: listing.id }, quantity, seats, payoutExpected, deadlineAt, ...recipient };
}
