const INITIAL_DATE = new Date('2027-07-06T10:00:00.000+01:00');

/** Creates a clock service that follows Jest's fake timers. Frames take no time. */
export const createFakeClock = () => {
  const monotonicOffsetMs = -jest.now();
  let wallOffsetMs = INITIAL_DATE.getTime() - jest.now();
  let blockedMs = 0;
  let areFramesManual = false;
  const timerIds = new Set();
  const frameCallbacks = new Set();

  const runFrame = () => {
    const callbacks = [...frameCallbacks];
    frameCallbacks.clear();
    callbacks.forEach(callback => callback());
  };

  return {
    getTimestamp: () => jest.now() + monotonicOffsetMs + blockedMs,
    getDate: () => new Date(jest.now() + wallOffsetMs),
    setTimer: (callback, delayMs) => {
      const timerId = setTimeout(
        () => {
          timerIds.delete(timerId);
          callback();
        },
        Math.max(0, Math.ceil(delayMs)),
      );
      timerIds.add(timerId);
      return () => {
        timerIds.delete(timerId);
        clearTimeout(timerId);
      };
    },
    requestFrame: callback => {
      frameCallbacks.add(callback);
      if (!areFramesManual) {
        queueMicrotask(runFrame);
      }
      return () => {
        frameCallbacks.delete(callback);
      };
    },

    // Test controls.
    getTimerCount: () => timerIds.size,
    runFrame,
    enableManualFrames: () => {
      areFramesManual = true;
    },
    /** Advances the monotonic clock without running timers, as a busy thread does. */
    blockThread: durationMs => {
      blockedMs += durationMs;
    },
    shiftWallClock: offsetMs => {
      wallOffsetMs += offsetMs;
    },
  };
};
