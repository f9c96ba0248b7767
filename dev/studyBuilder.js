import {addDays} from 'date-fns/addDays';
import {addMilliseconds} from 'date-fns/addMilliseconds';
import {set} from 'date-fns/set';
import {TRAININGS} from 'assessment/training';
import {createPinCredentials} from 'auth/pin';
import {
  createRecoveryCredentials,
  generateRecoveryCode,
} from 'auth/recoveryCode';
import {createRepository} from 'store/repository';
import {createUuid} from 'utils/uuid';
import {simulateSession} from './simulatedSession';

export const SAMPLE_PIN = '2468';

const DAYS_BETWEEN_VISITS = 91;

const getVisitDate = (date, dayOffset) =>
  set(addDays(date, dayOffset), {hours: 10, minutes: 0});

export const createSampleCredentials = random => ({
  ...createPinCredentials(SAMPLE_PIN, random),
  ...createRecoveryCredentials(generateRecoveryCode(random), random),
});

/**
 * Sets up the empty database behind connection with SAMPLE_PIN, and returns
 * functions that add simulated records. Their dates start visitCount visits ago.
 */
export const createStudyBuilder = async ({
  connection,
  random,
  appInfo,
  visitCount,
}) => {
  let date = getVisitDate(new Date(), -visitCount * DAYS_BETWEEN_VISITS);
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
  await repository.open();
  await repository.createSettings(createSampleCredentials(random));

  const addSession = async (plan, simulationOptions) => {
    const session = await repository.saveSession({
      id: createUuid(random),
      ...plan,
    });
    await repository.saveProgress(
      simulateSession({session, clock, ...simulationOptions}),
    );
    return session.id;
  };

  return {
    repository,
    enrolParticipant: async (fields, trainingCount = TRAININGS.length) => {
      const participantId = createUuid(random);
      await repository.createParticipant({id: participantId, ...fields});
      for (const {trainingIndex} of TRAININGS.slice(0, trainingCount)) {
        await addSession({participantId, kind: 'training', trainingIndex});
      }
      return participantId;
    },
    addEvaluation: (participantId, simulationOptions) =>
      addSession({participantId, kind: 'evaluation'}, simulationOptions),
    startNextVisit: () => {
      date = getVisitDate(date, DAYS_BETWEEN_VISITS);
    },
  };
};
