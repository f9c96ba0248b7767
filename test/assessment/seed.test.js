import fc from 'fast-check';
import {generateLandmarkIds} from 'assessment/route';
import {selectSeed} from 'assessment/seed';
import {createFakeRandom} from '../fakes/fakeRandom';

const selectTestSeed = (randomSeed, overrides) =>
  selectSeed({
    kind: 'evaluation',
    junctionCount: 10,
    usedSeeds: [],
    random: createFakeRandom(randomSeed),
    ...overrides,
  });

const toUsedSeeds = seeds => seeds.map(seed => ({seed, junctionCount: 10}));

test('training and evaluation seeds come from disjoint ranges', () => {
  fc.assert(
    fc.property(fc.nat(), randomSeed => {
      expect(selectTestSeed(randomSeed, {kind: 'training'})).toBeLessThan(
        2 ** 30,
      );
      expect(selectTestSeed(randomSeed)).toBeGreaterThanOrEqual(2 ** 30);
    }),
    {seed: 1},
  );
});

test('a used seed older than the previous two is redrawn', () => {
  const firstSeed = selectTestSeed(1, {usedSeeds: toUsedSeeds([1, 2])});

  expect(
    selectTestSeed(1, {usedSeeds: toUsedSeeds([firstSeed, 1, 2])}),
  ).not.toBe(firstSeed);
});

test('a route shares no landmark with the previous two', () => {
  fc.assert(
    fc.property(fc.nat(), fc.nat(), (olderSeed, newerSeed) => {
      const seed = selectTestSeed(1, {
        usedSeeds: toUsedSeeds([7, olderSeed, newerSeed]),
      });
      const recentIds = [olderSeed, newerSeed].flatMap(recentSeed =>
        generateLandmarkIds(recentSeed, 10),
      );
      expect(
        generateLandmarkIds(seed, 10).filter(id => recentIds.includes(id)),
      ).toEqual([]);
    }),
    {seed: 1, numRuns: 30},
  );
});

test('selection stops after 50,000 draws', () => {
  const random = {getBytes: byteCount => new Uint8Array(byteCount)};

  expect(() =>
    selectTestSeed(1, {random, usedSeeds: toUsedSeeds([2 ** 30])}),
  ).toThrow('No eligible evaluation seed after 50000 draws');
});
