import {Animated} from 'react-native';
import {
  JUNCTION_SPACING,
  MIN_DEPTH,
  START_OFFSET,
} from 'common/JunctionScene/projection';
import {createKeyframes} from './keyframes';

// value must be at least min: the native drivers disagree on the sign of a
// negative number's remainder.
const wrapValue = (value, min, period) =>
  Animated.add(Animated.modulo(Animated.subtract(value, min), period), min);

/**
 * Derives the camera's animated values from progress. offset wraps from
 * END_OFFSET to START_OFFSET, and heading wraps at half a quarter turn. The
 * street repeats with the same periods, so neither wrap changes the view.
 */
export const createCamera = (progress, turns) => {
  const keyframes = createKeyframes(turns);
  const interpolateKeyframes = getValue =>
    progress.interpolate({
      inputRange: keyframes.map(keyframe => keyframe.progress),
      outputRange: keyframes.map(getValue),
    });
  const offset = interpolateKeyframes(({distance}) => START_OFFSET + distance);
  // Adding whole quarter turns keeps heading positive after any left turns.
  const heading = interpolateKeyframes(
    keyframe => keyframe.heading + turns.length,
  );
  return {
    offset: wrapValue(offset, START_OFFSET, JUNCTION_SPACING),
    heading: wrapValue(heading, -0.5, 1),
  };
};

/** Returns the animated scale of a picture at restingDepth that is laid out for layoutDepth. */
export const createPerspectiveScale = (
  camera,
  restingDepth,
  layoutDepth = restingDepth,
) =>
  Animated.divide(
    layoutDepth,
    camera.offset.interpolate({
      inputRange: [START_OFFSET, restingDepth - MIN_DEPTH],
      outputRange: [restingDepth - START_OFFSET, MIN_DEPTH],
      extrapolate: 'clamp',
    }),
  );
