import { CREDENTIAL_FIELDS, type Marketplace, MARKETPLACE_NAMES, type MarketplaceCard } from '@ticket-inventory/core';
import { and, eq, isNotNull } from 'drizzle-orm';
import { checkCredentials, MarketplaceFailure } from '../marketplaces';
import type { Context, Unit } from '../platform/context';
import type { Db } from '../platform/database/database';
import { accounts, connections, orders } from '../platform/database/schema';
import type { Call } from '../platform/http/handlers';
import { conflict, found, invalid, refuseProblems } from '../platform/http/refusals';
import { newId } from '../platform/ids';
import { publishListings } from '../stock';
import { cardOf, connectionsOf } from './cards';
import { endSimulation, lockAccountListings } from './going-live';

type Request = Call<'connectMarketplace'>;

export async function connectMarketplace(request: Request): Promise<MarketplaceCard> {
  const { context, actor, params, body, commit } = request;
  if (body.simulated && body.credentials)
    throw invalid({ credentials: 'Give credentials or ask for a simulation, not both.' });
  if (body.simulated && !context.settings.simulator)
    throw invalid({ simulated: 'This server has no simulated marketplaces.' });
  // Checking credentials spends a single-use token, so every other refusal comes first.
  if (!body.simulated) await refuseMixing(context.db, request);
  const sealedCredentials = body.simulated ? null : await prove(context, params.id, body.credentials);
  return commit(async (unit) => {
    const listingIds = await lockAccountListings(unit.tx, actor.accountId);
    if (await refuseMixing(unit.tx, request)) await endSimulation(unit, actor.accountId);
    return open(unit, actor.accountId, params.id, sealedCredentials, listingIds);
  });
}

/** A made-up order must never take a real seat. Answers whether there is a simulation to end. */
async function refuseMixing(db: Db, { actor, body }: Request): Promise<boolean> {
  const others = (await connectionsOf(db, actor.accountId)).filter(
    ({ simulated }) => simulated !== Boolean(body.simulated),
  );
  if (body.simulated) {
    if (others.length === 0) return false;
    throw conflict(
      'conflict',
      'This account has gone live, so it cannot have simulated marketplaces. Try them in a sample account.',
    );
  }
  const [account] = await db.select().from(accounts).where(eq(accounts.id, actor.accountId));
  if (account?.sample)
    throw conflict('conflict', 'A sample account cannot connect a live marketplace. Sign up for your own first.');
  if (others.length > 0 && !body.goLive) {
    throw conflict(
      'confirm_going_live',
      'Going live deletes the simulated marketplaces with their orders and payouts, frees their seats and barcodes, and pauses every listing for you to review.',
    );
  }
  return others.length > 0;
}

async function prove(context: Context, marketplace: Marketplace, given: Record<string, string> = {}): Promise<string> {
  const fields = CREDENTIAL_FIELDS[marketplace];
  if (!fields)
    throw invalid({
      credentials: `${MARKETPLACE_NAMES[marketplace]} publishes no seller API, so it can only be simulated.`,
    });
  refuseProblems(
    Object.fromEntries(
      fields
        .filter((field) => !given[field])
        .map((field) => [`credentials.${field}`, 'Enter each of the credentials.']),
    ),
  );
  try {
    const credentials = Object.fromEntries(fields.map((field) => [field, given[field]]));
    return await checkCredentials(context, marketplace, credentials as Parameters<typeof checkCredentials>[2]);
  } catch (error) {
    throw error instanceof MarketplaceFailure ? invalid({ credentials: error.message }) : error;
  }
}

async function open(
  unit: Unit,
  accountId: string,
  marketplace: Marketplace,
  sealedCredentials: string | null,
  listingIds: string[],
): Promise<MarketplaceCard> {
  const { tx, now } = unit;
  const simulated = sealedCredentials === null;
  const pollAt = simulated ? null : now;
  const state = {
    status: 'connected',
    sealedCredentials,
    lastError: null,
    failingSince: null,
    lastSyncAt: now,
    pollOrdersAt: pollAt,
    pollPayoutsAt: pollAt,
  } as const;
  const [row] = await tx
    .insert(connections)
    .values({ id: newId(), accountId, marketplace, simulated, ...state })
    .onConflictDoUpdate({ target: [connections.accountId, connections.marketplace], set: state })
    .returning();
  const connection = found(row, 'marketplace');
  await tx
    .update(orders)
    .set({ sendAt: now })
    .where(and(eq(orders.connectionId, connection.id), isNotNull(orders.sendAt)));
  await publishListings(unit, { accountId, listingIds, connectionId: connection.id });
  return cardOf(marketplace, connection);
}
