/**
 * One-point perspective. Depths and camera offsets are in metres along the
 * street, measured from the camera's position at rest before a junction.
 */

// The camera offsets at the centres of the previous and the current junction.
export const START_OFFSET = -23;
export const END_OFFSET = 9;
export const JUNCTION_SPACING = END_OFFSET - START_OFFSET;

// A layer that is nearer than this has left the viewport.
export const MIN_DEPTH = 2.5;

// The vanishing point's distance from the top, as a fraction of the height.
export const HORIZON_FRACTION = 0.6;

// Scaling up magnifies pixel rounding, which this margin keeps off screen.
export const ROUNDING_OVERSCAN = 1.01;

// The scenery is drawn for viewports up to this many focal lengths wide.
const MAX_WIDTH_IN_FOCAL_LENGTHS = 4.8;
const MAX_FOCAL_LENGTH_IN_HEIGHTS = 0.8;
const MIN_TILE_ASPECT_RATIO = 0.8;
const SVG_UNITS_PER_METRE = 100;

/**
 * tileWidth is the width of the view along one street. It exceeds the width of
 * a portrait viewport.
 */
export const createViewport = (width, height) => {
  const tileWidth =
    2 * Math.ceil(Math.max(width, height * MIN_TILE_ASPECT_RATIO) / 2);
  const focalLength = Math.max(
    Math.min(tileWidth / 2, height * MAX_FOCAL_LENGTH_IN_HEIGHTS),
    tileWidth / MAX_WIDTH_IN_FOCAL_LENGTHS,
  );
  return {width, height, tileWidth, focalLength};
};

/**
 * Returns the layout of a picture at depth, relative to the vanishing point.
 * Each Svg is a bitmap of its layout size, so viewBox crops the picture to the
 * viewport multiplied by overscan.
 */
export const projectBounds = (bounds, depth, viewport, overscan) => {
  const {tileWidth, height, focalLength} = viewport;
  const unitSize = focalLength / (depth * SVG_UNITS_PER_METRE);
  const projectExtent = (units, limit) =>
    Math.ceil(Math.min(units * unitSize, limit * overscan));

  const right = projectExtent(bounds.right, tileWidth / 2);
  const top = -projectExtent(-bounds.top, height * HORIZON_FRACTION);
  const bottom = projectExtent(bounds.bottom, height * (1 - HORIZON_FRACTION));
  const frame = {left: -right, top, width: 2 * right, height: bottom - top};
  const viewBox = [frame.left, frame.top, frame.width, frame.height]
    .map(length => length / unitSize)
    .join(' ');
  return {...frame, viewBox};
};
