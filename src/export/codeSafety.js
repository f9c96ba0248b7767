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

const MAX_SUFFIX_LENGTH = 18;

/** Returns a safer form of code if Excel or R would alter it, and otherwise null. */
export const suggestSaferCode = text => {
  const code = text.trim();
  return ALTERED_CODE_PATTERNS.some(pattern => pattern.test(code))
    ? `P-${code.replace(/^-+/, '').slice(-MAX_SUFFIX_LENGTH) || '001'}`
    : null;
};
