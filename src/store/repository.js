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
import * as sessionMarks from './sessionMarks';
import * as sessionProgress from './sessionProgress';
import * as sessionQueries from './sessionQueries';
import {saveSession} from './sessionStart';
import * as settings from './settings';
import {runTransaction} from './transaction';

/**
 * Creates the app's only interface to the database. Each write is one
 * transaction, and rejects with StorageError or ValidationError.
 *
 * appInfo is the {appVersion, platform, osVersion} stored with each session.
 */
export const createRepository = ({openConnection, clock, random, appInfo}) => {
  const database = createDatabase(openConnection);
  const commitListeners = new Set();

  const bindConnection =
    operation =>
    (...args) =>
      database.enqueue(connection => operation(connection, ...args));

  // A transaction is the connection plus the values that a write needs.
  const bindTransaction = operation =>
    bindConnection(async (connection, ...args) => {
      const timestamp = formatTimestamp(clock.getDate());
      const transaction = {...connection, timestamp, random, appInfo};
      const result = await runTransaction(connection, () =>
        operation(transaction, ...args),
      );
      commitListeners.forEach(listener => listener());
      return result;
    });

  return {
    open: database.open,
    subscribeToCommits: listener => {
      commitListeners.add(listener);
      return () => {
        commitListeners.delete(listener);
      };
    },

    getSettings: bindConnection(settings.getSettings),
    createSettings: bindTransaction(settings.createSettings),
    saveSettings: bindTransaction(settings.saveSettings),
    saveCredentials: bindTransaction(settings.saveCredentials),
    saveAttemptCounter: bindTransaction(settings.saveAttemptCounter),
    saveLockout: bindTransaction(settings.saveLockout),

    listParticipants: bindConnection(listParticipants),
    getParticipantDetail: bindConnection(sessionQueries.getParticipantDetail),
    createParticipant: bindTransaction(participants.createParticipant),
    updateParticipant: bindTransaction(participants.updateParticipant),
    saveWithdrawal: bindTransaction(participants.saveWithdrawal),

    getSessionDetail: bindConnection(sessionQueries.getSessionDetail),
    listUnfinishedSessions: bindConnection(
      sessionProgress.listUnfinishedSessions,
    ),
    saveSession: bindTransaction(saveSession),
    appendResponse: bindTransaction(sessionProgress.appendResponse),
    saveScore: bindTransaction(sessionProgress.saveScore),
    ...createProgressOutbox(bindTransaction(sessionProgress.saveProgress)),
    saveInvalidReason: bindTransaction(sessionMarks.saveInvalidReason),
    saveVisitLabel: bindTransaction(sessionMarks.saveVisitLabel),
    abortUnfinishedSessions: bindTransaction(
      sessionProgress.abortUnfinishedSessions,
    ),

    listAuditEntries: bindConnection(listAuditEntries),
    countExportRows: bindConnection(exportQueries.countExportRows),
    readExportPage: bindConnection(exportQueries.readExportPage),
    countBackupRecords: bindConnection(backupRecords.countBackupRecords),
    readBackupPage: bindConnection(backupRecords.readBackupPage),
    checkRestoreAllowed: bindConnection(restore.checkRestoreAllowed),
    restoreBackup: bindTransaction(restore.restoreBackup),

    deleteSession: bindTransaction(deletion.deleteSession),
    deleteParticipant: bindTransaction(deletion.deleteParticipant),
    eraseAllData: bindTransaction(deletion.eraseAllData),
    purgeDeletedContent: bindConnection(deletion.purgeDeletedContent),
  };
};
