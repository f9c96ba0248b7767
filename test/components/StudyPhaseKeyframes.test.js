import {TURNS} from 'assessment/turns';
import {JUNCTION_SPACING, START_OFFSET} from 'common/JunctionScene/projection';
import {createKeyframes} from 'components/StudyPhase/keyframes';

const getBoundaryKeyframes = turn => {
  const keyframes = createKeyframes([turn, 'left']);
  const index = keyframes.findIndex(({progress}) => progress === 1);
  return keyframes.slice(index - 1, index + 2);
};

test.each([
  ['left', -1],
  ['straight', 0],
  ['right', 1],
])('%s ends one junction further on, with heading %d', (turn, heading) => {
  const [, boundary] = getBoundaryKeyframes(turn);

  expect(boundary).toEqual({progress: 1, distance: JUNCTION_SPACING, heading});
});

test.each(TURNS)('the speed is continuous at the boundary after %s', turn => {
  const [before, boundary, after] = getBoundaryKeyframes(turn);

  const stepBefore = boundary.distance - before.distance;
  const stepAfter = after.distance - boundary.distance;
  // A sudden stop when going straight would change the step by 0.55 m.
  expect(Math.abs(stepAfter - stepBefore)).toBeLessThan(0.1);
});

test.each(TURNS)('the camera holds at the resting position before %s', turn => {
  const heldKeyframes = createKeyframes([turn]).filter(
    ({distance, heading}) => distance === -START_OFFSET && heading === 0,
  );

  expect(heldKeyframes.at(0).progress).toBe(0.36);
  expect(heldKeyframes.at(-1).progress).toBe(0.62);
});

test('the camera never moves backwards', () => {
  const distances = createKeyframes([
    'left',
    'straight',
    'straight',
    'right',
  ]).map(({distance}) => distance);

  expect(distances).toEqual([...distances].sort((a, b) => a - b));
});
