import {addMilliseconds} from 'date-fns/addMilliseconds';
import {formatTimestamp} from 'utils/timestamp';

const MAX_FAILED_ATTEMPT_COUNT = 5;
const LOCKOUT_MS = 60000;

/**
 * Creates the attempt counter. The copy in memory is authoritative and uses the
 * monotonic clock. The stored copy only carries it across a relaunch.
 */
export const createLockout = ({repository, clock}) => {
  let failedAttemptCount = 0;
  let endTimestamp = 0;

  const getRemainingMs = () => Math.max(0, endTimestamp - clock.getTimestamp());

  // A failed write must not block unlocking: the supervisor may need to free storage.
  const saveCounter = (writeCounter = repository.saveAttemptCounter) => {
    const remainingMs = getRemainingMs();
    const lockoutEndsAt =
      remainingMs > 0
        ? formatTimestamp(addMilliseconds(clock.getDate(), remainingMs))
        : null;
    return Promise.allSettled([
      writeCounter({failedAttemptCount, lockoutEndsAt}),
    ]);
  };

  const loadCounter = async settings => {
    // The stored count is stale if the root remounts after failed writes.
    failedAttemptCount = Math.max(
      failedAttemptCount,
      settings.failedAttemptCount,
    );
    if (settings.lockoutEndsAt && getRemainingMs() === 0) {
      // The stored end is more than LOCKOUT_MS away if the wall clock was set back.
      const storedRemainingMs =
        new Date(settings.lockoutEndsAt) - clock.getDate();
      endTimestamp =
        clock.getTimestamp() + Math.min(storedRemainingMs, LOCKOUT_MS);
      await saveCounter();
    }
  };

  /**
   * Resolves to the result of checkSecret, or to false during a lockout. The
   * attempt is saved as failed first, so terminating the app gains no attempt.
   */
  const runAttempt = async checkSecret => {
    if (getRemainingMs() > 0) {
      return false;
    }
    failedAttemptCount += 1;
    if (failedAttemptCount >= MAX_FAILED_ATTEMPT_COUNT) {
      failedAttemptCount = 0;
      endTimestamp = clock.getTimestamp() + LOCKOUT_MS;
    }
    await saveCounter();

    const isCorrect = await checkSecret();
    if (isCorrect) {
      failedAttemptCount = 0;
      endTimestamp = 0;
      await saveCounter();
    } else if (getRemainingMs() > 0) {
      await saveCounter(repository.saveLockout);
    }
    return isCorrect;
  };

  return {loadCounter, runAttempt, getRemainingMs};
};
