import {get, set} from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlWasm from 'sql.js/dist/sql-wasm-browser.wasm';
import {CONNECTION_PRAGMAS} from 'store/database';
import {getAssetUrl} from '../assets';
import {createSqlJsConnection} from './sqlJsConnection';

/**
 * Opens the sql.js database stored in IndexedDB under storageKey, and stores it
 * again on every commit and checkpoint.
 * populateDatabase(connection) fills a new database.
 */
export const openPersistentConnection = async (
  storageKey,
  populateDatabase,
) => {
  const {Database} = await initSqlJs({locateFile: () => getAssetUrl(sqlWasm)});
  const storedBytes = await get(storageKey);
  const database = new Database(storedBytes);
  const connection = createSqlJsConnection(database);

  if (!storedBytes) {
    await populateDatabase?.(connection);
  }

  const persistDatabase = () => {
    // export() reopens the database, which resets its pragmas.
    const bytes = database.export();
    CONNECTION_PRAGMAS.forEach(pragma => database.run(pragma));
    return set(storageKey, bytes);
  };

  return {
    execute: async (sql, parameters) => {
      const rows = await connection.execute(sql, parameters);
      if (sql === 'COMMIT' || sql.startsWith('PRAGMA wal_checkpoint')) {
        await persistDatabase();
      }
      return rows;
    },
  };
};
