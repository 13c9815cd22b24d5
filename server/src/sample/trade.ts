import { randomInt } from 'node:crypto';
import type { Order } from '@ticket-inventory/core';
import { addHours, addMinutes, subDays, subHours } from 'date-fns';
import { listBarcodes } from '../barcodes';
import type { Unit } from '../platform/context';
import {
  type ListingKey,
  LISTINGS,
  PAYOUTS,
  SALES,
  type SampleListing,
  type SamplePayout,
  type SampleSale,
} from './catalogue';
import type { Play } from './play';
import { dollars, type Stock } from './stock-up';

const SHARE_AFTER_FEES = 0.9;
const HOURS_TO_DELIVER = 48;

/** Plays the catalogue's sales, payouts and competitors' prices through the simulated marketplaces. */
export async function trade(unit: Unit, play: Play, stock: Stock): Promise<void> {
  const { now } = unit;
  const sold: { sale: SampleSale; order: Order }[] = [];
  for (const sale of SALES) {
    const listing = stock[sale.listing];
    const at = subHours(now, sale.hoursAgo);
    const order = await play(at, 'simulateOrder', {
      params: { marketplace: sale.on },
      body: {
        listingId: listing.id,
        quantity: sale.quantity,
        payoutExpected: dollars(Number(listing.price) * sale.quantity * SHARE_AFTER_FEES),
        deadlineAt: sale.dueInHours ? addHours(now, sale.dueInHours) : addHours(at, HOURS_TO_DELIVER),
      },
    });
    await settle(unit, play, order, sale.outcome, addMinutes(at, 20));
    sold.push({ sale, order });
  }
  for (const [key, payout] of Object.entries(PAYOUTS)) {
    await pay(
      play,
      now,
      payout,
      sold.filter(({ sale }) => sale.payout === key).map(({ order }) => order),
    );
  }
  for (const [key, { rivalPrice }] of Object.entries(LISTINGS) as [ListingKey, SampleListing][]) {
    if (!rivalPrice) continue;
    const { eventId, section } = stock[key];
    await play(now, 'simulateComparable', {
      params: { marketplace: 'stubhub' },
      body: { eventId, section, price: dollars(rivalPrice) },
    });
  }
}

async function settle(unit: Unit, play: Play, order: Order, outcome: SampleSale['outcome'], at: Date): Promise<void> {
  const params = { id: order.id };
  const atMarketplace = { params: { marketplace: order.marketplace, externalOrderId: order.externalOrderId } };
  if (outcome === 'accepted') await play(at, 'acceptOrder', { params });
  if (outcome === 'rejected') await play(at, 'rejectOrder', { params, body: { reason: 'suspected_fraud' } });
  if (outcome === 'cancelled') await play(at, 'simulateCancel', atMarketplace);
  if (outcome === 'fulfilled' || outcome === 'completed') await fulfil(unit, play, order, at);
  if (outcome === 'completed') await play(addHours(at, HOURS_TO_DELIVER), 'simulateComplete', atMarketplace);
}

async function fulfil({ tx }: Unit, play: Play, order: Order, at: Date): Promise<unknown> {
  const params = { id: order.id };
  const reference = `SAMPLE${randomInt(1e7, 1e8)}`;
  switch (order.fulfilment.method) {
    case 'mobile':
      return play(at, 'fulfilOrder', { params, body: { method: 'mobile', transferRef: reference } });
    case 'physical':
      return play(at, 'createAirbill', { body: { orderId: order.id, carrier: 'FedEx', tracking: reference } });
    case 'barcode': {
      const codes = await listBarcodes(tx, order.accountId, order.listingId);
      const usable = codes.filter(
        ({ seat, status }) => status === 'unused' && (seat === null || order.seats.includes(seat)),
      );
      const barcodeIds = usable.slice(0, order.quantity).map(({ id }) => id);
      return play(at, 'fulfilOrder', { params, body: { method: 'barcode', barcodeIds } });
    }
  }
}

async function pay(
  play: Play,
  now: Date,
  { on, daysAgo, shortBy = 0, namesNoOrders, reconciled }: SamplePayout,
  orders: Order[],
): Promise<void> {
  const at = subDays(now, daysAgo);
  const due = orders.reduce((sum, { payoutExpected }) => sum + Number(payoutExpected), 0);
  const externalOrderIds = namesNoOrders ? [] : orders.map(({ externalOrderId }) => externalOrderId);
  const { id } = await play(at, 'simulatePayout', {
    params: { marketplace: on },
    body: { amount: dollars(due - shortBy), externalOrderIds },
  });
  if (reconciled) await play(at, 'reconcilePayout', { params: { id } });
}
