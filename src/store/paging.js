import {selectRecord} from './records';

export const countRows = async (connection, tableName) => {
  const {rowCount} = await selectRecord(
    connection,
    `SELECT COUNT(*) AS row_count FROM ${tableName}`,
  );
  return rowCount;
};

/**
 * Finds the next pageSize rows of tableName after cursor, which is null for the
 * first page, or only the row with id if that is given. range is their first and
 * last sequence, as the parameters of BETWEEN; it is [1, 0] if there are none.
 */
export const findPage = async (
  connection,
  {tableName, pageSize, id, cursor},
) => {
  const {firstSequence, lastSequence, rowCount} = await selectRecord(
    connection,
    `SELECT IFNULL(MIN(sequence), 1) AS first_sequence,
       IFNULL(MAX(sequence), 0) AS last_sequence, COUNT(*) AS row_count
     FROM (SELECT sequence FROM ${tableName} WHERE ${id ? 'id = ?' : 'sequence > ?'}
           ORDER BY sequence LIMIT ${pageSize})`,
    [id ?? cursor ?? Number.MIN_SAFE_INTEGER],
  );
  return {
    range: [firstSequence, lastSequence],
    rowCount,
    nextCursor: rowCount === pageSize ? lastSequence : null,
  };
};
