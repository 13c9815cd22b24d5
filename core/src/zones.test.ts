import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { deviceZoneStamp, formatAtVenue, venueInstant, zoneStampAt } from './zones';

const UNUSED = { offsetMinutes: 0, label: 'unused' };

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['2027-11-07T05:30:00Z', 'America/New_York', 'Sun, Nov 7, 1:30 AM EDT'],
  ['2027-11-07T06:30:00Z', 'America/New_York', 'Sun, Nov 7, 1:30 AM EST'],
  ['2027-07-10T06:30:00Z', 'America/Phoenix', 'Fri, Jul 9, 11:30 PM MST'],
  ['2027-07-10T06:30:00Z', 'America/New_York', 'Sat, Jul 10, 2:30 AM EDT'],
  ['2027-07-10T18:30:59Z', 'Asia/Kolkata', 'Sun, Jul 11, 12:00 AM GMT+5:30'],
])('%s in %s is %s', (instant, zone, text) => {
  expect(formatAtVenue(instant, zone, UNUSED)).toBe(text);
});

test('a zone that the runtime does not know is shown by the server’s stamp', () => {
  const stamp = { offsetMinutes: 180, label: 'EEST' };
  expect(formatAtVenue('2027-07-10T06:30:00Z', 'Europe/Unheard_Of', stamp)).toBe('Sat, Jul 10, 9:30 AM EEST');
});

test('the device’s stamp follows its zone setting', () => {
  vi.stubEnv('TZ', 'America/Chicago');
  expect(deviceZoneStamp(new Date('2027-07-10T06:30:00Z'))).toEqual({ offsetMinutes: -300, label: 'CDT' });
});

test('a time that the clocks skip or repeat is reported as such', () => {
  expect(venueInstant('2027-03-14', '02:30', 'America/New_York')).toEqual({ kind: 'skipped' });
  expect(venueInstant('2027-11-07', '01:30', 'America/New_York')).toEqual({
    kind: 'ambiguous',
    earlier: new Date('2027-11-07T05:30:00Z'),
    later: new Date('2027-11-07T06:30:00Z'),
  });
  expect(venueInstant('2027-11-07', '19:30', 'Nowhere/Land')).toEqual({ kind: 'unknown_zone' });
});

test('every instant is found again from what the venue’s clocks show', () => {
  const zones = fc.constantFrom('America/Los_Angeles', 'Europe/London', 'Australia/Lord_Howe', 'Pacific/Kiritimati');
  const minutes = fc.integer({ min: Date.UTC(2027, 0) / 60_000, max: Date.UTC(2028, 0) / 60_000 });
  const roundTrip = fc.property(zones, minutes, (zone, minute) => {
    const at = new Date(minute * 60_000);
    const wall = new Date((minute + (zoneStampAt(at, zone)?.offsetMinutes ?? NaN)) * 60_000).toISOString();
    expect(Object.values(venueInstant(wall.slice(0, 10), wall.slice(11, 16), zone))).toContainEqual(at);
  });
  fc.assert(roundTrip, { seed: 1, numRuns: 500 });
});
