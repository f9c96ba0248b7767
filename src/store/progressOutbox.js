/**
 * Keeps each session's progress in memory until writeProgress has stored it, so
 * that a response survives a failed write even after its session screen is gone.
 */
export const createProgressOutbox = writeProgress => {
  const unsavedBySessionId = new Map();

  const saveProgress = async progress => {
    unsavedBySessionId.set(progress.sessionId, progress);
    await writeProgress(progress);
    if (unsavedBySessionId.get(progress.sessionId) === progress) {
      unsavedBySessionId.delete(progress.sessionId);
    }
  };

  return {
    saveProgress,
    listUnsavedSessionIds: () => [...unsavedBySessionId.keys()],
    retryUnsavedProgress: () =>
      Promise.all([...unsavedBySessionId.values()].map(saveProgress)),
  };
};
