import { type CallAnswer, id, moneyText, type Parsed, type PricePreview } from '@ticket-inventory/core';
import { and, eq, gt } from 'drizzle-orm';
import * as z from 'zod';
import type { Context } from '../platform/context';
import { events, listings, type PricingRuleRow } from '../platform/database/schema';
import { readCursor, toPage } from '../platform/http/paging';
import { readMarket } from './market';
import { RULED_COLUMNS, ruledBy } from './ruled-listings';

export async function previewRule(
  context: Context,
  rule: PricingRuleRow,
  { cursor, limit }: Parsed<'previewRule', 'query'>,
): Promise<CallAnswer<'previewRule'>> {
  const after = readCursor(cursor, z.tuple([id]));
  const ruled = await context.db
    .select({ ...RULED_COLUMNS, eventName: events.name })
    .from(listings)
    .innerJoin(events, eq(events.id, listings.eventId))
    .where(and(ruledBy(rule.id, context.now()), after && gt(listings.id, after[0])))
    .orderBy(listings.id)
    .limit(limit + 1);
  const market = await readMarket(context, rule, ruled.slice(0, limit));
  const preview = (listing: (typeof ruled)[number]): PricePreview => {
    const { eventName, section, row } = listing;
    const { price, reason, comparable } = market.quote(listing);
    return {
      ...{ listingId: listing.id, eventName, section, row, reason },
      comparable: comparable === null ? null : moneyText(comparable),
      oldPrice: moneyText(listing.price),
      newPrice: moneyText(price),
    };
  };
  return { ...toPage(ruled, limit, (listing) => [listing.id], preview), notice: market.notice };
}
