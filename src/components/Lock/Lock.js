import useAccess from 'hooks/useAccess';
import LockPanel from './LockPanel';

/** The only screen after a launch or an interrupted session. */
const Lock = () => {
  const {isSessionInterrupted, destination, enterSupervisorMode} = useAccess();
  return (
    <LockPanel
      isSessionInterrupted={isSessionInterrupted}
      onUnlock={() => enterSupervisorMode(destination)}
    />
  );
};

export default Lock;
