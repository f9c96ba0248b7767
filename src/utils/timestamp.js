import {format} from 'date-fns/format';
import {isExists} from 'date-fns/isExists';

const TIMESTAMP_PATTERN =
  /^\d{4}-\d\d-\d\dT([01]\d|2[0-3])(:[0-5]\d){2}\.\d{3}(Z|[+-][01]\d:[0-5]\d)$/;

/** Formats date as RFC 3339 with milliseconds and the current UTC offset. */
export const formatTimestamp = date =>
  format(date, "yyyy-MM-dd'T'HH:mm:ss.SSSxxx");

export const isTimestamp = text => {
  // The pattern alone accepts a day such as 30 February.
  const [year, month, day] = text.slice(0, 10).split('-').map(Number);
  return TIMESTAMP_PATTERN.test(text) && isExists(year, month - 1, day);
};
