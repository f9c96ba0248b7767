import {useState} from 'react';
import {isValidPin} from 'auth/pin';

/** Holds a new PIN and its confirmation, and returns the props of their two PinFields. */
const useNewPin = () => {
  const [pin, setPin] = useState('');
  const [confirmation, setConfirmation] = useState('');

  // Neither field shows an error while it is still being typed.
  const hasPinError = confirmation !== '' && !isValidPin(pin);
  const hasMismatch = !pin.startsWith(confirmation);
  const isConfirmationPartial =
    confirmation !== '' && confirmation !== pin && !hasMismatch;

  return {
    pin,
    isConfirmed: isValidPin(pin) && pin === confirmation,
    pinFieldProps: {
      label: 'PIN',
      value: pin,
      hint: hasPinError ? undefined : '4 to 8 digits.',
      error: hasPinError ? 'The PIN must be 4 to 8 digits.' : undefined,
      onChangeText: text => setPin(text.trim()),
    },
    confirmationFieldProps: {
      label: 'Confirm PIN',
      value: confirmation,
      hint: isConfirmationPartial ? 'The PINs do not match yet.' : undefined,
      error: hasMismatch ? 'The PINs do not match.' : undefined,
      onChangeText: text => setConfirmation(text.trim()),
    },
  };
};

export default useNewPin;
