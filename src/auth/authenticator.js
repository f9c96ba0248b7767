import {waitForDraw} from 'utils/frames';
import {createLockout} from './lockout';
import {createPinCredentials, matchesPin} from './pin';

/** Creates the only object that checks or changes the supervisor's credentials. */
export const createAuthenticator = ({repository, clock, random}) => {
  const lockout = createLockout({repository, clock});

  return {
    loadLockout: lockout.loadCounter,
    getLockoutRemainingMs: lockout.getRemainingMs,

    setUpTablet: async pin => {
      await waitForDraw(clock);
      await repository.createSettings(createPinCredentials(pin, random));
    },

    verifyPin: async pin => {
      const settings = await repository.getSettings();
      await waitForDraw(clock);
      return lockout.runAttempt(() => matchesPin(pin, settings));
    },

    changePin: async pin => {
      await waitForDraw(clock);
      await repository.saveCredentials(createPinCredentials(pin, random));
    },
  };
};
