import Button from 'common/Button/Button';
import ConfirmDialog from 'common/Dialog/ConfirmDialog';
import useDialog from 'hooks/useDialog';
import useServices from 'hooks/useServices';

const describeChange = ({code, withdrawnAt}) =>
  withdrawnAt
    ? {
        confirmLabel: 'Undo withdrawal',
        title: `Return ${code} to the study?`,
        message: 'They can start sessions again.',
      }
    : {
        confirmLabel: 'Withdraw',
        title: `Withdraw ${code}?`,
        message:
          'Their records are kept and exported, but they cannot start a session. You can undo this.',
      };

const WithdrawalButton = ({participant}) => {
  const {repository} = useServices();
  const {openDialog, closeDialog} = useDialog();
  const change = describeChange(participant);

  const confirmChange = () =>
    openDialog(
      <ConfirmDialog
        {...change}
        onConfirm={() =>
          repository.saveWithdrawal(participant.id, !participant.withdrawnAt)
        }
        onDismiss={closeDialog}
      />,
    );

  return (
    <Button
      label={change.confirmLabel}
      variant="secondary"
      onPress={confirmChange}
    />
  );
};

export default WithdrawalButton;
