import {screen} from '@testing-library/react-native';
import {getButton, pressButton, queryButton} from '../helpers/app';
import {getLatestResponseRows, getWrongTurn} from '../helpers/records';
import {
  getShownTurn,
  openEvaluationRecall,
  openTrainingRecall,
  pressTurnButton,
} from '../helpers/session';
import {advanceTime} from '../helpers/time';

test('a wrong answer in training shows a cross for 900 ms', async () => {
  const {device, turns} = await openTrainingRecall();
  await advanceTime(1000);

  await pressTurnButton(device, getWrongTurn(turns[0]));

  await advanceTime(899);
  expect(screen.getByLabelText('Wrong')).toBeOnTheScreen();
  await advanceTime(1);
  expect(screen.queryByLabelText('Wrong')).toBeNull();
});

test('an evaluation looks the same after a right and a wrong answer', async () => {
  const renderFeedback = async chooseTurn => {
    const {device, turns} = await openEvaluationRecall();
    await advanceTime(1000);
    await pressTurnButton(device, chooseTurn(turns[0]));
    const tree = JSON.stringify(screen.toJSON(), (key, value) =>
      key === 'screenId' ? undefined : value,
    );
    screen.unmount();
    return tree;
  };

  expect(await renderFeedback(getWrongTurn)).toBe(
    await renderFeedback(turn => turn),
  );
});

test('input is disabled for 600 ms between the prompts of an evaluation', async () => {
  const {device, turns} = await openEvaluationRecall();
  await advanceTime(1000);

  await pressTurnButton(device, turns[0]);

  await advanceTime(599);
  expect(getButton('Left')).toBeDisabled();
  await advanceTime(1);
  expect(getButton('Left')).toBeEnabled();
});

test('a retry asks to choose again with all three buttons enabled', async () => {
  const {turns, answerPrompt} = await openEvaluationRecall();

  await answerPrompt(getWrongTurn(turns[0]));

  expect(screen.getByText('Step 1 of 10')).toBeOnTheScreen();
  expect(screen.getByText('Please choose again.')).toBeOnTheScreen();
  ['Left', 'Straight', 'Right'].forEach(name =>
    expect(getButton(name)).toBeEnabled(),
  );
});

test('after the retry cap the correct turn is shown for 1,500 ms', async () => {
  const {turns, answerPrompts} = await openEvaluationRecall();

  await answerPrompts(Array(3).fill(getWrongTurn(turns[0])));

  await advanceTime(1499);
  expect(getShownTurn()).toBe(turns[0]);
  await advanceTime(1);
  expect(screen.getByText('Step 2 of 10')).toBeOnTheScreen();
});

test('a prompt does not show its turn', async () => {
  await openEvaluationRecall();

  expect(JSON.stringify(screen.toJSON())).not.toMatch(
    /Turn left|Go straight|Turn right/i,
  );
});

describe('the reminder', () => {
  test.each([1, 2])(
    'shows the correct turn in training %i',
    async trainingIndex => {
      const {turns} = await openTrainingRecall(trainingIndex);

      await pressButton('Reminder');

      expect(getShownTurn()).toBe(turns[0]);
    },
  );

  test('is recorded on one response', async () => {
    const {device, turns, answerPrompts} = await openTrainingRecall();

    await pressButton('Reminder');
    await answerPrompts(turns);

    expect(
      getLatestResponseRows(device).map(row => row.is_reminder_shown),
    ).toEqual([1, 0, 0, 0]);
  });

  test('is offered once per session', async () => {
    const {turns, answerPrompt} = await openTrainingRecall();

    await pressButton('Reminder');
    await answerPrompt(turns[0]);

    expect(queryButton('Reminder')).toBeNull();
  });

  test.each([
    ['training 3', () => openTrainingRecall(3)],
    ['training 4', () => openTrainingRecall(4)],
    ['training 5', () => openTrainingRecall(5)],
    ['an evaluation', openEvaluationRecall],
  ])('is not offered in %s', async (_, openRecall) => {
    await openRecall();

    expect(queryButton('Reminder')).toBeNull();
  });
});
