import {View} from 'react-native';
import InvalidBadge from 'common/Badge/InvalidBadge';
import Button from 'common/Button/Button';
import ButtonRow from 'common/Button/ButtonRow';
import Card from 'common/Card/Card';
import SaveErrorNotice from 'common/Notice/SaveErrorNotice';
import {CaptionText, StrongText} from 'common/Text/Text';
import useAction from 'hooks/useAction';
import useDialog from 'hooks/useDialog';
import useServices from 'hooks/useServices';
import InvalidReasonDialog from './InvalidReasonDialog';
import styles from './styles';
import VisitLabelDialog from './VisitLabelDialog';

/** Shows and changes an evaluation's visit label and validity. */
const AnnotationsCard = ({session}) => {
  const {repository} = useServices();
  const {openDialog, closeDialog} = useDialog();
  const markValid = useAction(() =>
    repository.saveInvalidReason(session.id, null),
  );
  const {visitLabel, invalidReason} = session;

  return (
    <>
      <Card style={styles.annotationsCard}>
        <View style={styles.valueRow}>
          {visitLabel ? (
            <StrongText>{visitLabel}</StrongText>
          ) : (
            <CaptionText>No visit label</CaptionText>
          )}
          <InvalidBadge session={session} />
        </View>
        <ButtonRow>
          <Button
            label={visitLabel ? 'Edit visit label' : 'Add visit label'}
            variant="secondary"
            onPress={() =>
              openDialog(
                <VisitLabelDialog session={session} onDismiss={closeDialog} />,
              )
            }
          />
          {invalidReason ? (
            <Button
              label="Mark valid again"
              variant="secondary"
              isBusy={markValid.isBusy}
              onPress={markValid.runAction}
            />
          ) : (
            <Button
              label="Mark invalid"
              variant="secondary"
              onPress={() =>
                openDialog(
                  <InvalidReasonDialog
                    session={session}
                    onDismiss={closeDialog}
                  />,
                )
              }
            />
          )}
        </ButtonRow>
      </Card>
      <SaveErrorNotice error={markValid.error} />
    </>
  );
};

export default AnnotationsCard;
