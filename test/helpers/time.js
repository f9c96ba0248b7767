import {act} from '@testing-library/react-native';

// React runs effects when act returns, and an effect can start a query whose
// result starts another. Each round resolves one link of such a chain.
const FLUSH_ROUND_COUNT = 3;

/** Runs pending promises, effects and zero-delay timers without advancing the clock. */
export const flushUpdates = async () => {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round++) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
};

/** Advances the clock one timer at a time, so that effects can set the next timer. */
export const advanceTime = async durationMs => {
  const endTime = jest.now() + durationMs;
  // This timer makes the loop stop exactly at endTime.
  setTimeout(() => {}, durationMs);
  while (jest.now() < endTime) {
    await act(() => jest.advanceTimersToNextTimerAsync());
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
  await flushUpdates();
};
