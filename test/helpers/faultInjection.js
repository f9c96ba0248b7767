import {openTestConnection} from './connection';

const WRITE_PATTERN = /^(INSERT|UPDATE|DELETE|VACUUM)/;

const rejectAsFull = () =>
  Promise.reject(new Error('database or disk is full'));

/** Connects to a sql.js database, records its statements, and injects faults into them. */
export const createFaultInjector = database => {
  const statements = [];
  let fault = null;

  const openConnection = async () => {
    const connection = await openTestConnection(database);
    return {
      execute: (sql, parameters = []) => {
        statements.push(sql);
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

  // statementNumber counts from 1, starting with the next statement.
  const interceptNumbered = (statementNumber, handleStatement) => {
    const targetCount = statements.length + statementNumber;
    fault = {matches: () => statements.length === targetCount, handleStatement};
  };

  return {
    statements,
    openConnection,
    clearFaults: () => {
      fault = null;
    },
    failMatching: pattern => interceptMatching(pattern, rejectAsFull),
    failWrites: () => interceptMatching(WRITE_PATTERN, rejectAsFull),
    failStatement: statementNumber =>
      interceptNumbered(statementNumber, rejectAsFull),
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
