import {exportAllData} from 'export/csvExport';
import {
  enterPin,
  navigateToSettings,
  openParticipantList,
  pressButton,
  pressText,
  relaunchApp,
} from '../helpers/app';
import {listFiles} from '../helpers/exports';

const PARTICIPANT = {
  code: 'SECRET-CODE',
  studyLabel: 'SECRET label',
  note: 'SECRET note '.repeat(160),
  trainingCount: 1,
};

const hasSecretBytes = device =>
  Buffer.from(device.database.export()).includes('SECRET');

// Without secure_delete, dropping a table leaves stale rows in the file, as
// rebalancing a b-tree does in a large study.
const leaveStaleCopy = device =>
  device.database.run(`PRAGMA secure_delete = OFF;
    CREATE TABLE stale_rows AS SELECT * FROM participants; DROP TABLE stale_rows;
    PRAGMA secure_delete = ON`);

const deleteParticipant = async () => {
  await pressButton('Delete SECRET-CODE');
  await enterPin();
};

const eraseAllData = async () => {
  await navigateToSettings();
  await pressButton('Erase all data');
  await enterPin();
  await pressText('I understand that this cannot be undone');
  await pressButton('Erase everything');
};

describe.each([
  ['deleting a participant', deleteParticipant],
  ['erasing all data', eraseAllData],
])('%s', (_, runDeletion) => {
  test("leaves none of their text in the database's bytes", async () => {
    const device = await openParticipantList(PARTICIPANT);
    leaveStaleCopy(device);

    await runDeletion();

    expect(hasSecretBytes(device)).toBe(false);
  });

  test('leaves no export file', async () => {
    const device = await openParticipantList(PARTICIPANT);
    await exportAllData(device);

    await runDeletion();

    expect(listFiles(device)).toEqual([]);
  });
});

test('a purge that full storage prevented is completed at the next launch', async () => {
  const device = await openParticipantList(PARTICIPANT);
  leaveStaleCopy(device);
  device.faults.failMatching(/^VACUUM/);
  await deleteParticipant();
  device.faults.clearFaults();

  await relaunchApp(device);

  expect(hasSecretBytes(device)).toBe(false);
});

test('a launch removes the export files of the previous run', async () => {
  const device = await openParticipantList(PARTICIPANT);
  await exportAllData(device);

  await relaunchApp(device);

  expect(listFiles(device)).toEqual([]);
});
