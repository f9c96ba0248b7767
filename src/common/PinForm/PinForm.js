import {useState} from 'react';
import Button from 'common/Button/Button';
import ButtonRow from 'common/Button/ButtonRow';
import SaveErrorNotice from 'common/Notice/SaveErrorNotice';
import useAction from 'hooks/useAction';
import useServices from 'hooks/useServices';
import PinField from './PinField';
import useLockoutSeconds from './useLockoutSeconds';

/** Asks for the PIN, and calls onVerified when it is right. */
const PinForm = ({
  autoFocus = false,
  isDestructive = false,
  onVerified,
  onCancel,
}) => {
  const {authenticator} = useServices();
  const [pin, setPin] = useState('');
  const [isRejected, setIsRejected] = useState(false);
  const lockoutSeconds = useLockoutSeconds();
  const canSubmit = pin.trim() !== '' && lockoutSeconds === 0;

  const {runAction, isBusy, error} = useAction(async () => {
    setIsRejected(false);
    if (await authenticator.verifyPin(pin.trim())) {
      await onVerified();
    } else {
      setPin('');
      setIsRejected(authenticator.getLockoutRemainingMs() === 0);
    }
  });

  const getFieldError = () => {
    if (lockoutSeconds > 0) {
      return `Too many wrong attempts. Try again in ${lockoutSeconds} s.`;
    }
    return isRejected ? 'Wrong PIN. Try again.' : undefined;
  };

  return (
    <>
      <PinField
        label="PIN"
        autoFocus={autoFocus}
        value={pin}
        error={getFieldError()}
        onChangeText={setPin}
        onSubmitEditing={canSubmit ? runAction : undefined}
      />
      <SaveErrorNotice error={error} />
      <ButtonRow>
        {onCancel && (
          <Button
            label="Cancel"
            variant="secondary"
            isDisabled={isBusy}
            onPress={onCancel}
          />
        )}
        <Button
          label="Confirm"
          variant={isDestructive ? 'danger' : 'primary'}
          isDisabled={!canSubmit}
          isBusy={isBusy}
          onPress={runAction}
        />
      </ButtonRow>
    </>
  );
};

export default PinForm;
