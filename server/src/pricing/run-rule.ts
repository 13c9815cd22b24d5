import { setImmediate } from 'node:timers/promises';
import type { CallAnswer } from '@ticket-inventory/core';
import { and, sql } from 'drizzle-orm';
import { queueNotice } from '../notifications';
import type { Context, Unit } from '../platform/context';
import { bulkInsert, bulkUpdate } from '../platform/database/bulk';
import { listings, priceChanges, type PricingRuleRow } from '../platform/database/schema';
import { newId } from '../platform/ids';
import { lockListings, requestPushes } from '../stock';
import { type Market, readMarket } from './market';
import { RULED_COLUMNS, ruledBy } from './ruled-listings';

/** A sale of one of these waits for their transaction, so it is kept to a few hundredths of a second. */
const LISTINGS_A_TRANSACTION = 100;

const savePrices = bulkUpdate(listings, ['price', 'updatedAt']);
const logChanges = bulkInsert(priceChanges, ['id', 'listingId', 'oldPrice', 'newPrice', 'reason', 'at']);

export async function runRule(context: Context, rule: PricingRuleRow): Promise<CallAnswer<'runRule'>> {
  const ruled = await context.db.select(RULED_COLUMNS).from(listings).where(ruledBy(rule.id, context.now()));
  const market = await readMarket(context, rule, ruled);
  const moving = ruled.filter((listing) => market.quote(listing).price !== listing.price).map(({ id }) => id);
  let changed = 0;
  while (moving.length > 0) {
    const ids = moving.splice(0, LISTINGS_A_TRANSACTION);
    changed += await context.transact((unit) => reprice(unit, rule, market, ids));
    // The embedded database never waits on a socket, so without this no other request would get a turn.
    await setImmediate();
  }
  if (changed > 0) await context.transact((unit) => announce(unit, rule, changed, market));
  return { checked: ruled.length, changed, notice: market.notice };
}

/** The listings are read again under their locks, so a floor, ceiling or rule changed meanwhile is respected. */
async function reprice(unit: Unit, rule: PricingRuleRow, market: Market, ids: string[]): Promise<number> {
  const { tx, now } = unit;
  await lockListings(tx, ids);
  const current = await tx
    .select(RULED_COLUMNS)
    .from(listings)
    .where(and(sql`${listings.id} = any(${sql.param(ids)}::uuid[])`, ruledBy(rule.id, now)));
  const changes = current.flatMap((listing) => {
    const { price, reason } = market.quote(listing);
    if (price === listing.price) return [];
    const prices = { oldPrice: listing.price, newPrice: price };
    return { id: newId(), listingId: listing.id, ...prices, reason: `${rule.name}: ${reason}`, at: now };
  });
  await savePrices(
    tx,
    changes.map(({ listingId, newPrice }) => ({ id: listingId, price: newPrice, updatedAt: now })),
  );
  await logChanges(tx, changes);
  await requestPushes(unit, 'price', {
    accountId: rule.accountId,
    listingIds: changes.map(({ listingId }) => listingId),
  });
  return changes.length;
}

function announce(unit: Unit, { accountId, name }: PricingRuleRow, changed: number, { notice }: Market): Promise<void> {
  const prices = changed === 1 ? '1 price' : `${changed.toLocaleString('en-US')} prices`;
  return queueNotice(unit, {
    accountId,
    title: `${prices} changed`,
    body: [`Your rule “${name}” changed ${prices}.`, notice].filter(Boolean).join(' '),
    data: { type: 'price_change' },
  });
}
