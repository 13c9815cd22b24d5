import { and, eq, gt, type SQL } from 'drizzle-orm';
import { type ListingRow, listings } from '../platform/database/schema';

const { id, eventId, section, row, priceLevel, price, floor, ceiling } = listings;

export const RULED_COLUMNS = { id, eventId, section, row, priceLevel, price, floor, ceiling };
export type RuledListing = Pick<ListingRow, keyof typeof RULED_COLUMNS>;

/** The listings that a rule prices. A paused one is among them, so that it resumes at today's price. */
export function ruledBy(ruleId: string, now: Date): SQL | undefined {
  return and(eq(listings.pricingRuleId, ruleId), gt(listings.quantityAvailable, 0), gt(listings.eventStartsAt, now));
}
