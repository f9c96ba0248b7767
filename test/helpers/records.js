// Arranges stored records through the repository, without the screens.
import {calculateScore} from 'assessment/score';
import {TURNS} from 'assessment/turns';
import {createUuid} from 'utils/uuid';

export const getWrongTurn = correctTurn =>
  TURNS.find(turn => turn !== correctTurn);

export const createResponse = (junction, overrides) => ({
  junctionIndex: junction.index,
  attempt: 1,
  chosen: junction.correctTurn,
  correct: true,
  latencyMs: 1000,
  shownAt: '2027-07-06T10:00:00.000+01:00',
  isReminderShown: false,
  ...overrides,
});

/** Returns the progress of session after its first responseCount junctions are answered right. */
export const createProgress = (
  session,
  responseCount = session.junctionCount,
) => {
  const responses = session.junctions
    .slice(0, responseCount)
    .map(junction => createResponse(junction));
  const isCompleted = responseCount === session.junctionCount;
  return {
    sessionId: session.id,
    status: isCompleted ? 'completed' : 'recalling',
    abortReason: null,
    pauseCount: 0,
    responses,
    score: isCompleted
      ? calculateScore(responses, session.junctionCount)
      : null,
  };
};

/** Stores an unfinished session: a training if trainingIndex is given, else an evaluation. */
export const addSession = (device, participantId, trainingIndex) =>
  device.repository.saveSession({
    id: createUuid(device.random),
    participantId,
    kind: trainingIndex ? 'training' : 'evaluation',
    trainingIndex,
  });

export const addCompletedSession = async (
  device,
  participantId,
  trainingIndex,
) => {
  const session = await addSession(device, participantId, trainingIndex);
  await device.repository.saveProgress(createProgress(session));
  return device.repository.getSessionDetail(session.id);
};

/** Stores a participant with completed sessions, and resolves to the participant's id. */
export const addParticipant = async (
  device,
  {code = 'P-001', trainingCount = 0, evaluationCount = 0, ...fields} = {},
) => {
  const id = createUuid(device.random);
  await device.repository.createParticipant({id, code, ...fields});
  for (let trainingIndex = 1; trainingIndex <= trainingCount; trainingIndex++) {
    await addCompletedSession(device, id, trainingIndex);
  }
  for (let count = 0; count < evaluationCount; count++) {
    await addCompletedSession(device, id);
  }
  return id;
};

export const getLatestSessionRow = device =>
  device.queryRows('SELECT * FROM sessions ORDER BY sequence').at(-1);

export const getLatestResponseRows = device =>
  device.queryRows(
    `SELECT * FROM responses WHERE session_id = '${getLatestSessionRow(device).id}' ORDER BY sequence`,
  );
