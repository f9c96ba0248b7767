import {screen} from '@testing-library/react-native';
import {DEFAULT_PROTOCOL} from 'assessment/protocol';
import {exportAllData} from 'export/csvExport';
import {
  enterPin,
  getButton,
  openParticipantDetail,
  pressButton,
  pressText,
  queryButton,
  renderApp,
} from '../helpers/app';
import {createConfiguredDevice, WRONG_PIN} from '../helpers/device';
import {readCsv} from '../helpers/exports';
import {
  addCompletedSession,
  addParticipant,
  addSession,
  getLatestSessionRow,
} from '../helpers/records';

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
  await enterPin(WRONG_PIN);

  expect(screen.getByText('Wrong PIN. Try again.')).toBeOnTheScreen();
});

test('a deleted training becomes the next one', async () => {
  await openParticipantDetail({trainingCount: 3});

  await pressText('Training 2');
  await pressButton('Delete');
  await enterPin();

  expect(getButton('Start training 2')).toBeOnTheScreen();
});

describe('a withdrawn participant', () => {
  let device;

  beforeEach(async () => {
    device = await openParticipantDetail({trainingCount: 1});
    await pressButton('Withdraw');
    await pressButton('Withdraw');
  });

  test('is offered no session', () => {
    expect(queryButton(/Start|Override/)).toBeNull();
  });

  test('is refused a session by the repository', async () => {
    const [{id}] = device.queryRows('SELECT id FROM participants');

    await expect(addSession(device, id)).rejects.toThrow('is withdrawn');
  });

  test('is marked in the list', async () => {
    await pressButton('Back');

    expect(screen.getByTestId('participant-row')).toHaveTextContent(
      /Withdrawn/,
    );
  });

  test('is exported with their sessions, marked', async () => {
    const paths = await exportAllData(device);

    expect(readCsv(device, paths, 'participants.csv')).toMatchObject([
      {is_withdrawn: '1'},
    ]);
    expect(readCsv(device, paths, 'summary.csv')).toMatchObject([
      {is_withdrawn: '1'},
    ]);
  });

  test('can be returned to the study', async () => {
    await pressButton('Undo withdrawal');
    await pressButton('Undo withdrawal');

    expect(getButton('Start training 2')).toBeEnabled();
  });
});

describe('the charts', () => {
  const POINT_LABEL = '6 Jul 2027: 100.0 %.';

  const openDetailAfter = async arrangeSessions => {
    const device = await createConfiguredDevice();
    await arrangeSessions(
      device,
      await addParticipant(device, {trainingCount: 1, evaluationCount: 1}),
    );
    await renderApp(device);
    await enterPin();
    await pressText('P-001');
  };

  test('leave out trainings, aborted and invalid evaluations', async () => {
    await openDetailAfter(async (device, participantId) => {
      const {id} = await addCompletedSession(device, participantId);
      await device.repository.saveInvalidReason(id, 'other');
      await addSession(device, participantId);
    });

    expect(
      screen.getByLabelText(`Accuracy by evaluation. ${POINT_LABEL}`),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText(
        'Median latency by evaluation. 6 Jul 2027: 1,000 ms.',
      ),
    ).toBeOnTheScreen();
  });

  test('mark where the protocol settings changed', async () => {
    await openDetailAfter(async (device, participantId) => {
      await device.repository.saveSettings({...DEFAULT_PROTOCOL, retryCap: 2});
      await addCompletedSession(device, participantId);
      await addCompletedSession(device, participantId);
    });

    expect(
      screen.getByLabelText(
        `Accuracy by evaluation. ${POINT_LABEL} Settings changed. ${POINT_LABEL} ${POINT_LABEL}`,
      ),
    ).toBeOnTheScreen();
  });
});
