import {screen} from '@testing-library/react-native';
import {
  enterPin,
  getButton,
  openParticipantList,
  openSettings,
  pressButton,
  pressText,
  queryButton,
  relaunchApp,
  typeText,
} from '../helpers/app';
import {TEST_PIN, WRONG_PIN} from '../helpers/device';
import {readSharedCsv} from '../helpers/exports';

const STUDY_TIME_LABEL = 'Study time per junction (seconds)';
const TIMEOUT_LABEL = 'Response timeout (seconds)';
const RETRY_CAP_LABEL = 'Retry cap (attempts)';

test('Settings does not open with a wrong PIN', async () => {
  await openParticipantList();

  await pressButton('Settings');
  await enterPin(WRONG_PIN);
  await pressButton('Cancel');

  expect(queryButton('Export all data')).toBeNull();
});

test.each([
  /for research use only/,
  /TenTurns 1\.0\.0/,
  /No data leaves this tablet unless you export it/,
  /Poppins.*Noto Emoji.*Lucide/s,
])('About shows %s', async expectedText => {
  await openSettings();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each(['2.5', '2,5', ' 2.50 ', '2.5 s'])(
  'study time "%s" is saved as 2,500 ms',
  async text => {
    const device = await openSettings();

    typeText(STUDY_TIME_LABEL, text);
    await pressButton('Save');

    expect(await device.repository.getSettings()).toMatchObject({
      studyMsPerJunction: 2500,
    });
  },
);

test.each([
  [STUDY_TIME_LABEL, '0.9', 'Enter a time from 1 to 15 seconds.'],
  [STUDY_TIME_LABEL, '15.1', 'Enter a time from 1 to 15 seconds.'],
  [STUDY_TIME_LABEL, 'three', 'Enter a time from 1 to 15 seconds.'],
  [TIMEOUT_LABEL, '2.9', 'Enter a time from 3 to 60 seconds.'],
  [TIMEOUT_LABEL, '60.1', 'Enter a time from 3 to 60 seconds.'],
  [RETRY_CAP_LABEL, '0', 'Enter a whole number from 1 to 5.'],
  [RETRY_CAP_LABEL, '6', 'Enter a whole number from 1 to 5.'],
  [RETRY_CAP_LABEL, '2.5', 'Enter a whole number from 1 to 5.'],
])('%s rejects "%s"', async (label, text, expectedMessage) => {
  await openSettings();

  typeText(label, text);
  await pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a changed PIN replaces the old one', async () => {
  const device = await openSettings();
  await pressButton('Change PIN');
  typeText('PIN', '97531');
  typeText('Confirm PIN', '97531');
  await pressButton('Save');
  await relaunchApp(device);

  await enterPin(TEST_PIN);
  expect(screen.getByText('Wrong PIN. Try again.')).toBeOnTheScreen();
  await enterPin('97531');
  expect(getButton('Add participant')).toBeOnTheScreen();
});

test('Export all data shares every session', async () => {
  const device = await openSettings(
    {code: 'P-001', trainingCount: 2},
    {code: 'P-002', evaluationCount: 1},
  );

  await pressButton('Export all data');

  expect(readSharedCsv(device, 'participants.csv')).toHaveLength(2);
  expect(readSharedCsv(device, 'summary.csv')).toHaveLength(3);
  expect(readSharedCsv(device, 'responses.csv')).toHaveLength(4 + 6 + 10);
});

describe('Erase all data', () => {
  test('erases nothing on the PIN and a repeated tap', async () => {
    const device = await openSettings({code: 'P-001'});

    await pressButton('Erase all data');
    await enterPin();
    await pressButton('Erase everything');

    expect(device.countRows('participants')).toBe(1);
  });

  test('returns to first launch after the second confirmation', async () => {
    await openSettings({trainingCount: 1});

    await pressButton('Erase all data');
    await enterPin();
    await pressText('I understand that this cannot be undone');
    await pressButton('Erase everything');

    expect(screen.getByText('Choose a supervisor PIN')).toBeOnTheScreen();
  });
});
