import {memo} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import LandmarkSign from 'common/JunctionScene/LandmarkSign';
import {ARROW_LAYERS_BY_TURN} from 'common/JunctionScene/layers';
import {HORIZON_FRACTION} from 'common/JunctionScene/projection';
import sceneStyles from 'common/JunctionScene/styles';
import {createPerspectiveScale} from './camera';
import {SIGN_FADE_IN, SIGN_FADE_OUT} from './keyframes';
import MovingLayer from './MovingLayer';

// The sign scales as if it were at this depth, so that it already has 70 % of its
// size, and is readable, at the start of the approach.
const SIGN_DEPTH = 54;

/** The landmark, turn label and road arrow of one junction. */
const JunctionCues = ({junction, progress, camera, viewport}) => {
  // Zero outside this junction's interval, so a late render shows no stale landmark.
  const opacity = progress.interpolate({
    inputRange: [
      SIGN_FADE_IN.start,
      SIGN_FADE_IN.end,
      SIGN_FADE_OUT.start,
      SIGN_FADE_OUT.end,
    ].map(fraction => junction.index - 1 + fraction),
    outputRange: [0, 1, 1, 0],
    extrapolate: 'clamp',
  });
  const translateX = Animated.multiply(
    camera.heading,
    -(viewport?.tileWidth ?? 0),
  );
  const scale = createPerspectiveScale(camera, SIGN_DEPTH);

  return (
    <Animated.View
      testID="junction-cues"
      needsOffscreenAlphaCompositing
      style={[StyleSheet.absoluteFill, {opacity, transform: [{translateX}]}]}>
      {viewport && (
        <MovingLayer
          layer={ARROW_LAYERS_BY_TURN[junction.correctTurn]}
          camera={camera}
          viewport={viewport}
        />
      )}
      <Animated.View style={[sceneStyles.picturePlane, {transform: [{scale}]}]}>
        <View style={styles.sceneArea}>
          <LandmarkSign
            landmarkId={junction.landmarkId}
            turn={junction.correctTurn}
          />
        </View>
      </Animated.View>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  // The part of picturePlane that lies inside the scene.
  sceneArea: {height: `${50 / HORIZON_FRACTION}%`},
});

export default memo(JunctionCues);
