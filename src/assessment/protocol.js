import * as v from 'valibot';

export const MAX_RETRY_CAP = 5;

const createRangeSchema = (min, max, message) =>
  v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );

/** The settings that are copied into each session. */
export const protocolSchema = v.object({
  studyMsPerJunction: createRangeSchema(
    1000,
    15000,
    'Enter a time from 1 to 15 seconds.',
  ),
  responseTimeoutMs: createRangeSchema(
    3000,
    60000,
    'Enter a time from 3 to 60 seconds.',
  ),
  retryCap: createRangeSchema(
    1,
    MAX_RETRY_CAP,
    `Enter a whole number from 1 to ${MAX_RETRY_CAP}.`,
  ),
});

export const DEFAULT_PROTOCOL = {
  studyMsPerJunction: 3000,
  responseTimeoutMs: 10000,
  retryCap: 3,
};

/** Extracts the protocol settings from a settings or session record. */
export const getProtocol = ({
  studyMsPerJunction,
  responseTimeoutMs,
  retryCap,
}) => ({
  studyMsPerJunction,
  responseTimeoutMs,
  retryCap,
});
