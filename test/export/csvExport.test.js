import {exportAllData, exportSession} from 'export/csvExport';
import {createConfiguredDevice} from '../helpers/device';
import {exportFileText, listFiles, readCsv, readFile} from '../helpers/exports';
import {
  addCompletedSession,
  addParticipant,
  addSession,
  createProgress,
} from '../helpers/records';

let device;

beforeEach(async () => {
  device = await createConfiguredDevice();
});

const exportRows = async suffix =>
  readCsv(device, await exportAllData(device), suffix);

test('a file starts with a byte order mark', async () => {
  expect(await exportFileText(device, 'summary.csv')).toMatch(/^\ufeff/);
});

test('a file without rows is one line that ends in CRLF', async () => {
  expect(await exportFileText(device, 'summary.csv')).toMatch(/^.*\r\n$/);
});

test('the summary has the released columns first', async () => {
  const text = await exportFileText(device, 'summary.csv');

  const expectedColumns =
    'participant_id,participant_code,study_label,session_id,session_kind,' +
    'training_index,evaluation_number,session_status,seed,started_at,ended_at,' +
    'abort_reason,is_gate_overridden,junction_count,first_try_correct_count,' +
    'accuracy_pct,mean_latency_ms,median_latency_ms,cumulative_errors,' +
    'timeout_count,pause_count,study_ms_per_junction,response_timeout_ms,' +
    'retry_cap,route_version,app_version,platform,os_version,installation_id';
  expect(text.slice(1)).toMatch(new RegExp(`^${expectedColumns}`));
});

test('a response row has the values of its response, junction and session', async () => {
  const participantId = await addParticipant(device, {studyLabel: 'Site A'});
  const session = await addCompletedSession(device, participantId);

  const rows = await exportRows('responses.csv');

  expect(rows[2]).toMatchObject({
    participant_id: participantId,
    participant_code: 'P-001',
    study_label: 'Site A',
    session_id: session.id,
    session_kind: 'evaluation',
    training_index: '',
    evaluation_number: '1',
    session_status: 'completed',
    seed: String(session.seed),
    response_id: session.responses[2].id,
    junction_index: '3',
    landmark_id: session.junctions[2].landmarkId,
    correct_turn: session.junctions[2].correctTurn,
    attempt_number: '1',
    chosen_turn: session.junctions[2].correctTurn,
    is_correct: '1',
    latency_ms: '1000',
    shown_at: '2027-07-06T10:00:00.000+01:00',
    is_reminder_shown: '0',
  });
});

test('an aborted session is exported with its responses and an empty score', async () => {
  const session = await addSession(device, await addParticipant(device));
  await device.repository.saveProgress(createProgress(session, 2));
  await device.repository.abortUnfinishedSessions();

  expect(await exportRows('responses.csv')).toHaveLength(2);
  expect(await exportRows('summary.csv')).toMatchObject([
    {session_status: 'aborted', abort_reason: 'interrupted', accuracy_pct: ''},
  ]);
});

test('quotes, commas and line breaks are preserved', async () => {
  const note = 'Said "fine", then\nleft — café';
  await addParticipant(device, {note});

  expect(await exportRows('participants.csv')).toMatchObject([{note}]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1'])(
  'the formula %j is escaped',
  async note => {
    await addParticipant(device, {note});

    expect(await exportRows('participants.csv')).toMatchObject([
      {note: `'${note}`},
    ]);
  },
);

test('only participants.csv holds notes', async () => {
  await addParticipant(device, {note: 'private note', evaluationCount: 1});

  const paths = await exportAllData(device);

  expect(
    paths.filter(path => readFile(device, path).includes('private note')),
  ).toEqual([expect.stringMatching(/participants\.csv$/)]);
});

test('an export of several pages has each response once', async () => {
  await addParticipant(device, {evaluationCount: 26});

  const rows = await exportRows('responses.csv');

  expect(rows.map(row => row.response_id)).toEqual(
    device
      .queryRows('SELECT id FROM responses ORDER BY sequence')
      .map(row => row.id),
  );
});

test('two exports in the same second have different file names', async () => {
  const session = await addCompletedSession(
    device,
    await addParticipant(device),
  );

  const paths = [
    ...(await exportSession(device, session)),
    ...(await exportSession(device, session)),
  ];

  expect(new Set(paths.map(path => path.split('/').at(-1))).size).toBe(4);
});

test('a failure in the second file leaves no file', async () => {
  const {appendText} = device.files;
  device.files.appendText = (path, text) =>
    path.endsWith('summary.csv')
      ? Promise.reject(new Error('ENOSPC'))
      : appendText(path, text);

  await expect(exportAllData(device)).rejects.toThrow('ENOSPC');

  expect(listFiles(device)).toEqual([]);
});
