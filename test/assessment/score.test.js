import fc from 'fast-check';
import {calculateScore} from 'assessment/score';

const TIMEOUT = {
  attempt: 1,
  chosen: 'timeout',
  correct: false,
  latencyMs: null,
};

const createAnswer = (latencyMs, overrides) => ({
  attempt: 1,
  chosen: 'left',
  correct: true,
  latencyMs,
  ...overrides,
});

const answerArbitrary = fc
  .tuple(fc.integer({min: 150, max: 60000}), fc.boolean())
  .map(([latencyMs, correct]) => createAnswer(latencyMs, {correct}));
const firstAttemptsArbitrary = fc.array(answerArbitrary, {
  minLength: 1,
  maxLength: 10,
});

test('4 of 6 is 66.7 %', () => {
  const responses = [true, true, true, true, false, false].map(correct =>
    createAnswer(500, {correct}),
  );

  expect(calculateScore(responses, 6).accuracyPct).toBe(66.7);
});

test('mean and median round half up', () => {
  expect(
    calculateScore([createAnswer(500), createAnswer(501)], 4),
  ).toMatchObject({meanLatencyMs: 501, medianLatencyMs: 501});
});

test('latencies include wrong first attempts', () => {
  const responses = [createAnswer(400), createAnswer(800, {correct: false})];

  expect(calculateScore(responses, 4).meanLatencyMs).toBe(600);
});

test('the median orders latencies numerically', () => {
  const responses = [10000, 900, 2000].map(latencyMs =>
    createAnswer(latencyMs),
  );

  expect(calculateScore(responses, 4).medianLatencyMs).toBe(2000);
});

test('latencies are null when every first attempt timed out', () => {
  expect(
    calculateScore([TIMEOUT, createAnswer(700, {attempt: 2})], 4),
  ).toMatchObject({meanLatencyMs: null, medianLatencyMs: null});
});

test('a wrong retry changes only cumulativeErrors', () => {
  fc.assert(
    fc.property(firstAttemptsArbitrary, responses => {
      const score = calculateScore(responses, 10);
      const retry = createAnswer(200, {attempt: 2, correct: false});
      expect(calculateScore([...responses, retry], 10)).toEqual({
        ...score,
        cumulativeErrors: score.cumulativeErrors + 1,
      });
    }),
    {seed: 1},
  );
});

test('the score does not depend on the order of responses', () => {
  fc.assert(
    fc.property(firstAttemptsArbitrary, responses => {
      expect(calculateScore([...responses].reverse(), 10)).toEqual(
        calculateScore(responses, 10),
      );
    }),
    {seed: 1},
  );
});
