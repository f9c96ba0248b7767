import {screen} from '@testing-library/react-native';
import {
  enterPin,
  getButton,
  openParticipantDetail,
  pressButton,
  pressText,
} from '../helpers/app';
import {getLatestSessionRow} from '../helpers/records';

test('four trainings do not open the evaluation', async () => {
  await openParticipantDetail({trainingCount: 4});

  expect(getButton('Start evaluation')).toBeDisabled();
});

test('the PIN overrides the gate, and the session records that', async () => {
  const device = await openParticipantDetail({trainingCount: 3});

  await pressButton('Override with PIN');
  await enterPin();
  await pressButton('Begin');

  expect(getLatestSessionRow(device)).toMatchObject({
    kind: 'evaluation',
    is_gate_overridden: 1,
  });
});

test('a wrong PIN does not override the gate', async () => {
  await openParticipantDetail({trainingCount: 3});

  await pressButton('Override with PIN');
  await enterPin('0000');

  expect(screen.getByText('Wrong PIN. Try again.')).toBeOnTheScreen();
});

test('a deleted training becomes the next one', async () => {
  await openParticipantDetail({trainingCount: 3});

  await pressText('Training 2');
  await pressButton('Delete');
  await enterPin();

  expect(getButton('Start training 2')).toBeOnTheScreen();
});
