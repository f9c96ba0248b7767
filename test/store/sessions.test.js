import {StorageError} from 'store/errors';
import {createConfiguredDevice} from '../helpers/device';
import {
  addCompletedSession,
  addParticipant,
  addSession,
  createProgress,
  createResponse,
} from '../helpers/records';

let device;
let participantId;

beforeEach(async () => {
  device = await createConfiguredDevice();
  participantId = await addParticipant(device);
});

test('a session has the default protocol', async () => {
  expect(await addSession(device, participantId)).toMatchObject({
    studyMsPerJunction: 3000,
    responseTimeoutMs: 10000,
    retryCap: 3,
  });
});

test('a session keeps the protocol that it began with', async () => {
  const protocol = {
    studyMsPerJunction: 1500,
    responseTimeoutMs: 5000,
    retryCap: 2,
  };
  await device.repository.saveSettings(protocol);
  const session = await addSession(device, participantId);

  await device.repository.saveSettings({...protocol, retryCap: 5});

  expect(await device.repository.getSessionDetail(session.id)).toMatchObject(
    protocol,
  );
});

test.each([
  [1, 4],
  [2, 6],
  [3, 10],
  [4, 10],
  [5, 10],
])('training %i has %i junctions', async (trainingIndex, expectedCount) => {
  const session = await addSession(device, participantId, trainingIndex);

  expect(session.junctions).toHaveLength(expectedCount);
});

test('the number of a deleted evaluation is not reused', async () => {
  const session = await addCompletedSession(device, participantId);
  await device.repository.deleteSession(session.id);

  expect(await addSession(device, participantId)).toMatchObject({
    evaluationNumber: 2,
  });
});

test('the landmarks of a deleted session are not repeated in the next', async () => {
  const deletedSession = await addSession(device, participantId);
  await device.repository.deleteSession(deletedSession.id);

  const nextSession = await addSession(device, participantId);

  const landmarkIds = [
    ...deletedSession.junctions,
    ...nextSession.junctions,
  ].map(junction => junction.landmarkId);
  expect(new Set(landmarkIds).size).toBe(20);
});

test('timestamps have milliseconds and the UTC offset', async () => {
  const session = await addSession(device, participantId);

  expect(session.startedAt).toBe('2027-07-06T10:00:00.000+01:00');
});

test('appendResponse stores every field of a response', async () => {
  const session = await addSession(device, participantId);
  const response = createResponse(session.junctions[0], {
    isReminderShown: true,
  });

  await device.repository.appendResponse(session.id, response);

  expect(await device.repository.getSessionDetail(session.id)).toMatchObject({
    responses: [response],
  });
});

test('saveScore stores every field of a score', async () => {
  const session = await addSession(device, participantId);
  const score = {...createProgress(session).score, accuracyPct: 66.7};

  await device.repository.saveScore(session.id, score);

  expect(await device.repository.getSessionDetail(session.id)).toMatchObject(
    score,
  );
});

describe('saveProgress', () => {
  test.each([3, 10])(
    'stores %i responses once when it is repeated',
    async responseCount => {
      const progress = createProgress(
        await addSession(device, participantId),
        responseCount,
      );

      await device.repository.saveProgress(progress);
      await device.repository.saveProgress(progress);

      expect(device.countRows('responses')).toBe(responseCount);
    },
  );

  test('commits the last response, the score and the status together', async () => {
    const session = await addSession(device, participantId);
    await device.repository.saveProgress(createProgress(session, 9));
    device.faults.failMatching(/^UPDATE sessions/);

    await expect(
      device.repository.saveProgress(createProgress(session)),
    ).rejects.toThrow(StorageError);

    expect(device.countRows('responses')).toBe(9);
    expect(device.countRows('scores')).toBe(0);
  });

  test('does not interleave concurrent calls', async () => {
    const session = await addSession(device, participantId);

    await Promise.all(
      [1, 2, 3].map(count =>
        device.repository.saveProgress(createProgress(session, count)),
      ),
    );

    expect(device.countRows('responses')).toBe(3);
  });
});

describe('runPendingWrites', () => {
  let progress;

  beforeEach(async () => {
    progress = createProgress(await addSession(device, participantId));
    device.faults.failMatching(/^INSERT INTO responses/);
    await Promise.allSettled([device.repository.saveProgress(progress)]);
  });

  test('keeps a session open until its progress can be saved', async () => {
    await device.repository.runPendingWrites();
    device.faults.clearFaults();

    await device.repository.runPendingWrites();

    expect(
      await device.repository.getSessionDetail(progress.sessionId),
    ).toMatchObject({status: 'completed'});
  });

  test('does not abort a session that begins while it runs', async () => {
    device.faults.clearFaults();

    const [, session] = await Promise.all([
      device.repository.runPendingWrites(),
      addSession(device, participantId),
    ]);

    expect(await device.repository.getSessionDetail(session.id)).toMatchObject({
      status: 'created',
    });
  });
});
