const EVALUATION_JUNCTION_COUNT = 10;

export const TRAININGS = [
  {trainingIndex: 1, junctionCount: 4, hasReminder: true},
  {trainingIndex: 2, junctionCount: 6, hasReminder: true},
  {trainingIndex: 3, junctionCount: 10, hasReminder: false},
  {trainingIndex: 4, junctionCount: 10, hasReminder: false},
  {trainingIndex: 5, junctionCount: 10, hasReminder: false},
];

const getTraining = trainingIndex => TRAININGS[trainingIndex - 1];

export const getJunctionCount = ({kind, trainingIndex}) =>
  kind === 'training'
    ? getTraining(trainingIndex).junctionCount
    : EVALUATION_JUNCTION_COUNT;

export const hasReminder = ({kind, trainingIndex}) =>
  kind === 'training' && getTraining(trainingIndex).hasReminder;

/**
 * Derives training progress from one participant's sessions. nextTrainingIndex
 * is the lowest index not completed, or null when the evaluation gate is open.
 */
export const getTrainingProgress = sessions => {
  const remainingTrainings = TRAININGS.filter(
    ({trainingIndex}) =>
      !sessions.some(
        session =>
          session.trainingIndex === trainingIndex &&
          session.status === 'completed',
      ),
  );
  return {
    remainingTrainings,
    completedCount: TRAININGS.length - remainingTrainings.length,
    nextTrainingIndex: remainingTrainings[0]?.trainingIndex ?? null,
  };
};
