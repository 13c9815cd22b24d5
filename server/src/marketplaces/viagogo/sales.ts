import { cents, seatsOf, TICKET_TYPES } from '@ticket-inventory/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { offers } from '../../platform/database/schema';
import type { OrderReport, Polled } from '../adapter';
import { lenient, remoteId } from '../remote/fields';
import type { Link } from '../remote/link';
import { pollWindow } from '../remote/poll-window';
import { namedSeats } from '../remote/seat-numbers';
import { pauseForUnreadableSale, warnOfMissingPayout } from '../remote/warnings';
import { buyerOf } from './buyer';
import { halPage } from './hal';
import { type Sale, saleShape, statusOf } from './sale';

/** We publish under our listing's UUID, so a sale without one was listed elsewhere. */
const ourSale = z.object({ id: lenient(remoteId), external_listing_id: z.uuid() });

export function pollOrders(link: Link, cursor: string | null): Promise<Polled<OrderReport>> {
  const { api, context } = link;
  return pollWindow(cursor, {
    now: context.now(),
    overlapMs: 2 * millisecondsInMinute,
    async readPage(since, page) {
      const firstPage = { query: { updated_since: since.toISOString().replace(/\.\d+/, '') } };
      const reply = await api.call('GET', page ?? '/sales/recentupdates', page ? {} : firstPage);
      const { items, nextPage } = api.parse(halPage, reply);
      const reports: OrderReport[] = [];
      for (const item of items) reports.push(...(await reportsOf(link, item)));
      return { reports, nextPage, at: reply.at };
    },
  });
}

async function reportsOf(link: Link, item: unknown): Promise<OrderReport[]> {
  const { data: ours } = ourSale.safeParse(item);
  if (!ours) return [];
  const { data: sale } = saleShape.safeParse(item);
  if (!sale) {
    await pauseForUnreadableSale(link, ours.id, eq(offers.listingId, ours.external_listing_id));
    return [];
  }
  if (sale.proceeds === null) await warnOfMissingPayout(link, sale.id);
  const status = statusOf(sale);
  return [
    {
      externalOrderId: sale.id,
      listing: { listingId: ours.external_listing_id.toLowerCase() },
      status,
      quantity: sale.number_of_tickets,
      seats: soldSeats(sale),
      payoutExpected: sale.proceeds ?? cents(0),
      ...(await buyerOf(link, sale)),
      deadlineAt: (status === 'open' ? sale.confirm_by : null) ?? sale.ship_by,
      soldAt: sale.created_at ?? undefined,
      finishOnSite: sale.stage === 'byHand' ? TICKET_TYPES : [],
      marketplaceLabel: sale.posted,
      lateRefusal:
        sale.codesRefused && status === 'accepted' ? `${link.api.name} could not validate the barcodes.` : undefined,
    },
  ];
}

/** The seats on a sale's barcodes are the ones that it allocated, so they come before its seating. */
function soldSeats({ barcodes, seating, number_of_tickets: quantity }: Sale): number[] {
  const allocated = barcodes.map(({ seat }) => seat);
  const [from, to] = [Number(seating?.seat_from ?? NaN), Number(seating?.seat_to ?? seating?.seat_from)];
  const block = to - from + 1 === quantity ? seatsOf([[from, to]]) : [];
  return [allocated, block].map((seats) => namedSeats(seats, quantity)).find((seats) => seats.length > 0) ?? [];
}
