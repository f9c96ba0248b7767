import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {BodyText, StrongText} from 'common/Text/Text';
import Touchable from 'common/Touchable/Touchable';
import useServices from 'hooks/useServices';
import Colors from 'theme/Colors';
import PinField from './PinField';
import PinRecovery from './PinRecovery';
import SecretForm from './SecretForm';

/**
 * Asks for the PIN, offers to recover it, and calls onVerified when it is right.
 * message says what the PIN is for, and is hidden during recovery.
 */
const PinForm = ({
  message,
  autoFocus = false,
  isDestructive,
  onVerified,
  onRecovered,
  onCancel,
}) => {
  const {authenticator} = useServices();
  const [isRecovering, setIsRecovering] = useState(false);
  const endRecovery = () => setIsRecovering(false);

  if (isRecovering) {
    return (
      <PinRecovery
        onRecovered={onRecovered ?? endRecovery}
        onCancel={endRecovery}
      />
    );
  }
  return (
    <>
      <BodyText>{message}</BodyText>
      <SecretForm
        renderField={props => (
          <PinField label="PIN" autoFocus={autoFocus} {...props} />
        )}
        verifySecret={authenticator.verifyPin}
        rejectionMessage="Wrong PIN. Try again."
        isDestructive={isDestructive}
        onVerified={onVerified}
        onCancel={onCancel}>
        <Touchable onPress={() => setIsRecovering(true)} style={styles.link}>
          <StrongText style={styles.linkText}>Forgot PIN?</StrongText>
        </Touchable>
      </SecretForm>
    </>
  );
};

const styles = StyleSheet.create({
  link: {justifyContent: 'center', marginRight: 'auto'},
  linkText: {color: Colors.accentStrong},
});

export default PinForm;
