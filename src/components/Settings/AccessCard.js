import Button from 'common/Button/Button';
import ButtonRow from 'common/Button/ButtonRow';
import Card from 'common/Card/Card';
import {BodyText} from 'common/Text/Text';
import useDialog from 'hooks/useDialog';
import ChangePinDialog from './ChangePinDialog';
import ReplaceRecoveryCodeDialog from './ReplaceRecoveryCodeDialog';

const AccessCard = () => {
  const {openDialog, closeDialog} = useDialog();
  return (
    <Card title="Supervisor access">
      <BodyText>
        The app locks at every launch and after 5 minutes without a touch.
      </BodyText>
      <ButtonRow>
        <Button
          label="Replace recovery code"
          variant="secondary"
          onPress={() =>
            openDialog(<ReplaceRecoveryCodeDialog onDismiss={closeDialog} />)
          }
        />
        <Button
          label="Change PIN"
          variant="secondary"
          onPress={() =>
            openDialog(<ChangePinDialog onDismiss={closeDialog} />)
          }
        />
      </ButtonRow>
    </Card>
  );
};

export default AccessCard;
