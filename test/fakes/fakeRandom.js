import {createHash} from 'node:crypto';

/** Creates a random service whose bytes depend only on seed. */
export const createFakeRandom = (seed = 1) => {
  let callCount = 0;
  return {
    getBytes: byteCount => {
      callCount += 1;
      const hash = createHash('shake128', {outputLength: byteCount});
      return Uint8Array.from(hash.update(`${seed}:${callCount}`).digest());
    },
  };
};
