import {View} from 'react-native';
import {getTrainingProgress, TRAININGS} from 'assessment/training';
import Button from 'common/Button/Button';
import Notice from 'common/Notice/Notice';
import {CaptionText} from 'common/Text/Text';
import useAccess from 'hooks/useAccess';
import usePinDialog from 'hooks/usePinDialog';
import {formatDate} from 'utils/format';
import styles from './styles';

const StartActions = ({participant}) => {
  const {enterParticipantMode} = useAccess();
  const requestPin = usePinDialog();
  const {completedCount, nextTrainingIndex} = getTrainingProgress(
    participant.sessions,
  );

  const startSession = plan =>
    enterParticipantMode({
      participantId: participant.id,
      participantCode: participant.code,
      ...plan,
    });

  const overrideGate = () =>
    requestPin({
      title: 'Start the evaluation early?',
      message: `${participant.code} has completed ${completedCount} of ${TRAININGS.length} trainings. The override is recorded with the evaluation.`,
      onVerified: () =>
        startSession({kind: 'evaluation', isGateOverridden: true}),
    });

  if (participant.withdrawnAt) {
    return (
      <Notice
        tone="warning"
        message={`Withdrawn on ${formatDate(participant.withdrawnAt)}. No session can be started.`}
      />
    );
  }
  if (nextTrainingIndex === null) {
    return (
      <Button
        label="Start evaluation"
        style={styles.mainAction}
        onPress={() => startSession({kind: 'evaluation'})}
      />
    );
  }
  return (
    <View style={styles.actions}>
      <CaptionText style={styles.gateCaption}>
        The evaluation opens after five trainings.
      </CaptionText>
      <Button label="Start evaluation" isDisabled style={styles.action} />
      <Button
        label="Override with PIN"
        variant="secondary"
        style={styles.action}
        onPress={overrideGate}
      />
      <Button
        label={`Start training ${nextTrainingIndex}`}
        style={[styles.action, styles.mainAction]}
        onPress={() =>
          startSession({kind: 'training', trainingIndex: nextTrainingIndex})
        }
      />
    </View>
  );
};

export default StartActions;
