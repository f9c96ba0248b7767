import {appendAuditEntry, appendSessionAuditEntry} from './auditLog';
import {getParticipant} from './participants';
import {insertRecord, selectRecord, updateRecord} from './records';
import {getSession} from './sessionQueries';

// Deleting from sessions cascades to junctions, responses and scores.

// The request commits with the deletion, so a purge that a crash or full storage
// prevents is still due at the next launch.
const requestPurge = transaction =>
  insertRecord(transaction, 'purge_requests', {
    requestedAt: transaction.timestamp,
  });

export const deleteSession = async (transaction, sessionId) => {
  const session = await getSession(transaction, sessionId);
  if (!session) {
    return;
  }
  await transaction.execute('DELETE FROM sessions WHERE id = ?', [sessionId]);
  await appendSessionAuditEntry(transaction, session, {
    action: 'session_deleted',
  });
  await requestPurge(transaction);
};

/** Leaves only the participant's id and deletedAt. */
export const deleteParticipant = async (transaction, participantId) => {
  if (!(await getParticipant(transaction, participantId))) {
    return;
  }
  for (const tableName of ['sessions', 'used_seeds']) {
    await transaction.execute(
      `DELETE FROM ${tableName} WHERE participant_id = ?`,
      [participantId],
    );
  }
  await updateRecord(transaction, 'participants', participantId, {
    code: null,
    studyLabel: null,
    note: null,
    lastEvaluationNumber: null,
    createdAt: null,
    withdrawnAt: null,
    deletedAt: transaction.timestamp,
  });
  await appendAuditEntry(transaction, {
    action: 'participant_deleted',
    participantId,
  });
  await requestPurge(transaction);
};

export const eraseAllData = async transaction => {
  // settings is first: a trigger protects audit_entries while its row exists.
  for (const tableName of [
    'settings',
    'audit_entries',
    'sessions',
    'used_seeds',
    'participants',
  ]) {
    await transaction.execute(`DELETE FROM ${tableName}`);
  }
  await requestPurge(transaction);
};

/**
 * Removes deleted text from the database's files. It must run outside a
 * transaction. secure_delete is not enough: rebalancing a b-tree leaves stale
 * copies of rows in its pages, and the write-ahead log keeps old pages.
 */
export const purgeDeletedContent = async connection => {
  try {
    if (
      await selectRecord(connection, 'SELECT * FROM purge_requests LIMIT 1')
    ) {
      await connection.execute('VACUUM');
      await connection.execute('DELETE FROM purge_requests');
    }
  } finally {
    await connection.execute('PRAGMA wal_checkpoint(TRUNCATE)');
  }
};
