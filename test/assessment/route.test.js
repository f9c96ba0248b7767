import fc from 'fast-check';
import {LANDMARK_IDS} from 'assessment/landmarks';
import {
  generateLandmarkIds,
  generateRoute,
  isValidTurnSequence,
} from 'assessment/route';
import {TURNS} from 'assessment/turns';

const seedArbitrary = fc.integer({min: 0, max: 2 ** 31 - 1});
const junctionCountArbitrary = fc.constantFrom(4, 6, 10);

const generateTurns = (seed, junctionCount) =>
  generateRoute(seed, junctionCount).map(junction => junction.correctTurn);

const assertForAllRoutes = assertion =>
  fc.assert(fc.property(seedArbitrary, junctionCountArbitrary, assertion), {
    seed: 1,
    numRuns: 300,
  });

const listSequences = length =>
  length === 0
    ? [[]]
    : listSequences(length - 1).flatMap(prefix =>
        TURNS.map(turn => [...prefix, turn]),
      );

const calculateChiSquare = (keys, categoryCount) => {
  const counts = new Map();
  keys.forEach(key => counts.set(key, (counts.get(key) ?? 0) + 1));
  const expectedCount = keys.length / categoryCount;
  return (
    [...counts.values()].reduce(
      (sum, count) => sum + count ** 2 / expectedCount,
      0,
    ) - keys.length
  );
};

test('a route has junctionCount distinct landmarks', () => {
  assertForAllRoutes((seed, junctionCount) => {
    const landmarkIds = generateRoute(seed, junctionCount).map(
      junction => junction.landmarkId,
    );
    expect(new Set(landmarkIds).size).toBe(junctionCount);
  });
});

test('no turn repeats more than 3 times in a row', () => {
  assertForAllRoutes((seed, junctionCount) => {
    expect(generateTurns(seed, junctionCount).join('')).not.toMatch(
      /(left|straight|right)\1{3}/,
    );
  });
});

test.each([
  [4, 1],
  [6, 1],
  [10, 2],
])(
  'a route of %i has each turn at least %i times',
  (junctionCount, minCount) => {
    assertForAllRoutes(seed => {
      const turns = generateTurns(seed, junctionCount);
      const counts = TURNS.map(
        turn => turns.filter(other => other === turn).length,
      );
      expect(Math.min(...counts)).toBeGreaterThanOrEqual(minCount);
    });
  },
);

test('generateLandmarkIds gives the landmarks of generateRoute', () => {
  assertForAllRoutes((seed, junctionCount) => {
    expect(generateLandmarkIds(seed, junctionCount)).toEqual(
      generateRoute(seed, junctionCount).map(junction => junction.landmarkId),
    );
  });
});

test('36,426 sequences of 10 turns are valid', () => {
  expect(listSequences(10).filter(isValidTurnSequence)).toHaveLength(36426);
});

// Each limit is the chi-square critical value at p = 0.001.
describe('over 7,200 seeds', () => {
  const seeds = Array.from({length: 7200}, (_, index) => index);

  test('the 36 valid sequences of 4 turns are equally likely', () => {
    expect(
      calculateChiSquare(
        seeds.map(seed => generateTurns(seed, 4).join()),
        36,
      ),
    ).toBeLessThan(66.6);
  });

  test('the first turn is independent of the first landmark', () => {
    const pairs = seeds.map(seed => {
      const [{landmarkId, correctTurn}] = generateRoute(seed, 10);
      return `${landmarkId} ${correctTurn}`;
    });
    expect(
      calculateChiSquare(pairs, LANDMARK_IDS.length * TURNS.length),
    ).toBeLessThan(201);
  });
});

test('route version 1 is frozen', () => {
  const formatRoute = (seed, junctionCount) =>
    generateRoute(seed, junctionCount).map(
      junction => `${junction.landmarkId} ${junction.correctTurn}`,
    );

  expect(formatRoute(1, 4)).toEqual([
    'ice_cream_stall left',
    'campsite right',
    'pharmacy right',
    'harbour straight',
  ]);
  expect(formatRoute(2147483647, 10)).toEqual([
    'zoo right',
    'tree left',
    'library straight',
    'castle right',
    'optician straight',
    'house left',
    'telephone straight',
    'fruit_stall left',
    'theatre right',
    'camera_shop left',
  ]);
});

test('an unsupported junctionCount is rejected', () => {
  expect(() => generateRoute(1, 7)).toThrow(
    'junctionCount must be 4, 6 or 10, received 7',
  );
});
