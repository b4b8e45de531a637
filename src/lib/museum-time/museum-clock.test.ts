import { museum } from '@tests/fixtures/catalog';

import { getMiddayInstant, toWallClock } from './museum-clock';

test.each([
  ['2027-03-28T00:59:00Z', { date: '2027-03-28', time: '00:59' }],
  ['2027-03-28T01:00:00Z', { date: '2027-03-28', time: '02:00' }],
  ['2027-06-30T23:30:00Z', { date: '2027-07-01', time: '00:30' }],
  ['2027-10-31T01:00:00Z', { date: '2027-10-31', time: '01:00' }],
])('%s is %o at the museum, across daylight-saving changes', (instant, expected) => {
  expect(toWallClock(instant, museum)).toEqual(expected);
});

test.each([-660, 0, 840])(
  'midday is on its date at a UTC offset of %i minutes',
  (offsetMinutes) => {
    const offsets = { utcOffsetTransitions: [{ startsAt: '2026-01-01T00:00:00Z', offsetMinutes }] };

    const instant = getMiddayInstant('2027-01-11', offsets);

    expect(toWallClock(instant.getTime(), offsets)).toEqual({ date: '2027-01-11', time: '12:00' });
  },
);
