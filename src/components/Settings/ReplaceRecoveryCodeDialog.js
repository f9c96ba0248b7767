import ConfirmDialog from 'common/Dialog/ConfirmDialog';
import RecoveryCode, {
  useNewRecoveryCode,
} from 'common/RecoveryCode/RecoveryCode';
import {showToast} from 'common/Toast/ToastHost';
import useServices from 'hooks/useServices';

const ReplaceRecoveryCodeDialog = ({onDismiss}) => {
  const {authenticator} = useServices();
  const recoveryCode = useNewRecoveryCode();

  const replaceCode = async () => {
    await authenticator.replaceRecoveryCode(recoveryCode);
    showToast('Recovery code replaced');
  };

  return (
    <ConfirmDialog
      title="Replace the recovery code?"
      message="The old code stops working when you replace it."
      confirmLabel="Replace"
      onConfirm={replaceCode}
      onDismiss={onDismiss}>
      <RecoveryCode code={recoveryCode} />
    </ConfirmDialog>
  );
};

export default ReplaceRecoveryCodeDialog;
