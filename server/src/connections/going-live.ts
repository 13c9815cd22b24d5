import { and, eq, inArray } from 'drizzle-orm';
import type { Unit } from '../platform/context';
import type { Db } from '../platform/database/database';
import { accounts, barcodes, connections, listings, orders } from '../platform/database/schema';
import { recountTickets } from '../stock';

/** The account's lock keeps out other connection changes, and new listings, until the transaction ends. */
export async function lockAccountListings(tx: Db, accountId: string): Promise<string[]> {
  await tx.select({ id: accounts.id }).from(accounts).where(eq(accounts.id, accountId)).for('update');
  const rows = await tx
    .select({ id: listings.id })
    .from(listings)
    .where(eq(listings.accountId, accountId))
    .orderBy(listings.id)
    .for('no key update');
  return rows.map(({ id }) => id);
}

/** Deletes everything simulated, frees what it held, and pauses every listing for review. */
export async function endSimulation({ tx }: Unit, accountId: string): Promise<void> {
  const soldFrom = await tx
    .select({ id: listings.id, deleted: listings.deleted, quantityTotal: listings.quantityTotal })
    .from(listings)
    .where(
      inArray(listings.id, tx.select({ id: orders.listingId }).from(orders).where(eq(orders.accountId, accountId))),
    );
  await tx
    .update(barcodes)
    .set({ status: 'unused', orderId: null })
    .where(and(eq(barcodes.accountId, accountId), eq(barcodes.status, 'delivered')));
  await tx.delete(connections).where(and(eq(connections.accountId, accountId), eq(connections.simulated, true)));
  for (const listing of soldFrom) await recountTickets(tx, listing);
  await tx.update(listings).set({ paused: true }).where(eq(listings.accountId, accountId));
}
