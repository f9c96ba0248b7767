import {countRows, findPage} from './paging';
import {selectRecords} from './records';

// Each pageSize gives about 64 KB of JSON.
const TABLES_BY_SECTION = {
  participants: {tableName: 'participants', pageSize: 50},
  usedSeeds: {tableName: 'used_seeds', pageSize: 600},
  sessions: {tableName: 'sessions', pageSize: 16},
  auditEntries: {tableName: 'audit_entries', pageSize: 200},
};

const attachSessionRecords = async (connection, sessions, range) => {
  const selectChildren = (tableName, orderColumn) =>
    selectRecords(
      connection,
      `SELECT * FROM ${tableName}
       WHERE session_id IN (SELECT id FROM sessions WHERE sequence BETWEEN ? AND ?)
       ORDER BY ${orderColumn}`,
      range,
    );
  const junctions = await selectChildren('junctions', 'junction_index');
  const responses = await selectChildren('responses', 'sequence');
  const scores = await selectChildren('scores', 'session_id');

  return sessions.map(session => {
    const isChild = record => record.sessionId === session.id;
    return {
      ...session,
      junctions: junctions.filter(isChild),
      responses: responses.filter(isChild),
      score: scores.find(isChild) ?? null,
    };
  });
};

export const countBackupRecords = (connection, sectionName) =>
  countRows(connection, TABLES_BY_SECTION[sectionName].tableName);

/** Reads one page of a backup section. A session includes its junctions, responses and score. */
export const readBackupPage = async (connection, sectionName, cursor) => {
  const table = TABLES_BY_SECTION[sectionName];
  const {range, nextCursor} = await findPage(connection, {...table, cursor});
  const records = await selectRecords(
    connection,
    `SELECT * FROM ${table.tableName} WHERE sequence BETWEEN ? AND ? ORDER BY sequence`,
    range,
  );
  return {
    records:
      sectionName === 'sessions'
        ? await attachSessionRecords(connection, records, range)
        : records,
    nextCursor,
  };
};
