import {useEffect} from 'react';
import {isSaved} from 'assessment/sessionState';
import useAccess from 'hooks/useAccess';

/** Leaves participant mode once the session has ended and that has been saved. */
const useSessionExit = state => {
  const {plan, enterSupervisorMode, lockAfterInterruption} = useAccess();

  useEffect(() => {
    if (!isSaved(state)) {
      return;
    }
    const {participantId} = plan;
    if (state.isExitConfirmed) {
      const isCompleted = state.progress?.status === 'completed';
      enterSupervisorMode({
        participantId,
        sessionId: isCompleted ? state.session.id : null,
      });
    } else if (state.progress?.abortReason === 'interrupted') {
      lockAfterInterruption({participantId});
    }
  }, [state, plan, enterSupervisorMode, lockAfterInterruption]);
};

export default useSessionExit;
