import {fireEvent, screen} from '@testing-library/react-native';
import {
  enterPin,
  enterWrongPins,
  getButton,
  openParticipantList,
  openResultDetail,
  pressButton,
  pressHardwareBack,
  queryButton,
  relaunchApp,
  renderApp,
  setAppState,
  typeText,
} from '../helpers/app';
import {
  createConfiguredDevice,
  createDevice,
  TEST_PIN,
} from '../helpers/device';
import {openTrainingRecall} from '../helpers/session';
import {advanceTime} from '../helpers/time';

const MINUTE_MS = 60000;

const isLocked = () => screen.queryByText('Locked') !== null;

describe('from a session, no supervisor screen exists', () => {
  test.each([
    ['to swipe back to', async () => {}],
    ['after hardware back', pressHardwareBack],
    ['after a relaunch', relaunchApp],
    [
      'after going to the background',
      device => setAppState(device, 'background'),
    ],
  ])('%s', async (_, attemptEscape) => {
    const {device} = await openTrainingRecall();

    await attemptEscape(device);

    expect(
      screen.queryByText(/Participants|Evaluations/, {
        includeHiddenElements: true,
      }),
    ).toBeNull();
    expect(device.backButton.isIntercepted()).toBe(true);
  });
});

describe('the lockout', () => {
  let device;

  beforeEach(async () => {
    device = await createConfiguredDevice();
    await renderApp(device);
  });

  test('does not start after four wrong PINs', async () => {
    await enterWrongPins(4);
    await enterPin();

    expect(isLocked()).toBe(false);
  });

  test('counts from zero after the right PIN', async () => {
    await enterWrongPins(3);
    await enterPin();
    await pressButton('Lock');

    await enterWrongPins(4);

    expect(screen.getByText('Wrong PIN. Try again.')).toBeOnTheScreen();
  });

  test('counts wrong PINs across a relaunch', async () => {
    await enterWrongPins(3);
    await relaunchApp(device);

    await enterWrongPins(2);

    expect(screen.getByText(/Try again in 60 s/)).toBeOnTheScreen();
  });

  test('has stored an attempt before the PIN is checked', async () => {
    const crashStates = await device.faults.listCrashStates(enterPin);

    const relaunchedDevice = await createDevice(
      crashStates.find(({executedSql}) => executedSql.includes('COMMIT')),
    );

    expect(relaunchedDevice.queryRows('SELECT * FROM settings')).toMatchObject([
      {failed_attempt_count: 1},
    ]);
  });

  test('continues its countdown after a relaunch', async () => {
    await enterWrongPins(5);
    await advanceTime(20000);

    await relaunchApp(device);

    expect(screen.getByText(/Try again in 40 s/)).toBeOnTheScreen();
  });

  test('is not extended by setting the clock back', async () => {
    await enterWrongPins(5);
    device.clock.shiftWallClock(-60 * MINUTE_MS);
    await relaunchApp(device);
    await advanceTime(MINUTE_MS);
    await relaunchApp(device);

    await enterPin();

    expect(isLocked()).toBe(false);
  });

  test('is not ended by setting the clock forward', async () => {
    await enterWrongPins(5);

    device.clock.shiftWallClock(60 * MINUTE_MS);
    await advanceTime(1000);

    expect(screen.getByText(/Try again in 59 s/)).toBeOnTheScreen();
  });
});

describe('the inactivity lock', () => {
  test('starts 5 minutes after the last touch', async () => {
    await openParticipantList();
    await advanceTime(4 * MINUTE_MS);
    fireEvent(
      screen.getByTestId('supervisor-layout'),
      'startShouldSetResponderCapture',
    );

    await advanceTime(5 * MINUTE_MS - 1);
    expect(isLocked()).toBe(false);
    await advanceTime(1);
    expect(isLocked()).toBe(true);
  });

  test('counts time asleep, when timers and the monotonic clock stop', async () => {
    const device = await openParticipantList();
    await setAppState(device, 'background');
    device.clock.shiftWallClock(5 * MINUTE_MS);

    await setAppState(device, 'active');

    expect(isLocked()).toBe(true);
  });

  test('hides screens and dialogs from accessibility', async () => {
    await openParticipantList({code: 'P-001'});
    await pressButton('Delete P-001');

    await advanceTime(5 * MINUTE_MS);

    expect(screen.queryByText(/P-001/)).toBeNull();
    expect(queryButton('Cancel')).toBeNull();
  });

  test('disables the covered controls, which a keyboard could reach', async () => {
    await openResultDetail();

    await advanceTime(5 * MINUTE_MS);

    expect(
      screen.getByLabelText('Export CSV', {includeHiddenElements: true}),
    ).toBeDisabled();
  });

  test('keeps a half-filled form through hardware back', async () => {
    const device = await openParticipantList();
    await pressButton('Add participant');
    typeText('Study code', 'P-0');

    await advanceTime(5 * MINUTE_MS);
    await pressHardwareBack(device);
    await enterPin();

    expect(screen.getByLabelText('Study code')).toHaveDisplayValue('P-0');
    expect(getButton('Save')).toBeEnabled();
  });

  test('defers the share sheet of an export that finishes while locked', async () => {
    const device = await openResultDetail();
    device.files.createDirectory = () =>
      new Promise(resolve => setTimeout(resolve, 6 * MINUTE_MS));
    await pressButton('Export CSV');

    await advanceTime(6 * MINUTE_MS);
    expect(device.share.shareFiles).not.toHaveBeenCalled();
    await enterPin();
    expect(device.share.shareFiles).toHaveBeenCalledTimes(1);
  });
});

test('an unsubmitted PIN is cleared after 5 minutes', async () => {
  await renderApp(await createConfiguredDevice());
  typeText('PIN', TEST_PIN);

  await advanceTime(5 * MINUTE_MS);

  expect(getButton('Confirm')).toBeDisabled();
});
