import FormActions from 'common/FormActions/FormActions';
import useAction from 'hooks/useAction';
import Dialog from './Dialog';

/** Calls onDismiss after onConfirm resolves, and shows the error if it rejects. */
const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isConfirmDisabled,
  onConfirm,
  onDismiss,
  children,
}) => {
  const {runAction, isBusy, error} = useAction(async () => {
    await onConfirm();
    onDismiss();
  });
  return (
    <Dialog title={title} message={message} onDismiss={onDismiss}>
      {children}
      <FormActions
        submitLabel={confirmLabel}
        cancelLabel={cancelLabel}
        isDestructive={isDestructive}
        isSubmitDisabled={isConfirmDisabled}
        isBusy={isBusy}
        error={error}
        onSubmit={runAction}
        onCancel={onDismiss}
      />
    </Dialog>
  );
};

export default ConfirmDialog;
