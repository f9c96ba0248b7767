import {useEffect, useReducer} from 'react';
import useServices from 'hooks/useServices';

/** Returns the whole seconds left in the lockout, and renders again as they change. */
const useLockoutSeconds = () => {
  const {authenticator, clock} = useServices();
  const [, requestRender] = useReducer(renderCount => renderCount + 1, 0);
  const remainingMs = authenticator.getLockoutRemainingMs();

  useEffect(() => {
    if (remainingMs > 0) {
      const msUntilNextSecond = Math.ceil(remainingMs % 1000) || 1000;
      return clock.setTimer(requestRender, msUntilNextSecond);
    }
  });

  return Math.ceil(remainingMs / 1000);
};

export default useLockoutSeconds;
