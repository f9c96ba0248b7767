// Drives the real screens as a participant does.
import {fireEvent, screen} from '@testing-library/react-native';
import {TURN_INSTRUCTIONS, TURNS} from 'assessment/turns';
import {enterPin, openParticipantDetail, pressButton} from './app';
import {advanceTime, flushUpdates} from './time';
import {releaseTurnButton, touchTurnButton} from './touch';

export const STUDY_NOTICE_MS = 1000;
export const STUDY_MS = 3000;
export const RECALL_NOTICE_MS = 2000;
// The response timeout, plus the margin for a touch that is still being delivered.
export const TIMEOUT_MS = 10050;
export const TRAINING_FEEDBACK_MS = 900;
export const EVALUATION_FEEDBACK_MS = 600;

export const getShownTurn = () =>
  TURNS.find(
    turn =>
      TURN_INSTRUCTIONS[turn] ===
      screen.queryByTestId('turn-label')?.props.children,
  );

/** Advances to the end of the study phase, and resolves to the turns that it showed. */
export const completeStudyPhase = async () => {
  const turns = [];
  while (getShownTurn()) {
    turns.push(getShownTurn());
    await advanceTime(STUDY_MS);
  }
  return turns;
};

export const pressTurnButton = async (device, turn) => {
  await touchTurnButton(turn, device.clock.getTimestamp());
  await releaseTurnButton(turn);
};

/** Goes from Participant Detail to the start of the study phase. */
export const beginStudyPhase = async startButtonName => {
  await pressButton(startButtonName);
  await pressButton('Begin');
  await pressButton('Continue');
  await advanceTime(STUDY_NOTICE_MS);
};

/**
 * Goes from Participant Detail to the first prompt. The result's answerPrompt
 * responds after latencyMs and advances to the end of the feedback.
 */
export const beginRecall = async (device, startButtonName) => {
  await beginStudyPhase(startButtonName);
  const turns = await completeStudyPhase();
  await advanceTime(RECALL_NOTICE_MS);
  const feedbackMs =
    startButtonName === 'Start evaluation'
      ? EVALUATION_FEEDBACK_MS
      : TRAINING_FEEDBACK_MS;

  const answerPrompt = async (turn, latencyMs = 1000) => {
    await advanceTime(latencyMs);
    await pressTurnButton(device, turn);
    await advanceTime(feedbackMs);
  };
  const answerPrompts = async answers => {
    for (const turn of answers) {
      await answerPrompt(turn);
    }
  };
  return {device, turns, answerPrompt, answerPrompts};
};

export const openTrainingRecall = async (trainingIndex = 1) =>
  beginRecall(
    await openParticipantDetail({trainingCount: trainingIndex - 1}),
    `Start training ${trainingIndex}`,
  );

export const openEvaluationRecall = async () =>
  beginRecall(
    await openParticipantDetail({trainingCount: 5}),
    'Start evaluation',
  );

export const showResults = async () => {
  await pressButton('Show results');
  await enterPin();
};

export const longPressExitCorner = async () => {
  fireEvent(screen.getByTestId('exit-corner'), 'longPress');
  await flushUpdates();
};
