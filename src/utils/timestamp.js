import {format} from 'date-fns/format';
import {isExists} from 'date-fns/isExists';

const TIMESTAMP_PATTERN =
  /^[1-9]\d{3}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[1-3]\d)T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}(?:Z|[+-][01]\d:[0-5]\d)$/;
const MIN_DAYS_IN_MONTH = 28;

/** Formats date as RFC 3339 with milliseconds and the current UTC offset. */
export const formatTimestamp = date =>
  format(date, "yyyy-MM-dd'T'HH:mm:ss.SSSxxx");

// The pattern alone accepts a day such as 30 February. isExists constructs a Date,
// which is too slow to do for every response of a backup.
const hasExistingDay = text => {
  const day = Number(text.slice(8, 10));
  if (day <= MIN_DAYS_IN_MONTH) {
    return true;
  }
  const [year, month] = text.split('-').map(Number);
  return isExists(year, month - 1, day);
};

export const isTimestamp = text =>
  TIMESTAMP_PATTERN.test(text) && hasExistingDay(text);
