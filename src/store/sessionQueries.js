import {getParticipant} from './participants';
import {selectRecord, selectRecords} from './records';

export const SCORE_COLUMNS = `first_try_correct, accuracy_pct, mean_latency_ms,
  median_latency_ms, cumulative_errors, timeouts`;

// Score fields are null unless the session is completed.
const SELECT_SESSIONS = `SELECT sessions.*, ${SCORE_COLUMNS}
  FROM sessions LEFT JOIN scores ON scores.session_id = sessions.id`;

/** Lists a participant's sessions with their score fields, oldest first. */
const listSessions = (connection, participantId) =>
  selectRecords(
    connection,
    `${SELECT_SESSIONS} WHERE participant_id = ? ORDER BY sequence`,
    [participantId],
  );

export const getSession = (connection, sessionId) =>
  selectRecord(connection, `${SELECT_SESSIONS} WHERE id = ?`, [sessionId]);

const listJunctions = (connection, sessionId) =>
  selectRecords(
    connection,
    `SELECT junction_index AS "index", landmark_id, correct_turn
     FROM junctions WHERE session_id = ? ORDER BY junction_index`,
    [sessionId],
  );

const listResponses = (connection, sessionId) =>
  selectRecords(
    connection,
    'SELECT * FROM responses WHERE session_id = ? ORDER BY sequence',
    [sessionId],
  );

/** Resolves to the session with its participant, junctions and responses, or null. */
export const getSessionDetail = async (connection, sessionId) => {
  const session = await getSession(connection, sessionId);
  return (
    session && {
      ...session,
      participant: await getParticipant(connection, session.participantId),
      junctions: await listJunctions(connection, sessionId),
      responses: await listResponses(connection, sessionId),
    }
  );
};

/** Resolves to the participant with their sessions, or null. */
export const getParticipantDetail = async (connection, participantId) => {
  const participant = await getParticipant(connection, participantId);
  return (
    participant && {
      ...participant,
      sessions: await listSessions(connection, participantId),
    }
  );
};
