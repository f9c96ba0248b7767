import {pickBackup} from 'backup/readBackup';
import {writeBackup} from 'backup/writeBackup';
import {createBackupText, setPickedFile} from '../helpers/backup';
import {createConfiguredDevice} from '../helpers/device';
import {addParticipant} from '../helpers/records';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

let device;
let backupText;

beforeAll(async () => {
  device = await createConfiguredDevice();
  await addParticipant(device, {note: 'Café 😀', evaluationCount: 2});
  backupText = await createBackupText(device);
});

const readBackupText = text => {
  setPickedFile(device, text);
  return pickBackup(device);
};

const readAlteredBackup = alterBackup => {
  const backup = JSON.parse(backupText);
  alterBackup(backup, backup.sessions[1]);
  return readBackupText(JSON.stringify(backup));
};

test.each([
  ['a byte order mark', text => `\ufeff${text}`],
  ['CRLF line ends', text => text.replaceAll('\n', '\r\n')],
  ['indentation', text => JSON.stringify(JSON.parse(text), null, 2)],
  [
    'an unknown field',
    text => text.replace('"code":', '"extra) --":1,"code":'),
  ],
])('a backup saved again with %s reads the same', async (_, alterText) => {
  expect(await readBackupText(alterText(backupText))).toEqual(
    await readBackupText(backupText),
  );
});

test.each([
  [{participantId: UNKNOWN_ID}, 'participantId names no participant'],
  [{seed: 5}, 'seed is not in usedSeeds'],
  [{evaluationNumber: 1}, 'evaluationNumber is not unique'],
  [{evaluationNumber: 3}, 'evaluationNumber exceeds lastEvaluationNumber'],
  [{pauseCount: -1}, 'pauseCount: Expected an integer'],
  [{pauseCount: 0.5}, 'pauseCount: Expected an integer'],
  [{pauseCount: 2 ** 31}, 'pauseCount: Expected an integer'],
  [{trainingIndex: 3}, 'does not match kind'],
  [{score: null}, 'does not match status'],
  [{junctions: []}, 'junctions do not match seed'],
  [{responses: []}, 'responses are missing or out of order'],
  [
    {startedAt: '2027-02-30T10:00:00.000+00:00'},
    'sessions.1.startedAt: Invalid timestamp',
  ],
])('a session with %j is refused', async (changes, expectedMessage) => {
  await expect(
    readAlteredBackup((_, session) => Object.assign(session, changes)),
  ).rejects.toThrow(expectedMessage);
});

test.each([
  [{attempt: 2}, 'responses are missing or out of order'],
  [{chosen: 'timeout'}, 'correct flag does not match'],
  [{latencyMs: 149}, 'latencyMs is out of range'],
  [{latencyMs: 5000}, 'score does not match responses'],
  [
    {latencyMs: '1000'},
    'sessions.1.responses.0.latencyMs: Expected an integer',
  ],
])('a response with %j is refused', async (changes, expectedMessage) => {
  await expect(
    readAlteredBackup((_, session) =>
      Object.assign(session.responses[0], changes),
    ),
  ).rejects.toThrow(expectedMessage);
});

test.each([
  [
    'a repeated session',
    backup => backup.sessions.push(backup.sessions[0]),
    'sessions.2: id is not unique',
  ],
  ['a session removed', backup => backup.sessions.pop(), 'is missing'],
  [
    'a gap in the audit log',
    backup => backup.auditEntries.splice(1, 1),
    'sequenceNumber must be 2, received 3',
  ],
  ['a missing section', backup => delete backup.usedSeeds, 'usedSeeds'],
  [
    'a protocol out of range',
    backup => Object.assign(backup.protocol, {retryCap: 9}),
    'protocol.retryCap',
  ],
])('a backup with %s is refused', async (_, alterBackup, expectedMessage) => {
  await expect(readAlteredBackup(alterBackup)).rejects.toThrow(expectedMessage);
});

test('a backup over 100 MB is not written', async () => {
  const appInfo = {appVersion: 'é'.repeat(50 * 1000 * 1000)};

  await expect(writeBackup({...device, appInfo})).rejects.toMatchObject({
    reason: 'tooLarge',
  });
});
