import {screen} from '@testing-library/react-native';
import {pressButton} from '../helpers/app';
import {readSharedCsv} from '../helpers/exports';
import {getWrongTurn} from '../helpers/records';
import {
  EVALUATION_FEEDBACK_MS,
  openEvaluationRecall,
  openTrainingRecall,
  showResults,
  TIMEOUT_MS,
  TRAINING_FEEDBACK_MS,
} from '../helpers/session';
import {advanceTime} from '../helpers/time';

describe('an evaluation with two wrong answers at step 1 and a timeout at step 2', () => {
  const completeEvaluation = async () => {
    const {device, turns, answerPrompt} = await openEvaluationRecall();
    await answerPrompt(getWrongTurn(turns[0]), 1000);
    await answerPrompt(getWrongTurn(turns[0]), 740);
    await answerPrompt(turns[0], 690);
    await advanceTime(TIMEOUT_MS + EVALUATION_FEEDBACK_MS);
    await answerPrompt(turns[1], 1850);
    const remainingLatencies = [600, 700, 800, 900, 1100, 1200, 1300, 2300];
    for (const [index, latencyMs] of remainingLatencies.entries()) {
      await answerPrompt(turns[index + 2], latencyMs);
    }
    await showResults();
    return device;
  };

  test('shows its score on Result Detail', async () => {
    await completeEvaluation();

    expect(
      screen.getByLabelText('Accuracy (8 of 10): 80.0 %'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Mean latency: 1,100 ms')).toBeOnTheScreen();
    expect(screen.getByLabelText('Median latency: 1,000 ms')).toBeOnTheScreen();
    expect(screen.getByLabelText('Cumulative errors: 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Timeouts: 1')).toBeOnTheScreen();
  });

  test('exports 13 response rows in order', async () => {
    const device = await completeEvaluation();

    await pressButton('Export CSV');

    const latencies = readSharedCsv(device, 'responses.csv').map(
      row => row.latency_ms,
    );
    expect(latencies.join()).toBe(
      '1000,740,690,,1850,600,700,800,900,1100,1200,1300,2300',
    );
  });

  test('exports its score in the summary', async () => {
    const device = await completeEvaluation();

    await pressButton('Export CSV');

    expect(readSharedCsv(device, 'summary.csv')).toMatchObject([
      {
        first_try_correct_count: '8',
        accuracy_pct: '80',
        mean_latency_ms: '1100',
        median_latency_ms: '1000',
        cumulative_errors: '3',
        timeout_count: '1',
      },
    ]);
  });
});

test('4 of 6 in training 2 is 66.7 %', async () => {
  const {turns, answerPrompts} = await openTrainingRecall(2);

  await answerPrompts([
    getWrongTurn(turns[0]),
    turns[0],
    getWrongTurn(turns[1]),
    ...turns.slice(1),
  ]);
  await showResults();

  expect(screen.getByLabelText('Accuracy (4 of 6): 66.7 %')).toBeOnTheScreen();
});

test('latency is a dash when every first attempt timed out', async () => {
  const {turns, answerPrompt} = await openTrainingRecall();

  for (const turn of turns) {
    await advanceTime(TIMEOUT_MS + TRAINING_FEEDBACK_MS);
    await answerPrompt(turn);
  }
  await showResults();

  expect(screen.getByLabelText('Mean latency: —')).toBeOnTheScreen();
  expect(screen.getByLabelText('Median latency: —')).toBeOnTheScreen();
});
