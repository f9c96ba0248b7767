import ConfirmDialog from 'common/Dialog/ConfirmDialog';
import NewPinFields from 'common/PinForm/NewPinFields';
import useNewPin from 'common/PinForm/useNewPin';
import {showToast} from 'common/Toast/ToastHost';
import useServices from 'hooks/useServices';

const ChangePinDialog = ({onDismiss}) => {
  const {authenticator} = useServices();
  const newPin = useNewPin();

  const changePin = async () => {
    await authenticator.changePin(newPin.pin);
    showToast('PIN changed');
  };

  return (
    <ConfirmDialog
      title="Choose a new PIN"
      confirmLabel="Save"
      isConfirmDisabled={!newPin.isConfirmed}
      onConfirm={changePin}
      onDismiss={onDismiss}>
      <NewPinFields autoFocus newPin={newPin} />
    </ConfirmDialog>
  );
};

export default ChangePinDialog;
