import PinDialog from 'common/Dialog/PinDialog';
import useDialog from './useDialog';

/**
 * Returns requestPin({title, message, isDestructive, onVerified}). The dialog
 * closes when onVerified resolves, and shows the error if it rejects.
 */
const usePinDialog = () => {
  const {openDialog, closeDialog} = useDialog();

  return ({onVerified, ...dialogProps}) => {
    const handleVerified = async () => {
      await onVerified();
      closeDialog();
    };
    openDialog(
      <PinDialog
        {...dialogProps}
        onVerified={handleVerified}
        onDismiss={closeDialog}
      />,
    );
  };
};

export default usePinDialog;
