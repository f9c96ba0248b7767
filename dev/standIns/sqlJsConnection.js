/** Runs one statement on a sql.js database and returns its rows. */
export const executeStatement = (database, sql, parameters = []) => {
  const statement = database.prepare(sql);
  try {
    statement.bind(parameters);
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  } finally {
    statement.free();
  }
};

/** Adapts a sql.js database to the repository's connection interface. */
export const createSqlJsConnection = database => ({
  execute: async (sql, parameters) =>
    executeStatement(database, sql, parameters),
});
