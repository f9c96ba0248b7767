import {UnreadableDatabaseError, StorageError} from './errors';
import {runMigrations} from './migrations';
import {MIGRATIONS} from './schema';

// These apply per connection, and foreign_keys is ignored inside a transaction.
export const CONNECTION_PRAGMAS = [
  'PRAGMA foreign_keys = ON',
  'PRAGMA secure_delete = ON',
  'PRAGMA synchronous = FULL',
  // A restore inserts random UUIDs all over the indexes. With the default 2 MB cache
  // and statement journals on disk, it writes each page dozens of times. A negative
  // cache_size is in KiB. Neither setting affects the rollback journal.
  'PRAGMA cache_size = -32000',
  'PRAGMA temp_store = MEMORY',
];

const convertErrors = connection => ({
  execute: async (sql, parameters = []) => {
    try {
      return await connection.execute(sql, parameters);
    } catch (cause) {
      throw new StorageError(cause.message, {cause});
    }
  },
});

const openVerifiedConnection = async openConnection => {
  try {
    const connection = convertErrors(await openConnection());
    const [row] = await connection.execute('PRAGMA quick_check(1)');
    // The result column's name depends on the SQLite version.
    const [result] = Object.values(row);
    if (result !== 'ok') {
      throw new Error(`quick_check returned: ${result}`);
    }
    return connection;
  } catch (cause) {
    throw new UnreadableDatabaseError(cause.message, {cause});
  }
};

/**
 * Serializes all access to one connection.
 *
 * openConnection resolves to {execute(sql, parameters)}, where execute runs one
 * statement and resolves to its rows.
 */
export const createDatabase = openConnection => {
  let connection = null;
  let queueTail = Promise.resolve();

  /** Calls operation with the connection after all earlier operations have settled. */
  const enqueue = operation => {
    const result = queueTail.then(() => operation(connection));
    queueTail = Promise.allSettled([result]);
    return result;
  };

  const openDatabase = async () => {
    if (connection) {
      return;
    }
    const newConnection = await openVerifiedConnection(openConnection);
    for (const pragma of CONNECTION_PRAGMAS) {
      await newConnection.execute(pragma);
    }
    await runMigrations(newConnection, MIGRATIONS);
    connection = newConnection;
  };

  return {open: () => enqueue(openDatabase), enqueue};
};
