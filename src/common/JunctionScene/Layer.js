import {memo} from 'react';
import {View} from 'react-native';
import {projectBounds} from './projection';
import styles from './styles';

/** Draws layer at depth. The centre of the parent view is the vanishing point. */
const Layer = ({layer, viewport, depth = layer.depth, overscan = 1}) => {
  const {Picture, bounds} = layer;
  const {left, top, width, height, viewBox} = projectBounds(
    bounds,
    depth,
    viewport,
    overscan,
  );
  return (
    <View
      style={[styles.layer, {marginLeft: left, marginTop: top, width, height}]}>
      <Picture width={width} height={height} viewBox={viewBox} />
    </View>
  );
};

export default memo(Layer);
