import {participantSchema} from 'assessment/participant';
import {parseFields, ValidationError} from 'utils/validation';
import {insertRecord, selectRecord, updateRecord} from './records';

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
  await updateRecord(transaction, 'participants', input.id, fields);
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
};
