import {NewerDatabaseError} from 'store/errors';
import {runMigrations} from 'store/migrations';
import {createDevice} from '../helpers/device';

const VERSION_1 = [
  'CREATE TABLE items (name TEXT)',
  "INSERT INTO items VALUES ('first')",
];
const VERSION_2 = ['ALTER TABLE items ADD COLUMN size INTEGER DEFAULT 1'];

let device;
let connection;

beforeEach(async () => {
  device = await createDevice();
  connection = await device.faults.openConnection();
  await runMigrations(connection, [VERSION_1]);
});

test('only the versions above user_version are applied', async () => {
  await runMigrations(connection, [VERSION_1, VERSION_2]);

  expect(device.queryRows('SELECT * FROM items')).toEqual([
    {name: 'first', size: 1},
  ]);
});

test('a failed migration rolls back to the previous version', async () => {
  await expect(
    runMigrations(connection, [VERSION_1, [...VERSION_2, 'INVALID SQL']]),
  ).rejects.toThrow('syntax error');

  expect(device.queryRows('SELECT * FROM items')).toEqual([{name: 'first'}]);
  expect(device.queryRows('PRAGMA user_version')).toEqual([{user_version: 1}]);
});

test('a database from a newer release is rejected', async () => {
  await expect(runMigrations(connection, [])).rejects.toThrow(
    NewerDatabaseError,
  );
});
