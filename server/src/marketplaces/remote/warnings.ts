import { and, eq, type SQL } from 'drizzle-orm';
import { queueNotice } from '../../notifications';
import type { Unit } from '../../platform/context';
import { connectionWarnings, listings, offers } from '../../platform/database/schema';
import { lockListing, refreshStates, requestPushes } from '../../stock';
import type { Link } from './link';

/** Tells the seller, once, about a record that a poll passes over or takes only in part. */
export async function warnSeller(link: Link, message: string): Promise<void> {
  await link.context.transact((unit) => warnOnce(unit, link, message));
}

/** The seats are sold whatever the amount, so the order is taken and only its payout is left out. */
export function warnOfMissingPayout(link: Link, saleId: string): Promise<void> {
  return warnSeller(link, `Sale ${saleId} has no payout in US dollars, so its order shows $0.00.`);
}

/**
 * Some of a listing's seats have sold and we cannot tell which, so all of them come off sale everywhere.
 * It happens once for a sale, so that the seller can resume the listing.
 */
export function pauseForUnreadableSale(link: Link, saleId: string | null, isItsOffer: SQL): Promise<void> {
  const { id: connectionId, accountId } = link.connection;
  return link.context.transact(async (unit) => {
    const { tx } = unit;
    const [offer] = await tx
      .select({ listingId: offers.listingId })
      .from(offers)
      .where(and(eq(offers.connectionId, connectionId), isItsOffer));
    const listing = offer && (await lockListing(tx, accountId, offer.listingId));
    if (!listing) return;
    const sale = saleId ? `Sale ${saleId}` : 'A sale';
    const place = [listing.event.name, `section ${listing.section}`, listing.row && `row ${listing.row}`];
    const message =
      `${sale} could not be read, so your listing for ${place.filter(Boolean).join(', ')} is paused. ` +
      'Handle the sale on their site, take its seats out of the listing, then resume it.';
    if (!(await warnOnce(unit, link, message, listing.id))) return;
    await tx.update(listings).set({ paused: true }).where(eq(listings.id, listing.id));
    await requestPushes(unit, 'cut', { accountId, listingIds: [listing.id] });
    await refreshStates(tx, [listing.id]);
    unit.afterCommit(() => unit.context.hints.send(accountId, ['listings']));
  });
}

/** False if the seller has already been told. */
async function warnOnce(unit: Unit, { connection, api }: Link, message: string, listingId?: string): Promise<boolean> {
  const { id: connectionId, accountId } = connection;
  const added = await unit.tx
    .insert(connectionWarnings)
    .values({ connectionId, message })
    .onConflictDoNothing()
    .returning();
  if (added.length === 0) return false;
  const data = { type: 'sync_error', listingId } as const;
  await queueNotice(unit, { accountId, title: `Check ${api.name}`, body: message, data });
  unit.afterCommit(() => unit.context.log.warn({ connectionId }, message));
  return true;
}
