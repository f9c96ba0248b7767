import {LANDMARK_IDS} from './landmarks';
import {createSeededRandom} from './seededRandom';
import {TURNS} from './turns';

export const ROUTE_VERSION = 1;

export const JUNCTION_COUNTS = [4, 6, 10];
export const MAX_JUNCTION_COUNT = Math.max(...JUNCTION_COUNTS);

const MAX_RUN_LENGTH = 3;

// Two of each turn cannot fit in 4 junctions, and in 6 they would determine the
// last answers.
const MIN_TURN_COUNT_BY_JUNCTION_COUNT = {4: 1, 6: 1, 10: 2};

const getLongestRunLength = turns => {
  let longestRunLength = 0;
  let runLength = 0;
  turns.forEach((turn, index) => {
    runLength = turn === turns[index - 1] ? runLength + 1 : 1;
    longestRunLength = Math.max(longestRunLength, runLength);
  });
  return longestRunLength;
};

export const isValidTurnSequence = turns => {
  const minTurnCount = MIN_TURN_COUNT_BY_JUNCTION_COUNT[turns.length];
  const countTurn = turn => turns.filter(other => other === turn).length;
  return (
    getLongestRunLength(turns) <= MAX_RUN_LENGTH &&
    TURNS.every(turn => countTurn(turn) >= minTurnCount)
  );
};

const drawLandmarkIds = (random, junctionCount) => {
  const remainingIds = LANDMARK_IDS.slice();
  const landmarkIds = [];
  while (landmarkIds.length < junctionCount) {
    const index = random.drawIndex(remainingIds.length);
    landmarkIds.push(remainingIds[index]);
    remainingIds.splice(index, 1);
  }
  return landmarkIds;
};

// Redrawing the whole sequence keeps every valid sequence equally likely.
const drawTurns = (random, junctionCount) => {
  const drawTurn = () => TURNS[random.drawIndex(TURNS.length)];
  let turns;
  do {
    turns = Array.from({length: junctionCount}, drawTurn);
  } while (!isValidTurnSequence(turns));
  return turns;
};

/** Returns the landmarks of generateRoute(seed, junctionCount) without drawing its turns. */
export const generateLandmarkIds = (seed, junctionCount) =>
  drawLandmarkIds(createSeededRandom(seed), junctionCount);

/** Returns the junctions of the route for seed. Junction indexes start at 1. */
export const generateRoute = (seed, junctionCount) => {
  if (!Number.isInteger(seed)) {
    throw new RangeError(`seed must be an integer, received ${seed}`);
  }
  if (!JUNCTION_COUNTS.includes(junctionCount)) {
    throw new RangeError(
      `junctionCount must be 4, 6 or 10, received ${junctionCount}`,
    );
  }
  const random = createSeededRandom(seed);
  const landmarkIds = drawLandmarkIds(random, junctionCount);
  const turns = drawTurns(random, junctionCount);
  return landmarkIds.map((landmarkId, offset) => ({
    index: offset + 1,
    landmarkId,
    correctTurn: turns[offset],
  }));
};

/** Returns true if a session's stored junctions are the route that its seed generates. */
export const matchesSeed = ({seed, junctionCount, junctions}) =>
  junctions.length === junctionCount &&
  generateRoute(seed, junctionCount).every(
    ({landmarkId, correctTurn}, offset) =>
      junctions[offset].landmarkId === landmarkId &&
      junctions[offset].correctTurn === correctTurn,
  );
