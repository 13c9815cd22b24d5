import type { OrderDetail, TicketType } from '@ticket-inventory/core';
import { accepting, dueToSend, lockFor, noted, refuseOthersClaim, refuseStaleRevision, saveChange } from '../orders';
import type { Unit } from '../platform/context';
import type { OrderRow, StoredHistoryEntry } from '../platform/database/schema';
import type { Actor } from '../platform/http/handlers';
import { invalid } from '../platform/http/refusals';

const METHOD_HINTS: Record<TicketType, string> = {
  mobile: 'This order is delivered by mobile transfer, with its reference.',
  barcode: 'This order is delivered by selecting its barcodes.',
  physical: 'This order is shipped, with an airbill.',
};

/** What a member entered, as the order stores it and its history shows it. */
export type Entered = Pick<OrderRow, 'deliveryInput' | 'referenceHash'> &
  Pick<StoredHistoryEntry, 'detail' | 'sealedDetail'>;

function refuseOtherMethod(order: OrderRow, method: TicketType): void {
  if (order.method !== method) throw invalid({ method: METHOD_HINTS[order.method] });
}

export async function lockToFulfil(
  unit: Unit,
  actor: Actor,
  id: string,
  { method, revision }: { method: TicketType; revision?: number },
): Promise<OrderRow> {
  const order = await lockFor(unit, actor, id, 'fulfil');
  refuseOtherMethod(order, method);
  refuseOthersClaim(unit, actor, order);
  refuseStaleRevision(unit, order, revision);
  return order;
}

/** Marks a locked order fulfilled, accepting it if it is new, and queues its delivery. */
export function handOver(unit: Unit, actor: Actor, before: OrderRow, entered: Entered): Promise<OrderDetail> {
  const { now } = unit;
  const { deliveryInput, referenceHash, ...details } = entered;
  const by = actor.name;
  const accepted = accepting(before.state === 'new' ? noted(before, now, { by, action: 'accepted' }) : before, now);
  const order: OrderRow = {
    ...noted(accepted, now, { by, action: before.state === 'fulfilled' ? 'corrected' : 'fulfilled', ...details }),
    state: 'fulfilled',
    started: true,
    claim: null,
    deliveryInput,
    referenceHash,
    deliveryStatus: before.finishOnSite ? 'recorded' : 'sending',
    deliveryMessage: null,
  };
  return saveChange(unit, order.finishOnSite ? order : dueToSend(order, now));
}
