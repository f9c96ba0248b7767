import {purgeExports} from 'export/exportDirectory';

/** Opens the database, cleans up after the previous run, and resolves to the access state. */
export const launchApp = async ({repository, authenticator, files}) => {
  // The purge is first because it frees storage. A failure must not block unlocking.
  await Promise.allSettled([purgeExports(files)]);
  await repository.open();
  await repository.runPendingWrites();

  const settings = await repository.getSettings();
  if (!settings) {
    return {mode: 'setup'};
  }
  await authenticator.loadLockout(settings);
  const interruptedSession = await repository.getInterruptedSession();
  return interruptedSession
    ? {
        mode: 'locked',
        isSessionInterrupted: true,
        destination: {participantId: interruptedSession.participantId},
      }
    : {mode: 'locked'};
};
