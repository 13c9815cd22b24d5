import { type CallAnswer, type Marketplace, MARKETPLACE_NAMES } from '@ticket-inventory/core';
import { and, eq, isNotNull, or } from 'drizzle-orm';
import type { Context, Unit } from '../platform/context';
import type { Db } from '../platform/database/database';
import { type ConnectionRow, connections, orders, pushRequests } from '../platform/database/schema';
import type { Call } from '../platform/http/handlers';
import { conflict } from '../platform/http/refusals';
import { refreshStates } from '../stock';
import { withdrawFrom } from '../sync';
import { cardOf, connectionsOf, findConnection } from './cards';
import { lockAccountListings } from './going-live';

export async function disconnectMarketplace({
  context,
  actor,
  params,
  commit,
}: Call<'disconnectMarketplace'>): Promise<CallAnswer<'disconnectMarketplace'>> {
  const connection = await findConnection(context.db, actor.accountId, params.id);
  if (!connection || connection.status === 'disconnected') return { ...cardOf(params.id, connection), notDelisted: [] };
  await refuseOpenOrders(context.db, connection);
  return withdrawFrom(context, connection, (delisted) =>
    commit(async (unit) => {
      await refuseOpenOrders(unit.tx, connection);
      return { ...cardOf(params.id, await close(unit, connection)), notDelisted: delisted ? [] : [params.id] };
    }),
  );
}

/** Takes an account's listings off every marketplace, and names those where that failed. */
export async function withdrawAccount(context: Context, accountId: string): Promise<Marketplace[]> {
  const open = (await connectionsOf(context.db, accountId)).filter(({ status }) => status !== 'disconnected');
  const failed = await Promise.all(
    open.map((connection) =>
      withdrawFrom(context, connection, async (delisted) => {
        await context.transact((unit) => close(unit, connection));
        return delisted ? [] : [connection.marketplace];
      }),
    ),
  );
  return failed.flat();
}

async function refuseOpenOrders(db: Db, { id, simulated, marketplace }: ConnectionRow): Promise<void> {
  const open = and(eq(orders.connectionId, id), or(isNotNull(orders.queueAt), isNotNull(orders.sendAt)));
  if (simulated || (await db.$count(orders, open)) === 0) return;
  throw conflict(
    'conflict',
    `${MARKETPLACE_NAMES[marketplace]} has open orders. Finish them first, or replace its credentials instead.`,
  );
}

async function close({ tx }: Unit, { id, accountId }: ConnectionRow): Promise<ConnectionRow | undefined> {
  const listingIds = await lockAccountListings(tx, accountId);
  const [closed] = await tx
    .update(connections)
    .set({ status: 'disconnected', sealedCredentials: null, lastError: null, pollOrdersAt: null, pollPayoutsAt: null })
    .where(eq(connections.id, id))
    .returning();
  await tx.delete(pushRequests).where(eq(pushRequests.connectionId, id));
  await refreshStates(tx, listingIds);
  return closed;
}
