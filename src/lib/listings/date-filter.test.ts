import { doRangesOverlap, resolveDateFilter } from './date-filter';

test.each([
  ['Monday', '2027-01-11', { startDate: '2027-01-16', endDate: '2027-01-17' }],
  ['Saturday', '2027-01-16', { startDate: '2027-01-16', endDate: '2027-01-17' }],
  ['Sunday', '2027-01-17', { startDate: '2027-01-17', endDate: '2027-01-17' }],
  [
    'Friday before the clocks change',
    '2027-03-26',
    { startDate: '2027-03-27', endDate: '2027-03-28' },
  ],
])('"this weekend" on a %s', (_weekday, today, expected) => {
  expect(resolveDateFilter('weekend', today)).toEqual(expected);
});

test('a picked range that has passed overlaps nothing', () => {
  const range = resolveDateFilter({ startDate: '2027-01-09', endDate: '2027-01-10' }, '2027-01-11');

  expect(doRangesOverlap(range, { startDate: '2020-01-01', endDate: null })).toBe(false);
});
