import { describeRange } from './listing-text';

test.each([
  ['2027-01-16', '2027-01-16', '16 Jan'],
  ['2027-01-16', '2027-01-20', '16 Jan – 20 Jan'],
  ['2027-01-16', '2028-01-20', '16 Jan 2027 – 20 Jan 2028'],
])('the range from %s to %s reads "%s"', (startDate, endDate, expectedText) => {
  expect(describeRange({ startDate, endDate }, '2027-01-11')).toBe(expectedText);
});
