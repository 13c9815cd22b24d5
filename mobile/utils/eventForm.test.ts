import { readEventForm, type EventValues } from './eventForm';
import { findZones } from './timeZones';

const typed: EventValues = {
  name: 'Winter Classic',
  venue: 'Harbor Arena',
  venueCity: '',
  venueTimeZone: 'America/New_York',
  startsAt: '2027-07-09T23:30',
  occurrence: '',
};
const read = (values: Partial<EventValues>) => readEventForm({ ...typed, ...values });

it('reads the start on the venue’s clock', () => {
  expect(read({ venueTimeZone: 'America/Phoenix' }).event?.startsAt).toBe('2027-07-10T06:30:00.000Z');
});

it('refuses a time that the clocks skip', () => {
  expect(read({ startsAt: '2027-03-14T02:30' })).toEqual({ problems: { startsAt: expect.stringMatching(/forward/) } });
});

it('needs a choice when the clocks show a time twice', () => {
  const startsAt = '2027-11-07T01:30';
  const later = '2027-11-07T06:30:00.000Z';
  expect(read({ startsAt })).toEqual({ problems: { occurrence: expect.stringMatching(/go back/) } });
  expect(read({ startsAt, occurrence: later }).event?.startsAt).toBe(later);
});

it('blames a missing zone on the zone alone', () => {
  expect(read({ venueTimeZone: '' })).toEqual({ problems: { venueTimeZone: 'Choose the venue’s time zone.' } });
});

it.each([
  ['DALLAS', 'America/Chicago'],
  ['pacific', 'America/Los_Angeles'],
  ['america/new_york', 'America/New_York'],
  ['são paulo', 'America/Sao_Paulo'],
  ['london', 'Europe/London'],
])('finds "%s" in %s first', (search, id) => {
  expect(findZones(search)[0]?.id).toBe(id);
});
