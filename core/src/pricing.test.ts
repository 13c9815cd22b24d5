import fc from 'fast-check';
import { expect, test } from 'vitest';
import { STRATEGIES } from './contract/pricing';
import { cents } from './money';
import { lowestInZone, priceByRule } from './pricing';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const amount = fc.integer({ min: 1, max: 30_000 }).map(cents);
const rule = fc.record({
  strategy: fc.constantFrom(...STRATEGIES),
  step: fc.integer({ min: 1, max: 9999 }).map(cents),
});
const listing = fc.tuple(amount, amount, amount, fc.boolean()).map(([a, b, c, capped]) => {
  const [floor = a, price = b, ceiling = c] = [a, b, c].sort((x, y) => x - y);
  return { floor, price, ceiling: capped ? ceiling : null };
});

test.each([
  ['undercut_amount', 100, 9000, 8900],
  ['undercut_amount', 9500, 9000, 1000],
  ['undercut_percent', 500, 2010, 1910],
  ['undercut_percent', 250, 9999, 9749],
  ['match', 700, 9000, 9000],
  ['match', 0, 50_000, 20_000],
  ['fixed', 4200, 9000, 4200],
] as const)('%s with a step of %i cents against %i gives %i', (strategy, step, comparable, price) => {
  const bounds = { price: cents(10_000), floor: cents(1000), ceiling: cents(20_000) };
  expect(priceByRule({ strategy, step: cents(step) }, bounds, cents(comparable)).price).toBe(price);
});

test('a price is whole cents between floor and ceiling, and a second run leaves it there', () => {
  fc.assert(
    fc.property(rule, listing, fc.option(amount), (terms, bounds, comparable) => {
      const { price } = priceByRule(terms, bounds, comparable);
      expect(Number.isInteger(price) && bounds.floor <= price && price <= (bounds.ceiling ?? price)).toBe(true);
      expect(priceByRule(terms, { ...bounds, price }, comparable).price).toBe(price);
    }),
  );
});

test('a lower comparable never gives a higher price, and none leaves the price alone', () => {
  fc.assert(
    fc.property(rule, listing, amount, amount, (terms, bounds, lower, gap) => {
      const priceAt = (comparable: number): number => priceByRule(terms, bounds, cents(comparable)).price;
      expect(priceAt(lower)).toBeLessThanOrEqual(priceAt(lower + gap));
      if (terms.strategy !== 'fixed') expect(priceByRule(terms, bounds, null).price).toBe(bounds.price);
    }),
  );
});

test('an event-wide price and a price of nothing are not comparables', () => {
  const competing = [
    { section: '', priceLevel: null, price: cents(100) },
    { section: 'A', priceLevel: null, price: cents(0) },
    { section: ' a', priceLevel: 'Gold', price: cents(900) },
    { section: 'B', priceLevel: 'GOLD', price: cents(800) },
  ];
  expect(lowestInZone('section', competing)({ section: 'A', priceLevel: null })).toBe(900);
  expect(lowestInZone('price_level', competing)({ section: 'A', priceLevel: 'gold' })).toBe(800);
  expect(lowestInZone('price_level', competing)({ section: 'A', priceLevel: null })).toBeNull();
});
