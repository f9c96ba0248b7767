import {executeStatement} from '../../dev/standIns/sqlJsConnection';

const getFirstWord = sql => sql.trim().split(/\s/)[0].toLowerCase();

/**
 * Creates react-native-sqlite-storage's native module over a sql.js database.
 * It follows the patched SQLitePlugin.java and the Android classes under it.
 */
export const createFakeAndroidSqlite = database => {
  // Android tracks the transaction itself and does not ask SQLite.
  let isInTransaction = false;

  const beginTransaction = () => {
    if (isInTransaction) {
      throw new Error('cannot start a transaction within a transaction');
    }
    database.run('BEGIN EXCLUSIVE');
    isInTransaction = true;
  };

  const endTransaction = sql => {
    if (!isInTransaction) {
      throw new Error('there is no current transaction');
    }
    isInTransaction = false;
    database.run(sql);
  };

  const dispatchStatement = (sql, parameters) => {
    const firstWord = getFirstWord(sql);
    switch (firstWord) {
      case 'begin':
        beginTransaction();
        return {};
      case 'commit':
      case 'rollback':
        endTransaction(firstWord);
        return {};
      case 'insert':
      case 'update':
      case 'delete':
        executeStatement(database, sql, parameters);
        return {};
      default: {
        const textParameters = parameters.map(value => String(value ?? ''));
        const rows = executeStatement(database, sql, textParameters);
        return rows.length > 0 ? {rows} : {};
      }
    }
  };

  const executeBatchEntry = ({qid, sql, params}) => {
    try {
      return {qid, type: 'success', result: dispatchStatement(sql, params)};
    } catch (error) {
      return {qid, type: 'error', result: {message: error.message ?? error}};
    }
  };

  return {
    open: (options, onSuccess) => queueMicrotask(onSuccess),
    backgroundExecuteSqlBatch: ({executes}, onSuccess) =>
      queueMicrotask(() => onSuccess(executes.map(executeBatchEntry))),
  };
};
