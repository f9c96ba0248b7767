import {memo} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import Layer from 'common/JunctionScene/Layer';
import {
  BACKDROP_LAYER,
  DISTANT_STREET_LAYER,
  HAZE_LAYER,
  STREET_LAYERS,
} from 'common/JunctionScene/layers';
import {ROUNDING_OVERSCAN} from 'common/JunctionScene/projection';
import sceneStyles from 'common/JunctionScene/styles';
import MovingLayer from './MovingLayer';

// The tiles overlap, so that no hairline opens at a fractional translation.
const TILE_OVERLAP = 2;

// The backdrop has no fine detail, so a small bitmap is scaled up.
const BACKDROP_SCALE = 3;

const StreetTile = ({camera, viewport, left}) => (
  <View style={[styles.tile, {left, width: viewport.tileWidth}]}>
    <View style={[sceneStyles.picturePlane, styles.backdrop]}>
      <Layer
        layer={BACKDROP_LAYER}
        viewport={viewport}
        depth={BACKDROP_LAYER.depth * BACKDROP_SCALE}
        overscan={ROUNDING_OVERSCAN / BACKDROP_SCALE}
      />
    </View>
    <View style={sceneStyles.picturePlane}>
      <Layer layer={DISTANT_STREET_LAYER} viewport={viewport} />
    </View>
    {STREET_LAYERS.map(layer => (
      <MovingLayer
        key={layer.depth}
        layer={layer}
        camera={camera}
        viewport={viewport}
      />
    ))}
    <View style={sceneStyles.picturePlane}>
      <Layer layer={HAZE_LAYER} viewport={viewport} />
    </View>
  </View>
);

/**
 * The views along two adjacent streets of a junction, side by side. They are
 * identical and mirror-symmetric, so they join without a seam, and a turn is a
 * pan from one to the other.
 */
const MovingStreet = ({camera, viewport}) => {
  const {width, tileWidth} = viewport;
  const tileSpacing = tileWidth - TILE_OVERLAP;
  const translateX = Animated.multiply(
    Animated.modulo(Animated.add(camera.heading, 1), 1),
    -tileSpacing,
  );
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.panorama,
        {
          left: (width - tileWidth) / 2,
          width: tileSpacing + tileWidth,
          transform: [{translateX}],
        },
      ]}>
      <StreetTile camera={camera} viewport={viewport} left={0} />
      <StreetTile camera={camera} viewport={viewport} left={tileSpacing} />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  backdrop: {transform: [{scale: BACKDROP_SCALE}]},
  panorama: {position: 'absolute', top: 0, bottom: 0},
  tile: {position: 'absolute', top: 0, bottom: 0, overflow: 'hidden'},
});

export default memo(MovingStreet);
