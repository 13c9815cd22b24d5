import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listingProblems, listingState, OFFER_STATES } from './listing-rules';
import { cents } from './money';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const terms = {
  row: 'C',
  seatFrom: 1,
  seatTo: 4,
  quantityTotal: 4,
  split: 'any',
  price: cents(9),
  floor: cents(5),
} as const;
const onSale = { deleted: false, paused: false, quantityAvailable: 2 };

test('prices pass exactly when 0 < floor ≤ price ≤ ceiling', () => {
  const amount = fc.nat(5).map(cents);
  fc.assert(
    fc.property(amount, amount, fc.option(amount), (floor, price, ceiling) => {
      const passes = Object.keys(listingProblems({ ...terms, floor, price, ceiling })).length === 0;
      expect(passes).toBe(floor > 0 && floor <= price && price <= (ceiling ?? price));
    }),
  );
});

test.each([
  [{ seatFrom: 5 }, ['seatTo']],
  [{ seatTo: null }, ['seatTo']],
  [{ seatFrom: null }, ['seatFrom']],
  [{ quantityTotal: 5 }, ['quantityTotal']],
  [{ row: '' }, ['row']],
  [{ seatTo: 3, quantityTotal: 3, split: 'pairs' }, ['split']],
  [{ seatFrom: 0, seatTo: 3 }, []],
  [{ seatFrom: null, seatTo: null, row: '', quantityTotal: 77 }, []],
] as const)('%j is at fault in %j', (changes, fields) => {
  expect(Object.keys(listingProblems({ ...terms, ...changes }))).toEqual(fields);
});

test('deleted comes before sold out, and that before paused, whatever the marketplaces say', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...OFFER_STATES)), (offers) => {
      expect(listingState({ deleted: true, paused: true, quantityAvailable: 0 }, offers)).toBe('deleted');
      expect(listingState({ ...onSale, paused: true, quantityAvailable: 0 }, offers)).toBe('sold_out');
      expect(listingState({ ...onSale, paused: true }, offers)).toBe('paused');
      expect(listingState(onSale, [...offers, 'live'])).toBe('live');
    }),
  );
});

test.each([
  [[], 'draft'],
  [['error', 'pending'], 'publishing'],
  [['delisted'], 'publishing'],
  [['error', 'error'], 'error'],
] as const)('with offers %j a listing is %s', (offers, state) => {
  expect(listingState(onSale, offers)).toBe(state);
});
