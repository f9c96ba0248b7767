import {createConfiguredDevice} from '../helpers/device';
import {addParticipant, addSession} from '../helpers/records';

let device;

beforeEach(async () => {
  device = await createConfiguredDevice();
});

const listCodes = async options =>
  (await device.repository.listParticipants(options)).records.map(
    ({code}) => code,
  );

const storeNote = async note =>
  (
    await device.repository.getParticipantDetail(
      await addParticipant(device, {note}),
    )
  ).note;

test('SQL in a note is stored as text', async () => {
  const note = "'); DROP TABLE participants; --";

  expect(await storeNote(note)).toBe(note);
});

test('half a surrogate pair and NUL are dropped from a note', async () => {
  expect(await storeNote('a\ud83db\0c😀')).toBe('abc😀');
});

test.each([
  ['studyLabel', 60],
  ['note', 2000],
])('%s takes at most %i characters', async (fieldName, maxLength) => {
  await addParticipant(device, {
    code: 'A',
    [fieldName]: '😀'.repeat(maxLength),
  });

  await expect(
    addParticipant(device, {code: 'B', [fieldName]: 'x'.repeat(maxLength + 1)}),
  ).rejects.toThrow(`Invalid fields: ${fieldName}`);
});

test('a participant cannot be renamed to a code in use', async () => {
  await addParticipant(device, {code: 'P-001'});
  const id = await addParticipant(device, {code: 'P-002'});

  await expect(
    device.repository.updateParticipant({id, code: 'p-001'}),
  ).rejects.toMatchObject({fieldErrors: {code: 'Code already in use.'}});
});

test('a retry after an unacknowledged commit creates one participant', async () => {
  const participant = {id: 'participant-1', code: 'P-001'};
  device.faults.dropCommitResults();
  await expect(
    device.repository.createParticipant(participant),
  ).rejects.toThrow('timed out');
  device.faults.clearFaults();

  await device.repository.createParticipant(participant);

  expect(await listCodes()).toEqual(['P-001']);
});

test.each([
  [' p-00 ', ['P-001', 'P-002']],
  ['århus', ['P-001']],
  ['50%', ['P-002']],
  ['[b]', ['P-002']],
  ['*', []],
  ['?', []],
  ['_', []],
])('search for "%s" finds %j', async (searchText, expectedCodes) => {
  await addParticipant(device, {code: 'P-001', studyLabel: 'Århus'});
  await addParticipant(device, {code: 'P-002', studyLabel: 'Arm [B] 50%'});

  expect(await listCodes({searchText})).toEqual(expectedCodes);
});

test('pages list each participant once, in code order without case', async () => {
  const codes = Array.from(
    {length: 45},
    (_, index) => `${index % 2 ? 'p' : 'P'}-${100 + index}`,
  );
  for (const code of [...codes].reverse()) {
    await addParticipant(device, {code});
  }

  const {nextCursor} = await device.repository.listParticipants();

  expect([
    ...(await listCodes()),
    ...(await listCodes({cursor: nextCursor})),
  ]).toEqual(codes);
});

test('the list counts only completed sessions', async () => {
  const id = await addParticipant(device, {
    trainingCount: 1,
    evaluationCount: 1,
  });
  await addSession(device, id, 2);
  await addSession(device, id);
  await device.repository.abortUnfinishedSessions();

  const {records} = await device.repository.listParticipants();

  expect(records).toMatchObject([
    {completedTrainingCount: 1, evaluationCount: 1},
  ]);
});
