import {Fragment} from 'react';
import {View} from 'react-native';
import {getTrainingProgress, TRAININGS} from 'assessment/training';
import Badge from 'common/Badge/Badge';
import SessionStatusBadge from 'common/Badge/SessionStatusBadge';
import DisclosureIcon from 'common/Icon/DisclosureIcon';
import {CaptionText, HeadingText, StrongText} from 'common/Text/Text';
import Touchable from 'common/Touchable/Touchable';
import {formatDate, formatPercentage} from 'utils/format';
import styles from './styles';

/** children is the training's status. */
const TrainingSummary = ({trainingIndex, caption, children}) => (
  <View style={styles.trainingSummary}>
    <View style={styles.spreadRow}>
      <StrongText>{`Training ${trainingIndex}`}</StrongText>
      {children}
    </View>
    <CaptionText>{caption}</CaptionText>
  </View>
);

const SessionRow = ({session, onPress}) => {
  const date = formatDate(session.startedAt);
  const caption =
    session.status === 'completed'
      ? `${date} · ${formatPercentage(session.accuracyPct)}`
      : date;
  return (
    <Touchable
      onPress={() => onPress(session)}
      style={[styles.inlineRow, styles.trainingRow]}>
      <TrainingSummary trainingIndex={session.trainingIndex} caption={caption}>
        <SessionStatusBadge session={session} />
      </TrainingSummary>
      <DisclosureIcon />
    </Touchable>
  );
};

const PendingRow = ({training, isNext}) => (
  <View style={[styles.inlineRow, styles.trainingRow]}>
    <TrainingSummary
      trainingIndex={training.trainingIndex}
      caption={`${training.junctionCount} junctions`}>
      {isNext ? (
        <Badge label="Next" tone="info" />
      ) : (
        <CaptionText>Not started</CaptionText>
      )}
    </TrainingSummary>
  </View>
);

/** Lists every training session, aborted ones included, and the trainings still to do. */
const TrainingList = ({
  participant: {sessions, withdrawnAt},
  onSessionPress,
}) => {
  const {completedCount, nextTrainingIndex, remainingTrainings} =
    getTrainingProgress(sessions);
  return (
    <View>
      <View style={[styles.spreadRow, styles.trainingHeader]}>
        <HeadingText>Training</HeadingText>
        <StrongText
          aria-label={`${completedCount} of ${TRAININGS.length} completed`}>{`${completedCount}/${TRAININGS.length}`}</StrongText>
      </View>
      {TRAININGS.map(training => (
        <Fragment key={training.trainingIndex}>
          {sessions
            .filter(session => session.trainingIndex === training.trainingIndex)
            .map(session => (
              <SessionRow
                key={session.id}
                session={session}
                onPress={onSessionPress}
              />
            ))}
          {remainingTrainings.includes(training) && (
            <PendingRow
              training={training}
              isNext={
                !withdrawnAt && training.trainingIndex === nextTrainingIndex
              }
            />
          )}
        </Fragment>
      ))}
    </View>
  );
};

export default TrainingList;
