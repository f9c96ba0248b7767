import {createConfiguredDevice} from '../helpers/device';
import {addParticipant, addSession, createProgress} from '../helpers/records';

let device;
let session;

beforeEach(async () => {
  device = await createConfiguredDevice();
  await addParticipant(device, {code: 'P-001', trainingCount: 2});
  session = await addSession(
    device,
    await addParticipant(device, {code: 'P-002', evaluationCount: 2}),
  );
  await device.repository.saveProgress(createProgress(session, 3));
});

const OPERATIONS = {
  'the list': repository => repository.listParticipants(),
  'a search': repository => repository.listParticipants({searchText: 'p-0'}),
  'a participant detail': repository =>
    repository.getParticipantDetail(session.participantId),
  'a result': repository => repository.getSessionDetail(session.id),
  'the audit log': repository => repository.listAuditEntries(),
  'saving a response': repository =>
    repository.saveProgress(createProgress(session, 4)),
};

const recordStatements = operationName =>
  device.faults.recordStatements(() =>
    OPERATIONS[operationName](device.repository),
  );

const listPlanSteps = async operationName => {
  const statements = await recordStatements(operationName);
  return statements
    .flatMap(sql => device.queryRows(`EXPLAIN QUERY PLAN ${sql}`))
    .map(row => row.detail);
};

test.each([
  ['the list', 1],
  ['a search', 1],
  ['a participant detail', 2],
  ['a result', 4],
  ['the audit log', 1],
  ['saving a response', 5],
])('%s has a statement count of %i', async (operationName, expectedCount) => {
  expect(await recordStatements(operationName)).toHaveLength(expectedCount);
});

test.each(Object.keys(OPERATIONS))(
  '%s scans no table except settings',
  async operationName => {
    const steps = await listPlanSteps(operationName);

    expect(steps.filter(step => /^SCAN (?!settings)/.test(step))).toEqual([]);
  },
);

test('the list looks sessions up by participant', async () => {
  const steps = await listPlanSteps('the list');

  expect(steps.filter(step => step.startsWith('SEARCH sessions'))).toEqual([
    expect.stringContaining('participant_id=?'),
    expect.stringContaining('participant_id=?'),
  ]);
});
