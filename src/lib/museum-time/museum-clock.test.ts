import { museum } from '@tests/fixtures/catalog';

import { toWallClock } from './museum-clock';

test.each([
  ['2027-03-28T00:59:00Z', { date: '2027-03-28', time: '00:59' }],
  ['2027-03-28T01:00:00Z', { date: '2027-03-28', time: '02:00' }],
  ['2027-06-30T23:30:00Z', { date: '2027-07-01', time: '00:30' }],
  ['2027-10-31T01:00:00Z', { date: '2027-10-31', time: '01:00' }],
])('%s is %o at the museum, across daylight-saving changes', (instant, expected) => {
  expect(toWallClock(instant, museum)).toEqual(expected);
});
