import JunctionScene from 'common/JunctionScene/JunctionScene';
import StepCounter from 'common/StepCounter/StepCounter';

const StudyPhase = ({session, junctionIndex}) => {
  const junction = session.junctions[junctionIndex - 1];
  return (
    <>
      <JunctionScene
        landmarkId={junction.landmarkId}
        turn={junction.correctTurn}
      />
      <StepCounter
        label={`Junction ${junctionIndex} of ${session.junctionCount}`}
      />
    </>
  );
};

export default StudyPhase;
