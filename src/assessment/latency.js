/** A touch that goes down sooner than this after the onset is ignored as accidental. */
export const MIN_LATENCY_MS = 150;

// Android truncates touch timestamps to whole milliseconds, and browsers coarsen them.
const CLOCK_TOLERANCE_MS = 2;
const MAX_DELIVERY_DELAY_MS = 5000;

export const calculateLatency = (onsetTimestamp, touchTimestamp) =>
  Math.round(touchTimestamp - onsetTimestamp);

/**
 * Returns eventTimestamp if it is plausible on the monotonic clock, on which the
 * handler ran at handlerTimestamp. Otherwise returns handlerTimestamp.
 */
export const resolveTouchTimestamp = (eventTimestamp, handlerTimestamp) => {
  const deliveryDelayMs = handlerTimestamp - eventTimestamp;
  const isPlausible =
    eventTimestamp > 0 &&
    deliveryDelayMs >= -CLOCK_TOLERANCE_MS &&
    deliveryDelayMs <= MAX_DELIVERY_DELAY_MS;
  return isPlausible ? eventTimestamp : handlerTimestamp;
};
