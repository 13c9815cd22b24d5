import { cents, sumCents } from '@ticket-inventory/core';
import { and, eq, gt, isNull } from 'drizzle-orm';
import { z } from 'zod';
import { orders } from '../../platform/database/schema';
import type { PayoutReport, Polled } from '../adapter';
import { jsonOf, nullIfRefused } from '../remote/api';
import { decimalDollars, lenient, remoteId, remoteInstant, remoteText } from '../remote/fields';
import { warnSeller } from '../remote/warnings';
import type { Office } from './office';
import { orderShape, theirOrderId } from './order';
import { reportsOf } from './orders';

const ORDERS_PER_PAGE = 10;
const SETTLED = ['completed', 'captured'];

const paymentList = z.object({
  payments: z.array(
    z.object({
      id: remoteId,
      state: remoteText,
      amount: decimalDollars,
      is_refund: lenient(z.boolean()),
      created_at: lenient(remoteInstant),
    }),
  ),
});

/**
 * Payments are made order by order, and the list of them all is open only to Ticket Evolution's own point of sale.
 * So each completed order without a payout is asked about, and the cursor is the last one asked.
 */
export async function pollPayouts(office: Office, cursor: string | null): Promise<Polled<PayoutReport>> {
  const { id: connectionId, accountId } = office.connection;
  const here = and(eq(orders.accountId, accountId), eq(orders.connectionId, connectionId));
  const unpaid = await office.context.db
    .select({ id: orders.externalOrderId })
    .from(orders)
    .where(and(here, eq(orders.state, 'completed'), isNull(orders.payoutId), gt(orders.externalOrderId, cursor ?? '')))
    .orderBy(orders.externalOrderId)
    .limit(ORDERS_PER_PAGE);
  const reports: PayoutReport[] = [];
  for (const orderId of new Set(unpaid.map(({ id }) => theirOrderId(id)))) {
    reports.push(...((await payoutsOf(office, orderId).catch(nullIfRefused)) ?? (await unreadable(office, orderId))));
  }
  const last = unpaid[ORDERS_PER_PAGE - 1]?.id ?? null;
  return { reports, cursor: last, more: last !== null };
}

/** A payment is the gross amount, from which the seller's fee is taken. Null if an answer cannot be read. */
async function payoutsOf({ api, context }: Office, orderId: string): Promise<PayoutReport[] | null> {
  const reply = await api.call('GET', '/payments', { query: { order_id: orderId } });
  const payments = paymentList.safeParse(jsonOf(reply)).data?.payments;
  if (!payments) return null;
  const settled = payments.filter(({ state }) => SETTLED.includes(state ?? ''));
  const paid = settled.filter(({ is_refund: refund }) => !refund).sort((a, b) => Number(a.id) - Number(b.id));
  const [first] = paid;
  if (!first) return [];
  const { data: order } = orderShape.safeParse(jsonOf(await api.call('GET', `/orders/${orderId}`)));
  if (!order) return null;
  const refunds = settled
    .filter(({ is_refund: refund }) => refund)
    .map(({ amount }) => ({ description: `Refund (order ${orderId})`, amount: cents(0 - Math.abs(amount)) }));
  const gross = sumCents([...paid, ...refunds].map(({ amount }) => amount));
  return [
    {
      externalPayoutId: first.id,
      amount: cents(gross - Math.abs(order.fee ?? 0)),
      receivedAt: (first.created_at ?? context.now()).toISOString().slice(0, 10),
      externalOrderIds: reportsOf(order, api.name).map(({ externalOrderId }) => externalOrderId),
      adjustments: refunds,
    },
  ];
}

async function unreadable(office: Office, orderId: string): Promise<[]> {
  await warnSeller(office, `The payments for order ${orderId} could not be read, so they are not under Payments.`);
  return [];
}
