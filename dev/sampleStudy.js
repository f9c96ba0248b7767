import {addDays} from 'date-fns/addDays';
import {addMilliseconds} from 'date-fns/addMilliseconds';
import {set} from 'date-fns/set';
import {createPinCredentials} from 'auth/pin';
import {createRepository} from 'store/repository';
import {createUuid} from 'utils/uuid';
import {simulateSession} from './simulatedSession';

export const SAMPLE_PIN = '2468';

const DAYS_BETWEEN_VISITS = 90;

const SAMPLE_PARTICIPANTS = [
  {
    code: 'P-001',
    studyLabel: 'Site A',
    trainingCount: 5,
    evaluationCount: 5,
    interruptedEvaluationNumber: 2,
  },
  {
    code: 'P-002',
    studyLabel: 'Site A',
    note: 'Wears reading glasses. Prefers morning visits.',
    trainingCount: 5,
    evaluationCount: 3,
  },
  {code: 'P-003', studyLabel: 'Site A', trainingCount: 5, evaluationCount: 2},
  {code: 'P-004', studyLabel: 'Site B', trainingCount: 5, evaluationCount: 1},
  {code: 'P-005', studyLabel: 'Site B', trainingCount: 5, evaluationCount: 0},
  {code: 'P-006', studyLabel: 'Site B', trainingCount: 3, evaluationCount: 0},
  {code: 'P-007', trainingCount: 0, evaluationCount: 0},
];

/** Fills the empty database behind connection with a generated study. */
export const createSampleStudy = async ({
  connection,
  random,
  appInfo,
  participants = SAMPLE_PARTICIPANTS,
}) => {
  const firstVisitDate = set(addDays(new Date(), -5 * DAYS_BETWEEN_VISITS), {
    hours: 10,
    minutes: 0,
  });
  let date = firstVisitDate;
  const clock = {
    getDate: () => date,
    advanceWallClock: durationMs => {
      date = addMilliseconds(date, durationMs);
    },
  };
  const repository = createRepository({
    openConnection: async () => connection,
    clock,
    random,
    appInfo,
  });

  const addSession = async (plan, interruptedJunctionIndex) => {
    const session = await repository.saveSession({
      id: createUuid(random),
      ...plan,
    });
    await repository.saveProgress(
      simulateSession({session, clock, interruptedJunctionIndex}),
    );
  };

  await repository.open();
  await repository.createSettings(createPinCredentials(SAMPLE_PIN, random));

  const enrolled = participants.map(participant => ({
    ...participant,
    id: createUuid(random),
  }));
  for (const participant of enrolled) {
    await repository.createParticipant(participant);
    for (
      let trainingIndex = 1;
      trainingIndex <= participant.trainingCount;
      trainingIndex++
    ) {
      await addSession({
        participantId: participant.id,
        kind: 'training',
        trainingIndex,
      });
    }
  }

  const visitCount = Math.max(
    ...enrolled.map(participant => participant.evaluationCount),
  );
  for (let visitNumber = 1; visitNumber <= visitCount; visitNumber++) {
    date = addDays(firstVisitDate, 1 + (visitNumber - 1) * DAYS_BETWEEN_VISITS);
    for (const participant of enrolled.filter(
      ({evaluationCount}) => evaluationCount >= visitNumber,
    )) {
      const isInterrupted =
        participant.interruptedEvaluationNumber === visitNumber;
      await addSession(
        {participantId: participant.id, kind: 'evaluation'},
        isInterrupted ? 4 : null,
      );
    }
  }
};
