// Every release must open these files. Add fixtures for each new format version,
// and never regenerate the old ones.
import fs from 'node:fs';
import path from 'node:path';
import {createAuthenticator} from 'auth/authenticator';
import {SAMPLE_PIN} from '../../dev/studyBuilder';
import {restoreBackupText} from '../helpers/backup';
import {createConfiguredDevice, createDevice} from '../helpers/device';
import {exportFileText, parseCsv} from '../helpers/exports';

const readFixture = fileName =>
  fs.readFileSync(path.join(__dirname, '../fixtures/version1', fileName));

const openDatabaseFixture = async () => {
  const device = await createDevice({
    databaseBytes: Uint8Array.from(readFixture('tenturns.db')),
  });
  await device.repository.open();
  return device;
};

const restoreBackupFixture = async () => {
  const device = await createConfiguredDevice();
  await restoreBackupText(device, readFixture('backup.json').toString());
  return device;
};

describe.each([
  ['database', openDatabaseFixture],
  ['backup', restoreBackupFixture],
])('the version 1 %s', (_, openFixture) => {
  test.each(['participants.csv', 'summary.csv', 'responses.csv'])(
    'still exports its %s',
    async fileName => {
      const rows = parseCsv(
        await exportFileText(await openFixture(), fileName),
      );

      expect(rows).toMatchObject(parseCsv(readFixture(fileName).toString()));
    },
  );

  test('still has its audit entries, before any new ones', async () => {
    const expectedRows = parseCsv(readFixture('audit_log.csv').toString());

    const rows = parseCsv(
      await exportFileText(await openFixture(), 'audit_log.csv'),
    );

    expect(rows.slice(0, expectedRows.length)).toMatchObject(expectedRows);
  });
});

test('the version 1 database still accepts its PIN', async () => {
  const authenticator = createAuthenticator(await openDatabaseFixture());

  expect(await authenticator.verifyPin(SAMPLE_PIN)).toBe(true);
});
