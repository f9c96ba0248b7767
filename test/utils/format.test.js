import {formatDateTime, formatSeconds} from 'utils/format';

test('a duration is joined to its unit with a no-break space', () => {
  expect(formatSeconds(2500)).toBe('2.5\u00A0s');
});

test('a time is shown in the zone in which it was recorded', () => {
  expect(formatDateTime('2027-07-06T23:30:00.000-07:00')).toBe(
    '6 Jul 2027, 23:30',
  );
});
