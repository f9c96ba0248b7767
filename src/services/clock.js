/* global performance */

/** setTimer and requestFrame each return a function that cancels the callback. */
const clock = {
  /** Monotonic milliseconds, on the time base of touch timestamps. */
  getTimestamp: () => performance.now(),

  /** Wall-clock time. It can jump, so it must not measure a latency. */
  getDate: () => new Date(),

  setTimer: (callback, delayMs) => {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },

  requestFrame: callback => {
    const frameId = requestAnimationFrame(callback);
    return () => cancelAnimationFrame(frameId);
  },
};

export default clock;
