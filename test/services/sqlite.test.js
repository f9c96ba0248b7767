import initSqlJs from 'sql.js';
import {createFakeAndroidSqlite} from '../fakes/fakeAndroidSqlite';
import {loadSqliteAdapter} from './sqliteAdapter';

const openConnection = async (nativeOverrides = {}) => {
  const {Database} = await initSqlJs();
  return loadSqliteAdapter({
    ...createFakeAndroidSqlite(new Database()),
    ...nativeOverrides,
  }).openConnection();
};

test('the database opens in the directory that iCloud does not back up', async () => {
  const open = jest.fn((options, onSuccess) => onSuccess());

  await openConnection({open});

  expect(open.mock.calls[0][0]).toMatchObject({
    name: 'tenturns.db',
    dblocation: 'nosync',
  });
});

test('a failed open rejects', async () => {
  const open = (options, onSuccess, onError) => onError("Can't open database.");

  await expect(openConnection({open})).rejects.toThrow('Could not open');
});

test('a query without rows resolves to an empty array', async () => {
  const connection = await openConnection();

  expect(await connection.execute('SELECT 1 WHERE 0')).toEqual([]);
});

test('the Android fake binds the parameters of a SELECT as text', async () => {
  const connection = await openConnection();

  expect(
    await connection.execute('SELECT ? AS seed, ? AS note', [2 ** 31, null]),
  ).toEqual([{seed: '2147483648', note: ''}]);
});

test("a failed statement rejects with SQLite's message", async () => {
  const connection = await openConnection();

  await expect(connection.execute('SELECT * FROM items')).rejects.toThrow(
    'no such table: items',
  );
});

test('the connection works after a failed statement', async () => {
  const connection = await openConnection();
  await Promise.allSettled([connection.execute('ROLLBACK')]);

  expect(await connection.execute('SELECT 1 AS value')).toEqual([{value: 1}]);
});

test('a batch-level native error rejects after the timeout', async () => {
  const connection = await openConnection({
    backgroundExecuteSqlBatch: (options, onSuccess, onError) =>
      onError('database not open'),
  });

  const result = connection.execute('SELECT 1').catch(error => error);
  await jest.advanceTimersByTimeAsync(30000);

  expect((await result).message).toBe('SQLite call timed out after 30000 ms');
});

test('each loadSqliteAdapter call has its own database', async () => {
  const firstConnection = await openConnection();
  const secondConnection = await openConnection();

  await firstConnection.execute('CREATE TABLE items (name TEXT)');

  expect(await secondConnection.execute('SELECT * FROM sqlite_master')).toEqual(
    [],
  );
});
