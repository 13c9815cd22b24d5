import { MARKETPLACE_NAMES } from '@ticket-inventory/core';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/database';
import { packedRow } from '../platform/database/packed';
import { prepared } from '../platform/database/prepared';
import { type ConnectionRow, connections, type OrderRow } from '../platform/database/schema';
import type { MarketplaceAdapter, OrderRef } from './adapter';
import { MarketplaceFailure } from './failure';
import { liveAdapter } from './live';
import { simulatedAdapter } from './simulated/adapter';

export function adapterFor(context: Context, connection: ConnectionRow, signal?: AbortSignal): MarketplaceAdapter {
  if (connection.status === 'disconnected') return disconnectedAdapter(connection);
  return (connection.simulated ? simulatedAdapter : liveAdapter)(context, connection, signal);
}

const selectConnection = prepared((db) =>
  db
    .select({ connection: packedRow(connections) })
    .from(connections)
    .where(eq(connections.id, sql.placeholder('id'))),
);

export async function readConnection(db: Db, id: string): Promise<ConnectionRow | undefined> {
  return (await selectConnection(db, { id }))[0]?.connection;
}

export function orderRef({ externalOrderId, quantity, seats, sold }: OrderRow): OrderRef {
  return { externalOrderId, quantity, seats, row: sold.row };
}

function disconnectedAdapter({ marketplace }: ConnectionRow): MarketplaceAdapter {
  const message = `${MARKETPLACE_NAMES[marketplace]} is disconnected. Connect it again first.`;
  const refuse = (): Promise<never> => Promise.reject(new MarketplaceFailure('refused', message));
  const listings = { publish: refuse, lowerQuantity: refuse, reprice: refuse, delist: refuse };
  const orders = { accept: refuse, reject: refuse, deliver: refuse, hasDelivery: refuse };
  return { concurrency: 100, seatsTogether: false, wantsAirbillFile: false, ...listings, ...orders };
}
