import useAccess from 'hooks/useAccess';
import useServices from 'hooks/useServices';
import LockPanel from './LockPanel';

/** The only screen after a launch or an interrupted session. */
const Lock = () => {
  const {repository} = useServices();
  const {isSessionInterrupted, destination, enterSupervisorMode} = useAccess();

  const unlockApp = async () => {
    if (isSessionInterrupted) {
      // A failed write must not block unlocking. It only repeats the notice.
      await Promise.allSettled([repository.acknowledgeInterruption()]);
    }
    enterSupervisorMode(destination);
  };

  return (
    <LockPanel
      isSessionInterrupted={isSessionInterrupted}
      onUnlock={unlockApp}
    />
  );
};

export default Lock;
