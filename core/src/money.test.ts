import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cents, centsOf, formatMoney, MAX_CENTS, moneyText, parseMoney, scaleCents } from './money';

fc.configureGlobal({ seed: 1, numRuns: 500 });

test('every amount survives being written and read again, for machines and for people', () => {
  const amounts = fc.oneof(fc.integer({ min: -200, max: 200 }), fc.integer({ min: -MAX_CENTS, max: MAX_CENTS }));
  fc.assert(
    fc.property(amounts.map(cents), (amount) => {
      expect(centsOf(moneyText(amount))).toBe(amount);
      expect(parseMoney(moneyText(amount))).toBe(amount);
      expect(parseMoney(formatMoney(amount))).toBe(amount);
    }),
  );
});

test.each([
  ['100', 10_000],
  [' $1,250.5 ', 125_050],
  ['1,250', 125_000],
  ['99,5', 9950],
  ['1.250,50', 125_050],
  ['.5', 50],
  ['-0', 0],
])('reads %j as %i cents', (typed, amount) => {
  expect(parseMoney(typed)).toBe(amount);
});

test.each(['', '.', '$', '1.005', '0,125', '1e3', '1,2,3', '€5', '--5', '1000000000.00'])(
  'does not read %j',
  (typed) => {
    expect(parseMoney(typed)).toBeNull();
  },
);

test('scaling gives the nearest cent, and a half goes up', () => {
  expect(scaleCents(cents(2010), 95, 100)).toBe(1910);
  fc.assert(
    fc.property(fc.nat(1e9), fc.nat(10_000), fc.integer({ min: 1, max: 10_000 }), (amount, numerator, denominator) => {
      const twiceTheError = 2 * (scaleCents(cents(amount), numerator, denominator) * denominator - amount * numerator);
      expect(twiceTheError).toBeGreaterThan(-denominator);
      expect(twiceTheError).toBeLessThanOrEqual(denominator);
    }),
  );
});

test('a fraction of a cent is not money', () => {
  expect(() => cents(0.5)).toThrow(RangeError);
});
