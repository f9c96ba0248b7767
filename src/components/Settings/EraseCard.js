import Button from 'common/Button/Button';
import ButtonRow from 'common/Button/ButtonRow';
import Card from 'common/Card/Card';
import PinDialog from 'common/Dialog/PinDialog';
import {BodyText} from 'common/Text/Text';
import useDialog from 'hooks/useDialog';
import EraseDialog from './EraseDialog';

const EraseCard = () => {
  const {openDialog, closeDialog} = useDialog();

  // usePinDialog would close EraseDialog as soon as onVerified had opened it.
  const requestErase = () =>
    openDialog(
      <PinDialog
        isDestructive
        title="Erase all data?"
        message="Enter the supervisor PIN."
        onVerified={() => openDialog(<EraseDialog onDismiss={closeDialog} />)}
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
