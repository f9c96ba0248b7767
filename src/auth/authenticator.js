import {waitForDraw} from 'utils/frames';
import {createLockout} from './lockout';
import {createPinCredentials, matchesPin} from './pin';
import {createRecoveryCredentials, matchesRecoveryCode} from './recoveryCode';

/** Creates the only object that checks or changes the supervisor's credentials. */
export const createAuthenticator = ({repository, clock, random}) => {
  const lockout = createLockout({repository, clock});

  const verifySecret = async (matchesSecret, secret) => {
    const settings = await repository.getSettings();
    await waitForDraw(clock);
    return lockout.runAttempt(() => matchesSecret(secret, settings));
  };

  const hashCredentials = async ({pin, recoveryCode}) => {
    await waitForDraw(clock);
    return {
      ...(pin && createPinCredentials(pin, random)),
      ...(recoveryCode && createRecoveryCredentials(recoveryCode, random)),
    };
  };

  const saveCredentials = async (secrets, auditAction) =>
    repository.saveCredentials(await hashCredentials(secrets), auditAction);

  return {
    loadLockout: lockout.loadCounter,
    getLockoutRemainingMs: lockout.getRemainingMs,
    verifyPin: pin => verifySecret(matchesPin, pin),
    verifyRecoveryCode: text => verifySecret(matchesRecoveryCode, text),
    setUpTablet: async secrets =>
      repository.createSettings(await hashCredentials(secrets)),
    changePin: pin => saveCredentials({pin}, 'pin_changed'),
    recoverPin: secrets => saveCredentials(secrets, 'pin_recovered'),
    replaceRecoveryCode: recoveryCode =>
      saveCredentials({recoveryCode}, 'recovery_code_replaced'),
  };
};
