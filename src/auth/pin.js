import {deriveHash, hashSecret} from './secretHash';

export const isValidPin = pin => /^\d{4,8}$/.test(pin);

/** Returns the settings fields that store pin. */
export const createPinCredentials = (pin, random) => {
  if (!isValidPin(pin)) {
    throw new RangeError('pin must be 4 to 8 digits');
  }
  const {hash, salt, iterationCount} = hashSecret(pin, random);
  return {pinHash: hash, pinSalt: salt, pinIterationCount: iterationCount};
};

export const matchesPin = (pin, settings) =>
  deriveHash(pin, settings.pinSalt, settings.pinIterationCount) ===
  settings.pinHash;
