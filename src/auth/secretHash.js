import {PBKDF2, SHA256Algo, WordArray} from 'crypto-es';

// PBKDF2 blocks the JavaScript thread, and no count protects 4 to 8 digits from
// an offline attack: the lockout and the device's encryption do that.
const ITERATION_COUNT = 5000;
const SALT_BYTE_COUNT = 16;
const KEY_WORD_COUNT = 8;

export const deriveHash = (secret, salt, iterationCount) =>
  PBKDF2(secret, salt, {
    hasher: SHA256Algo,
    iterations: iterationCount,
    keySize: KEY_WORD_COUNT,
  }).toString();

/** Hashes secret with a new salt. hash and salt are hexadecimal. */
export const hashSecret = (secret, random) => {
  const salt = WordArray.create(random.getBytes(SALT_BYTE_COUNT)).toString();
  return {
    hash: deriveHash(secret, salt, ITERATION_COUNT),
    salt,
    iterationCount: ITERATION_COUNT,
  };
};
