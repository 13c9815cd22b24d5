import { marketplaceLabel } from '@ticket-inventory/core';
import type { OrderRow, StoredHistoryEntry } from '../platform/database/schema';

// The steps that an order's transitions share. Each answers with a changed copy and writes nothing.

export function noted(order: OrderRow, now: Date, entry: Omit<StoredHistoryEntry, 'at'>): OrderRow {
  return { ...order, history: [...order.history, { at: now.toISOString(), ...entry }] };
}

export function marketplaceOf({ marketplace, simulated }: Pick<OrderRow, 'marketplace' | 'simulated'>): string {
  return marketplaceLabel(marketplace, simulated);
}

export function dueToSend(order: OrderRow, now: Date): OrderRow {
  return { ...order, sendAt: now, sendAttempts: 0, sendSerial: order.sendSerial + 1 };
}

export function nothingToSend(order: OrderRow): OrderRow {
  return { ...order, decision: null, sendAt: null, sendSerial: order.sendSerial + 1 };
}

/** Tells the marketplace of the acceptance, unless it already knows. */
export function accepting(order: OrderRow, now: Date): OrderRow {
  if (order.acceptance === 'confirmed') return { ...order, decision: null };
  return dueToSend(
    { ...order, acceptance: 'local', decision: { kind: 'accept', status: 'sending', message: null } },
    now,
  );
}

export function rejecting(order: OrderRow, now: Date): OrderRow {
  const decision = { kind: 'reject', status: 'sending', message: null } as const;
  return dueToSend({ ...order, state: 'rejected', claim: null, decision }, now);
}
