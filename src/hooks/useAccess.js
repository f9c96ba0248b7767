import {createContext, useContext, useMemo, useState} from 'react';

const AccessContext = createContext(null);

/**
 * Holds the access state, which decides the screens that exist.
 *
 * mode: 'setup', 'locked', 'supervisor' or 'participant'.
 * plan: the session to run, in participant mode.
 * destination: the {participantId, sessionId?} that opens in supervisor mode.
 */
export const AccessProvider = ({initialAccess, children}) => {
  const [access, setAccess] = useState(initialAccess);

  const value = useMemo(
    () => ({
      ...access,
      enterSetupMode: () => setAccess({mode: 'setup'}),
      enterSupervisorMode: destination =>
        setAccess({mode: 'supervisor', destination}),
      enterParticipantMode: plan => setAccess({mode: 'participant', plan}),
      lockAfterInterruption: destination =>
        setAccess({mode: 'locked', isSessionInterrupted: true, destination}),
    }),
    [access],
  );

  return <AccessContext value={value}>{children}</AccessContext>;
};

const useAccess = () => useContext(AccessContext);

export default useAccess;
