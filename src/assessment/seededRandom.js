/* eslint-disable no-bitwise */

const UINT32_RANGE = 2 ** 32;

/**
 * Creates a deterministic generator: a Weyl sequence passed through the
 * MurmurHash3 finalizer. A change to its output requires a new ROUTE_VERSION.
 */
export const createSeededRandom = seed => {
  let state = seed;

  const drawUint32 = () => {
    state = (state + 0x9e3779b9) >>> 0;
    let value = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    value = Math.imul(value ^ (value >>> 13), 0xc2b2ae35);
    return (value ^ (value >>> 16)) >>> 0;
  };

  /** Returns a uniform integer in [0, length). Rejection removes modulo bias. */
  const drawIndex = length => {
    const limit = UINT32_RANGE - (UINT32_RANGE % length);
    let value = drawUint32();
    while (value >= limit) {
      value = drawUint32();
    }
    return value % length;
  };

  return {drawIndex};
};
