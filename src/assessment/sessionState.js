import {isFinalStatus} from './session';
import {hasReminder} from './training';

const STUDY_NOTICE_MS = 1000;
const RECALL_NOTICE_MS = 2000;
const FEEDBACK_MS_BY_KIND = {training: 900, evaluation: 600};
const CORRECTION_MS = 1500;

/**
 * Phases, in order:
 *   handover, instructions, studyNotice, study, recallNotice,
 *   then per attempt: prompt, feedback, and correction once retryCap is reached,
 *   finished.
 */
export const INITIAL_SESSION_STATE = {
  phase: 'handover',
  // The stored session with its junctions. It is null until Begin.
  session: null,
  junctionIndex: 1,
  attempt: 1,
  // Increments whenever a phase starts or restarts.
  presentationCount: 0,
  // Monotonic and wall-clock time of the phase's first frame, or null before it.
  onsetTimestamp: null,
  shownAt: null,
  isReminderShown: false,
  // progress is the part that is written to the database, and savedProgress is
  // its last committed value.
  progress: null,
  savedProgress: null,
  // 'ok', 'failed' or 'retrying'.
  saveStatus: 'ok',
  // 'active', 'inactive' or 'background'.
  appState: 'active',
  isExitDialogOpen: false,
  isExitConfirmed: false,
};

export const isPaused = state =>
  state.appState !== 'active' ||
  state.isExitDialogOpen ||
  state.saveStatus !== 'ok';

export const isSaved = state => state.progress === state.savedProgress;

export const isInProgress = ({progress}) =>
  progress !== null && !isFinalStatus(progress.status);

export const getJunction = state =>
  state.session.junctions[state.junctionIndex - 1];

export const getLastResponse = ({progress: {responses}}) =>
  responses[responses.length - 1];

export const isReminderAvailable = state =>
  hasReminder(state.session) &&
  !state.isReminderShown &&
  !state.progress.responses.some(response => response.isReminderShown);

/** Returns the duration of the current phase, or null if no timer may run. */
export const getPhaseDurationMs = state => {
  if (isPaused(state)) {
    return null;
  }
  switch (state.phase) {
    case 'studyNotice':
      return STUDY_NOTICE_MS;
    case 'study':
      return state.session.studyMsPerJunction;
    case 'recallNotice':
      return RECALL_NOTICE_MS;
    case 'prompt':
      return state.session.responseTimeoutMs;
    case 'feedback':
      return FEEDBACK_MS_BY_KIND[state.session.kind];
    case 'correction':
      return CORRECTION_MS;
    default:
      return null;
  }
};

/**
 * Returns the monotonic time at which the current phase ends, or null. Feedback
 * has no deadline until its response is committed.
 */
export const getDeadline = state => {
  const durationMs = getPhaseDurationMs(state);
  const isAwaitingSave = state.phase === 'feedback' && !isSaved(state);
  if (durationMs === null || state.onsetTimestamp === null || isAwaitingSave) {
    return null;
  }
  return state.onsetTimestamp + durationMs;
};
