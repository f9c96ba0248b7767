import {BackupError} from 'backup/BackupError';
import {splitIntoBatches} from 'utils/batches';
import {appendAuditEntry} from './auditLog';
import {insertRecords, selectRecord} from './records';
import {getSettings, saveSettings} from './settings';

// Large enough that most INSERT statements reach the parameter limit.
const BATCH_SIZE = 200;

/** Rejects if a participant was added or a backup restored since set-up. */
export const checkRestoreAllowed = async connection => {
  const {isUsed} = await selectRecord(
    connection,
    `SELECT EXISTS (SELECT 1 FROM participants)
       OR EXISTS (SELECT 1 FROM audit_entries WHERE sequence < 0) AS is_used`,
  );
  if (isUsed) {
    throw new BackupError('tabletInUse', 'The database already has records');
  }
};

// The last restored audit entry identifies the backup that it came from.
const isAlreadyRestored = async (connection, {auditEntries}) => {
  const lastEntry = auditEntries[auditEntries.length - 1];
  const restoredEntry = await selectRecord(
    connection,
    'SELECT * FROM audit_entries WHERE sequence = -1',
  );
  return (
    restoredEntry !== null &&
    restoredEntry.installationId === lastEntry?.installationId &&
    restoredEntry.sequenceNumber === lastEntry.sequenceNumber
  );
};

const insertSessions = async (transaction, sessions) => {
  const insertChildren = (tableName, getChildren) =>
    insertRecords(
      transaction,
      tableName,
      sessions.flatMap(session =>
        getChildren(session).map(child => ({sessionId: session.id, ...child})),
      ),
    );
  await insertRecords(
    transaction,
    'sessions',
    sessions.map(({junctions, responses, score, ...session}) => session),
  );
  await insertChildren('junctions', session => session.junctions);
  await insertChildren('responses', session => session.responses);
  await insertChildren('scores', session =>
    session.score ? [session.score] : [],
  );
};

/**
 * Stores a validated backup, and awaits onRecordsStored(recordCount) after each
 * batch. A retry after an unacknowledged commit stores nothing more.
 */
export const restoreBackup = async (transaction, backup, onRecordsStored) => {
  if (await isAlreadyRestored(transaction, backup)) {
    return;
  }
  await checkRestoreAllowed(transaction);
  const {installationId} = await getSettings(transaction);
  if (
    backup.auditEntries.some(entry => entry.installationId === installationId)
  ) {
    throw new BackupError(
      'tabletInUse',
      `The backup is from this installationId, ${installationId}`,
    );
  }

  const insertInBatches = async (records, insertBatch) => {
    for (const batch of splitIntoBatches(records, BATCH_SIZE)) {
      await insertBatch(batch);
      await onRecordsStored(batch.length);
    }
  };
  // Negative sequences order the restored entries before this tablet's own.
  const auditEntries = backup.auditEntries.map((entry, index) => ({
    ...entry,
    sequence: index - backup.auditEntries.length,
  }));

  await insertInBatches(backup.participants, batch =>
    insertRecords(transaction, 'participants', batch),
  );
  await insertInBatches(backup.usedSeeds, batch =>
    insertRecords(transaction, 'used_seeds', batch),
  );
  await insertInBatches(backup.sessions, batch =>
    insertSessions(transaction, batch),
  );
  await insertInBatches(auditEntries, batch =>
    insertRecords(transaction, 'audit_entries', batch),
  );
  await appendAuditEntry(transaction, {action: 'backup_restored'});
  await saveSettings(transaction, backup.protocol);
};
