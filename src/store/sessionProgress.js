import {isFinalStatus} from 'assessment/session';
import {createUuid} from 'utils/uuid';
import {appendSessionAuditEntry} from './auditLog';
import {
  insertRecord,
  selectRecord,
  selectRecords,
  updateRecord,
} from './records';
import {updateSettings} from './settings';

const IS_UNFINISHED = "status IN ('created', 'studying', 'recalling')";

const recordAbort = async (transaction, session, abortReason) => {
  if (abortReason === 'interrupted') {
    await updateSettings(transaction, {interruptedSessionId: session.id});
  }
  await appendSessionAuditEntry(transaction, session, {
    action: 'session_aborted',
    fieldName: 'abort_reason',
    newValue: abortReason,
  });
};

export const appendResponse = (transaction, sessionId, response) =>
  insertRecord(transaction, 'responses', {
    id: createUuid(transaction.random),
    sessionId,
    ...response,
  });

export const saveScore = (transaction, sessionId, score) =>
  insertRecord(transaction, 'scores', {sessionId, ...score});

/**
 * Updates an unfinished session to progress: the responses not yet stored, the
 * score and the status. It is idempotent, so a retry stores each response once.
 */
export const saveProgress = async (transaction, progress) => {
  const {sessionId, status, abortReason, pauseCount, responses, score} =
    progress;
  const storedSession = await selectRecord(
    transaction,
    `SELECT id, participant_id,
       (SELECT COUNT(*) FROM responses WHERE session_id = sessions.id) AS response_count
     FROM sessions WHERE id = ? AND ${IS_UNFINISHED}`,
    [sessionId],
  );
  if (!storedSession) {
    return;
  }
  for (const response of responses.slice(storedSession.responseCount)) {
    await appendResponse(transaction, sessionId, response);
  }
  if (score) {
    await saveScore(transaction, sessionId, score);
  }
  await updateRecord(transaction, 'sessions', sessionId, {
    status,
    abortReason,
    pauseCount,
    endedAt: isFinalStatus(status) ? transaction.timestamp : null,
  });
  if (status === 'aborted') {
    await recordAbort(transaction, storedSession, abortReason);
  }
};

/**
 * excludedIds are sessions whose progress is still to be saved. ended_at stays
 * null, because the time of the termination is unknown.
 */
export const abortUnfinishedSessions = async (
  transaction,
  excludedIds = [],
) => {
  const sessions = await selectRecords(
    transaction,
    `SELECT id, participant_id FROM sessions WHERE ${IS_UNFINISHED}`,
  );
  for (const session of sessions.filter(({id}) => !excludedIds.includes(id))) {
    await updateRecord(transaction, 'sessions', session.id, {
      status: 'aborted',
      abortReason: 'interrupted',
    });
    await recordAbort(transaction, session, 'interrupted');
  }
};

/** Resolves to the {participantId} of an unacknowledged interrupted session, or null. */
export const getInterruptedSession = connection =>
  selectRecord(
    connection,
    `SELECT participant_id FROM sessions WHERE ${IS_UNFINISHED}
     UNION ALL
     SELECT participant_id FROM sessions
     WHERE id = (SELECT interrupted_session_id FROM settings)`,
  );

export const acknowledgeInterruption = transaction =>
  updateSettings(transaction, {interruptedSessionId: null});
