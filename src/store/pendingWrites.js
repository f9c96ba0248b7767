// The order matters: saveProgress ignores a session that is already aborted.
const closeSessions = async repository => {
  await repository.retryUnsavedProgress();
  await repository.abortUnfinishedSessions();
};

/**
 * Runs the writes that a termination or full storage left undone. It must not be
 * called during a session. It never rejects: the next call retries a failed write.
 */
export const runPendingWrites = async repository => {
  await Promise.allSettled([
    repository.purgeDeletedContent(),
    closeSessions(repository),
  ]);
};
