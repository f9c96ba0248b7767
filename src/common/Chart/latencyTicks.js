import {formatSeconds} from 'utils/format';

const MIN_AXIS_RANGE_MS = 1000;
const MAX_INTERVAL_COUNT = 4;

// MAX_INTERVAL_COUNT times the last interval is the maximum responseTimeoutMs.
const TICK_INTERVALS_MS = [500, 1000, 2000, 5000, 10000, 15000];

/** Returns Chart ticks from zero to the first round value that covers latencies. */
export const createLatencyTicks = latencies => {
  const maxLatencyMs = Math.max(MIN_AXIS_RANGE_MS, ...latencies);
  const intervalMs = TICK_INTERVALS_MS.find(
    interval => interval * MAX_INTERVAL_COUNT >= maxLatencyMs,
  );
  return Array.from(
    {length: Math.ceil(maxLatencyMs / intervalMs) + 1},
    (_, index) => ({
      value: index * intervalMs,
      label: formatSeconds(index * intervalMs),
    }),
  );
};
