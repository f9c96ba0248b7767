import Button from 'common/Button/Button';
import ButtonRow from 'common/Button/ButtonRow';
import Card from 'common/Card/Card';
import ConfirmDialog from 'common/Dialog/ConfirmDialog';
import PinDialog from 'common/Dialog/PinDialog';
import {BodyText} from 'common/Text/Text';
import useAccess from 'hooks/useAccess';
import useDeletion from 'hooks/useDeletion';
import useDialog from 'hooks/useDialog';

const EraseCard = () => {
  const {openDialog, closeDialog} = useDialog();
  const {eraseAllData} = useDeletion();
  const {enterSetupMode} = useAccess();

  const eraseTablet = async () => {
    await eraseAllData();
    enterSetupMode();
  };

  const requestSecondConfirmation = () =>
    openDialog(
      <ConfirmDialog
        isDestructive
        title="Erase everything for good?"
        message="Anything that you have not exported or backed up will be lost. This cannot be undone."
        confirmLabel="Erase everything"
        onConfirm={eraseTablet}
        onDismiss={closeDialog}
      />,
    );

  const requestErase = () =>
    openDialog(
      <PinDialog
        isDestructive
        title="Erase all data?"
        message="Enter the supervisor PIN."
        onVerified={requestSecondConfirmation}
        onDismiss={closeDialog}
      />,
    );

  return (
    <Card title="Erase">
      <BodyText>
        Remove every record, the settings and the PIN from this tablet.
      </BodyText>
      <ButtonRow>
        <Button
          label="Erase all data"
          variant="danger"
          onPress={requestErase}
        />
      </ButtonRow>
    </Card>
  );
};

export default EraseCard;
