import {useState} from 'react';
import FormActions from 'common/FormActions/FormActions';
import useAction from 'hooks/useAction';
import useInactivityTimeout from 'hooks/useInactivityTimeout';
import useServices from 'hooks/useServices';
import useLockoutSeconds from './useLockoutSeconds';

/**
 * Asks for a secret under the lockout, and calls onVerified once verifySecret
 * accepts it. renderField(props) draws the input. children precede the buttons.
 */
const SecretForm = ({
  renderField,
  verifySecret,
  rejectionMessage,
  isDestructive,
  onVerified,
  onCancel,
  children,
}) => {
  const {authenticator} = useServices();
  const [text, setText] = useState('');
  const [isRejected, setIsRejected] = useState(false);
  const lockoutSeconds = useLockoutSeconds();
  const secret = text.trim();
  const canSubmit = secret !== '' && lockoutSeconds === 0;

  // An unsubmitted secret is cleared, or anyone could submit it later.
  useInactivityTimeout(() => setText(''), text !== '');

  const {runAction, isBusy, error} = useAction(async () => {
    setIsRejected(false);
    if (await verifySecret(secret)) {
      await onVerified();
    } else {
      setText('');
      setIsRejected(authenticator.getLockoutRemainingMs() === 0);
    }
  });

  const getFieldError = () => {
    if (lockoutSeconds > 0) {
      return `Too many wrong attempts. Try again in ${lockoutSeconds}\u00A0s.`;
    }
    return isRejected ? rejectionMessage : undefined;
  };

  return (
    <>
      {renderField({
        value: text,
        error: getFieldError(),
        onChangeText: setText,
        onSubmitEditing: canSubmit ? runAction : undefined,
      })}
      <FormActions
        submitLabel="Confirm"
        isDestructive={isDestructive}
        isSubmitDisabled={!canSubmit}
        isBusy={isBusy}
        error={error}
        onSubmit={runAction}
        onCancel={onCancel}>
        {!isBusy && children}
      </FormActions>
    </>
  );
};

export default SecretForm;
