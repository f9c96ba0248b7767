import {useRef, useState} from 'react';
import {ValidationError} from 'utils/validation';
import useBackButton from './useBackButton';

/**
 * Tracks an asynchronous action. runAction ignores calls while one is pending,
 * so a double tap runs it once. A ValidationError is reported as fieldErrors and
 * any other rejection as error.
 */
const useAction = action => {
  const isPendingRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState(null);

  // Going back would look like cancelling an action that still completes.
  useBackButton({isEnabled: isBusy});

  const runAction = async () => {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsBusy(true);
    setError(null);
    try {
      await action();
    } catch (actionError) {
      setError(actionError);
    } finally {
      isPendingRef.current = false;
      setIsBusy(false);
    }
  };

  const isInvalid = error instanceof ValidationError;
  return {
    runAction,
    isBusy,
    error: isInvalid ? null : error,
    fieldErrors: isInvalid ? error.fieldErrors : {},
  };
};

export default useAction;
