import {deriveHash, hashSecret} from './secretHash';

// Crockford's base 32 has no I, L, O or U. Its 32 symbols divide 256, so each
// random byte gives 5 unbiased bits: 100 bits in all.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const SYMBOL_COUNT = 20;

export const generateRecoveryCode = random =>
  Array.from(
    random.getBytes(SYMBOL_COUNT),
    byte => ALPHABET[byte % ALPHABET.length],
  )
    .join('')
    .match(/.{4}/g)
    .join('-');

// Separators are dropped, and letters that look like digits are read as digits.
const normalizeRecoveryCode = text =>
  text
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

/** Returns the settings fields that store recoveryCode. */
export const createRecoveryCredentials = (recoveryCode, random) => {
  const {hash, salt, iterationCount} = hashSecret(
    normalizeRecoveryCode(recoveryCode),
    random,
  );
  return {
    recoveryHash: hash,
    recoverySalt: salt,
    recoveryIterationCount: iterationCount,
  };
};

export const matchesRecoveryCode = (text, settings) =>
  deriveHash(
    normalizeRecoveryCode(text),
    settings.recoverySalt,
    settings.recoveryIterationCount,
  ) === settings.recoveryHash;
