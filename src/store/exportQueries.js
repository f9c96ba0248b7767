import {selectRecord, selectRecords} from './records';
import {SCORE_COLUMNS} from './sessionQueries';

const PAGE_SIZE = 250;

const SESSION_KEY_COLUMNS = `participant_id, code, study_label, sessions.id AS session_id,
  kind, training_index, evaluation_number, status, seed`;

// CROSS JOIN fixes SQLite's join order, so that a page reads only its own rows.
const JOIN_PARTICIPANTS =
  'CROSS JOIN participants ON participants.id = sessions.participant_id';

const QUERIES_BY_RESOURCE = {
  participants: {
    tableName: 'participants',
    columns: 'id AS participant_id, code, study_label, note, created_at',
    joins: '',
    condition: 'deleted_at IS NULL',
  },
  summary: {
    tableName: 'sessions',
    columns: `${SESSION_KEY_COLUMNS}, ${SCORE_COLUMNS}, started_at, ended_at, abort_reason,
      is_gate_overridden, junction_count, pause_count, study_ms_per_junction,
      response_timeout_ms, retry_cap, route_version, app_version, platform, os_version,
      installation_id`,
    joins: `${JOIN_PARTICIPANTS} LEFT JOIN scores ON scores.session_id = sessions.id`,
    sessionIdColumn: 'sessions.id',
  },
  responses: {
    tableName: 'responses',
    columns: `${SESSION_KEY_COLUMNS}, responses.id AS response_id,
      responses.junction_index AS junction_index, landmark_id, correct_turn, attempt,
      chosen, correct, latency_ms, shown_at, is_reminder_shown`,
    joins: `CROSS JOIN sessions ON sessions.id = responses.session_id ${JOIN_PARTICIPANTS}
      CROSS JOIN junctions ON junctions.session_id = responses.session_id
        AND junctions.junction_index = responses.junction_index`,
    sessionIdColumn: 'responses.session_id',
  },
};

const createFilter = (query, sessionId) =>
  sessionId
    ? {condition: `${query.sessionIdColumn} = ?`, parameters: [sessionId]}
    : {condition: query.condition ?? '1', parameters: []};

/** Counts the records of resourceName, for one session if sessionId is given. */
export const countExportRecords = async (
  connection,
  resourceName,
  {sessionId},
) => {
  const query = QUERIES_BY_RESOURCE[resourceName];
  const {condition, parameters} = createFilter(query, sessionId);
  const {recordCount} = await selectRecord(
    connection,
    `SELECT COUNT(*) AS record_count FROM ${query.tableName} WHERE ${condition}`,
    parameters,
  );
  return recordCount;
};

/** Reads one page in insertion order. nextCursor is the cursor of the next page, or null. */
export const readExportPage = async (
  connection,
  resourceName,
  {sessionId, cursor},
) => {
  const query = QUERIES_BY_RESOURCE[resourceName];
  const {condition, parameters} = createFilter(query, sessionId);
  const sequenceColumn = `${query.tableName}.sequence`;
  const records = await selectRecords(
    connection,
    `SELECT ${sequenceColumn} AS sequence, ${query.columns}
     FROM ${query.tableName} ${query.joins}
     WHERE ${condition} AND ${sequenceColumn} > ?
     ORDER BY ${sequenceColumn} LIMIT ${PAGE_SIZE}`,
    [...parameters, cursor],
  );
  return {records, nextCursor: records[PAGE_SIZE - 1]?.sequence ?? null};
};
