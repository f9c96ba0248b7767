import {isTimestamp} from 'utils/timestamp';

test.each(['2027-01-01', '2027-02-28', '2028-02-29', '2027-12-31'])(
  'a timestamp on %s is accepted',
  date => {
    expect(isTimestamp(`${date}T23:59:59.999-05:00`)).toBe(true);
  },
);

test.each([
  '0027-01-01',
  '2027-00-10',
  '2027-13-10',
  '2027-01-00',
  '2027-01-32',
  '2027-02-29',
  '2027-04-31',
])('a timestamp on %s is rejected', date => {
  expect(isTimestamp(`${date}T10:00:00.000Z`)).toBe(false);
});

test.each([
  '24:00:00.000Z',
  '10:60:00.000Z',
  '10:00:60.000Z',
  '10:00:00Z',
  '10:00:00.000',
])('a timestamp at %s is rejected', time => {
  expect(isTimestamp(`2027-01-01T${time}`)).toBe(false);
});
