// Aborting a session first would close it to its unsaved progress.
const closeSessions = async repository => {
  await repository.retryUnsavedProgress();
  await repository.abortUnfinishedSessions();
};

/**
 * Runs the writes that a termination or full storage left undone. It must not be
 * called during a session. It never rejects: what fails is still due next time.
 */
export const runPendingWrites = async repository => {
  await Promise.allSettled([
    repository.purgeDeletedContent(),
    closeSessions(repository),
  ]);
};
