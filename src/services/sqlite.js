import SQLite from 'react-native-sqlite-storage';

// The library calls no callback after a batch-level native error.
const CALL_TIMEOUT_MS = 30000;

// 'default' is excluded from iCloud backup.
const DATABASE_OPTIONS = {name: 'tenturns.db', location: 'default'};

// The library's promise mode resolves openDatabase even when opening fails, so
// its callback API is wrapped instead.
const callWithTimeout = startCall =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(new Error(`SQLite call timed out after ${CALL_TIMEOUT_MS} ms`)),
      CALL_TIMEOUT_MS,
    );
    startCall(
      result => {
        clearTimeout(timer);
        resolve(result);
      },
      // error is an Error, an object with a message, or a string.
      error => {
        clearTimeout(timer);
        reject(new Error(error.message ?? error));
      },
    );
  });

export const openConnection = async () => {
  // openDatabase mutates its options, so it receives a copy.
  const database = await callWithTimeout((onSuccess, onError) =>
    SQLite.openDatabase({...DATABASE_OPTIONS}, onSuccess, onError),
  );
  return {
    execute: async (sql, parameters) => {
      const result = await callWithTimeout((onSuccess, onError) =>
        database.executeSql(sql, parameters, onSuccess, onError),
      );
      return result.rows.raw();
    },
  };
};
