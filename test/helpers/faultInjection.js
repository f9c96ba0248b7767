import {executeStatement} from '../../dev/standIns/sqlJsConnection';

const WRITE_PATTERN = /^(INSERT|UPDATE|DELETE)/;

/** Connects to a sql.js database, records its statements, and injects faults into them. */
export const createFaultInjector = database => {
  const statements = [];
  let interceptStatement = null;

  const execute = async (sql, parameters) => {
    statements.push(sql);
    const runStatement = () => executeStatement(database, sql, parameters);
    return interceptStatement
      ? interceptStatement(sql, runStatement)
      : runStatement();
  };

  const interceptMatching = (pattern, handleStatement) => {
    interceptStatement = (sql, runStatement) =>
      pattern.test(sql) ? handleStatement(runStatement) : runStatement();
  };

  const failMatching = pattern =>
    interceptMatching(pattern, () => {
      throw new Error('database or disk is full');
    });

  return {
    statements,
    openConnection: async () => ({execute}),
    clearFaults: () => {
      interceptStatement = null;
    },
    failMatching,
    failWrites: () => failMatching(WRITE_PATTERN),
    /** Each COMMIT takes effect but reports a timeout. */
    dropCommitResults: () =>
      interceptMatching(/^COMMIT/, runStatement => {
        runStatement();
        throw new Error('SQLite call timed out');
      }),
    delayCommits: delayMs =>
      interceptMatching(/^COMMIT/, async runStatement => {
        await new Promise(resolve => setTimeout(resolve, delayMs));
        return runStatement();
      }),
  };
};
