/**
 * Runs operation atomically. BEGIN and COMMIT are separate calls because the
 * SQLite library's own transaction() drops the statements after an await.
 */
export const runTransaction = async (connection, operation) => {
  try {
    await connection.execute('BEGIN');
    const result = await operation();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails when SQLite has already rolled back, as it may on a full disk.
    await Promise.allSettled([connection.execute('ROLLBACK')]);
    throw error;
  }
};
