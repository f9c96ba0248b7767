import {createSeededRandom} from 'assessment/seededRandom';
import {reduceSession} from 'assessment/sessionReducer';
import {
  getDeadline,
  getJunction,
  INITIAL_SESSION_STATE,
} from 'assessment/sessionState';
import {TURNS} from 'assessment/turns';
import {formatTimestamp} from 'utils/timestamp';

const TIMEOUT_PCT = 3;
const DEFAULT_GUESS_PCT = 25;
const BASE_LATENCY_MS = 600;
const LATENCY_SPREAD_MS = 900;

// The sum of two uniform draws has a triangular distribution.
const drawLatencyMs = drawIndex =>
  BASE_LATENCY_MS + drawIndex(LATENCY_SPREAD_MS) + drawIndex(LATENCY_SPREAD_MS);

const createDeadlineEvent = state => ({
  type: 'deadlineReached',
  deadline: getDeadline(state),
});

const drawPromptEvent = (state, {drawIndex}, guessPct) => {
  if (drawIndex(100) < TIMEOUT_PCT) {
    return createDeadlineEvent(state);
  }
  const isGuess = drawIndex(100) < guessPct;
  return {
    type: 'turnChosen',
    turn: isGuess
      ? TURNS[drawIndex(TURNS.length)]
      : getJunction(state).correctTurn,
    timestamp: state.onsetTimestamp + drawLatencyMs(drawIndex),
  };
};

/**
 * Plays session through the real reducer as a simulated participant, and returns
 * its final progress. The app goes to the background at interruptedJunctionIndex.
 */
export const simulateSession = ({
  session,
  clock,
  interruptedJunctionIndex,
  guessPct = DEFAULT_GUESS_PCT,
}) => {
  const seededRandom = createSeededRandom(session.seed + 1);
  let state = reduceSession(INITIAL_SESSION_STATE, {
    type: 'sessionSaved',
    session,
  });
  state = reduceSession(state, {type: 'instructionsConfirmed'});

  while (state.phase !== 'finished') {
    state = reduceSession(state, {
      type: 'phaseDrawn',
      timestamp: 0,
      shownAt: formatTimestamp(clock.getDate()),
    });
    if (
      state.phase === 'prompt' &&
      state.junctionIndex === interruptedJunctionIndex
    ) {
      return reduceSession(state, {
        type: 'appStateChanged',
        appState: 'background',
      }).progress;
    }
    const event =
      state.phase === 'prompt'
        ? drawPromptEvent(state, seededRandom, guessPct)
        : createDeadlineEvent(state);
    clock.advanceWallClock(
      (event.timestamp ?? event.deadline) - state.onsetTimestamp,
    );
    state = reduceSession(state, event);
  }
  return state.progress;
};
