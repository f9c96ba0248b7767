const calculateMean = values =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

const calculateMedian = values => {
  const sorted = [...values].sort((a, b) => a - b);
  const middleIndex = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middleIndex)] + sorted[Math.ceil(middleIndex)]) / 2;
};

/** Rounds to one decimal place. */
const calculatePercentage = (count, totalCount) =>
  Math.round((count * 1000) / totalCount) / 10;

/**
 * Scores the responses of a completed session. Latencies are those of first
 * attempts, right or wrong, and are null when every first attempt timed out.
 */
export const calculateScore = (responses, junctionCount) => {
  const firstAttempts = responses.filter(response => response.attempt === 1);
  const firstTryCorrect = firstAttempts.filter(
    response => response.correct,
  ).length;
  const latencies = firstAttempts
    .filter(response => response.chosen !== 'timeout')
    .map(response => response.latencyMs);
  const hasLatencies = latencies.length > 0;

  return {
    firstTryCorrect,
    accuracyPct: calculatePercentage(firstTryCorrect, junctionCount),
    meanLatencyMs: hasLatencies ? Math.round(calculateMean(latencies)) : null,
    medianLatencyMs: hasLatencies
      ? Math.round(calculateMedian(latencies))
      : null,
    cumulativeErrors: responses.filter(response => !response.correct).length,
    timeouts: responses.filter(response => response.chosen === 'timeout')
      .length,
  };
};
