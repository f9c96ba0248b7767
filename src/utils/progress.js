const MAX_BLOCKING_MS = 30;

/**
 * Returns advanceProgress(count), which reports the completed fraction of
 * totalCount to onProgress. Awaiting it lets the event loop draw that progress.
 */
export const createProgressTracker = (clock, totalCount, onProgress) => {
  let completedCount = 0;
  let lastYieldTimestamp = clock.getTimestamp();

  return async count => {
    completedCount += count;
    const isComplete = completedCount >= totalCount;
    if (isComplete) {
      onProgress?.(1);
    } else if (clock.getTimestamp() - lastYieldTimestamp >= MAX_BLOCKING_MS) {
      onProgress?.(completedCount / totalCount);
      await new Promise(resolve => clock.setTimer(resolve, 0));
      lastYieldTimestamp = clock.getTimestamp();
    }
  };
};

/** Resolves to the sum of countItems(name) over names. */
export const sumCounts = async (names, countItems) => {
  const counts = await Promise.all(names.map(name => countItems(name)));
  return counts.reduce((sum, count) => sum + count, 0);
};
