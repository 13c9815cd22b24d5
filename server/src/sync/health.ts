import { marketplaceLabel } from '@ticket-inventory/core';
import { addMilliseconds, differenceInSeconds, subHours } from 'date-fns';
import { and, eq, isNull, lt, ne, or } from 'drizzle-orm';
import { queueNotice } from '../notifications';
import type { Context, Unit } from '../platform/context';
import { type ConnectionRow, connections } from '../platform/database/schema';
import type { Lane } from './lane';

const BLIP_SECONDS = 60;

/** Keeps the marketplace's card true after a round. One that made no call has learned nothing. */
export async function recordHealth(context: Context, connection: ConnectionRow, lanes: readonly Lane[]): Promise<void> {
  if (connection.status === 'disconnected' || !lanes.some(({ called }) => called)) return;
  const failures = lanes.flatMap((lane) => lane.failures);
  const now = context.now();
  const revoked = failures.find(({ kind }) => kind === 'unauthorised');
  const trouble = revoked ?? failures.find(({ kind }) => kind === 'outage');
  const status = revoked ? 'error' : trouble ? connection.status : 'connected';
  const lastError = trouble?.message ?? null;
  const unchanged = status === connection.status && lastError === connection.lastError;
  if (unchanged && !trouble && connection.lastSyncAt && differenceInSeconds(now, connection.lastSyncAt) < 5) return;

  const pauseMs = Math.max(0, ...failures.map(({ retryAfterMs }) => retryAfterMs));
  // Connecting again moves the last sync, and how the old credentials fared says nothing about the new.
  const notReconnected = connection.lastSyncAt ? eq(connections.lastSyncAt, connection.lastSyncAt) : undefined;
  await context.transact(async (unit) => {
    const recorded = await unit.tx
      .update(connections)
      .set({
        status,
        lastError,
        ...(!trouble && { lastSyncAt: now }),
        ...(failures.length === 0 && connection.lastError && { failingSince: null }),
        ...(pauseMs > 0 && { reservedUntil: addMilliseconds(now, pauseMs) }),
      })
      .where(and(eq(connections.id, connection.id), ne(connections.status, 'disconnected'), notReconnected))
      .returning({ id: connections.id });
    if (recorded.length > 0 && trouble && (revoked ? connection.status !== 'error' : missingSales(connection, now)))
      await announceTrouble(unit, connection, trouble.message);
  });
  if (!unchanged || !connection.lastSyncAt) context.hints.send(connection.accountId, ['marketplaces']);
}

/** A polled marketplace has been silent for longer than a blip, so it may have sold seats that we still offer. */
function missingSales({ pollOrdersAt, lastSyncAt }: ConnectionRow, now: Date): boolean {
  return pollOrdersAt !== null && lastSyncAt !== null && differenceInSeconds(now, lastSyncAt) > BLIP_SECONDS;
}

/** One notice for an outage, however many listings it touches, and another only after an hour. */
export async function announceTrouble(
  unit: Unit,
  connection: ConnectionRow,
  message: string,
  listingId?: string,
): Promise<void> {
  const { id, failingSince } = connections;
  const quiet = or(isNull(failingSince), lt(failingSince, subHours(unit.now, 1)));
  const first = await unit.tx
    .update(connections)
    .set({ failingSince: unit.now })
    .where(and(eq(id, connection.id), quiet))
    .returning({ id });
  if (first.length === 0) return;
  const title = `Sync error on ${marketplaceLabel(connection.marketplace, connection.simulated)}`;
  await queueNotice(unit, {
    accountId: connection.accountId,
    title,
    body: message,
    data: { type: 'sync_error', listingId },
  });
}
