import {memo} from 'react';
import {Animated} from 'react-native';
import Layer from 'common/JunctionScene/Layer';
import {
  DISTANT_STREET_LAYER,
  isVisibleAtRest,
} from 'common/JunctionScene/layers';
import {
  JUNCTION_SPACING,
  MIN_DEPTH,
  ROUNDING_OVERSCAN,
  START_OFFSET,
} from 'common/JunctionScene/projection';
import sceneStyles from 'common/JunctionScene/styles';
import {createPerspectiveScale} from './camera';

// In metres: a layer fades in over the distant street, and out before MIN_DEPTH.
const FADE_IN_DISTANCE = 8;
const FADE_OUT_DISTANCE = 0.5;

// Late in the approach the viewport shows more of a layer than it does at rest.
const RESTING_OVERSCAN = 1.5;

/**
 * A layer that is visible at rest is drawn at scale 1 there. A layer of the
 * previous block has the resolution of the layer that it replaces when the
 * camera offset wraps, and is cropped to that frame.
 */
const getBitmapLayout = layer => {
  if (isVisibleAtRest(layer)) {
    return {depth: layer.depth, overscan: RESTING_OVERSCAN};
  }
  const depth = layer.depth + JUNCTION_SPACING;
  return {
    depth,
    overscan: ((layer.depth - START_OFFSET) / depth) * ROUNDING_OVERSCAN,
  };
};

/** A layer that grows about the vanishing point as the camera approaches it. */
const MovingLayer = ({layer, camera, viewport}) => {
  const {depth, overscan} = getBitmapLayout(layer);
  const scale = createPerspectiveScale(camera, layer.depth, depth);
  const opacity = Animated.subtract(layer.depth, camera.offset).interpolate({
    inputRange: [
      MIN_DEPTH,
      MIN_DEPTH + FADE_OUT_DISTANCE,
      DISTANT_STREET_LAYER.depth - FADE_IN_DISTANCE,
      DISTANT_STREET_LAYER.depth,
    ],
    outputRange: [0, 1, 1, 0],
    extrapolate: 'clamp',
  });

  return (
    <Animated.View
      style={[sceneStyles.picturePlane, {opacity, transform: [{scale}]}]}>
      <Layer
        layer={layer}
        viewport={viewport}
        depth={depth}
        overscan={overscan}
      />
    </Animated.View>
  );
};

export default memo(MovingLayer);
