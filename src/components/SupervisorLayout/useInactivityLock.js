import {useCallback, useEffect, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import useServices from 'hooks/useServices';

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

/** Locks after INACTIVITY_TIMEOUT_MS without recordActivity, background time included. */
const useInactivityLock = () => {
  const {clock, appState} = useServices();
  const [isLocked, setIsLocked] = useState(false);
  const lastActivityRef = useRef(null);

  const lockScreens = useCallback(() => {
    Keyboard.dismiss();
    setIsLocked(true);
  }, []);

  const recordActivity = useCallback(() => {
    lastActivityRef.current = readClocks(clock);
  }, [clock]);

  useEffect(() => {
    if (isLocked) {
      return;
    }
    let cancelTimer = null;
    const checkInactivity = () => {
      cancelTimer?.();
      const remainingMs = getRemainingMs(clock, lastActivityRef.current);
      if (remainingMs > 0) {
        cancelTimer = clock.setTimer(checkInactivity, remainingMs);
      } else {
        lockScreens();
      }
    };
    recordActivity();
    checkInactivity();
    const unsubscribe = appState.subscribe(checkInactivity);
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [isLocked, clock, appState, lockScreens, recordActivity]);

  return {
    isLocked,
    lockScreens,
    unlockScreens: () => setIsLocked(false),
    recordActivity,
  };
};

export default useInactivityLock;
