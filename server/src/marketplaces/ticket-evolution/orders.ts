import { cents, scaleCents, sumCents, TICKET_TYPES, type TicketType } from '@ticket-inventory/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { offers } from '../../platform/database/schema';
import type { OrderReport, Polled } from '../adapter';
import { lenient, remoteId, remoteInstant } from '../remote/fields';
import { pollWindow } from '../remote/poll-window';
import { namedSeats } from '../remote/seat-numbers';
import { pauseForUnreadableSale, warnOfMissingPayout } from '../remote/warnings';
import type { Office } from './office';
import { externalOrderIdOf, orderShape, type TheirOrder } from './order';
import { offerNumberOf } from './remote-number';
import { OWN_AIRBILL, THEIR_LABEL } from './shipments';

/** The most that this call allows. */
const PER_PAGE = 10;

const orderPage = z.object({ orders: z.array(z.unknown()), total_entries: lenient(z.int()) });

const outline = z.object({
  id: lenient(remoteId),
  updated_at: lenient(remoteInstant),
  items: z.array(lenient(z.object({ ticket_group: z.object({ remote_id: remoteId }) }))),
});

export function pollOrders(office: Office, cursor: string | null): Promise<Polled<OrderReport>> {
  const { api, context, officeId } = office;
  return pollWindow(cursor, {
    now: context.now(),
    overlapMs: 2 * millisecondsInMinute,
    async readPage(since, page = '1') {
      const filter = { type: 'Order', seller_id: officeId, 'updated_at.gte': since.toISOString().replace(/\.\d+/, '') };
      const reply = await api.call('GET', '/orders', { query: { ...filter, page, per_page: PER_PAGE } });
      const { orders, total_entries: total } = api.parse(orderPage, reply);
      const reports: OrderReport[] = [];
      for (const record of orders) reports.push(...(await readRecord(office, record, since)));
      const more = orders.length > 0 && Number(page) * PER_PAGE < (total ?? Infinity);
      return { reports, nextPage: more ? String(Number(page) + 1) : null, at: reply.at };
    },
  });
}

async function readRecord(office: Office, record: unknown, since: Date): Promise<OrderReport[]> {
  const { data: seen } = outline.safeParse(record);
  const ours = seen?.items.flatMap((item) => offerNumberOf(item?.ticket_group.remote_id ?? null) ?? []) ?? [];
  if (!seen || ours.length === 0 || (seen.updated_at && seen.updated_at < since)) return [];
  const { data: order } = orderShape.safeParse(record);
  if (!order) {
    for (const number of ours) await pauseForUnreadableSale(office, seen.id, eq(offers.number, number));
    return [];
  }
  if (order.items.some(({ price }) => price === null)) await warnOfMissingPayout(office, order.id);
  return reportsOf(order, office.api.name);
}

/** The seller's fee is for the whole order, so its items share it by price. */
export function reportsOf(order: TheirOrder, marketplaceName: string): OrderReport[] {
  const { items, shipment } = order;
  const total = sumCents(items.map(({ price, quantity }) => cents((price ?? 0) * quantity)));
  return items.flatMap(({ id, price, quantity, ticket_group: group }) => {
    const number = offerNumberOf(group.remote_id);
    if (number === null) return [];
    const gross = (price ?? 0) * quantity;
    const fee = total > 0 ? scaleCents(cents(Math.abs(order.fee ?? 0)), gross, total) : 0;
    return {
      externalOrderId: externalOrderIdOf(order, id),
      listing: { number },
      status: order.status,
      quantity,
      // Until we name them in the accept, the group's seats are the listing's and not the order's.
      seats: order.status === 'open' ? [] : namedSeats(group.seats, quantity),
      payoutExpected: cents(gross - fee),
      buyerDeliveryName: shipment?.ship_to_name ?? `${marketplaceName} buyer`,
      buyerTransferEmail: shipment?.email_address ?? null,
      shipAddress: shipment?.address ?? null,
      deadlineAt: null,
      soldAt: order.created_at ?? undefined,
      finishOnSite: methodsWithoutCall(order),
      marketplaceLabel: shipment?.type === THEIR_LABEL,
    };
  });
}

function methodsWithoutCall({ items, shipment }: TheirOrder): readonly TicketType[] {
  if (items.length > 1) return TICKET_TYPES;
  return shipment?.type === THEIR_LABEL || shipment?.type === OWN_AIRBILL ? ['barcode'] : ['barcode', 'physical'];
}
