import { subMinutes } from 'date-fns';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { alertThreshold, nextAlertAt } from './deadline-alerts';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const deadline = new Date('2027-11-07T06:30:00Z');

test.each([
  [24 * 60 + 1, null],
  [24 * 60, 24],
  [121, 24],
  [120, 2],
  [-600, 2],
])('%i minutes before the deadline, the threshold is %s', (minutes, hours) => {
  expect(alertThreshold(deadline, subMinutes(deadline, minutes))).toBe(hours);
});

test('whenever the server looks, each threshold that it sees is sent once, and none that it slept through', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -300, max: 2000 })), (minutesLeft) => {
      const looks = minutesLeft.sort((a, b) => b - a).map((minutes) => subMinutes(deadline, minutes));
      const sent: (number | null)[] = [];
      for (const now of looks) {
        const dueAt = nextAlertAt(deadline, sent.at(-1) ?? null);
        if (dueAt && dueAt <= now) sent.push(alertThreshold(deadline, now));
      }
      expect(sent).toEqual([...new Set(looks.flatMap((now) => alertThreshold(deadline, now) ?? []))]);
    }),
  );
});
