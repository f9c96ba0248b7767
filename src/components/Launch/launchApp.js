import {purgeExports} from 'export/exportDirectory';

/** Opens the database, cleans up after the previous run, and resolves to the access state. */
export const launchApp = async ({repository, authenticator, files}) => {
  await repository.open();
  const settings = await repository.getSettings();
  const [unfinishedSession] = await repository.listUnfinishedSessions();

  // Full storage must not block unlocking. Both steps run again at the next launch.
  await Promise.allSettled([
    purgeExports(files),
    repository.abortUnfinishedSessions(),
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
