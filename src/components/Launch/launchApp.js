import {purgeExports} from 'export/exportDirectory';

// Unsaved progress exists if the root remounts within one process. Aborting its
// session first would close the session to that progress.
const closeSessions = async repository => {
  await repository.retryUnsavedProgress();
  await repository.abortUnfinishedSessions();
};

/** Opens the database, cleans up after the previous run, and resolves to the access state. */
export const launchApp = async ({repository, authenticator, files}) => {
  await repository.open();
  const settings = await repository.getSettings();
  const [unfinishedSession] = await repository.listUnfinishedSessions();

  // Full storage must not block unlocking. Each step runs again at the next launch.
  await Promise.allSettled([
    purgeExports(files),
    closeSessions(repository),
    repository.purgeDeletedContent(),
  ]);

  if (!settings) {
    return {mode: 'setup'};
  }
  await authenticator.loadLockout(settings);
  return unfinishedSession
    ? {
        mode: 'locked',
        isSessionInterrupted: true,
        destination: {participantId: unfinishedSession.participantId},
      }
    : {mode: 'locked'};
};
