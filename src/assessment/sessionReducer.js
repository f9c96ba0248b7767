import {calculateLatency, MIN_LATENCY_MS} from './latency';
import {calculateScore} from './score';
import {
  getDeadline,
  getJunction,
  getLastResponse,
  isInProgress,
  isPaused,
  isReminderAvailable,
} from './sessionState';

const enterPhase = (state, phase) => ({
  ...state,
  phase,
  presentationCount: state.presentationCount + 1,
  onsetTimestamp: null,
});

const updateProgress = (state, changes) => ({
  ...state,
  progress: {...state.progress, ...changes},
});

const isLastJunction = state =>
  state.junctionIndex === state.session.junctionCount;

const isLastAttempt = state => state.attempt === state.session.retryCap;

const abortSession = (state, abortReason) =>
  isInProgress(state)
    ? updateProgress(enterPhase(state, 'finished'), {
        status: 'aborted',
        abortReason,
      })
    : state;

const abortIfInBackground = (state, appState) =>
  appState === 'background' ? abortSession(state, 'interrupted') : state;

const startSession = (state, session) => {
  const progress = {
    sessionId: session.id,
    status: 'created',
    abortReason: null,
    pauseCount: 0,
    responses: [],
    score: null,
  };
  return {
    ...enterPhase(state, 'instructions'),
    session,
    progress,
    savedProgress: progress,
  };
};

const recordResponse = (state, chosen, latencyMs) => {
  const response = {
    junctionIndex: state.junctionIndex,
    attempt: state.attempt,
    chosen,
    correct: chosen === getJunction(state).correctTurn,
    latencyMs,
    shownAt: state.shownAt,
    isReminderShown: state.isReminderShown,
  };
  const responses = [...state.progress.responses, response];
  const nextState = {...enterPhase(state, 'feedback'), isReminderShown: false};

  if (isLastJunction(state) && (response.correct || isLastAttempt(state))) {
    const score = calculateScore(responses, state.session.junctionCount);
    return updateProgress(nextState, {responses, score, status: 'completed'});
  }
  return updateProgress(nextState, {responses});
};

const chooseTurn = (state, {turn, timestamp}) => {
  if (state.phase !== 'prompt' || state.onsetTimestamp === null) {
    return state;
  }
  // The timer runs after the deadline, so a late touch can arrive first.
  if (timestamp >= getDeadline(state)) {
    return recordResponse(state, 'timeout', null);
  }
  const latencyMs = calculateLatency(state.onsetTimestamp, timestamp);
  return latencyMs < MIN_LATENCY_MS
    ? state
    : recordResponse(state, turn, latencyMs);
};

// The next onset is this deadline, so a late timer causes no drift.
const advanceStudy = state =>
  isLastJunction(state)
    ? updateProgress(enterPhase(state, 'recallNotice'), {status: 'recalling'})
    : {
        ...state,
        junctionIndex: state.junctionIndex + 1,
        onsetTimestamp: getDeadline(state),
      };

const showPrompt = (state, junctionIndex, attempt) => ({
  ...enterPhase(state, 'prompt'),
  junctionIndex,
  attempt,
});

const advanceRecall = state =>
  isLastJunction(state)
    ? enterPhase(state, 'finished')
    : showPrompt(state, state.junctionIndex + 1, 1);

const endFeedback = state => {
  if (getLastResponse(state).correct) {
    return advanceRecall(state);
  }
  return isLastAttempt(state)
    ? enterPhase(state, 'correction')
    : showPrompt(state, state.junctionIndex, state.attempt + 1);
};

const TRANSITIONS_AT_DEADLINE = {
  studyNotice: state => enterPhase(state, 'study'),
  study: advanceStudy,
  recallNotice: state => showPrompt(state, 1, 1),
  prompt: state => recordResponse(state, 'timeout', null),
  feedback: endFeedback,
  correction: advanceRecall,
};

// The phase restarts when a pause ends, and only then is the pause counted.
const updatePauseCauses = (state, changes) => {
  const nextState = {...state, ...changes};
  if (isPaused(state) === isPaused(nextState)) {
    return nextState;
  }
  if (isPaused(nextState)) {
    return enterPhase(nextState, state.phase);
  }
  return isInProgress(state) && state.phase !== 'instructions'
    ? updateProgress(nextState, {pauseCount: state.progress.pauseCount + 1})
    : nextState;
};

const retrySave = state =>
  state.saveStatus === 'failed' ? {...state, saveStatus: 'retrying'} : state;

/** The session state machine. An event that does not apply returns state unchanged. */
export const reduceSession = (state, event) => {
  switch (event.type) {
    case 'sessionSaved':
      return state.phase === 'handover'
        ? abortIfInBackground(
            startSession(state, event.session),
            state.appState,
          )
        : state;
    case 'instructionsConfirmed':
      return state.phase === 'instructions'
        ? updateProgress(enterPhase(state, 'studyNotice'), {status: 'studying'})
        : state;
    case 'phaseDrawn':
      return state.onsetTimestamp === null && !isPaused(state)
        ? {...state, onsetTimestamp: event.timestamp, shownAt: event.shownAt}
        : state;
    case 'deadlineReached':
      return event.deadline === getDeadline(state)
        ? TRANSITIONS_AT_DEADLINE[state.phase](state)
        : state;
    case 'turnChosen':
      return chooseTurn(state, event);
    case 'reminderRequested':
      return state.phase === 'prompt' && isReminderAvailable(state)
        ? {...state, isReminderShown: true}
        : state;
    case 'appStateChanged':
      return updatePauseCauses(abortIfInBackground(state, event.appState), {
        appState: event.appState,
      });
    case 'exitDialogOpened':
      return updatePauseCauses(state, {isExitDialogOpen: true});
    case 'exitDialogClosed':
      return updatePauseCauses(state, {isExitDialogOpen: false});
    case 'exitConfirmed':
      return {
        ...retrySave(abortSession(state, 'supervisor_exit')),
        isExitConfirmed: true,
      };
    case 'saveSucceeded':
      return updatePauseCauses(state, {
        savedProgress: event.progress,
        saveStatus: 'ok',
      });
    case 'saveFailed':
      return updatePauseCauses(state, {saveStatus: 'failed'});
    case 'saveRetried':
      return retrySave(state);
    default:
      throw new Error(`Unknown session event.type ${event.type}`);
  }
};
