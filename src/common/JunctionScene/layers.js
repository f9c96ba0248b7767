import ArrowLeft from 'assets/scenery/arrow_left.svg';
import ArrowRight from 'assets/scenery/arrow_right.svg';
import ArrowStraight from 'assets/scenery/arrow_straight.svg';
import Backdrop from 'assets/scenery/backdrop.svg';
import CornerBuildings from 'assets/scenery/corner_buildings.svg';
import DistantStreet from 'assets/scenery/distant_street.svg';
import EndBuildings from 'assets/scenery/end_buildings.svg';
import Haze from 'assets/scenery/haze.svg';
import MiddleBuildings from 'assets/scenery/middle_buildings.svg';
import NearKerbs from 'assets/scenery/near_kerbs.svg';
import {JUNCTION_SPACING} from './projection';

// A layer is a flat picture that faces the camera at depth. bounds repeats the
// edges of the picture's viewBox, which is symmetric about the vanishing point.

export const BACKDROP_LAYER = {
  Picture: Backdrop,
  depth: 10,
  bounds: {right: 2500, top: -1600, bottom: 1100},
};

export const DISTANT_STREET_LAYER = {
  Picture: DistantStreet,
  depth: 72,
  bounds: {right: 1700, top: -940, bottom: 320},
};

export const HAZE_LAYER = {
  Picture: Haze,
  depth: 10,
  bounds: {right: 340, top: -460, bottom: 150},
};

const ARROW_GEOMETRY = {depth: 11, bounds: {right: 500, top: 200, bottom: 530}};

export const ARROW_LAYERS_BY_TURN = {
  left: {Picture: ArrowLeft, ...ARROW_GEOMETRY},
  straight: {Picture: ArrowStraight, ...ARROW_GEOMETRY},
  right: {Picture: ArrowRight, ...ARROW_GEOMETRY},
};

// The block beyond the current junction, from far to near.
const BLOCK_LAYERS = [
  {
    Picture: NearKerbs,
    depth: 39.5,
    bounds: {right: 1800, top: 300, bottom: 660},
  },
  {
    Picture: EndBuildings,
    depth: 36,
    bounds: {right: 2080, top: -1190, bottom: 920},
  },
  {
    Picture: MiddleBuildings,
    depth: 27,
    bounds: {right: 1900, top: -1040, bottom: 840},
  },
  {
    Picture: CornerBuildings,
    depth: 18,
    bounds: {right: 4410, top: -960, bottom: 860},
  },
];

/**
 * The next, the current and the previous block, from far to near. They are
 * identical, so the view at END_OFFSET equals the view at START_OFFSET.
 */
export const STREET_LAYERS = [1, 0, -1].flatMap(blockIndex =>
  BLOCK_LAYERS.map(layer => ({
    ...layer,
    depth: layer.depth + blockIndex * JUNCTION_SPACING,
  })),
);

// The buildings of the previous block are beside or behind the camera at rest.
const MIN_RESTING_DEPTH = 6;

export const isVisibleAtRest = layer => layer.depth >= MIN_RESTING_DEPTH;
