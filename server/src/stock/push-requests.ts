import type { Unit } from '../platform/context';
import { anyId } from '../platform/database/prepared';
import type { PushKind } from '../platform/database/schema';
import { refreshStates } from './listing-states';

const ADD_OFFERS = `
  insert into offers (listing_id, connection_id, marketplace)
  select listings.id, connections.id, connections.marketplace
  from listings join connections using (account_id)
  where listings.id = ${anyId('$1')} and not listings.deleted
    and listings.targets ? connections.marketplace and connections.status <> 'disconnected'
  on conflict do nothing`;

const ADD_REQUESTS = `
  insert into push_requests (offer_id, connection_id, kind, due_at)
  select offers.id, offers.connection_id, $2, $3
  from offers join connections on connections.id = offers.connection_id
  where offers.listing_id = ${anyId('$1')} and connections.status <> 'disconnected'
    and ($4::uuid is null or connections.id = $4)`;

const RESTART_REQUESTS = `
  update push_requests set due_at = $2, attempts = 0
  where attempts > 0 and offer_id = any(array(select id from offers where listing_id = $1))`;

interface Scope {
  accountId: string;
  listingIds: readonly string[];
  /** Leaves the other marketplaces alone. */
  connectionId?: string;
}

/** Queues a push of the listings to each marketplace that they have been offered on. */
export async function requestPushes(
  unit: Unit,
  kind: PushKind,
  { accountId, listingIds, connectionId }: Scope,
): Promise<void> {
  wakeAfterCommit(unit, accountId);
  await unit.tx.write(ADD_REQUESTS, [listingIds, kind, unit.now.toISOString(), connectionId ?? null]);
}

/**
 * Queues everything about the listings for each connected target, new ones included, and brings their states up to
 * date. The caller holds their locks. A change that takes tickets off sale also needs a `cut`, which goes first.
 */
export async function publishListings(unit: Unit, scope: Scope): Promise<void> {
  await unit.tx.write(ADD_OFFERS, [scope.listingIds]);
  await requestPushes(unit, 'publish', scope);
  await refreshStates(unit.tx, scope.listingIds);
}

export async function retryPushes(unit: Unit, accountId: string, listingId: string): Promise<void> {
  wakeAfterCommit(unit, accountId);
  await unit.tx.write(RESTART_REQUESTS, [listingId, unit.now.toISOString()]);
}

export function wakeAfterCommit(unit: Unit, accountId: string): void {
  unit.afterCommit(() => unit.context.wakeups.emit('sync', accountId));
}
