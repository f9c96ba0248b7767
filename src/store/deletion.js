import {updateRecord} from './records';

// Deleting from sessions cascades to junctions, responses and scores.

export const deleteSession = async (transaction, sessionId) => {
  await transaction.execute('DELETE FROM sessions WHERE id = ?', [sessionId]);
};

/** Leaves only the participant's id and deletedAt. */
export const deleteParticipant = async (transaction, participantId) => {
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
};

export const eraseAllData = async transaction => {
  for (const tableName of [
    'settings',
    'sessions',
    'used_seeds',
    'participants',
  ]) {
    await transaction.execute(`DELETE FROM ${tableName}`);
  }
};

/** Removes deleted text from the write-ahead log. It must run outside a transaction. */
export const purgeDeletedContent = async connection => {
  await connection.execute('PRAGMA wal_checkpoint(TRUNCATE)');
};
