// Maps between camelCase records and snake_case rows. Table and field names are
// interpolated into SQL, so they must come from code. Values are always bound.

import {splitIntoBatches} from 'utils/batches';
import {toCamelCase, toSnakeCase} from 'utils/names';

// SQLite's default limit per statement before version 3.32.
const MAX_PARAMETER_COUNT = 999;

const isBooleanColumn = columnName =>
  columnName.startsWith('is_') || columnName === 'correct';

const toParameter = value =>
  typeof value === 'boolean' ? Number(value) : value;

export const selectRecords = async (connection, sql, parameters) => {
  const rows = await connection.execute(sql, parameters);
  const columns = Object.keys(rows[0] ?? {}).map(name => ({
    name,
    fieldName: toCamelCase(name),
    isBoolean: isBooleanColumn(name),
  }));
  return rows.map(row => {
    const record = {};
    columns.forEach(({name, fieldName, isBoolean}) => {
      record[fieldName] = isBoolean ? row[name] === 1 : row[name];
    });
    return record;
  });
};

/** Resolves to the first record of the result, or null. */
export const selectRecord = async (connection, sql, parameters) => {
  const records = await selectRecords(connection, sql, parameters);
  return records[0] ?? null;
};

/** Inserts records, which all have the same fields, in as few statements as possible. */
export const insertRecords = async (transaction, tableName, records) => {
  if (records.length === 0) {
    return;
  }
  const fieldNames = Object.keys(records[0]);
  const columnList = fieldNames.map(toSnakeCase).join(', ');
  const placeholders = `(${fieldNames.map(() => '?').join(', ')})`;
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / fieldNames.length);

  for (const batch of splitIntoBatches(records, batchSize)) {
    await transaction.execute(
      `INSERT INTO ${tableName} (${columnList}) VALUES ${batch.map(() => placeholders).join(', ')}`,
      batch.flatMap(record =>
        fieldNames.map(name => toParameter(record[name])),
      ),
    );
  }
};

export const insertRecord = (transaction, tableName, record) =>
  insertRecords(transaction, tableName, [record]);

export const updateRecord = async (transaction, tableName, id, changes) => {
  const assignments = Object.keys(changes).map(
    name => `${toSnakeCase(name)} = ?`,
  );
  await transaction.execute(
    `UPDATE ${tableName} SET ${assignments.join(', ')} WHERE id = ?`,
    [...Object.values(changes).map(toParameter), id],
  );
};
