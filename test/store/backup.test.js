import {writeBackup} from 'backup/writeBackup';
import {
  createBackupText,
  createSampleDevice,
  restoreBackupText,
} from '../helpers/backup';
import {createConfiguredDevice} from '../helpers/device';
import {exportFileText, listFiles} from '../helpers/exports';
import {addParticipant, addSession} from '../helpers/records';

describe('a restored tablet', () => {
  let oldDevice;
  let newDevice;
  let backupText;

  beforeAll(async () => {
    oldDevice = await createSampleDevice();
    backupText = await createBackupText(oldDevice);
  });

  beforeEach(async () => {
    newDevice = await createConfiguredDevice();
    await restoreBackupText(newDevice, backupText);
  });

  test.each(['responses.csv', 'summary.csv', 'participants.csv'])(
    'exports the same %s',
    async suffix => {
      expect(await exportFileText(newDevice, suffix)).toBe(
        await exportFileText(oldDevice, suffix),
      );
    },
  );

  test('has the same training progress', async () => {
    expect(await newDevice.repository.listParticipants()).toEqual(
      await oldDevice.repository.listParticipants(),
    );
  });

  test('has the same used seeds', () => {
    const sql =
      'SELECT participant_id, seed, junction_count FROM used_seeds ORDER BY sequence';

    expect(newDevice.queryRows(sql)).toEqual(oldDevice.queryRows(sql));
  });

  test("does not reuse the number of P-003's deleted evaluation 2", async () => {
    const [{id}] = newDevice.queryRows(
      "SELECT id FROM participants WHERE code = 'P-003'",
    );
    await newDevice.repository.saveWithdrawal(id, false);

    expect(await addSession(newDevice, id)).toMatchObject({
      evaluationNumber: 3,
    });
  });

  test('keeps the old audit log beside its own', () => {
    const countEntries = device =>
      device.queryRows(
        'SELECT MAX(sequence_number) AS count FROM audit_entries GROUP BY installation_id ORDER BY MIN(sequence)',
      );

    // The new tablet logs the restore and one changed setting.
    expect(countEntries(newDevice)).toEqual([
      ...countEntries(oldDevice),
      {count: 2},
    ]);
  });

  test('can itself be backed up and restored', async () => {
    const thirdDevice = await createConfiguredDevice({randomSeed: 3});

    await restoreBackupText(thirdDevice, await createBackupText(newDevice));

    expect(await exportFileText(thirdDevice, 'responses.csv')).toBe(
      await exportFileText(oldDevice, 'responses.csv'),
    );
  });

  test('is unchanged by a retry of the same restore', async () => {
    await restoreBackupText(newDevice, backupText);

    expect(newDevice.countRows('sessions')).toBe(
      oldDevice.countRows('sessions'),
    );
  });

  test('refuses to merge another backup', async () => {
    const otherDevice = await createConfiguredDevice({randomSeed: 3});
    await addParticipant(otherDevice, {code: 'Q-001'});

    await expect(
      restoreBackupText(newDevice, await createBackupText(otherDevice)),
    ).rejects.toMatchObject({reason: 'tabletInUse'});
  });
});

test('a backup holds no PIN or recovery hash', async () => {
  const device = await createConfiguredDevice();
  const {pinHash, recoveryHash} = await device.repository.getSettings();

  expect(await createBackupText(device)).not.toMatch(
    new RegExp(`${pinHash}|${recoveryHash}|salt`, 'i'),
  );
});

test('records that a restore would refuse give no backup file', async () => {
  const device = await createConfiguredDevice();
  await addParticipant(device, {trainingCount: 1});
  device.database.run('UPDATE scores SET timeouts = 3');

  await expect(writeBackup(device)).rejects.toThrow(
    'score does not match responses',
  );

  expect(listFiles(device)).toEqual([]);
});
