import { expect, test } from 'vitest';
import { countdownSpan, urgencyAt } from './countdown';

const deadline = new Date('2027-11-07T06:30:00Z');
const before = (hours: number, minutes = 0, seconds = 0): Date =>
  new Date(deadline.getTime() - ((hours * 60 + minutes) * 60 + seconds) * 1000);

test.each([
  [before(52, 59, 59), '2d 4h', 'later'],
  [before(24, 0, 1), '1d 0h', 'later'],
  [before(23, 59, 59), '23h 59m', 'soon'],
  [before(3, 12, 59), '3h 12m', 'soon'],
  [before(2), '2h 0m', 'urgent'],
  [before(0, 59, 59.9), '59m 59s', 'urgent'],
  [before(0, 42, 7), '42m 07s', 'urgent'],
  [before(0, 0, 9), '9s', 'urgent'],
  [before(0), '0s', 'overdue'],
  [before(0, -12, -59), '12m', 'overdue'],
  [before(-26, -5), '1d 2h', 'overdue'],
])('at %j the countdown reads %s and is %s', (now, span, urgency) => {
  expect([countdownSpan(deadline, now), urgencyAt(deadline, now)]).toEqual([span, urgency]);
});

test('counts the hour between the two 1:30s of the night that New York’s clocks go back', () => {
  expect(countdownSpan(deadline, new Date('2027-11-07T05:30:00Z'))).toBe('1h 0m');
});
