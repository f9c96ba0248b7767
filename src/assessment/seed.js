import {generateLandmarkIds} from './route';

// The two ranges are disjoint, and both fit R's signed 32-bit integer.
const SEED_RANGE_SIZE = 2 ** 30;
const FIRST_SEED_BY_KIND = {training: 0, evaluation: SEED_RANGE_SIZE};

const RECENT_ROUTE_COUNT = 2;
const MAX_DRAW_COUNT = 50000;

// random.getBytes is a native call, and a selection takes about 500 draws.
const DRAWS_PER_BATCH = 250;

const drawSeedBatch = (kind, random) => {
  const bytes = random.getBytes(
    DRAWS_PER_BATCH * Uint32Array.BYTES_PER_ELEMENT,
  );
  return new Uint32Array(bytes.buffer).map(
    value => FIRST_SEED_BY_KIND[kind] + (value % SEED_RANGE_SIZE),
  );
};

/**
 * Draws a seed that is not in usedSeeds and whose route shares no landmark with
 * the participant's two most recent routes.
 *
 * usedSeeds is the participant's history of {seed, junctionCount}, oldest first.
 */
export const selectSeed = ({kind, junctionCount, usedSeeds, random}) => {
  const excludedSeeds = new Set(usedSeeds.map(used => used.seed));
  const recentLandmarkIds = new Set(
    usedSeeds
      .slice(-RECENT_ROUTE_COUNT)
      .flatMap(used => generateLandmarkIds(used.seed, used.junctionCount)),
  );
  const isEligible = seed =>
    !excludedSeeds.has(seed) &&
    !generateLandmarkIds(seed, junctionCount).some(id =>
      recentLandmarkIds.has(id),
    );

  for (
    let drawCount = 0;
    drawCount < MAX_DRAW_COUNT;
    drawCount += DRAWS_PER_BATCH
  ) {
    const seed = drawSeedBatch(kind, random).find(isEligible);
    if (seed !== undefined) {
      return seed;
    }
  }
  throw new Error(`No eligible ${kind} seed after ${MAX_DRAW_COUNT} draws`);
};
