import {countRows, findPage} from './paging';
import {selectRecords} from './records';
import {SCORE_COLUMNS} from './sessionQueries';

const IS_WITHDRAWN = 'withdrawn_at IS NOT NULL AS is_withdrawn';

// CROSS JOIN fixes SQLite's join order, so that a page reads only its own rows.
const FROM_SESSIONS = `FROM sessions
  CROSS JOIN participants ON participants.id = sessions.participant_id`;

// Each pageSize counts rows of tableName, and gives about 64 KB of CSV.
const QUERIES_BY_RESOURCE = {
  responses: {
    tableName: 'sessions',
    pageSize: 20,
    sql: `SELECT responses.*, participant_id, code, study_label, kind, training_index,
        evaluation_number, status, seed, landmark_id, correct_turn
      ${FROM_SESSIONS}
      CROSS JOIN responses ON responses.session_id = sessions.id
      CROSS JOIN junctions ON junctions.session_id = sessions.id
        AND junctions.junction_index = responses.junction_index
      WHERE sessions.sequence BETWEEN ? AND ?
      ORDER BY sessions.sequence, responses.sequence`,
  },
  summary: {
    tableName: 'sessions',
    pageSize: 200,
    sql: `SELECT sessions.*, sessions.id AS session_id, code, study_label,
        ${SCORE_COLUMNS}, ${IS_WITHDRAWN}, invalid_reason IS NOT NULL AS is_invalid
      ${FROM_SESSIONS}
      LEFT JOIN scores ON scores.session_id = sessions.id
      WHERE sessions.sequence BETWEEN ? AND ? ORDER BY sessions.sequence`,
  },
  participants: {
    tableName: 'participants',
    pageSize: 50,
    sql: `SELECT *, id AS participant_id, ${IS_WITHDRAWN} FROM participants
      WHERE sequence BETWEEN ? AND ? AND deleted_at IS NULL ORDER BY sequence`,
  },
  audit_log: {
    tableName: 'audit_entries',
    pageSize: 300,
    sql: 'SELECT * FROM audit_entries WHERE sequence BETWEEN ? AND ? ORDER BY sequence',
  },
};

/** Resolves to the sum of rowCount over the pages of resourceName. */
export const countExportRows = (connection, resourceName) =>
  countRows(connection, QUERIES_BY_RESOURCE[resourceName].tableName);

/** Reads one page of resourceName in insertion order, for one session if sessionId is given. */
export const readExportPage = async (
  connection,
  resourceName,
  {sessionId, cursor},
) => {
  const {tableName, pageSize, sql} = QUERIES_BY_RESOURCE[resourceName];
  const {range, ...page} = await findPage(connection, {
    tableName,
    pageSize,
    id: sessionId,
    cursor,
  });
  return {...page, records: await selectRecords(connection, sql, range)};
};
