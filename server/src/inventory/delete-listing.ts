import type { ListingDetail } from '@ticket-inventory/core';
import { and, eq, isNotNull, or } from 'drizzle-orm';
import type { Unit } from '../platform/context';
import type { Db } from '../platform/database/database';
import { listings, orders } from '../platform/database/schema';
import { conflict, found } from '../platform/http/refusals';
import { lockListing, recountTickets, refreshStates, requestPushes } from '../stock';
import { checkVersion } from './guards';
import { readListing } from './read-listing';

/** The row stays, since past orders point at it and its sold seats must not be listed again. */
export async function deleteListing(
  unit: Unit,
  accountId: string,
  id: string,
  version?: number,
): Promise<ListingDetail> {
  const { tx, now } = unit;
  const listing = found(await lockListing(tx, accountId, id), 'listing');
  if (!listing.deleted) {
    await checkVersion(tx, listing, version ?? listing.version);
    await checkNoOpenOrders(tx, id);
    await tx
      .update(listings)
      .set({ deleted: true, pricingRuleId: null, version: listing.version + 1, updatedAt: now })
      .where(eq(listings.id, id));
    await recountTickets(tx, { ...listing, deleted: true });
    await requestPushes(unit, 'cut', { accountId, listingIds: [id] });
    await refreshStates(tx, [id]);
  }
  return readListing(tx, accountId, id);
}

async function checkNoOpenOrders(tx: Db, listingId: string): Promise<void> {
  const unfinished = or(isNotNull(orders.queueAt), isNotNull(orders.sendAt), isNotNull(orders.decision));
  const open = await tx.$count(orders, and(eq(orders.listingId, listingId), unfinished));
  if (open === 0) return;
  const count = open === 1 ? 'an open order' : `${open} open orders`;
  throw conflict('wrong_state', `This listing has ${count}, so it cannot be deleted yet. Pause it to stop new sales.`);
}
