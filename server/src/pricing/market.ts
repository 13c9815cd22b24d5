import { type Cents, lowestInZone, marketplaceLabel, priceByRule, type RuledPrice } from '@ticket-inventory/core';
import { and, eq, inArray, ne } from 'drizzle-orm';
import type { Comparable } from '../marketplaces';
import type { Context } from '../platform/context';
import { connections, events, type PricingRuleRow } from '../platform/database/schema';
import { askMarketplace } from './ask-marketplace';
import type { RuledListing } from './ruled-listings';

/** What the connected marketplaces said, applied to a rule. */
export interface Market {
  quote(listing: RuledListing): RuledPrice & { comparable: Cents | null };
  /** Why the prices may not be what the seller expects. */
  notice: string | null;
}

interface Source {
  name: string;
  answers: Map<string, Comparable[]>;
}

const NO_SOURCE = 'No connected marketplace reports comparable prices, so this rule leaves prices as they are.';
const NAMES = new Intl.ListFormat('en');

export async function readMarket(
  context: Context,
  rule: PricingRuleRow,
  ruled: readonly { eventId: string }[],
): Promise<Market> {
  if (rule.strategy === 'fixed') {
    return { quote: (listing) => ({ ...priceByRule(rule, listing, null), comparable: null }), notice: null };
  }
  const eventIds = [...new Set(ruled.map(({ eventId }) => eventId))];
  const sources = await askMarketplaces(context, rule.accountId, eventIds);
  const competing = (eventId: string): Comparable[] => sources.flatMap(({ answers }) => answers.get(eventId) ?? []);
  const lowest = new Map(eventIds.map((eventId) => [eventId, lowestInZone(rule.zone, competing(eventId))]));
  const partial = silence(sources.filter(({ answers }) => answers.size < eventIds.length));
  return {
    notice: sources.length === 0 ? NO_SOURCE : partial && `${partial}, so prices may fall but will not rise.`,
    quote(listing) {
      const comparable = lowest.get(listing.eventId)?.(listing) ?? null;
      const { price, reason } = priceByRule(rule, listing, comparable);
      const silent = silence(sources.filter(({ answers }) => !answers.has(listing.eventId)));
      if (!silent) return { price, reason, comparable };
      // The missing marketplace may hold the lowest price. A cut is safe all the same: more prices could only deepen it.
      return price > listing.price
        ? { price: listing.price, reason: `Not raised, because ${silent}`, comparable }
        : { price, reason: `${reason}; ${silent}`, comparable };
    },
  };
}

async function askMarketplaces(context: Context, accountId: string, eventIds: string[]): Promise<Source[]> {
  const { db } = context;
  const asked = await db.select().from(events).where(inArray(events.id, eventIds)).orderBy(events.startsAt);
  const connected = await db
    .select()
    .from(connections)
    .where(and(eq(connections.accountId, accountId), ne(connections.status, 'disconnected')));
  const sources = await Promise.all(
    connected.map(async (connection) => {
      const answers = await askMarketplace(context, connection, asked);
      return answers ? [{ name: marketplaceLabel(connection.marketplace, connection.simulated), answers }] : [];
    }),
  );
  return sources.flat();
}

function silence(silent: readonly Source[]): string | null {
  return silent.length === 0 ? null : `${NAMES.format(silent.map(({ name }) => name))} gave no prices`;
}
