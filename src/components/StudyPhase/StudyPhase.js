import {useState} from 'react';
import SceneNotice from 'common/SceneNotice/SceneNotice';
import StepCounter from 'common/StepCounter/StepCounter';
import StudyAnimation from './StudyAnimation';

/** Counts the changes of isRunning from true to false. */
const usePauseCount = isRunning => {
  const [wasRunning, setWasRunning] = useState(isRunning);
  const [pauseCount, setPauseCount] = useState(0);
  if (isRunning !== wasRunning) {
    setWasRunning(isRunning);
    if (!isRunning) {
      setPauseCount(pauseCount + 1);
    }
  }
  return pauseCount;
};

/** Mounting the street under the notice keeps its drawing time out of the first junction. */
const StudyPhase = ({
  session,
  junctionIndex,
  onsetTimestamp,
  isNoticeShown = false,
}) => {
  // A pause remounts the animation. A stopped native animation reports its last
  // value asynchronously, which would overwrite a reset with setValue.
  const pauseCount = usePauseCount(onsetTimestamp !== null);
  return (
    <>
      <StudyAnimation
        key={pauseCount}
        session={session}
        junctionIndex={junctionIndex}
        onsetTimestamp={onsetTimestamp}
        hasCues={!isNoticeShown}
      />
      {isNoticeShown ? (
        <SceneNotice title="Get ready" />
      ) : (
        <StepCounter
          label={`Junction ${junctionIndex} of ${session.junctionCount}`}
        />
      )}
    </>
  );
};

export default StudyPhase;
