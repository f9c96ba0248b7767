import {memo} from 'react';
import Layer from './Layer';
import {
  ARROW_LAYERS_BY_TURN,
  BACKDROP_LAYER,
  DISTANT_STREET_LAYER,
  HAZE_LAYER,
  isVisibleAtRest,
  STREET_LAYERS,
} from './layers';

const RESTING_LAYERS = [
  BACKDROP_LAYER,
  DISTANT_STREET_LAYER,
  ...STREET_LAYERS.filter(isVisibleAtRest),
  HAZE_LAYER,
];

/** The street with the camera at rest. turn adds the road arrow. */
const RestingStreet = ({viewport, turn}) => (
  <>
    {RESTING_LAYERS.map((layer, index) => (
      <Layer key={index} layer={layer} viewport={viewport} />
    ))}
    {turn && <Layer layer={ARROW_LAYERS_BY_TURN[turn]} viewport={viewport} />}
  </>
);

export default memo(RestingStreet);
