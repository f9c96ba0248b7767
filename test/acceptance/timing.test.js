import {act, screen} from '@testing-library/react-native';
import {exportAllData} from 'export/csvExport';
import {openParticipantDetail, pressButton} from '../helpers/app';
import {readCsv} from '../helpers/exports';
import {getLatestResponseRows} from '../helpers/records';
import {
  beginStudyPhase,
  EVALUATION_FEEDBACK_MS,
  openEvaluationRecall,
  pressTurnButton,
  STUDY_MS,
} from '../helpers/session';
import {advanceTime} from '../helpers/time';
import {
  getTurnPosition,
  releaseTurnButton,
  sendTouchDown,
  touchTurnButton,
} from '../helpers/touch';

describe('at a prompt', () => {
  let device;
  let turns;
  let answerPrompt;

  beforeEach(async () => {
    ({device, turns, answerPrompt} = await openEvaluationRecall());
  });

  const getTimestamp = () => device.clock.getTimestamp();
  const getLatencies = () =>
    getLatestResponseRows(device).map(row => row.latency_ms);

  test('down at 800 ms and up at 2,000 ms give 800 ms', async () => {
    await advanceTime(800);
    await touchTurnButton(turns[0], getTimestamp());
    await advanceTime(1200);
    await releaseTurnButton(turns[0]);

    expect(getLatencies()).toEqual([800]);
  });

  test('a touch at 800 ms whose handler runs 200 ms late gives 800 ms', async () => {
    await advanceTime(1000);

    await touchTurnButton(turns[0], getTimestamp() - 200);

    expect(getLatencies()).toEqual([800]);
  });

  test('a tap at 149 ms is ignored, and so is its release', async () => {
    await advanceTime(149);
    await touchTurnButton(turns[0], getTimestamp());
    await advanceTime(100);
    await releaseTurnButton(turns[0]);

    expect(getLatencies()).toEqual([]);
  });

  test('an ignored tap does not restart the clock', async () => {
    await advanceTime(149);
    await pressTurnButton(device, turns[0]);

    await answerPrompt(turns[0], 351);

    expect(getLatencies()).toEqual([500]);
  });

  test('a tap at 150 ms counts', async () => {
    await answerPrompt(turns[0], 150);

    expect(getLatencies()).toEqual([150]);
  });

  test('a finger that went down before the onset is no response when it lifts', async () => {
    await advanceTime(900);
    await pressTurnButton(device, turns[0]);

    await touchTurnButton(turns[1], getTimestamp());
    await advanceTime(EVALUATION_FEEDBACK_MS + 500);
    await releaseTurnButton(turns[1]);

    expect(getLatencies()).toEqual([900]);
  });

  test('a touch from before the onset is no response when it is delivered late', async () => {
    await advanceTime(300);

    await touchTurnButton(turns[0], getTimestamp() - 310);

    expect(getLatencies()).toEqual([]);
  });

  test('taps at 900 and 1,150 ms leave the next step unanswered', async () => {
    await advanceTime(900);
    await pressTurnButton(device, turns[0]);

    await answerPrompt(turns[0], 250);

    expect(getLatencies()).toEqual([900]);
    expect(screen.getByText('Step 2 of 10')).toBeOnTheScreen();
  });

  test('two fingers on two buttons give one response', async () => {
    await advanceTime(900);

    await sendTouchDown(
      {...getTurnPosition('left'), timestamp: getTimestamp()},
      {...getTurnPosition('right'), timestamp: getTimestamp()},
    );

    expect(getLatestResponseRows(device)).toMatchObject([{chosen: 'left'}]);
  });

  test('a resting thumb does not block an answer', async () => {
    await sendTouchDown({pageX: 10, pageY: 300, timestamp: getTimestamp()});
    await advanceTime(700);

    // As on Android, the button itself receives no event.
    await touchTurnButton(turns[0], getTimestamp());

    expect(getLatencies()).toEqual([700]);
  });

  test('a touch outside the buttons is no response', async () => {
    await advanceTime(700);

    await sendTouchDown({
      ...getTurnPosition('left'),
      pageY: 300,
      timestamp: getTimestamp(),
    });

    expect(getLatencies()).toEqual([]);
  });

  test("a screen reader's press is a response", async () => {
    await advanceTime(700);

    await pressButton('Straight');

    expect(getLatestResponseRows(device)).toMatchObject([
      {chosen: 'straight', latency_ms: 700},
    ]);
  });

  test('a touch just before the deadline counts even if it is delivered after it', async () => {
    await advanceTime(10005);

    await touchTurnButton(turns[0], getTimestamp() - 25);

    expect(getLatencies()).toEqual([9980]);
  });

  test('a touch at the deadline is a timeout', async () => {
    await advanceTime(10000);

    await pressTurnButton(device, turns[0]);

    expect(getLatestResponseRows(device)).toMatchObject([{chosen: 'timeout'}]);
  });

  test('setting the wall clock back an hour changes neither latency nor row order', async () => {
    await advanceTime(400);
    device.clock.shiftWallClock(-3600000);
    await answerPrompt(turns[0], 400);
    await answerPrompt(turns[1], 500);

    const rows = readCsv(device, await exportAllData(device), 'responses.csv');

    expect(rows.slice(-2)).toMatchObject([
      {junction_index: '1', latency_ms: '800'},
      {junction_index: '2', latency_ms: '500'},
    ]);
  });

  test('a slow write delays the next prompt and adds nothing to a latency', async () => {
    device.faults.delayCommits(2000);
    await answerPrompt(turns[0], 800);
    expect(screen.getByText('Step 1 of 10')).toBeOnTheScreen();

    await advanceTime(2000 - EVALUATION_FEEDBACK_MS);
    await answerPrompt(turns[1], 500);
    await advanceTime(2000);

    expect(getLatencies()).toEqual([800, 500]);
  });

  test('the onset is the second frame after the prompt is committed', async () => {
    await advanceTime(800);
    await pressTurnButton(device, turns[0]);
    device.clock.enableManualFrames();
    await advanceTime(EVALUATION_FEEDBACK_MS);

    for (const frameDelayMs of [10, 16]) {
      await advanceTime(frameDelayMs);
      act(() => device.clock.runFrame());
    }
    await answerPrompt(turns[1], 500);

    expect(getLatencies()).toEqual([800, 500]);
  });
});

describe('in the study phase', () => {
  let device;

  beforeEach(async () => {
    device = await openParticipantDetail({trainingCount: 5});
    await beginStudyPhase('Start evaluation');
  });

  test('a late timer does not move the end of the tenth junction', async () => {
    device.clock.blockThread(200);

    await advanceTime(10 * STUDY_MS - 200 - 1);
    expect(screen.getByText('Junction 10 of 10')).toBeOnTheScreen();
    await advanceTime(1);
    expect(screen.queryByText('Junction 10 of 10')).toBeNull();
  });

  test('a 2 s notice precedes recall', async () => {
    await advanceTime(10 * STUDY_MS + 1999);
    expect(screen.getByText('Now it is your turn')).toBeOnTheScreen();

    await advanceTime(1);
    expect(screen.getByText('Step 1 of 10')).toBeOnTheScreen();
  });
});

test('the street is mounted 1 s before the first junction starts', async () => {
  await openParticipantDetail();
  await pressButton('Start training 1');
  await pressButton('Begin');

  await pressButton('Continue');
  const scene = screen.getByTestId('study-scene');

  await advanceTime(999);
  expect(screen.queryByTestId('landmark-label')).toBeNull();
  await advanceTime(1);
  expect(scene).toContainElement(screen.getByTestId('landmark-label'));
});
