import {createContext, useContext, useMemo} from 'react';
import {createAuthenticator} from 'auth/authenticator';

const ServicesContext = createContext(null);

/** Provides the entry point's services, plus the authenticator that is built on them. */
export const ServicesProvider = ({services, children}) => {
  const value = useMemo(
    () => ({...services, authenticator: createAuthenticator(services)}),
    [services],
  );
  return <ServicesContext value={value}>{children}</ServicesContext>;
};

const useServices = () => useContext(ServicesContext);

export default useServices;
