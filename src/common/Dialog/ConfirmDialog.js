import Button from 'common/Button/Button';
import ButtonRow from 'common/Button/ButtonRow';
import SaveErrorNotice from 'common/Notice/SaveErrorNotice';
import useAction from 'hooks/useAction';
import Dialog from './Dialog';

/** Calls onDismiss after onConfirm resolves, and shows the error if it rejects. */
const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isConfirmDisabled = false,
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
      <SaveErrorNotice error={error} />
      <ButtonRow>
        <Button
          label={cancelLabel}
          variant="secondary"
          isDisabled={isBusy}
          onPress={onDismiss}
        />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isDisabled={isConfirmDisabled}
          isBusy={isBusy}
          onPress={runAction}
        />
      </ButtonRow>
    </Dialog>
  );
};

export default ConfirmDialog;
