import {INVALID_REASON_LABELS, visitLabelSchema} from 'assessment/session';
import {parseFields} from 'utils/validation';
import {appendSessionAuditEntry} from './auditLog';
import {updateRecord} from './records';
import {getSession} from './sessionQueries';

/** Marks an evaluation invalid, or valid again if invalidReason is null. */
export const saveInvalidReason = async (
  transaction,
  sessionId,
  invalidReason,
) => {
  if (invalidReason !== null && !INVALID_REASON_LABELS[invalidReason]) {
    throw new RangeError(
      `invalidReason must be null or a known reason, received ${invalidReason}`,
    );
  }
  const session = await getSession(transaction, sessionId);
  if (session.invalidReason === invalidReason) {
    return;
  }
  await updateRecord(transaction, 'sessions', sessionId, {invalidReason});
  await appendSessionAuditEntry(transaction, session, {
    action: invalidReason ? 'session_marked_invalid' : 'session_marked_valid',
    fieldName: 'invalid_reason',
    oldValue: session.invalidReason,
    newValue: invalidReason,
  });
};

export const saveVisitLabel = async (transaction, sessionId, text) => {
  const {visitLabel} = parseFields(visitLabelSchema, {visitLabel: text});
  const session = await getSession(transaction, sessionId);
  if (session.visitLabel === visitLabel) {
    return;
  }
  await updateRecord(transaction, 'sessions', sessionId, {visitLabel});
  await appendSessionAuditEntry(transaction, session, {
    action: 'session_labelled',
  });
};
