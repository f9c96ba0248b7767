import {screen} from '@testing-library/react-native';
import {openSettings, pressButton} from '../helpers/app';
import {
  createBackupText,
  createSampleDevice,
  setPickedFile,
} from '../helpers/backup';
import {getSharedPaths} from '../helpers/exports';
import {advanceTime} from '../helpers/time';

let backupText;

beforeAll(async () => {
  backupText = await createBackupText(await createSampleDevice());
});

const pickFile = async text => {
  const device = await openSettings();
  setPickedFile(device, text);
  await pressButton('Restore');
  return device;
};

test('Back up shares one JSON file', async () => {
  const device = await openSettings({trainingCount: 1});

  await pressButton('Back up');

  expect(getSharedPaths(device)).toEqual([
    expect.stringMatching(/backup\.json$/),
  ]);
});

test.each([
  ['Back up', 'Backing up'],
  ['Export all data', 'Exporting'],
])('%s shows progress', async (buttonName, expectedLabel) => {
  const device = await openSettings({trainingCount: 1});
  device.files.appendText = () => new Promise(() => {});

  await pressButton(buttonName);

  expect(
    screen.getByRole('progressbar', {name: expectedLabel}),
  ).toBeOnTheScreen();
});

test('Restore shows what the file holds before it stores anything', async () => {
  const device = await pickFile(backupText);

  expect(
    screen.getByText(/It holds 6 participants, 33 sessions/),
  ).toBeOnTheScreen();
  expect(device.countRows('participants')).toBe(0);
});

test('Restore shows progress', async () => {
  const device = await pickFile(backupText);
  device.faults.delayCommits(1000);

  await pressButton('Restore');

  expect(
    screen.getByRole('progressbar', {name: 'Restoring'}),
  ).toBeOnTheScreen();
  await advanceTime(1000);
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('restored participants appear in the list', async () => {
  await pickFile(backupText);

  await pressButton('Restore');
  await pressButton('Participants');

  expect(screen.getAllByTestId('participant-row')).toHaveLength(6);
});

test('the restored protocol appears in the open Settings form', async () => {
  await pickFile(backupText);

  await pressButton('Restore');

  expect(
    screen.getByLabelText('Response timeout (seconds)'),
  ).toHaveDisplayValue('12');
});

test('a tablet with records refuses before a file is picked', async () => {
  const device = await openSettings({code: 'P-001'});

  await pressButton('Restore');

  expect(
    screen.getByText(/only on a newly set-up or erased tablet/),
  ).toBeOnTheScreen();
  expect(device.documentPicker.pickFile).not.toHaveBeenCalled();
});

test('cancelling the picker shows no error', async () => {
  await openSettings();

  await pressButton('Restore');

  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  ['truncated', text => text.slice(0, -100), /incomplete or damaged/],
  ['empty', () => '', /incomplete or damaged/],
  ['CSV', () => 'participant_id,participant_code\r\n', /not a TenTurns backup/],
  ['foreign JSON', () => '{"name": "other"}', /not a TenTurns backup/],
  [
    'newer',
    text => text.replace('"version":1', '"version":2'),
    /newer version of TenTurns/,
  ],
  [
    'inconsistent',
    text => text.replace('"P-002"', '"p-001"'),
    /inconsistent \(participants.1: code is not unique\)/,
  ],
])(
  'a %s file is refused with its cause',
  async (_, alterText, expectedMessage) => {
    const device = await pickFile(alterText(backupText));

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(device.countRows('participants')).toBe(0);
  },
);

test('a file over 100 MB is refused without being read', async () => {
  const device = await openSettings();
  const readText = jest.fn();
  device.documentPicker.pickFile.mockResolvedValue({
    byteCount: 100000001,
    readText,
  });

  await pressButton('Restore');

  expect(screen.getByText(/larger than 100 MB/)).toBeOnTheScreen();
  expect(readText).not.toHaveBeenCalled();
});
