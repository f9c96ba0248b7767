import {calculateLatency, resolveTouchTimestamp} from 'assessment/latency';

test('onset at 1,000.2 and touch-down at 1,874.8 give 875 ms', () => {
  expect(calculateLatency(1000.2, 1874.8)).toBe(875);
});

test.each([
  ['absent', undefined],
  ['zero', 0],
  ['on the wall clock', 1814864400000],
  ['in seconds', 89.9],
])(
  'a touch timestamp that is %s is replaced by the handler time',
  (_, eventTimestamp) => {
    expect(resolveTouchTimestamp(eventTimestamp, 90000)).toBe(90000);
  },
);
