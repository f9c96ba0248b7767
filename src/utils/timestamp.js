import {format} from 'date-fns/format';

/** Formats date as RFC 3339 with milliseconds and the current UTC offset. */
export const formatTimestamp = date =>
  format(date, "yyyy-MM-dd'T'HH:mm:ss.SSSxxx");
