import {screen} from '@testing-library/react-native';
import {generateRoute} from 'assessment/route';
import {TURNS} from 'assessment/turns';
import {
  enterPin,
  enterWrongPins,
  getButton,
  openParticipantDetail,
  openParticipantList,
  openResultDetail,
  pressButton,
  pressElement,
  pressHardwareBack,
  queryButton,
  renderApp,
  setAppState,
  typeText,
} from '../helpers/app';
import {createDevice} from '../helpers/device';
import {readSharedCsv} from '../helpers/exports';
import {
  getLatestResponseRows,
  getLatestSessionRow,
  getWrongTurn,
} from '../helpers/records';
import {
  EVALUATION_FEEDBACK_MS,
  longPressExitCorner,
  openEvaluationRecall,
  openTrainingRecall,
  pressTurnButton,
  showResults,
  TIMEOUT_MS,
  TRAINING_FEEDBACK_MS,
} from '../helpers/session';
import {advanceTime} from '../helpers/time';

test('1. a fresh install needs the disclaimer and matching PINs', async () => {
  await renderApp(await createDevice());
  expect(screen.getByText(/for research use only/)).toBeOnTheScreen();

  typeText('PIN', '1357');
  typeText('Confirm PIN', '1357');
  expect(getButton('Continue')).toBeDisabled();

  await pressElement(screen.getByRole('checkbox'));
  typeText('Confirm PIN', '1358');
  expect(getButton('Continue')).toBeDisabled();

  typeText('Confirm PIN', '1357');
  await pressButton('Continue');
  expect(screen.getByText('No participants yet — add one.')).toBeOnTheScreen();
});

test('2. a duplicate code is rejected', async () => {
  const device = await openParticipantList({code: 'P-001'});

  await pressButton('Add participant');
  typeText('Study code', 'P-001');
  await pressButton('Save');

  expect(screen.getByText('Code already in use.')).toBeOnTheScreen();
  expect(device.countRows('participants')).toBe(1);
});

test('3. the evaluation is gated until five trainings are complete', async () => {
  await openParticipantDetail({trainingCount: 3});

  expect(getButton('Start evaluation')).toBeDisabled();
  expect(getButton('Override with PIN')).toBeEnabled();
});

test('4. the first training has 4 junctions and feedback, and counts as 1/5', async () => {
  const {device, turns} = await openTrainingRecall();
  expect(turns).toHaveLength(4);

  for (const turn of turns) {
    await advanceTime(1000);
    await pressTurnButton(device, turn);
    expect(screen.getByLabelText('Correct')).toBeOnTheScreen();
    await advanceTime(TRAINING_FEEDBACK_MS);
  }
  await showResults();
  await pressButton('Back');

  expect(screen.getByText('1/5')).toBeOnTheScreen();
});

test('5. an evaluation without errors shows no feedback and scores 100.0 %', async () => {
  const {device, turns} = await openEvaluationRecall();

  for (const turn of turns) {
    await advanceTime(1000);
    await pressTurnButton(device, turn);
    expect(screen.queryByLabelText(/Correct|Wrong/)).toBeNull();
    await advanceTime(EVALUATION_FEEDBACK_MS);
  }
  expect(screen.getByText('Thank you')).toBeOnTheScreen();
  expect(screen.queryByText(/\d/)).toBeNull();
  await showResults();

  expect(screen.getByText('100.0 %')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cumulative errors: 0')).toBeOnTheScreen();
  const rows = screen.getAllByTestId('step-row');
  expect(rows).toHaveLength(10);
  rows.forEach(row => expect(row).toHaveTextContent(/1,000 ms/));
});

test('6. two wrong answers at step 1 are two errors and no first try', async () => {
  const {turns, answerPrompts} = await openEvaluationRecall();
  const wrongTurn = getWrongTurn(turns[0]);

  await answerPrompts([wrongTurn, wrongTurn, ...turns]);
  await showResults();

  expect(screen.getByText('Accuracy (9 of 10)')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cumulative errors: 2')).toBeOnTheScreen();
});

test('7. a timeout is an error and is excluded from latency', async () => {
  const {device, turns, answerPrompt, answerPrompts} =
    await openEvaluationRecall();

  await answerPrompt(turns[0]);
  await advanceTime(TIMEOUT_MS + EVALUATION_FEEDBACK_MS);
  await answerPrompts(turns.slice(1));
  await showResults();

  expect(getLatestResponseRows(device)[1]).toMatchObject({
    junction_index: 2,
    chosen: 'timeout',
    latency_ms: null,
  });
  expect(screen.getByLabelText('Cumulative errors: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Mean latency: 1,000 ms')).toBeOnTheScreen();
});

test('8. the stored seed regenerates the route that was shown', async () => {
  const {device, turns, answerPrompts} = await openEvaluationRecall();
  await answerPrompts(turns);
  const session = await device.repository.getSessionDetail(
    getLatestSessionRow(device).id,
  );

  const route = generateRoute(session.seed, 10);

  expect(route).toEqual(session.junctions);
  expect(route.map(junction => junction.correctTurn)).toEqual(turns);
  expect(turns.join('')).not.toMatch(/(left|straight|right)\1{3}/);
  TURNS.forEach(turn =>
    expect(turns.filter(other => other === turn).length).toBeGreaterThanOrEqual(
      2,
    ),
  );
});

test('9. going to the background aborts the session as interrupted', async () => {
  const {device, turns, answerPrompt} = await openEvaluationRecall();
  await answerPrompt(turns[0]);

  await setAppState(device, 'background');
  await setAppState(device, 'active');

  expect(
    screen.getByText('Session interrupted. A new session is required.'),
  ).toBeOnTheScreen();
  await enterPin();
  expect(screen.getByText('Aborted: interrupted')).toBeOnTheScreen();
  expect(getButton('Start evaluation')).toBeEnabled();
});

test('10. Handover cannot be left without the PIN, and five wrong PINs lock for 60 s', async () => {
  const device = await openParticipantDetail();
  await pressButton('Start training 1');

  await pressHardwareBack(device);
  expect(
    screen.getByText('Hand the tablet to the participant'),
  ).toBeOnTheScreen();
  expect(queryButton('Back')).toBeNull();

  await longPressExitCorner();
  await enterWrongPins(5);
  await advanceTime(59000);
  await enterPin();
  expect(
    screen.getByText('Too many wrong attempts. Try again in 1 s.'),
  ).toBeOnTheScreen();

  await advanceTime(1000);
  await enterPin();
  expect(getButton('Start training 1')).toBeOnTheScreen();
});

test('11. Export CSV shares one row per response', async () => {
  const device = await openResultDetail();

  await pressButton('Export CSV');

  const rows = readSharedCsv(device, 'responses.csv');
  expect(rows).toHaveLength(10);
  expect(Object.keys(rows[0])).toEqual([
    'participant_id',
    'participant_code',
    'study_label',
    'session_id',
    'session_kind',
    'training_index',
    'evaluation_number',
    'session_status',
    'seed',
    'response_id',
    'junction_index',
    'landmark_id',
    'correct_turn',
    'attempt_number',
    'chosen_turn',
    'is_correct',
    'latency_ms',
    'shown_at',
    'is_reminder_shown',
  ]);
});

test('12. a full training runs without the network', async () => {
  const requestNetwork = jest.fn(() => {
    throw new Error('Network request failed');
  });
  Object.assign(global, {
    fetch: requestNetwork,
    WebSocket: requestNetwork,
    XMLHttpRequest: requestNetwork,
  });
  const {turns, answerPrompts} = await openTrainingRecall();

  await answerPrompts(turns);
  await showResults();

  expect(screen.getByText('100.0 %')).toBeOnTheScreen();
  expect(requestNetwork).not.toHaveBeenCalled();
});
