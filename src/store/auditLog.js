import {insertRecord, selectRecord, selectRecords} from './records';

const PAGE_SIZE = 30;

/**
 * Appends an entry in the transaction of the change that it records. entry is
 * {action, participantId?, sessionId?, fieldName?, oldValue?, newValue?}. It must
 * hold no participant code or free text, because it outlives their deletion.
 */
export const appendAuditEntry = async (transaction, entry) => {
  const {installationId, lastSequenceNumber} = await selectRecord(
    transaction,
    `SELECT installation_id,
       (SELECT MAX(sequence_number) FROM audit_entries
        WHERE installation_id = settings.installation_id) AS last_sequence_number
     FROM settings`,
  );
  await insertRecord(transaction, 'audit_entries', {
    installationId,
    sequenceNumber: (lastSequenceNumber ?? 0) + 1,
    occurredAt: transaction.timestamp,
    ...entry,
  });
};

export const appendSessionAuditEntry = (transaction, session, entry) =>
  appendAuditEntry(transaction, {
    participantId: session.participantId,
    sessionId: session.id,
    ...entry,
  });

/**
 * Lists one page of entries, newest first, each with the current code and session
 * name of its records if they still exist.
 */
export const listAuditEntries = async (connection, {cursor = null} = {}) => {
  const records = await selectRecords(
    connection,
    `SELECT audit_entries.*, audit_entries.sequence AS id,
       code, kind, training_index, evaluation_number,
       audit_entries.installation_id <> (SELECT installation_id FROM settings) AS is_restored
     FROM audit_entries
     LEFT JOIN participants ON participants.id = audit_entries.participant_id
     LEFT JOIN sessions ON sessions.id = audit_entries.session_id
     WHERE audit_entries.sequence < ?
     ORDER BY audit_entries.sequence DESC LIMIT ${PAGE_SIZE}`,
    [cursor ?? Number.MAX_SAFE_INTEGER],
  );
  return {records, nextCursor: records[PAGE_SIZE - 1]?.sequence ?? null};
};
