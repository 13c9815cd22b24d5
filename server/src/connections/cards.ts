import { CREDENTIAL_FIELDS, type Marketplace, type MarketplaceCard, MARKETPLACES } from '@ticket-inventory/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../platform/database/database';
import { packedRow } from '../platform/database/packed';
import { prepared } from '../platform/database/prepared';
import { type ConnectionRow, connections } from '../platform/database/schema';

const selectOne = prepared((db) =>
  db
    .select({ connection: packedRow(connections) })
    .from(connections)
    .where(
      and(
        eq(connections.accountId, sql.placeholder('accountId')),
        eq(connections.marketplace, sql.placeholder('marketplace')),
      ),
    ),
);

export async function findConnection(
  db: Db,
  accountId: string,
  marketplace: Marketplace,
): Promise<ConnectionRow | undefined> {
  return (await selectOne(db, { accountId, marketplace }))[0]?.connection;
}

export function connectionsOf(db: Db, accountId: string): Promise<ConnectionRow[]> {
  return db.select().from(connections).where(eq(connections.accountId, accountId));
}

export async function listCards(db: Db, accountId: string): Promise<MarketplaceCard[]> {
  const rows = await connectionsOf(db, accountId);
  return MARKETPLACES.map((marketplace) =>
    cardOf(
      marketplace,
      rows.find((row) => row.marketplace === marketplace),
    ),
  );
}

export function cardOf(marketplace: Marketplace, connection: ConnectionRow | undefined): MarketplaceCard {
  const status = connection?.status ?? 'disconnected';
  return {
    marketplace,
    status,
    simulated: status !== 'disconnected' && connection?.simulated === true,
    liveAvailable: marketplace in CREDENTIAL_FIELDS,
    lastSyncAt: connection?.lastSyncAt?.toISOString() ?? null,
    lastError: connection?.lastError ?? null,
  };
}
