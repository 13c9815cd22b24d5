import type { PricingZone, Strategy } from './contract/pricing';
import { type Cents, cents, formatMoney, moneyText, scaleCents } from './money';
import { placeKey } from './seats';

interface RuleTerms {
  strategy: Strategy;
  /** Hundredths: of a dollar, or of one percent. */
  step: Cents;
}

interface PriceBounds {
  price: Cents;
  floor: Cents;
  ceiling: Cents | null;
}

export interface RuledPrice {
  price: Cents;
  reason: string;
}

const HUNDRED_PERCENT = 10_000;

/** The price that a rule gives a listing, for both its preview and its run. */
export function priceByRule(
  rule: RuleTerms,
  { price, floor, ceiling }: PriceBounds,
  comparable: Cents | null,
): RuledPrice {
  const aim = aimOf(rule, comparable);
  if (!aim) return { price, reason: 'No comparable price was found' };
  if (aim.price < floor) return { price: floor, reason: `${aim.reason}, held at the floor` };
  if (ceiling !== null && aim.price > ceiling) return { price: ceiling, reason: `${aim.reason}, held at the ceiling` };
  return aim;
}

function aimOf({ strategy, step }: RuleTerms, comparable: Cents | null): RuledPrice | null {
  if (strategy === 'fixed') return { price: step, reason: `Fixed at ${formatMoney(step)}` };
  if (comparable === null) return null;
  const lowest = `the lowest comparable of ${formatMoney(comparable)}`;
  switch (strategy) {
    case 'match':
      return { price: comparable, reason: `Matches ${lowest}` };
    case 'undercut_amount':
      return { price: cents(comparable - step), reason: `${formatMoney(step)} under ${lowest}` };
    case 'undercut_percent':
      return {
        price: scaleCents(comparable, HUNDRED_PERCENT - step, HUNDRED_PERCENT),
        reason: `${Number(moneyText(step))}% under ${lowest}`,
      };
  }
}

interface Place {
  section: string;
  priceLevel: string | null;
}

/**
 * Gives the lowest of an event's competing prices in a listing's zone. A price that names no such zone, like an
 * event-wide "from" price, is comparable to nothing.
 */
export function lowestInZone(
  zone: PricingZone,
  competing: readonly (Place & { price: Cents })[],
): (listing: Place) => Cents | null {
  const keyOf = ({ section, priceLevel }: Place): string => placeKey(zone === 'section' ? section : (priceLevel ?? ''));
  const lowest = new Map<string, Cents>();
  for (const offer of competing) {
    const key = keyOf(offer);
    if (key && offer.price > 0 && offer.price < (lowest.get(key) ?? Infinity)) lowest.set(key, offer.price);
  }
  return (listing) => lowest.get(keyOf(listing)) ?? null;
}
