import {useEffect, useLayoutEffect, useReducer} from 'react';
import {reduceSession} from 'assessment/sessionReducer';
import {
  getDeadline,
  getPhaseDurationMs,
  INITIAL_SESSION_STATE,
  isSaved,
} from 'assessment/sessionState';
import useServices from 'hooks/useServices';
import {runAfterDraw} from 'utils/frames';
import {formatTimestamp} from 'utils/timestamp';

// A touch that goes down just before the timeout reaches JavaScript just after it.
const TOUCH_DELIVERY_MARGIN_MS = 50;

/** Runs the session reducer, and owns every timer and write that its state calls for. */
const useSession = () => {
  const {appState, clock, repository} = useServices();
  const [state, dispatch] = useReducer(reduceSession, INITIAL_SESSION_STATE);

  useEffect(
    () =>
      appState.subscribe(value =>
        dispatch({type: 'appStateChanged', appState: value}),
      ),
    [appState],
  );

  const isAwaitingOnset =
    state.onsetTimestamp === null && getPhaseDurationMs(state) !== null;
  useLayoutEffect(() => {
    if (isAwaitingOnset) {
      return runAfterDraw(clock, () =>
        dispatch({
          type: 'phaseDrawn',
          timestamp: clock.getTimestamp(),
          shownAt: formatTimestamp(clock.getDate()),
        }),
      );
    }
  }, [clock, isAwaitingOnset, state.presentationCount]);

  const deadline = getDeadline(state);
  const marginMs = state.phase === 'prompt' ? TOUCH_DELIVERY_MARGIN_MS : 0;
  useEffect(() => {
    if (deadline !== null) {
      return clock.setTimer(
        () => dispatch({type: 'deadlineReached', deadline}),
        deadline + marginMs - clock.getTimestamp(),
      );
    }
  }, [clock, deadline, marginMs]);

  const progressToSave =
    isSaved(state) || state.saveStatus === 'failed' ? null : state.progress;
  useEffect(() => {
    if (progressToSave) {
      repository.saveProgress(progressToSave).then(
        () => dispatch({type: 'saveSucceeded', progress: progressToSave}),
        () => dispatch({type: 'saveFailed'}),
      );
    }
  }, [repository, progressToSave]);

  return {state, dispatch};
};

export default useSession;
