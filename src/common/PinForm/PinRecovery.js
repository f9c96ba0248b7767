import {useState} from 'react';
import Button from 'common/Button/Button';
import FormActions from 'common/FormActions/FormActions';
import Notice from 'common/Notice/Notice';
import RecoveryCode, {
  useNewRecoveryCode,
} from 'common/RecoveryCode/RecoveryCode';
import {HeadingText} from 'common/Text/Text';
import TextField from 'common/TextField/TextField';
import useAction from 'hooks/useAction';
import useInactivityTimeout from 'hooks/useInactivityTimeout';
import useServices from 'hooks/useServices';
import NewPinFields from './NewPinFields';
import SecretForm from './SecretForm';
import useNewPin from './useNewPin';

const renderCodeField = props => (
  <TextField
    autoFocus
    label="Recovery code"
    hint="The 20 characters kept in the study file."
    autoCapitalize="characters"
    {...props}
  />
);

/**
 * Takes the recovery code, then a new PIN. The replacement code is shown both before
 * and after it is saved, so that a repeated tap or a crash cannot hide it.
 */
const PinRecovery = ({onRecovered, onCancel}) => {
  const {authenticator} = useServices();
  const [step, setStep] = useState('verifyCode');
  const newPin = useNewPin();
  const recoveryCode = useNewRecoveryCode();

  // The steps after verifyCode need no secret, so they must not stay open unattended.
  const recordActivity = useInactivityTimeout(onCancel, step !== 'verifyCode');

  const {runAction, isBusy, error} = useAction(async () => {
    recordActivity();
    await authenticator.recoverPin({pin: newPin.pin, recoveryCode});
    setStep('showNewCode');
  });

  if (step === 'verifyCode') {
    return (
      <>
        <HeadingText>Reset the PIN</HeadingText>
        <SecretForm
          renderField={renderCodeField}
          verifySecret={authenticator.verifyRecoveryCode}
          rejectionMessage="Wrong recovery code. Try again."
          onVerified={() => setStep('choosePin')}
          onCancel={onCancel}
        />
      </>
    );
  }
  if (step === 'choosePin') {
    return (
      <>
        <HeadingText>Choose a new PIN</HeadingText>
        <NewPinFields autoFocus newPin={newPin} />
        <RecoveryCode code={recoveryCode} />
        <FormActions
          isSubmitDisabled={!newPin.isConfirmed}
          isBusy={isBusy}
          error={error}
          onSubmit={runAction}
          onCancel={onCancel}
        />
      </>
    );
  }
  return (
    <>
      <Notice
        tone="success"
        message="Your new PIN is set. The old recovery code no longer works."
      />
      <RecoveryCode code={recoveryCode} />
      <Button label="Continue" onPress={onRecovered} />
    </>
  );
};

export default PinRecovery;
