import {DEFAULT_PROTOCOL} from 'assessment/protocol';
import {createAuthenticator} from 'auth/authenticator';
import {createConfiguredDevice, WRONG_PIN} from '../helpers/device';
import {addParticipant, addSession, createProgress} from '../helpers/records';

let device;
let repository;
let participantId;
let session;

beforeEach(async () => {
  device = await createConfiguredDevice();
  repository = device.repository;
  participantId = await addParticipant(device);
  session = await addSession(device, participantId);
});

const readEntries = () =>
  device.queryRows('SELECT * FROM audit_entries ORDER BY sequence');

const recordEntries = async runChange => {
  const startIndex = readEntries().length;
  await runChange();
  return readEntries()
    .slice(startIndex)
    .map(entry =>
      [entry.action, entry.field_name, entry.old_value, entry.new_value]
        .filter(Boolean)
        .join(' '),
    );
};

const verifyWrongPins = async attemptCount => {
  const authenticator = createAuthenticator(device);
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await authenticator.verifyPin(WRONG_PIN);
  }
};

test('entries carry the installation, a consecutive number and ids', async () => {
  const {installationId} = await repository.getSettings();

  expect(readEntries()).toMatchObject([
    {
      installation_id: installationId,
      sequence_number: 1,
      action: 'participant_added',
      participant_id: participantId,
    },
    {
      installation_id: installationId,
      sequence_number: 2,
      action: 'session_started',
      session_id: session.id,
    },
  ]);
});

test.each([
  [
    ['participant_edited participant_code', 'participant_edited note'],
    () =>
      repository.updateParticipant({
        id: participantId,
        code: 'P-9',
        note: 'Text',
      }),
  ],
  [[], () => repository.updateParticipant({id: participantId, code: 'P-001'})],
  [
    ['participant_withdrawn'],
    () => repository.saveWithdrawal(participantId, true),
  ],
  [['participant_deleted'], () => repository.deleteParticipant(participantId)],
  [
    ['gate_overridden', 'session_started'],
    () =>
      repository.saveSession({
        id: 'session-2',
        participantId,
        kind: 'evaluation',
        isGateOverridden: true,
      }),
  ],
  [
    ['session_aborted abort_reason interrupted'],
    () => repository.abortUnfinishedSessions(),
  ],
  [
    ['session_aborted abort_reason supervisor_exit'],
    () =>
      repository.saveProgress({
        ...createProgress(session, 0),
        status: 'aborted',
        abortReason: 'supervisor_exit',
      }),
  ],
  [
    ['session_marked_invalid invalid_reason other'],
    () => repository.saveInvalidReason(session.id, 'other'),
  ],
  [
    ['session_labelled'],
    () => repository.saveVisitLabel(session.id, 'Month 6'),
  ],
  [['session_deleted'], () => repository.deleteSession(session.id)],
  [
    ['settings_changed retry_cap 3 5'],
    () => repository.saveSettings({...DEFAULT_PROTOCOL, retryCap: 5}),
  ],
  [['pin_changed'], () => createAuthenticator(device).changePin('1234')],
  [
    ['pin_recovered'],
    () =>
      createAuthenticator(device).recoverPin({
        pin: '1234',
        recoveryCode: 'ABCD',
      }),
  ],
  [
    ['recovery_code_replaced'],
    () => createAuthenticator(device).replaceRecoveryCode('ABCD'),
  ],
  [['lockout_started'], () => verifyWrongPins(6)],
])('a change logs exactly %j', async (expectedEntries, runChange) => {
  expect(await recordEntries(runChange)).toEqual(expectedEntries);
});

test('a change is rolled back if its entry cannot be written', async () => {
  device.faults.failMatching(/^INSERT INTO audit_entries/);

  await expect(repository.deleteParticipant(participantId)).rejects.toThrow(
    'full',
  );

  expect(device.countRows('sessions')).toBe(1);
});

test.each([
  'DELETE FROM audit_entries',
  "UPDATE audit_entries SET action = 'pin_changed'",
])('the database refuses %s', sql => {
  expect(() => device.queryRows(sql)).toThrow('append-only');
});
