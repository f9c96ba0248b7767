import {participantSchema} from 'assessment/participant';
import {parseFields, ValidationError} from 'utils/validation';
import {appendAuditEntry} from './auditLog';
import {insertRecord, selectRecord, updateRecord} from './records';

const AUDIT_FIELD_NAMES = {
  code: 'participant_code',
  studyLabel: 'study_label',
  note: 'note',
};

/** Resolves to null if the participant does not exist or has been deleted. */
export const getParticipant = (connection, participantId) =>
  selectRecord(
    connection,
    'SELECT * FROM participants WHERE id = ? AND deleted_at IS NULL',
    [participantId],
  );

// Android reports no error code for a UNIQUE violation, so the code is looked up.
const parseParticipant = async (transaction, input) => {
  const fields = parseFields(participantSchema, input);
  const duplicate = await selectRecord(
    transaction,
    'SELECT id FROM participants WHERE code = ? AND id <> ?',
    [fields.code, input.id],
  );
  if (duplicate) {
    throw new ValidationError({code: 'Code already in use.'});
  }
  return fields;
};

export const updateParticipant = async (transaction, input) => {
  const fields = await parseParticipant(transaction, input);
  const participant = await getParticipant(transaction, input.id);
  await updateRecord(transaction, 'participants', input.id, fields);
  for (const [name, fieldName] of Object.entries(AUDIT_FIELD_NAMES)) {
    if (fields[name] !== participant[name]) {
      await appendAuditEntry(transaction, {
        action: 'participant_edited',
        participantId: input.id,
        fieldName,
      });
    }
  }
};

/** The caller supplies input.id, so that a retry cannot create a second participant. */
export const createParticipant = async (transaction, input) => {
  if (await getParticipant(transaction, input.id)) {
    await updateParticipant(transaction, input);
    return;
  }
  const fields = await parseParticipant(transaction, input);
  await insertRecord(transaction, 'participants', {
    id: input.id,
    ...fields,
    lastEvaluationNumber: 0,
    createdAt: transaction.timestamp,
  });
  await appendAuditEntry(transaction, {
    action: 'participant_added',
    participantId: input.id,
  });
};

export const saveWithdrawal = async (
  transaction,
  participantId,
  isWithdrawn,
) => {
  const participant = await getParticipant(transaction, participantId);
  if (isWithdrawn === (participant.withdrawnAt !== null)) {
    return;
  }
  await updateRecord(transaction, 'participants', participantId, {
    withdrawnAt: isWithdrawn ? transaction.timestamp : null,
  });
  await appendAuditEntry(transaction, {
    action: isWithdrawn ? 'participant_withdrawn' : 'participant_reinstated',
    participantId,
  });
};
