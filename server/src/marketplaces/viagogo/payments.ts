import { cents, sumCents } from '@ticket-inventory/core';
import { millisecondsInWeek } from 'date-fns/constants';
import { z } from 'zod';
import type { PayoutReport, Polled } from '../adapter';
import { isRefusal, jsonOf, nullIfRefused } from '../remote/api';
import { lenient, remoteId, remoteInstant, remoteText } from '../remote/fields';
import type { Link } from '../remote/link';
import { pollWindow } from '../remote/poll-window';
import { warnSeller } from '../remote/warnings';
import { halPage, usd } from './hal';

const listed = z.object({ id: remoteId, created_at: lenient(remoteInstant) });

const lines = z
  .array(z.object({ amount: usd, reason_description: remoteText, sale_id: lenient(remoteId) }))
  .nullish()
  .transform((given) => given ?? []);

const paidSale = z.object({
  proceeds: lines,
  charges: lines,
  credits: lines,
  _embedded: lenient(z.object({ sale: z.object({ id: remoteId }) })),
});

const paymentShape = z.object({
  id: remoteId,
  created_at: remoteInstant,
  payment_amount: usd,
  charges: lenient(usd),
  credits: lenient(usd),
  _embedded: z.object({ sales: z.array(paidSale).nullish() }).nullish(),
});
type Payment = z.infer<typeof paymentShape>;

/** The list has no filter, so old payments are passed over here. One may be listed days after it was made. */
export function pollPayouts(link: Link, cursor: string | null): Promise<Polled<PayoutReport>> {
  const { api, context } = link;
  return pollWindow(cursor, {
    now: context.now(),
    overlapMs: millisecondsInWeek,
    async readPage(since, page) {
      const reply = await api.call('GET', page ?? '/payments').catch(async (failure: unknown) => {
        if (!page && isRefusal(failure)) await warnSeller(link, `Payments cannot be read. ${failure.message}`);
        throw failure;
      });
      const { items, nextPage } = api.parse(halPage, reply);
      const reports: PayoutReport[] = [];
      for (const { id, created_at: createdAt } of items.flatMap((item) => listed.safeParse(item).data ?? [])) {
        if (!createdAt || createdAt >= since) reports.push(...(await reportsOf(link, id, since)));
      }
      return { reports, nextPage, at: reply.at };
    },
  });
}

async function reportsOf(link: Link, id: string, since: Date): Promise<PayoutReport[]> {
  const reply = await link.api.call('GET', `/payments/${id}`).catch(nullIfRefused);
  const { data: payment } = paymentShape.safeParse(reply && jsonOf(reply));
  if (!payment) {
    await warnSeller(link, `Payment ${id} is not in US dollars or could not be read, so it is not under Payments.`);
    return [];
  }
  if (payment.created_at < since) return [];
  const paidFor = (payment._embedded?.sales ?? []).filter(({ proceeds }) => proceeds.length > 0);
  return [
    {
      externalPayoutId: payment.id,
      amount: payment.payment_amount,
      receivedAt: payment.created_at.toISOString().slice(0, 10),
      externalOrderIds: paidFor.flatMap((sale) => sale._embedded?.sale.id ?? sale.proceeds[0]?.sale_id ?? []),
      adjustments: [...adjustmentsOf(payment, 'charges', -1), ...adjustmentsOf(payment, 'credits', 1)],
    },
  ];
}

/** The sign of a charge is not documented, so it is set here. What no sale accounts for becomes one last line. */
function adjustmentsOf(payment: Payment, kind: 'charges' | 'credits', sign: 1 | -1): PayoutReport['adjustments'] {
  const itemised = (payment._embedded?.sales ?? [])
    .flatMap((sale) => sale[kind])
    .map(({ amount, reason_description: reason, sale_id: saleId }) => ({
      description: `${reason ?? `Unexplained ${kind}`}${saleId ? ` (order ${saleId})` : ''}`,
      amount: cents(sign * Math.abs(amount)),
    }));
  const rest = Math.abs(payment[kind] ?? 0) - Math.abs(sumCents(itemised.map(({ amount }) => amount)));
  return rest > 0 ? [...itemised, { description: `Other ${kind}`, amount: cents(sign * rest) }] : itemised;
}
