import { formatZoned, type OrderAction, orderRefusal, type ConflictCode } from '@ticket-inventory/core';
import type { Unit } from '../platform/context';
import type { OrderRow } from '../platform/database/schema';
import type { Actor } from '../platform/http/handlers';
import { conflict, type Refusal } from '../platform/http/refusals';
import { venueStamp } from '../platform/zone-stamp';
import { lockOrder } from './store';
import { orderDetailView } from './views';

export function orderConflict(unit: Unit, order: OrderRow, code: ConflictCode, message: string): Refusal {
  return conflict(code, message, { current: orderDetailView(unit.secrets, order) });
}

/** Locks the order, and tells the loser of a race who won and when. */
export async function lockFor(unit: Unit, actor: Actor, id: string, action: OrderAction): Promise<OrderRow> {
  const order = await lockOrder(unit.tx, actor.accountId, id);
  const refusal = orderRefusal(order, action);
  if (!refusal) return order;
  const move = order.history.findLast((entry) => entry.action === order.state);
  const winner = move ? ` It was ${order.state} by ${move.by} on ${atVenue(order, move.at)}.` : '';
  throw orderConflict(unit, order, 'wrong_state', refusal + winner);
}

export function refuseOthersClaim(unit: Unit, actor: Actor, order: OrderRow): void {
  const { claim } = order;
  if (!claim || claim.memberId === actor.memberId) return;
  const message = `${claim.name} started this order on ${atVenue(order, claim.at)}. Take it over to continue.`;
  throw orderConflict(unit, order, 'claimed', message);
}

export function refuseStaleRevision(unit: Unit, order: OrderRow, revision: number | undefined): void {
  if (revision === undefined || revision === order.revision) return;
  const changes = order.history.filter((entry) => (entry.revision ?? 0) > revision).map(({ detail }) => detail);
  const message = ['This order changed after you opened it.', ...changes, 'Check it, then fulfil again.'].join(' ');
  throw orderConflict(unit, order, 'stale_revision', message);
}

function atVenue(order: OrderRow, instant: string): string {
  const at = new Date(instant);
  return formatZoned(at, venueStamp(at, order.sold.event.venueTimeZone));
}
