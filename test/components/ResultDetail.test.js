import {screen} from '@testing-library/react-native';
import {
  enterPin,
  getButton,
  openParticipantDetail,
  openResultDetail,
  pressButton,
  pressText,
  typeText,
} from '../helpers/app';
import {getSharedPaths, readSharedCsv} from '../helpers/exports';
import {getLatestSessionRow} from '../helpers/records';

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

describe('an evaluation marked invalid', () => {
  let device;

  beforeEach(async () => {
    device = await openResultDetail();
    await pressButton('Mark invalid');
    await pressText('Help was given');
    await pressButton('Mark invalid');
  });

  test('stays in the list with its reason', async () => {
    await pressButton('Back');

    expect(screen.getByTestId('evaluation-row')).toHaveTextContent(
      /Invalid: help was given/,
    );
  });

  test('is exported with its reason', async () => {
    await pressButton('Export CSV');

    expect(readSharedCsv(device, 'summary.csv')).toMatchObject([
      {is_invalid: '1', invalid_reason: 'help_given'},
    ]);
  });

  test('can be marked valid again', async () => {
    await pressButton('Mark valid again');

    expect(screen.queryAllByText(/Invalid/)).toEqual([]);
  });
});

test('a visit label is exported', async () => {
  const device = await openResultDetail();
  await pressButton('Add visit label');
  typeText('Visit label', ' Month 6 ');
  await pressButton('Save');

  await pressButton('Export CSV');

  expect(readSharedCsv(device, 'summary.csv')).toMatchObject([
    {visit_label: 'Month 6'},
  ]);
});

test('the seed is shown, and its route matches', async () => {
  const device = await openResultDetail();

  expect(
    screen.getByLabelText(`Seed: ${getLatestSessionRow(device).seed}`),
  ).toBeOnTheScreen();
  expect(screen.getByText('Matches')).toBeOnTheScreen();
});

test('a route that differs from its seed is reported', async () => {
  const device = await openParticipantDetail({evaluationCount: 1});
  device.database.run("UPDATE junctions SET correct_turn = 'left'");

  await pressText('100.0 %');

  expect(screen.getByText('Does not match')).toBeOnTheScreen();
});
