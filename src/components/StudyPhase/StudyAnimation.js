import {useMemo} from 'react';
import {View} from 'react-native';
import sceneStyles from 'common/JunctionScene/styles';
import useViewport from 'common/JunctionScene/useViewport';
import {createCamera} from './camera';
import JunctionCues from './JunctionCues';
import MovingStreet from './MovingStreet';
import useRouteProgress from './useRouteProgress';

/**
 * The first-person walk. onsetTimestamp is the start of the junction at
 * junctionIndex; while it is null, the walk waits at that junction's first frame.
 */
const StudyAnimation = ({session, junctionIndex, onsetTimestamp, hasCues}) => {
  const {junctions} = session;
  const {ref, viewport, onLayout} = useViewport();
  const progress = useRouteProgress(session, junctionIndex, onsetTimestamp);
  const camera = useMemo(
    () =>
      createCamera(
        progress,
        junctions.map(junction => junction.correctTurn),
      ),
    [progress, junctions],
  );

  return (
    <View
      ref={ref}
      testID="study-scene"
      onLayout={onLayout}
      style={sceneStyles.scene}>
      {viewport && <MovingStreet camera={camera} viewport={viewport} />}
      {hasCues && (
        <JunctionCues
          junction={junctions[junctionIndex - 1]}
          progress={progress}
          camera={camera}
          viewport={viewport}
        />
      )}
    </View>
  );
};

export default StudyAnimation;
