// A decimal keypad offers a comma in many regions. Three decimals are rejected,
// because "1,000" could also be a thousand.
const SECONDS_PATTERN = /^(\d+(?:[.,]\d{0,2})?)\s*s?$/i;

const parseDurationMs = text => {
  const match = SECONDS_PATTERN.exec(text.trim());
  return match ? Math.round(Number(match[1].replace(',', '.')) * 1000) : NaN;
};

/** Converts the form's text to protocol settings. Text that is not a number becomes NaN. */
export const parseProtocolText = values => ({
  studyMsPerJunction: parseDurationMs(values.studyMsPerJunction),
  responseTimeoutMs: parseDurationMs(values.responseTimeoutMs),
  retryCap: Number(values.retryCap),
});

export const formatProtocolText = protocol => ({
  studyMsPerJunction: String(protocol.studyMsPerJunction / 1000),
  responseTimeoutMs: String(protocol.responseTimeoutMs / 1000),
  retryCap: String(protocol.retryCap),
});
