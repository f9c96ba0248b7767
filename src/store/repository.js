import {formatTimestamp} from 'utils/timestamp';
import {listAuditEntries} from './auditLog';
import * as backupRecords from './backupRecords';
import {createDatabase} from './database';
import * as deletion from './deletion';
import * as exportQueries from './exportQueries';
import {listParticipants} from './participantList';
import * as participants from './participants';
import {createProgressOutbox} from './progressOutbox';
import * as restore from './restore';
import * as sessionAnnotations from './sessionAnnotations';
import * as sessionProgress from './sessionProgress';
import * as sessionQueries from './sessionQueries';
import {saveSession} from './sessionStart';
import * as settings from './settings';
import {runTransaction} from './transaction';

/**
 * Creates the app's only interface to the database. Each write is one
 * transaction. A database failure rejects with StorageError, and invalid form
 * input with ValidationError.
 *
 * appInfo is the {appVersion, platform, osVersion} stored with each session.
 */
export const createRepository = ({openConnection, clock, random, appInfo}) => {
  const database = createDatabase(openConnection);
  const writeListeners = new Set();

  const bindConnection =
    operation =>
    (...args) =>
      database.enqueue(connection => operation(connection, ...args));

  // A transaction is the connection plus the values that a write needs.
  const bindTransaction = operation =>
    bindConnection((connection, ...args) => {
      const timestamp = formatTimestamp(clock.getDate());
      const transaction = {...connection, timestamp, random, appInfo};
      return runTransaction(connection, () => operation(transaction, ...args));
    });

  // Listeners also run after a failure, because a commit can take effect and still time out.
  const notifyListenersAfter =
    write =>
    (...args) =>
      write(...args).finally(() =>
        writeListeners.forEach(listener => listener()),
      );

  const bindWrite = operation =>
    notifyListenersAfter(bindTransaction(operation));

  const outbox = createProgressOutbox(
    bindTransaction(sessionProgress.saveProgress),
  );

  const abortUnfinishedSessions = bindWrite(
    sessionProgress.abortUnfinishedSessions,
  );
  const purgeDeletedContent = bindConnection(deletion.purgeDeletedContent);

  // Runs the writes that a termination or full storage left undone, and never rejects.
  // It must not be called during a session. The writes are queued together, so they
  // all precede a session that begins meanwhile.
  const runPendingWrites = () =>
    Promise.allSettled([
      purgeDeletedContent(),
      outbox.retryUnsavedProgress(),
      abortUnfinishedSessions(outbox.listUnsavedSessionIds()),
    ]);

  return {
    open: database.open,
    subscribeToWrites: listener => {
      writeListeners.add(listener);
      return () => {
        writeListeners.delete(listener);
      };
    },

    getSettings: bindConnection(settings.getSettings),
    createSettings: bindWrite(settings.createSettings),
    saveSettings: bindWrite(settings.saveSettings),
    saveCredentials: bindWrite(settings.saveCredentials),
    saveAttemptCounter: bindWrite(settings.saveAttemptCounter),
    saveLockout: bindWrite(settings.saveLockout),

    listParticipants: bindConnection(listParticipants),
    getParticipantDetail: bindConnection(sessionQueries.getParticipantDetail),
    createParticipant: bindWrite(participants.createParticipant),
    updateParticipant: bindWrite(participants.updateParticipant),
    saveWithdrawal: bindWrite(participants.saveWithdrawal),

    getSessionDetail: bindConnection(sessionQueries.getSessionDetail),
    getInterruptedSession: bindConnection(
      sessionProgress.getInterruptedSession,
    ),
    saveSession: bindWrite(saveSession),
    appendResponse: bindWrite(sessionProgress.appendResponse),
    saveScore: bindWrite(sessionProgress.saveScore),
    saveProgress: notifyListenersAfter(outbox.saveProgress),
    hasUnsavedProgress: () => outbox.listUnsavedSessionIds().length > 0,
    acknowledgeInterruption: bindWrite(sessionProgress.acknowledgeInterruption),
    saveInvalidReason: bindWrite(sessionAnnotations.saveInvalidReason),
    saveVisitLabel: bindWrite(sessionAnnotations.saveVisitLabel),
    abortUnfinishedSessions,

    listAuditEntries: bindConnection(listAuditEntries),
    countExportRows: bindConnection(exportQueries.countExportRows),
    readExportPage: bindConnection(exportQueries.readExportPage),
    countBackupRecords: bindConnection(backupRecords.countBackupRecords),
    readBackupPage: bindConnection(backupRecords.readBackupPage),
    checkRestoreAllowed: bindConnection(restore.checkRestoreAllowed),
    restoreBackup: bindWrite(restore.restoreBackup),

    deleteSession: bindWrite(deletion.deleteSession),
    deleteParticipant: bindWrite(deletion.deleteParticipant),
    eraseAllData: bindWrite(deletion.eraseAllData),
    purgeDeletedContent,
    runPendingWrites,
  };
};
