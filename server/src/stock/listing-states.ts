import {
  type ListingState,
  listingState,
  type Marketplace,
  type OfferState,
  offSaleState,
} from '@ticket-inventory/core';
import { bulkUpdate } from '../platform/database/bulk';
import type { Db } from '../platform/database/database';
import { anyId } from '../platform/database/prepared';
import { type ListingRow, listings } from '../platform/database/schema';

type Standing = Pick<ListingRow, 'deleted' | 'paused' | 'quantityAvailable' | 'targets'>;

export function isOnOffer(listing: Standing, marketplace: Marketplace): boolean {
  return offSaleState(listing) === null && listing.targets.includes(marketplace);
}

const SELECT_STANDING = `
  select id, state, deleted, paused, quantity_available as "quantityAvailable", array(
    select offers.state from offers join connections on connections.id = offers.connection_id
    where offers.listing_id = listings.id and listings.targets ? offers.marketplace and connections.status <> 'disconnected'
  ) as offers
  from listings where id = ${anyId('$1')}`;

const saveStates = bulkUpdate(listings, ['state']);

/** Works out the listings' states again. The caller holds their locks. */
export async function refreshStates(tx: Db, listingIds: readonly string[]): Promise<void> {
  const rows = await tx.run<Standing & { id: string; state: ListingState; offers: OfferState[] }>(SELECT_STANDING, [
    listingIds,
  ]);
  const changed = rows.flatMap((row) => {
    const state = listingState(row, row.offers);
    return state === row.state ? [] : [{ id: row.id, state }];
  });
  await saveStates(tx, changed);
}
