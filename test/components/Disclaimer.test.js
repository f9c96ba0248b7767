import {screen} from '@testing-library/react-native';
import {getButton, pressElement, renderApp, typeText} from '../helpers/app';
import {createDevice} from '../helpers/device';

test.each(['123', '123456789', '12a4'])('PIN "%s" is rejected', async pin => {
  await renderApp(await createDevice());

  await pressElement(screen.getByRole('checkbox'));
  typeText('PIN', pin);
  typeText('Confirm PIN', pin);

  expect(screen.getByText('The PIN must be 4 to 8 digits.')).toBeOnTheScreen();
  expect(getButton('Continue')).toBeDisabled();
});

test('different PINs are reported', async () => {
  await renderApp(await createDevice());

  typeText('PIN', '1234');
  typeText('Confirm PIN', '1235');

  expect(screen.getByText('The PINs do not match.')).toBeOnTheScreen();
});

test('the first screen locks the app to landscape', async () => {
  const device = await createDevice();

  await renderApp(device);

  expect(device.orientation.lockToLandscape).toHaveBeenCalled();
});
