import {useEffect} from 'react';
import {isSaved} from 'assessment/sessionState';
import useAccess from 'hooks/useAccess';

/** Leaves participant mode once the session has ended and that has been saved. */
const useSessionExit = state => {
  const {plan, enterSupervisorMode, lockAfterInterruption} = useAccess();

  useEffect(() => {
    const {participantId} = plan;
    // After a failed save the repository keeps the progress in memory, so the
    // supervisor can leave to free storage.
    if (
      state.isExitConfirmed &&
      (isSaved(state) || state.saveStatus === 'failed')
    ) {
      const isCompleted = state.progress?.status === 'completed';
      enterSupervisorMode({
        participantId,
        sessionId: isCompleted ? state.session.id : null,
      });
    } else if (
      state.progress?.abortReason === 'interrupted' &&
      isSaved(state)
    ) {
      lockAfterInterruption({participantId});
    }
  }, [state, plan, enterSupervisorMode, lockAfterInterruption]);
};

export default useSessionExit;
