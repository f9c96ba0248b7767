import {NewerDatabaseError} from './errors';
import {runTransaction} from './transaction';

/** Applies each of migrations above the database's user_version, one transaction each. */
export const runMigrations = async (connection, migrations) => {
  const [{user_version: storedVersion}] = await connection.execute(
    'PRAGMA user_version',
  );
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(
      `user_version must be at most ${migrations.length}, received ${storedVersion}`,
    );
  }
  for (
    let version = storedVersion + 1;
    version <= migrations.length;
    version++
  ) {
    await runTransaction(connection, async () => {
      for (const statement of migrations[version - 1]) {
        await connection.execute(statement);
      }
      await connection.execute(`PRAGMA user_version = ${version}`);
    });
  }
};
