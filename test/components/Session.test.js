import {screen} from '@testing-library/react-native';
import {
  doublePressButton,
  enterPin,
  getButton,
  openParticipantDetail,
  pressButton,
  relaunchApp,
  setAppState,
} from '../helpers/app';
import {getLatestResponseRows, getLatestSessionRow} from '../helpers/records';
import {
  beginStudyPhase,
  longPressExitCorner,
  RECALL_NOTICE_MS,
  openEvaluationRecall,
  openTrainingRecall,
  pressTurnButton,
  showResults,
  STUDY_MS,
  TIMEOUT_MS,
} from '../helpers/session';
import {advanceTime} from '../helpers/time';

describe('Handover', () => {
  test('shows the participant code', async () => {
    await openParticipantDetail();

    await pressButton('Start training 1');

    expect(screen.getByText('P-001 · Training 1')).toBeOnTheScreen();
  });

  test('creates one session after double taps on Start and Begin', async () => {
    const device = await openParticipantDetail();

    await doublePressButton('Start training 1');
    await doublePressButton('Begin');

    expect(device.countRows('sessions')).toBe(1);
  });

  test('saves nothing when it is left before Begin', async () => {
    const device = await openParticipantDetail();
    await pressButton('Start training 1');

    await longPressExitCorner();
    await enterPin();

    expect(getButton('Start training 1')).toBeOnTheScreen();
    expect(device.countRows('sessions')).toBe(0);
  });
});

describe('an abort', () => {
  test('by the supervisor keeps the responses and has no score', async () => {
    const {device, turns, answerPrompt} = await openTrainingRecall();
    await answerPrompt(turns[0]);

    await longPressExitCorner();
    await enterPin();

    expect(screen.getByText('Aborted: by supervisor')).toBeOnTheScreen();
    expect(device.countRows('responses')).toBe(1);
    expect(device.countRows('scores')).toBe(0);
  });

  test('is recorded at the launch after a termination', async () => {
    const {device} = await openTrainingRecall();

    await relaunchApp(device);

    expect(
      screen.getByText('Session interrupted. A new session is required.'),
    ).toBeOnTheScreen();
    await enterPin();
    expect(screen.getByText('Aborted: interrupted')).toBeOnTheScreen();
  });

  test('is reported after a relaunch until a supervisor unlocks', async () => {
    const {device} = await openTrainingRecall();
    await setAppState(device, 'background');

    await relaunchApp(device);
    expect(screen.getByText(/Session interrupted/)).toBeOnTheScreen();
    await enterPin();
    await relaunchApp(device);
    expect(screen.queryByText(/Session interrupted/)).toBeNull();
  });

  test('does not count the pause that preceded it', async () => {
    const {device} = await openTrainingRecall();

    await setAppState(device, 'inactive');
    await setAppState(device, 'background');

    expect(getLatestSessionRow(device).pause_count).toBe(0);
  });

  test('does not count as training progress', async () => {
    const {device} = await openTrainingRecall();

    await setAppState(device, 'background');
    await setAppState(device, 'active');
    await enterPin();

    expect(screen.getByText('0/5')).toBeOnTheScreen();
  });

  test('does not happen after the last response', async () => {
    const {device, turns, answerPrompts} = await openTrainingRecall();
    await answerPrompts(turns.slice(0, 3));
    await advanceTime(1000);
    await pressTurnButton(device, turns[3]);

    await setAppState(device, 'background');

    expect(getLatestSessionRow(device).status).toBe('completed');
  });
});

describe('a pause', () => {
  test.each([
    ['the exit dialog', () => longPressExitCorner()],
    ['system UI', device => setAppState(device, 'inactive')],
  ])('by %s records no timeout', async (_, pauseSession) => {
    const {device} = await openEvaluationRecall();

    await pauseSession(device);
    await advanceTime(2 * TIMEOUT_MS);

    expect(getLatestResponseRows(device)).toEqual([]);
  });

  test('covers the stimulus', async () => {
    const {device} = await openEvaluationRecall();

    await setAppState(device, 'inactive');

    expect(screen.getByText('Paused')).toBeOnTheScreen();
    expect(screen.queryByTestId('landmark-label')).toBeNull();
  });

  test('restarts the latency clock', async () => {
    const {device, turns, answerPrompt} = await openEvaluationRecall();
    await advanceTime(4000);

    await longPressExitCorner();
    await pressButton('Cancel');
    await answerPrompt(turns[0], 700);

    expect(getLatestResponseRows(device)).toMatchObject([
      {attempt: 1, latency_ms: 700},
    ]);
  });

  test('restarts the junction being studied', async () => {
    const device = await openParticipantDetail();
    await beginStudyPhase('Start training 1');
    await advanceTime(STUDY_MS + 2000);

    await setAppState(device, 'inactive');
    await setAppState(device, 'active');

    await advanceTime(STUDY_MS - 1);
    expect(screen.getByText('Junction 2 of 4')).toBeOnTheScreen();
  });

  test('is counted on Result Detail', async () => {
    const {device, turns, answerPrompts} = await openTrainingRecall();

    await setAppState(device, 'inactive');
    await setAppState(device, 'active');
    await answerPrompts(turns);
    await showResults();

    expect(screen.getByLabelText('Pauses: 1')).toBeOnTheScreen();
  });
});

describe('with changed protocol settings', () => {
  let device;

  beforeEach(async () => {
    device = await openParticipantDetail();
    await device.repository.saveSettings({
      studyMsPerJunction: 1500,
      responseTimeoutMs: 4000,
      retryCap: 3,
    });
    await beginStudyPhase('Start training 1');
  });

  test('a junction lasts the study time', async () => {
    await advanceTime(1499);
    expect(screen.getByText('Junction 1 of 4')).toBeOnTheScreen();

    await advanceTime(1);
    expect(screen.getByText('Junction 2 of 4')).toBeOnTheScreen();
  });

  test('a prompt lasts the response timeout', async () => {
    await advanceTime(4 * 1500 + RECALL_NOTICE_MS + 3999);
    expect(getLatestResponseRows(device)).toEqual([]);

    await advanceTime(100);
    expect(getLatestResponseRows(device)).toMatchObject([{chosen: 'timeout'}]);
  });
});
