import {fireEvent, render, screen} from '@testing-library/react-native';
import JunctionScene from 'common/JunctionScene/JunctionScene';

const layOutScene = (width = 1180, height = 590) =>
  fireEvent(screen.getByTestId('junction-scene'), 'layout', {
    nativeEvent: {layout: {width, height}},
  });

const findPictures = pattern =>
  screen.root.findAll(
    node => node.type === 'SvgFile' && pattern.test(node.props.fileName),
  );

test('the landmark has its final size before the first layout', () => {
  render(<JunctionScene landmarkId="fountain" turn={null} />);
  const initialWidth = findPictures(/^fountain/)[0].props.width;

  layOutScene();

  expect(initialWidth).toBeGreaterThan(0);
  expect(findPictures(/^fountain/)[0].props.width).toBe(initialWidth);
});

test('turn adds its road arrow and label', () => {
  render(<JunctionScene landmarkId="fountain" turn="right" />);
  layOutScene();

  expect(findPictures(/^arrow_right/)).toHaveLength(1);
  expect(screen.getByTestId('turn-label')).toHaveTextContent('Turn right');
});

test('without turn, nothing in the scene indicates a direction', () => {
  render(<JunctionScene landmarkId="fountain" turn={null} />);
  layOutScene();

  expect(findPictures(/^arrow/)).toHaveLength(0);
  expect(screen.queryByText(/left|straight|right/i)).toBeNull();
  expect(screen.queryByLabelText(/left|straight|right/i)).toBeNull();
});

test('without landmarkId, there is no sign', () => {
  render(<JunctionScene landmarkId={null} turn={null} />);

  expect(screen.queryByTestId('landmark-label')).toBeNull();
});

test('a new landmark and turn do not render the scenery again', () => {
  render(<JunctionScene landmarkId="fountain" turn={null} />);
  layOutScene();
  const initialProps = findPictures(/^backdrop/)[0].props;

  screen.rerender(<JunctionScene landmarkId="castle" turn="left" />);

  expect(findPictures(/^backdrop/)[0].props).toBe(initialProps);
});

test.each([
  [1180, 590],
  [844, 260],
  [820, 1180],
])('the backdrop covers a scene of %d x %d', (width, height) => {
  render(<JunctionScene landmarkId={null} turn={null} />);

  layOutScene(width, height);

  const [backdrop] = findPictures(/^backdrop/);
  expect(backdrop.props.width).toBeGreaterThanOrEqual(width);
  expect(backdrop.props.height).toBeGreaterThanOrEqual(height);
});
