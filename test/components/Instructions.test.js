import {fireEvent, render, screen} from '@testing-library/react-native';
import {getLandmark, LANDMARK_IDS} from 'assessment/landmarks';
import {getJunctionCount} from 'assessment/training';
import Instructions from 'components/Instructions/Instructions';

const INCLUDE_HIDDEN = {includeHiddenElements: true};

describe.each([
  ['training', 1, /Tap “Reminder” to see the arrow/],
  ['training', 2, /Now there are 6 junctions/],
  ['training', 3, /10 junctions, and no “Reminder”/],
  ['training', 4, /new pictures and new turns/],
  ['training', 5, /no tick or cross, only “Please choose again.”/],
  ['evaluation', null, /There is no tick or cross/],
])('kind %s, trainingIndex %s', (kind, trainingIndex, expectedNote) => {
  const junctionCount = getJunctionCount({kind, trainingIndex});

  const renderInstructions = onContinue => {
    render(
      <Instructions
        session={{kind, trainingIndex, junctionCount}}
        onContinue={onContinue}
      />,
    );
    fireEvent(
      screen.getByTestId('instructions-illustration', INCLUDE_HIDDEN),
      'layout',
      {nativeEvent: {layout: {width: 649, height: 796}}},
    );
  };

  test('says what is new', () => {
    renderInstructions();

    expect(screen.getByText(expectedNote)).toBeVisible();
  });

  test('restates the task', () => {
    renderInstructions();

    expect(
      screen.getByText(`Watch a walk through ${junctionCount} junctions`, {
        exact: false,
      }),
    ).toBeVisible();
    expect(screen.getByText(/tap the way you went/)).toBeVisible();
  });

  test('shows nothing that could be taken for part of the route', () => {
    renderInstructions();

    const shownLandmarkIds = LANDMARK_IDS.filter(id =>
      screen.queryByText(getLandmark(id).label, INCLUDE_HIDDEN),
    );
    expect(shownLandmarkIds).toEqual([]);
    expect(
      screen.queryByTestId(/^(landmark|turn)-label$/, INCLUDE_HIDDEN),
    ).toBeNull();
  });

  test('the only button continues', () => {
    const onContinue = jest.fn();
    renderInstructions(onContinue);

    fireEvent.press(screen.getByRole('button'));

    expect(onContinue).toHaveBeenCalledTimes(1);
  });
});
