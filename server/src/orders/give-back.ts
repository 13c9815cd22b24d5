import type { OrderDetail } from '@ticket-inventory/core';
import { and, eq } from 'drizzle-orm';
import type { Unit } from '../platform/context';
import { barcodes, type OrderRow } from '../platform/database/schema';
import type { Actor } from '../platform/http/handlers';
import { found } from '../platform/http/refusals';
import { freeTickets, lockListing, requestPushes, type StockedListing } from '../stock';
import { saveChange } from './decisions';
import { lockFor, orderConflict } from './guards';
import { noted, nothingToSend } from './moves';
import { readOrder } from './store';

export async function lockListingOf({ tx }: Unit, { accountId, listingId }: OrderRow): Promise<StockedListing> {
  return found(await lockListing(tx, accountId, listingId), 'listing');
}

/** Ends an order that the marketplace has cancelled, or whose rejection it has taken. */
export async function giveBack(unit: Unit, listing: StockedListing, order: OrderRow): Promise<OrderRow> {
  const seatsHeldBack = order.started && !order.oversold;
  const scope = { accountId: order.accountId, listingIds: [listing.id], connectionId: order.connectionId };
  // The marketplace lowered its own count for the sale, and may put it back by itself.
  if (seatsHeldBack) await requestPushes(unit, 'cut', scope);
  else if (order.oversold) await requestPushes(unit, 'publish', scope);
  else await freeTickets(unit, listing, order.id);
  const deliveryStatus = order.deliveryStatus === 'sending' ? null : order.deliveryStatus;
  return nothingToSend({ ...order, seatsHeldBack, claim: null, deliveryStatus });
}

export async function releaseOrder(unit: Unit, actor: Actor, id: string): Promise<OrderDetail> {
  const listing = await lockListingOf(unit, await readOrder(unit.tx, actor.accountId, id));
  const order = await lockFor(unit, actor, id, 'release');
  if (!order.seatsHeldBack)
    throw orderConflict(unit, order, 'wrong_state', 'This order is not holding back any seats.');
  if ((await unit.tx.$count(barcodes, and(eq(barcodes.orderId, id), eq(barcodes.status, 'delivered')))) > 0) {
    throw orderConflict(unit, order, 'conflict', 'The buyer may have this order’s barcodes. Replace each one first.');
  }
  await freeTickets(unit, listing, id);
  return saveChange(unit, noted({ ...order, seatsHeldBack: false }, unit.now, { by: actor.name, action: 'released' }));
}
