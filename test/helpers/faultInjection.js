import initSqlJs from 'sql.js';
import {openTestConnection} from './connection';

const WRITE_PATTERN = /^(INSERT|UPDATE|DELETE|VACUUM)/;

const rejectAsFull = () =>
  Promise.reject(new Error('database or disk is full'));

const replayStatements = async statements => {
  const {Database} = await initSqlJs();
  const database = new Database();
  statements.forEach(({sql, parameters}) => database.run(sql, parameters));
  // Rolls back any open transaction, as SQLite does when it reopens the file.
  database.run('SAVEPOINT crash; ROLLBACK');
  const databaseBytes = database.export();
  database.close();
  return databaseBytes;
};

/** Connects to a sql.js database, records its statements, and injects faults into them. */
export const createFaultInjector = database => {
  const statements = [];
  let fault = null;

  const openConnection = async () => {
    const connection = await openTestConnection(database);
    return {
      execute: (sql, parameters = []) => {
        statements.push({sql, parameters});
        const runStatement = () => connection.execute(sql, parameters);
        return fault?.matches(sql)
          ? fault.handleStatement(runStatement)
          : runStatement();
      },
    };
  };

  const interceptMatching = (pattern, handleStatement) => {
    fault = {matches: sql => pattern.test(sql), handleStatement};
  };

  /** Resolves to the SQL of each statement that runAction executes. */
  const recordStatements = async runAction => {
    const startIndex = statements.length;
    await runAction();
    return statements.slice(startIndex).map(({sql}) => sql);
  };

  return {
    openConnection,
    recordStatements,
    /**
     * Resolves to one {databaseBytes, executedSql} per statement of runAction: the
     * file that a termination right after that statement would leave.
     */
    listCrashStates: async runAction => {
      const startIndex = statements.length;
      const actionSql = await recordStatements(runAction);
      return Promise.all(
        actionSql.map(async (_, index) => ({
          databaseBytes: await replayStatements(
            statements.slice(0, startIndex + index + 1),
          ),
          executedSql: actionSql.slice(0, index + 1),
        })),
      );
    },
    clearFaults: () => {
      fault = null;
      database.run('PRAGMA max_page_count = 1000000');
    },
    failMatching: pattern => interceptMatching(pattern, rejectAsFull),
    failWrites: () => interceptMatching(WRITE_PATTERN, rejectAsFull),
    /** Fails one statement. statementIndex 0 is the next one. */
    failStatement: statementIndex => {
      const targetCount = statements.length + statementIndex + 1;
      fault = {
        matches: () => statements.length === targetCount,
        handleStatement: rejectAsFull,
      };
    },
    /** Makes SQLite itself report a full disk when the database needs another page. */
    limitDatabaseSize: () => database.run('PRAGMA max_page_count = 1'),
    /** Each COMMIT takes effect but reports a timeout. */
    dropCommitResults: () =>
      interceptMatching(/^COMMIT/, async runStatement => {
        await runStatement();
        throw new Error('SQLite call timed out');
      }),
    delayCommits: delayMs =>
      interceptMatching(/^COMMIT/, async runStatement => {
        await new Promise(resolve => setTimeout(resolve, delayMs));
        return runStatement();
      }),
  };
};
