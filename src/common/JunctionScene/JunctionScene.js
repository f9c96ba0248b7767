import {memo} from 'react';
import {View} from 'react-native';
import LandmarkSign from './LandmarkSign';
import RestingStreet from './RestingStreet';
import styles from './styles';
import useViewport from './useViewport';

/**
 * A junction at rest, filling its parent. landmarkId adds the sign, and turn
 * adds the road arrow and a label under the sign.
 */
const JunctionScene = ({landmarkId, turn}) => {
  const {ref, viewport, onLayout} = useViewport();
  return (
    <View
      ref={ref}
      testID="junction-scene"
      onLayout={onLayout}
      style={styles.scene}>
      {viewport && (
        <View aria-hidden style={styles.picturePlane}>
          <RestingStreet viewport={viewport} turn={turn} />
        </View>
      )}
      {landmarkId && <LandmarkSign landmarkId={landmarkId} turn={turn} />}
    </View>
  );
};

export default memo(JunctionScene);
