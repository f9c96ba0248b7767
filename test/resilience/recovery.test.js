import {screen} from '@testing-library/react-native';
import {
  enterPin,
  enterWrongPins,
  getButton,
  openSettings,
  pressButton,
  pressElement,
  relaunchApp,
  renderApp,
  typeText,
} from '../helpers/app';
import {
  createConfiguredDevice,
  createDevice,
  TEST_RECOVERY_CODE,
} from '../helpers/device';
import {advanceTime} from '../helpers/time';

const NEW_PIN = '86420';

const getShownCode = () => screen.getByTestId('recovery-code').props.children;

const enterRecoveryCode = async text => {
  await pressButton('Forgot PIN?');
  typeText('Recovery code', text);
  await pressButton('Confirm');
};

const isCodeAccepted = async (device, text) => {
  await relaunchApp(device);
  await enterRecoveryCode(text);
  return screen.queryByText('Choose a new PIN') !== null;
};

const typeNewPin = () => {
  typeText('PIN', NEW_PIN);
  typeText('Confirm PIN', NEW_PIN);
};

describe('the code shown at first launch', () => {
  let device;
  let code;

  beforeEach(async () => {
    device = await createDevice();
    await renderApp(device);
    code = getShownCode();
    await pressElement(screen.getByRole('checkbox'));
    typeNewPin();
    await pressButton('Continue');
  });

  test('has 100 bits in five groups', () => {
    expect(code).toMatch(/^([0-9A-HJKMNP-TV-Z]{4}(-|$)){5}$/);
  });

  test('is accepted later', async () => {
    expect(await isCodeAccepted(device, code)).toBe(true);
  });

  test('is not stored as text', () => {
    expect(
      Buffer.from(device.database.export()).toString('latin1'),
    ).not.toMatch(new RegExp(code.replaceAll('-', '-?')));
  });
});

describe('Forgot PIN?', () => {
  let device;

  beforeEach(async () => {
    device = await createConfiguredDevice();
    await renderApp(device);
  });

  const recoverPin = async () => {
    await enterRecoveryCode(TEST_RECOVERY_CODE);
    typeNewPin();
    await pressButton('Save');
  };

  test.each([
    '7k01m2qx9zt4hb6wc3rd',
    ' 7K01 M2QX – 9ZT4 HB6W C3RD ',
    '7KOl-M2QX-9ZT4-HB6W-C3RD',
  ])('accepts "%s"', async text => {
    expect(await isCodeAccepted(device, text)).toBe(true);
  });

  test('shares the lockout with the PIN', async () => {
    await enterWrongPins(4);

    await enterRecoveryCode('AAAA');

    expect(screen.getByText(/Try again in 60 s/)).toBeOnTheScreen();
  });

  test('unlocks after the new code has been shown', async () => {
    await recoverPin();

    await pressButton('Continue');

    expect(getButton('Add participant')).toBeOnTheScreen();
  });

  test('sets a new PIN', async () => {
    await recoverPin();
    await relaunchApp(device);

    await enterPin(NEW_PIN);

    expect(getButton('Add participant')).toBeOnTheScreen();
  });

  test('replaces the used code', async () => {
    await recoverPin();

    expect(await isCodeAccepted(device, getShownCode())).toBe(true);
    expect(await isCodeAccepted(device, TEST_RECOVERY_CODE)).toBe(false);
  });

  test('shows the new code before it is saved', async () => {
    await enterRecoveryCode(TEST_RECOVERY_CODE);
    const codeBeforeSave = getShownCode();

    typeNewPin();
    await pressButton('Save');

    expect(await isCodeAccepted(device, codeBeforeSave)).toBe(true);
  });

  test('closes after 5 minutes of inactivity', async () => {
    await enterRecoveryCode(TEST_RECOVERY_CODE);

    await advanceTime(5 * 60000);

    expect(screen.queryByText('Choose a new PIN')).toBeNull();
  });
});

test.each([
  ['Replace', true],
  ['Cancel', false],
])(
  'in Settings, after %s the new code is valid: %s',
  async (buttonName, isReplaced) => {
    const device = await openSettings();
    await pressButton('Replace recovery code');
    const newCode = getShownCode();

    await pressButton(buttonName);

    expect(await isCodeAccepted(device, newCode)).toBe(isReplaced);
    expect(await isCodeAccepted(device, TEST_RECOVERY_CODE)).toBe(!isReplaced);
  },
);
