import fc from 'fast-check';
import { expect, test } from 'vitest';
import { allocateSeats, formatSeats, longestRun, runLength, runsOf, runsWithout, seatsOf } from './seats';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const seats = fc.subarray(Array.from({ length: 20 }, (_, seat) => seat));

test('runs hold exactly their seats, and no two touch', () => {
  fc.assert(
    fc.property(seats, (free) => {
      const runs = runsOf([...free].reverse());
      expect(seatsOf(runs)).toEqual(free);
      expect(runs.filter(([from, to]) => free.includes(from - 1) || free.includes(to + 1))).toEqual([]);
    }),
  );
});

test('taking seats out of runs leaves the runs of the rest', () => {
  fc.assert(
    fc.property(seats, seats, (free, taken) => {
      expect(runsWithout(runsOf(free), taken)).toEqual(runsOf(free.filter((seat) => !taken.includes(seat))));
    }),
  );
});

test('an order gets free seats whenever there are enough, together whenever a run fits', () => {
  fc.assert(
    fc.property(seats, fc.integer({ min: 1, max: 8 }), (free, quantity) => {
      const runs = runsOf(free);
      const allocation = allocateSeats(runs, quantity, []);
      expect(allocation === null).toBe(free.length < quantity);
      if (!allocation) return;
      expect(free.filter((seat) => allocation.includes(seat))).toHaveLength(quantity);
      expect(runsOf(allocation).length === 1).toBe(runs.some((run) => runLength(run) >= quantity));
    }),
  );
});

test('named seats are taken as named, or not at all', () => {
  fc.assert(
    fc.property(seats, fc.uniqueArray(fc.nat(19), { minLength: 1, maxLength: 3 }), (free, named) => {
      const expected = named.every((seat) => free.includes(seat)) ? [...named].sort((a, b) => a - b) : null;
      expect(allocateSeats(runsOf(free), named.length, named)).toEqual(expected);
    }),
  );
});

test('an order takes the low end of the shortest run that fits', () => {
  const runs = runsOf([1, 2, 3, 4, 5, 7, 9, 10, 11]);
  expect(allocateSeats(runs, 2, [])).toEqual([9, 10]);
  expect(longestRun(runs)).toEqual([1, 5]);
  expect(formatSeats(seatsOf(runs))).toBe('1–5, 7, 9–11');
});
