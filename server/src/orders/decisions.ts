import type { OrderDetail, RejectReason } from '@ticket-inventory/core';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Unit } from '../platform/context';
import { type OrderRow, orders } from '../platform/database/schema';
import type { Actor } from '../platform/http/handlers';
import { invalid } from '../platform/http/refusals';
import { wakeAfterCommit } from '../stock';
import { lockFor, orderConflict, refuseOthersClaim } from './guards';
import { accepting, marketplaceOf, noted, nothingToSend, rejecting } from './moves';
import { lockOrder, saveOrders } from './store';
import { orderDetailView } from './views';

/** Stores a member's change to a locked order, and answers with it. */
export async function saveChange(unit: Unit, order: OrderRow): Promise<OrderDetail> {
  await saveOrders(unit.tx, [order]);
  if (order.sendAt) wakeAfterCommit(unit, order.accountId);
  return orderDetailView(unit.secrets, order);
}

export async function acceptOrder(unit: Unit, actor: Actor, id: string): Promise<OrderDetail> {
  const order = accepting({ ...(await lockFor(unit, actor, id, 'accept')), state: 'accepted' }, unit.now);
  return saveChange(unit, noted(order, unit.now, { by: actor.name, action: 'accepted' }));
}

export async function rejectOrder(unit: Unit, actor: Actor, id: string, reason?: RejectReason): Promise<OrderDetail> {
  const order = await lockFor(unit, actor, id, 'reject');
  const rejectReason = reason ?? (order.oversold ? 'tickets_unavailable' : undefined);
  if (!rejectReason) throw invalid({ reason: 'Choose a reason from the list.' });
  refuseOthersClaim(unit, actor, order);
  const entry = { by: actor.name, action: 'rejected', detail: rejectReason } as const;
  return saveChange(unit, noted(rejecting({ ...order, rejectReason }, unit.now), unit.now, entry));
}

export async function claimOrder(unit: Unit, actor: Actor, id: string, takeOver = false): Promise<OrderDetail> {
  const order = await lockFor(unit, actor, id, 'claim');
  if (order.claim?.memberId === actor.memberId) return orderDetailView(unit.secrets, order);
  if (!takeOver) refuseOthersClaim(unit, actor, order);
  const claim = { memberId: actor.memberId, name: actor.name, at: unit.now.toISOString() };
  return saveChange(unit, noted({ ...order, claim, started: true }, unit.now, { by: actor.name, action: 'claimed' }));
}

export async function unclaimOrder(unit: Unit, actor: Actor, id: string): Promise<OrderDetail> {
  const order = await lockOrder(unit.tx, actor.accountId, id);
  refuseOthersClaim(unit, actor, order);
  if (!order.claim) return orderDetailView(unit.secrets, order);
  return saveChange(unit, noted({ ...order, claim: null }, unit.now, { by: actor.name, action: 'unclaimed' }));
}

export async function dropClaims({ tx }: Unit, accountId: string, memberId: string): Promise<void> {
  const theirs = sql`${orders.claim} ->> 'memberId' = ${memberId}`;
  await tx
    .update(orders)
    .set({ claim: null })
    .where(and(eq(orders.accountId, accountId), isNotNull(orders.queueAt), theirs));
}

export async function retryOrder(unit: Unit, actor: Actor, id: string): Promise<OrderDetail> {
  const order = await lockOrder(unit.tx, actor.accountId, id);
  if (order.sendAt) return saveChange(unit, { ...order, sendAt: unit.now, sendAttempts: 0 });
  if (order.decision?.kind === 'reject') return rejectOrder(unit, actor, id, order.rejectReason ?? undefined);
  if (order.decision) return saveChange(unit, accepting(order, unit.now));
  throw orderConflict(unit, order, 'wrong_state', 'Nothing is waiting to be sent for this order.');
}

export async function completeOrder(unit: Unit, actor: Actor, id: string): Promise<OrderDetail> {
  const order = await lockFor(unit, actor, id, 'complete');
  if (order.deliveryStatus === 'sending') {
    throw orderConflict(unit, order, 'wrong_state', `${marketplaceOf(order)} has not taken this delivery yet.`);
  }
  return saveChange(
    unit,
    noted(nothingToSend({ ...order, state: 'completed' }), unit.now, { by: actor.name, action: 'completed' }),
  );
}
