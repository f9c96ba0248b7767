// Routes the repository's tests through the device's SQLite adapter.
jest.mock('../helpers/connection', () => {
  const {createFakeAndroidSqlite} = require('../fakes/fakeAndroidSqlite');
  const {loadSqliteAdapter} = require('./sqliteAdapter');

  return {
    openTestConnection: database =>
      loadSqliteAdapter(createFakeAndroidSqlite(database)).openConnection(),
  };
});
