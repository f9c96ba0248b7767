// Jest has no layout engine, so this module positions the turn buttons and
// sends the events that React Native sends for a touch.
import {fireEvent, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import {TURN_LABELS} from 'assessment/turns';
import {flushUpdates} from './time';

const BUTTON_LEFT_BY_LABEL = {Left: 24, Straight: 410, Right: 796};
const BUTTON_TOP = 676;
const BUTTON_WIDTH = 360;
const BUTTON_HEIGHT = 120;

export const installTurnButtonLayout = () => {
  View.prototype.measure.mockImplementation(function measureView(callback) {
    const left = BUTTON_LEFT_BY_LABEL[this.props.accessibilityLabel];
    callback(0, 0, BUTTON_WIDTH, BUTTON_HEIGHT, left, BUTTON_TOP);
  });
};

export const getTurnPosition = turn => ({
  pageX: BUTTON_LEFT_BY_LABEL[TURN_LABELS[turn]] + BUTTON_WIDTH / 2,
  pageY: BUTTON_TOP + BUTTON_HEIGHT / 2,
});

/** Sends one event in which each of changedTouches, a {pageX, pageY, timestamp}, goes down. */
export const sendTouchDown = async (...changedTouches) => {
  fireEvent(
    screen.getByTestId('session-container'),
    'startShouldSetResponderCapture',
    {nativeEvent: {changedTouches}},
  );
  await flushUpdates();
};

export const touchTurnButton = (turn, timestamp) =>
  sendTouchDown({...getTurnPosition(turn), timestamp});

export const releaseTurnButton = async turn => {
  fireEvent.press(screen.getByLabelText(TURN_LABELS[turn]), {
    nativeEvent: getTurnPosition(turn),
  });
  await flushUpdates();
};
