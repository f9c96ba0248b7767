import {format} from 'date-fns/format';
import {isExists} from 'date-fns/isExists';
import {ISO_TIMESTAMP_REGEX} from 'valibot';

/** Formats date as RFC 3339 with milliseconds and the current UTC offset. */
export const formatTimestamp = date =>
  format(date, "yyyy-MM-dd'T'HH:mm:ss.SSSxxx");

export const isTimestamp = text => {
  // The pattern alone accepts a day such as 30 February.
  const [year, month, day] = text.slice(0, 10).split('-').map(Number);
  return ISO_TIMESTAMP_REGEX.test(text) && isExists(year, month - 1, day);
};
