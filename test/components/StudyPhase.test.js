import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {Animated, StyleSheet} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import StudyPhase from 'components/StudyPhase/StudyPhase';
import {ServicesProvider} from 'hooks/useServices';
import {createFakeClock} from '../fakes/fakeClock';

const INSETS = {top: 0, right: 0, bottom: 0, left: 0};
const STUDY_MS = 3000;
const SESSION = {
  junctionCount: 3,
  studyMsPerJunction: STUDY_MS,
  junctions: [
    {index: 1, landmarkId: 'fountain', correctTurn: 'left'},
    {index: 2, landmarkId: 'castle', correctTurn: 'straight'},
    {index: 3, landmarkId: 'zoo', correctTurn: 'right'},
  ],
};

const renderStudyPhase = () => {
  const services = {clock: createFakeClock()};
  const onRender = jest.fn();
  const createElement = (junctionIndex, onsetTimestamp) => (
    <SafeAreaInsetsContext value={INSETS}>
      <ServicesProvider services={services}>
        <Profiler id="study" onRender={onRender}>
          <StudyPhase
            session={SESSION}
            junctionIndex={junctionIndex}
            onsetTimestamp={onsetTimestamp}
          />
        </Profiler>
      </ServicesProvider>
    </SafeAreaInsetsContext>
  );
  render(createElement(1, null));
  return {
    onRender,
    showJunction: (junctionIndex, onsetTimestamp) =>
      screen.rerender(createElement(junctionIndex, onsetTimestamp)),
  };
};

/** Runs animations in JavaScript, because Jest's native driver produces no frames. */
const disableNativeDriver = () => {
  const {timing} = Animated;
  jest
    .spyOn(Animated, 'timing')
    .mockImplementation((value, config) =>
      timing(value, {...config, useNativeDriver: false}),
    );
};

const advanceTimers = durationMs =>
  act(() => jest.advanceTimersByTime(durationMs));

const getCueOpacity = () =>
  StyleSheet.flatten(screen.getByTestId('junction-cues').props.style).opacity;

afterEach(() => Animated.timing.mockRestore?.());

test('shows only the landmark and turn of the current junction', () => {
  const {showJunction} = renderStudyPhase();

  showJunction(2, STUDY_MS);

  expect(screen.getByTestId('landmark-label')).toHaveTextContent('Castle');
  expect(screen.getByTestId('turn-label')).toHaveTextContent('Go straight');
});

test('one native animation covers the route, even if a timer is late', () => {
  const timingSpy = jest.spyOn(Animated, 'timing');
  const {showJunction} = renderStudyPhase();

  showJunction(1, 0);
  advanceTimers(STUDY_MS + 80);
  showJunction(2, STUDY_MS);

  expect(timingSpy).toHaveBeenCalledTimes(1);
  expect(timingSpy.mock.calls[0][1]).toMatchObject({
    duration: 3 * STUDY_MS,
    useNativeDriver: true,
  });
});

test('React does not render between junction boundaries', () => {
  const {showJunction, onRender} = renderStudyPhase();
  fireEvent(screen.getByTestId('study-scene'), 'layout', {
    nativeEvent: {layout: {width: 1180, height: 820}},
  });
  showJunction(1, 0);
  onRender.mockClear();

  advanceTimers(STUDY_MS - 1);

  expect(onRender).not.toHaveBeenCalled();
});

test.each(SESSION.junctions)(
  'the cues for $correctTurn are opaque for at least 60 % of the junction',
  ({index}) => {
    disableNativeDriver();
    const {showJunction} = renderStudyPhase();
    showJunction(index, 0);

    let opaquePercent = 0;
    for (let percent = 0; percent < 100; percent++) {
      advanceTimers(STUDY_MS / 100);
      opaquePercent += getCueOpacity() === 1 ? 1 : 0;
    }

    expect(opaquePercent).toBeGreaterThanOrEqual(60);
  },
);

test('a late timer does not show the previous landmark at the next junction', () => {
  disableNativeDriver();
  const {showJunction} = renderStudyPhase();
  showJunction(1, 0);

  advanceTimers(1.2 * STUDY_MS);

  expect(getCueOpacity()).toBe(0);
});

test('a pause returns to the first frame of the junction', () => {
  disableNativeDriver();
  const {showJunction} = renderStudyPhase();
  showJunction(2, 0);
  advanceTimers(STUDY_MS / 2);
  expect(getCueOpacity()).toBe(1);

  showJunction(2, null);

  expect(getCueOpacity()).toBe(0);
});

test('after a pause the same junction takes its full duration', () => {
  const timingSpy = jest.spyOn(Animated, 'timing');
  const {showJunction} = renderStudyPhase();
  showJunction(2, 0);
  advanceTimers(1000);
  showJunction(2, null);
  advanceTimers(4000);

  showJunction(2, 5000);

  expect(timingSpy.mock.calls[1][1].duration).toBe(2 * STUDY_MS);
});
