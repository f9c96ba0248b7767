import {useState} from 'react';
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

const StudyPhase = ({session, junctionIndex, onsetTimestamp}) => {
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
      />
      <StepCounter
        label={`Junction ${junctionIndex} of ${session.junctionCount}`}
      />
    </>
  );
};

export default StudyPhase;
