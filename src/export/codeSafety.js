import {MAX_CODE_LENGTH} from 'assessment/participant';

const MONTH =
  '(JAN(UARY)?|FEB(RUARY)?|MAR(CH)?|APR(IL)?|MAY|JUNE?|JULY?|AUG(UST)?|SEP(T(EMBER)?)?|OCT(OBER)?|NOV(EMBER)?|DEC(EMBER)?)';

// Valid codes that Excel or R's read.csv would convert to another value.
const ALTERED_CODE_PATTERNS = [
  // Numbers: leading zeros, too many digits, exponents, hexadecimal, imaginary.
  /^(0\d+|\d{12,}|\d+[DE]-?\d+|0X[\dA-F]+|\d+I)$/i,
  // Dates, such as 1-2, 2027-01-05, MAR-1, SEPT2 and 1-MAR-27.
  /^(\d{1,2}|\d{4})(-\d{1,2})?-(\d{1,2}|\d{4})$/,
  new RegExp(`^(${MONTH}-?\\d+(-\\d+)?|\\d+-?${MONTH}(-?\\d+)?)$`, 'i'),
  // Missing, infinite and logical values.
  /^(NA|NAN|NULL|INF|INFINITY|T|F|TRUE|FALSE)$/i,
  // A formula, which the export escapes with an apostrophe.
  /^-/,
];

const SAFE_PREFIX = 'P-';
const MAX_SUFFIX_LENGTH = MAX_CODE_LENGTH - SAFE_PREFIX.length;
const DEFAULT_SUFFIX = '001';

/** Returns a safer form of the code in text if Excel or R would alter it, and otherwise null. */
export const suggestSaferCode = text => {
  const code = text.trim();
  if (!ALTERED_CODE_PATTERNS.some(pattern => pattern.test(code))) {
    return null;
  }
  const suffix = code.replace(/^-+/, '').slice(-MAX_SUFFIX_LENGTH);
  return SAFE_PREFIX + (suffix || DEFAULT_SUFFIX);
};
