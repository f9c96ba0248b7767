import {screen} from '@testing-library/react-native';
import {
  enterPin,
  openParticipantList,
  pressButton,
  pressHardwareBack,
  renderApp,
  typeText,
} from '../helpers/app';
import {createConfiguredDevice, WRONG_PIN} from '../helpers/device';
import {flushUpdates} from '../helpers/time';

const searchParticipants = async searchText => {
  typeText('Search', searchText);
  await flushUpdates();
};

test('a row shows training progress and the number of evaluations', async () => {
  await openParticipantList({trainingCount: 3, evaluationCount: 2});

  expect(screen.getByText('3/5')).toBeOnTheScreen();
  expect(screen.getByText('2')).toBeOnTheScreen();
});

test('search keeps the matching participants', async () => {
  await openParticipantList({code: 'P-001'}, {code: 'P-002'});

  await searchParticipants('002');

  expect(screen.getByTestId('participant-row')).toHaveTextContent(/P-002/);
});

test('a search without a match shows the empty state', async () => {
  await openParticipantList({code: 'P-001'});

  await searchParticipants('Q');

  expect(screen.getByText(/No participant matches/)).toBeOnTheScreen();
});

test('a failed read can be retried', async () => {
  const device = await openParticipantList({code: 'P-001'});
  device.faults.failMatching(/^SELECT/);
  await searchParticipants('P');

  device.faults.clearFaults();
  await pressButton('Try again');

  expect(screen.getByText('P-001')).toBeOnTheScreen();
});

test('the right PIN deletes a participant', async () => {
  await openParticipantList({code: 'P-001'});

  await pressButton('Delete P-001');
  await enterPin();

  expect(screen.getByText('No participants yet — add one.')).toBeOnTheScreen();
});

test('a wrong PIN deletes nothing', async () => {
  await openParticipantList({code: 'P-001'});

  await pressButton('Delete P-001');
  await enterPin(WRONG_PIN);
  await pressButton('Cancel');

  expect(screen.getByText('P-001')).toBeOnTheScreen();
});

test.each([
  [{width: 844, height: 390}, 1],
  [{width: 960, height: 600}, 0],
])(
  'a %j window has %i notices that recommend a tablet',
  async (windowSize, expectedCount) => {
    await renderApp(await createConfiguredDevice(), windowSize);
    await enterPin();

    expect(screen.queryAllByText(/a tablet is recommended/)).toHaveLength(
      expectedCount,
    );
  },
);

test('hardware back does not close the dialog of a pending deletion', async () => {
  const device = await openParticipantList({code: 'P-001'});
  await pressButton('Delete P-001');
  device.faults.delayCommits(1000);
  await enterPin();

  await pressHardwareBack(device);

  expect(screen.getByText('Delete P-001?')).toBeOnTheScreen();
});

test('the list shows a change whose commit was not acknowledged', async () => {
  const device = await openParticipantList({code: 'P-001'});
  await pressButton('Delete P-001');
  device.faults.dropCommitResults();

  await enterPin();
  await pressButton('Cancel');

  expect(screen.queryByText('P-001')).toBeNull();
});
