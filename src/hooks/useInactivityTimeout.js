import {useEffect, useEffectEvent, useRef} from 'react';
import useServices from './useServices';

const INACTIVITY_TIMEOUT_MS = 5 * 60 * 1000;

const readClocks = clock => ({
  timestamp: clock.getTimestamp(),
  date: clock.getDate(),
});

// The monotonic clock can stop while the device sleeps, and the wall clock can
// be set in either direction, so the larger of the two intervals counts.
const getRemainingMs = (clock, lastActivity) =>
  INACTIVITY_TIMEOUT_MS -
  Math.max(
    clock.getTimestamp() - lastActivity.timestamp,
    Math.abs(clock.getDate() - lastActivity.date),
  );

/**
 * Returns recordActivity, and calls onTimeout after INACTIVITY_TIMEOUT_MS without
 * a call to it, background time included.
 */
const useInactivityTimeout = (onTimeout, isEnabled = true) => {
  const {clock, appState} = useServices();
  const lastActivityRef = useRef(null);
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    let cancelTimer = null;
    const checkInactivity = () => {
      cancelTimer?.();
      const remainingMs = getRemainingMs(clock, lastActivityRef.current);
      if (remainingMs > 0) {
        cancelTimer = clock.setTimer(checkInactivity, remainingMs);
      } else {
        handleTimeout();
      }
    };
    lastActivityRef.current = readClocks(clock);
    checkInactivity();
    const unsubscribe = appState.subscribe(checkInactivity);
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [isEnabled, clock, appState]);

  return () => {
    lastActivityRef.current = readClocks(clock);
  };
};

export default useInactivityTimeout;
