import {memo} from 'react';
import Layer from './Layer';
import {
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

const RestingStreet = ({viewport}) =>
  RESTING_LAYERS.map((layer, index) => (
    <Layer key={index} layer={layer} viewport={viewport} />
  ));

export default memo(RestingStreet);
