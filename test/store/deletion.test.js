import {createConfiguredDevice} from '../helpers/device';
import {addParticipant} from '../helpers/records';

let device;
let participantId;

beforeEach(async () => {
  device = await createConfiguredDevice();
  participantId = await addParticipant(device, {
    studyLabel: 'Site A',
    note: 'A note',
    trainingCount: 1,
    evaluationCount: 1,
  });
});

describe('deleteParticipant', () => {
  test.each(['sessions', 'junctions', 'responses', 'scores', 'used_seeds'])(
    'removes their %s',
    async tableName => {
      await device.repository.deleteParticipant(participantId);

      expect(device.countRows(tableName)).toBe(0);
    },
  );

  test('leaves only the id and the time of deletion', async () => {
    await device.repository.deleteParticipant(participantId);

    const [row] = device.queryRows('SELECT * FROM participants');
    expect(Object.keys(row).filter(column => row[column] !== null)).toEqual([
      'sequence',
      'id',
      'deleted_at',
    ]);
  });

  test('frees the code', async () => {
    await device.repository.deleteParticipant(participantId);

    const newId = await addParticipant(device, {code: 'P-001'});

    expect(await device.repository.getParticipantDetail(newId)).toMatchObject({
      code: 'P-001',
      sessions: [],
    });
  });

  test("keeps other participants' responses", async () => {
    await addParticipant(device, {code: 'P-002', trainingCount: 1});

    await device.repository.deleteParticipant(participantId);

    expect(device.countRows('responses')).toBe(4);
  });
});

test('eraseAllData empties every table', async () => {
  await device.repository.eraseAllData();
  await device.repository.purgeDeletedContent();

  const tables = device.queryRows(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  expect(tables.filter(({name}) => device.countRows(name) > 0)).toEqual([]);
});
