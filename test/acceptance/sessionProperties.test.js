import {screen} from '@testing-library/react-native';
import fc from 'fast-check';
import {DEFAULT_PROTOCOL} from 'assessment/protocol';
import {calculateScore} from 'assessment/score';
import {TURNS} from 'assessment/turns';
import {enterPin, pressText, renderApp, setAppState} from '../helpers/app';
import {createConfiguredDevice} from '../helpers/device';
import {addParticipant, getLatestSessionRow} from '../helpers/records';
import {beginRecall, pressTurnButton} from '../helpers/session';
import {advanceTime} from '../helpers/time';

const RESPONSE_TIMEOUT_MS = 3000;

// Shorter than a training's feedback, so that the end of every prompt is observed.
const OBSERVATION_INTERVAL_MS = 800;

const actionArbitrary = fc.oneof(
  {weight: 30, arbitrary: fc.record({turn: fc.constantFrom(...TURNS)})},
  {
    weight: 40,
    arbitrary: fc.record({
      delayMs: fc.constantFrom(100, 150, 900, 1200, RESPONSE_TIMEOUT_MS),
    }),
  },
  {
    weight: 12,
    arbitrary: fc.record({
      appState: fc.constantFrom('inactive', 'active', 'active', 'active'),
    }),
  },
  {weight: 1, arbitrary: fc.constant({appState: 'background'})},
);

const SCENARIOS = fc.sample(
  fc.record({
    retryCap: fc.integer({min: 1, max: 3}),
    actions: fc.array(actionArbitrary, {minLength: 50, maxLength: 70}),
  }),
  {seed: 1, numRuns: 15},
);

const isPromptShown = () =>
  screen.queryByText(/Which way|choose again/, {
    includeHiddenElements: true,
  }) !== null;

/** Plays actions through the screens, and resolves to what was observed and what was stored. */
const runScenario = async ({retryCap, actions}) => {
  const device = await createConfiguredDevice();
  await device.repository.saveSettings({
    ...DEFAULT_PROTOCOL,
    responseTimeoutMs: RESPONSE_TIMEOUT_MS,
    retryCap,
  });
  await addParticipant(device);
  await renderApp(device);
  await enterPin();
  await pressText('P-001');
  await beginRecall(device, 'Start training 1');

  let finishedPromptCount = 0;
  let maxTimerCount = 0;
  const observeStep = async runStep => {
    const wasPromptShown = isPromptShown();
    await runStep();
    if (wasPromptShown && !isPromptShown() && !screen.queryByText('Locked')) {
      finishedPromptCount += 1;
    }
    maxTimerCount = Math.max(maxTimerCount, device.clock.getTimerCount());
  };

  for (const {turn, appState, delayMs = 0} of actions) {
    if (turn && screen.queryByLabelText('Left')) {
      await observeStep(() => pressTurnButton(device, turn));
    }
    if (appState) {
      await observeStep(() => setAppState(device, appState));
    }
    for (
      let remainingMs = delayMs;
      remainingMs > 0;
      remainingMs -= OBSERVATION_INTERVAL_MS
    ) {
      await observeStep(() =>
        advanceTime(Math.min(remainingMs, OBSERVATION_INTERVAL_MS)),
      );
    }
  }

  const finalTimerCount = device.clock.getTimerCount();
  screen.unmount();
  const session = await device.repository.getSessionDetail(
    getLatestSessionRow(device).id,
  );
  return {session, finishedPromptCount, maxTimerCount, finalTimerCount};
};

describe('over random taps, timeouts and app-state changes', () => {
  const results = [];

  beforeAll(async () => {
    for (const scenario of SCENARIOS) {
      results.push(await runScenario(scenario));
    }
  });

  const filterByStatus = (...statuses) =>
    results.filter(({session}) => statuses.includes(session.status));

  test('the scenarios include completed and aborted sessions', () => {
    expect(filterByStatus('completed').length).toBeGreaterThan(2);
    expect(filterByStatus('aborted').length).toBeGreaterThan(1);
  });

  test('every finished prompt has exactly one response', () => {
    results.forEach(({session, finishedPromptCount}) =>
      expect(session.responses).toHaveLength(finishedPromptCount),
    );
  });

  test('no attempt exceeds the cap', () => {
    results.forEach(({session}) =>
      expect(
        session.responses.filter(({attempt}) => attempt > session.retryCap),
      ).toEqual([]),
    );
  });

  test('no timer outlives its prompt', () => {
    results.forEach(({maxTimerCount}) =>
      expect(maxTimerCount).toBeLessThanOrEqual(1),
    );
  });

  test('no timer outlives an aborted session', () => {
    filterByStatus('aborted').forEach(({finalTimerCount}) =>
      expect(finalTimerCount).toBe(0),
    );
  });

  test('the stored score is the score of the stored responses', () => {
    filterByStatus('completed').forEach(({session}) =>
      expect(session).toMatchObject(
        calculateScore(session.responses, session.junctionCount),
      ),
    );
  });
});
