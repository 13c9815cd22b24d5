import { MARKETPLACE_NAMES } from '@ticket-inventory/core';
import type { z } from 'zod';
import { queueNotice } from '../../notifications';
import type { Context } from '../../platform/context';
import { type ConnectionRow, connectionWarnings } from '../../platform/database/schema';
import { credentialsRefused, type RemoteApi } from './api';
import type { Line } from './exchange';

/** One seller's way to one live marketplace. */
export interface Link {
  context: Context;
  connection: ConnectionRow;
  api: RemoteApi;
}

export function lineTo(context: Context, connection: ConnectionRow, signal?: AbortSignal): Line {
  return { name: MARKETPLACE_NAMES[connection.marketplace], now: context.now, connectionId: connection.id, signal };
}

export function unseal<Shape>(context: Context, line: Line, shape: z.ZodType<Shape>, sealed?: string | null): Shape {
  if (!sealed) throw credentialsRefused(line.name);
  return shape.parse(JSON.parse(context.secrets.open(sealed)));
}

/** Tells the seller, once, about a record that a poll passes over or takes only in part. */
export async function warnSeller({ context, connection, api }: Link, message: string): Promise<void> {
  const { id: connectionId, accountId } = connection;
  await context.transact(async (unit) => {
    const added = await unit.tx
      .insert(connectionWarnings)
      .values({ connectionId, message })
      .onConflictDoNothing()
      .returning();
    if (added.length === 0) return;
    await queueNotice(unit, { accountId, title: `Check ${api.name}`, body: message, data: { type: 'sync_error' } });
    unit.afterCommit(() => context.log.warn({ connectionId }, message));
  });
}

export function warnOfUnreadableSale(link: Link, saleId: string | null): Promise<void> {
  const sale = saleId ? `Sale ${saleId}` : 'A sale';
  return warnSeller(link, `${sale} could not be read, so its seats are still on sale. Handle it on their site.`);
}
