import {
  END_OFFSET,
  JUNCTION_SPACING,
  START_OFFSET,
} from 'common/JunctionScene/projection';

// Intervals of one junction, as fractions of studyMsPerJunction. The camera is
// at rest from the end of APPROACH to the start of the departure.
const APPROACH = {start: 0, end: 0.36};
const STRAIGHT_DEPARTURE = {start: 0.62, end: 1};
const TURN_DEPARTURE = {start: 0.62, end: 0.86};
const ROTATION = {start: 0.7, end: 1};
export const SIGN_FADE_IN = {start: 0.02, end: 0.06};
export const SIGN_FADE_OUT = {start: 0.68, end: 0.74};

// The speed through the centre of a junction when going straight, in metres
// per studyMsPerJunction.
const STRAIGHT_SPEED = 55;

const QUARTER_TURNS_BY_TURN = {left: -1, straight: 0, right: 1};

// The native driver has no easing in interpolate, so the curves are sampled.
const SAMPLES_PER_JUNCTION = 100;

/** Evaluates a cubic Hermite curve from 0 to distance over interval. */
const easeDistance = (
  fraction,
  interval,
  {distance, startSpeed = 0, endSpeed = 0},
) => {
  const duration = interval.end - interval.start;
  const t = Math.min(Math.max((fraction - interval.start) / duration, 0), 1);
  return (
    distance * t * t * (3 - 2 * t) +
    duration * t * (1 - t) * (startSpeed * (1 - t) - endSpeed * t)
  );
};

const getExitSpeed = turn => (turn === 'straight' ? STRAIGHT_SPEED : 0);

const getDistanceInJunction = (fraction, previousTurn, turn) =>
  easeDistance(fraction, APPROACH, {
    distance: -START_OFFSET,
    startSpeed: getExitSpeed(previousTurn),
  }) +
  easeDistance(
    fraction,
    turn === 'straight' ? STRAIGHT_DEPARTURE : TURN_DEPARTURE,
    {
      distance: END_OFFSET,
      endSpeed: getExitSpeed(turn),
    },
  );

/**
 * Samples the camera's path along turns. In each keyframe, progress is the time
 * in junctions, distance is in metres and heading is in clockwise quarter
 * turns, all from the start of the route.
 */
export const createKeyframes = turns => {
  const keyframes = [{progress: 0, distance: 0, heading: 0}];
  turns.forEach((turn, index) => {
    const startHeading = keyframes[keyframes.length - 1].heading;
    for (let sample = 1; sample <= SAMPLES_PER_JUNCTION; sample++) {
      const fraction = sample / SAMPLES_PER_JUNCTION;
      keyframes.push({
        progress: index + fraction,
        distance:
          index * JUNCTION_SPACING +
          getDistanceInJunction(fraction, turns[index - 1], turn),
        heading:
          startHeading +
          easeDistance(fraction, ROTATION, {
            distance: QUARTER_TURNS_BY_TURN[turn],
          }),
      });
    }
  });
  return keyframes;
};
