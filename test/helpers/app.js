// Drives the real screens as a supervisor does.
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import App from '../../src/app';
import {createConfiguredDevice, TEST_PIN, WRONG_PIN} from './device';
import {addParticipant} from './records';
import {flushUpdates} from './time';
import {installTurnButtonLayout} from './touch';

const TABLET_WINDOW = {width: 1180, height: 820};

export const renderApp = async (device, windowSize = TABLET_WINDOW) => {
  const metrics = {...windowSize, scale: 2, fontScale: 1};
  Dimensions.set({window: metrics, screen: metrics});
  installTurnButtonLayout();
  const safeAreaMetrics = {
    frame: {x: 0, y: 0, ...windowSize},
    insets: {top: 0, right: 0, bottom: 0, left: 0},
  };
  render(<App services={{...device}} safeAreaMetrics={safeAreaMetrics} />);
  await flushUpdates();
};

export const relaunchApp = async device => {
  screen.unmount();
  device.restartProcess();
  await renderApp(device);
};

export const getButton = name => screen.getByRole('button', {name});

export const queryButton = name => screen.queryByRole('button', {name});

export const pressElement = async element => {
  fireEvent.press(element, {nativeEvent: {}});
  await flushUpdates();
};

export const pressButton = name => pressElement(getButton(name));

export const pressText = text => pressElement(screen.getByText(text));

/** Presses twice before React can render the first press's result. */
export const doublePressButton = async name => {
  const button = getButton(name);
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await flushUpdates();
};

export const typeText = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

export const enterPin = async (pin = TEST_PIN) => {
  typeText('PIN', pin);
  await pressButton('Confirm');
};

export const enterWrongPins = async attemptCount => {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await enterPin(WRONG_PIN);
  }
};

export const setAppState = async (device, state) => {
  act(() => device.appState.emitState(state));
  await flushUpdates();
};

export const pressHardwareBack = async device => {
  act(() => device.backButton.emitPress());
  await flushUpdates();
};

/** Stores participants on a new device, launches the app, unlocks it, and resolves to the device. */
export const openParticipantList = async (...participants) => {
  const device = await createConfiguredDevice();
  for (const participant of participants) {
    await addParticipant(device, participant);
  }
  await renderApp(device);
  await enterPin();
  return device;
};

export const openParticipantDetail = async (participant = {}) => {
  const device = await openParticipantList(participant);
  await pressText(participant.code ?? 'P-001');
  return device;
};

/** Opens the result of P-001's only evaluation, in which every answer is right. */
export const openResultDetail = async participant => {
  const device = await openParticipantDetail({
    evaluationCount: 1,
    ...participant,
  });
  await pressText('100.0 %');
  return device;
};

export const navigateToSettings = async () => {
  await pressButton('Settings');
  await enterPin();
};

export const openSettings = async (...participants) => {
  const device = await openParticipantList(...participants);
  await navigateToSettings();
  return device;
};
