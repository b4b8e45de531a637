import { museum } from '@tests/fixtures/catalog';

import { getOpeningStatus } from './opening-status';

const MONDAY = '2027-01-11';

test.each([
  ['09:59', 'closed'],
  ['10:00', 'open'],
  ['16:59', 'open'],
  ['17:00', 'closingSoon'],
  ['18:00', 'closed'],
])('at %s the museum is %s', (time, expectedState) => {
  expect(getOpeningStatus(museum, { date: MONDAY, time }).state).toBe(expectedState);
});

test('the next opening skips a holiday', () => {
  const hoursExceptions = [{ date: '2027-01-12', period: null, note: 'Holiday' }];

  const status = getOpeningStatus({ ...museum, hoursExceptions }, { date: MONDAY, time: '19:00' });

  expect(status).toMatchObject({ nextOpening: { date: '2027-01-13' } });
});

test('a late night is still open after midnight', () => {
  const hoursExceptions = [
    { date: '2027-01-10', period: { opensAt: '10:00', closesAt: '02:00' }, note: '' },
  ];

  const status = getOpeningStatus({ ...museum, hoursExceptions }, { date: MONDAY, time: '00:30' });

  expect(status.state).toBe('open');
});

test('a museum without hours is unlisted', () => {
  const status = getOpeningStatus({ ...museum, weeklyHours: [] }, { date: MONDAY, time: '12:00' });

  expect(status.state).toBe('unlisted');
});
