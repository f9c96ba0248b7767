import {screen} from '@testing-library/react-native';
import {
  enterPin,
  getButton,
  openResultDetail,
  pressButton,
} from '../helpers/app';
import {getSharedPaths} from '../helpers/exports';

test('Save summary image shares a PNG', async () => {
  const device = await openResultDetail();

  await pressButton('Save summary image');

  expect(getSharedPaths(device)).toEqual([
    expect.stringMatching(/tenturns_P-001_evaluation-1_.*summary\.png$/),
  ]);
});

test('a failed export shows the message and shares nothing', async () => {
  const device = await openResultDetail();
  jest.spyOn(device.files, 'appendText').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Export CSV');

  expect(
    screen.getByText('Export failed — check free storage.'),
  ).toBeOnTheScreen();
  expect(device.share.shareFiles).not.toHaveBeenCalled();
});

test('a share sheet that never settles does not block the next export', async () => {
  const device = await openResultDetail();
  device.share.shareFiles.mockReturnValue(new Promise(() => {}));

  await pressButton('Export CSV');

  expect(getButton('Export CSV')).toBeEnabled();
});

test('a share sheet that fails is reported', async () => {
  const device = await openResultDetail();
  device.share.shareFiles.mockRejectedValue(new Error('No activity'));

  await pressButton('Export CSV');

  expect(screen.getByText(/Sharing failed/)).toBeOnTheScreen();
});

test('the chart describes each first response', async () => {
  await openResultDetail();

  expect(
    screen.getByRole('img', {name: /Step 10: 1,000 ms, correct/}),
  ).toBeOnTheScreen();
});

test('deleting the result returns to the participant without it', async () => {
  await openResultDetail();

  await pressButton('Delete');
  await enterPin();

  expect(screen.getByText(/No evaluations yet/)).toBeOnTheScreen();
});
