import {Fragment} from 'react';
import {View} from 'react-native';
import {getTrainingProgress, TRAININGS} from 'assessment/training';
import Badge from 'common/Badge/Badge';
import SessionStatusBadge from 'common/Badge/SessionStatusBadge';
import {CaptionText, HeadingText, StrongText} from 'common/Text/Text';
import Touchable from 'common/Touchable/Touchable';
import {formatDate, formatPercentage} from 'utils/format';
import styles from './styles';

const TrainingTitle = ({trainingIndex, caption}) => (
  <View>
    <StrongText>{`Training ${trainingIndex}`}</StrongText>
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
      style={[styles.spreadRow, styles.trainingRow]}>
      <TrainingTitle trainingIndex={session.trainingIndex} caption={caption} />
      <SessionStatusBadge session={session} />
    </Touchable>
  );
};

const PendingRow = ({training, isNext}) => (
  <View style={[styles.spreadRow, styles.trainingRow]}>
    <TrainingTitle
      trainingIndex={training.trainingIndex}
      caption={`${training.junctionCount} junctions`}
    />
    {isNext ? (
      <Badge label="Next" tone="info" />
    ) : (
      <CaptionText>Not started</CaptionText>
    )}
  </View>
);

/** Lists every training session, aborted ones included, and the trainings still to do. */
const TrainingList = ({sessions, onSessionPress}) => {
  const {completedCount, nextTrainingIndex, remainingTrainings} =
    getTrainingProgress(sessions);
  return (
    <View>
      <View style={styles.spreadRow}>
        <HeadingText>Training</HeadingText>
        <HeadingText>{`${completedCount}/${TRAININGS.length}`}</HeadingText>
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
              isNext={training.trainingIndex === nextTrainingIndex}
            />
          )}
        </Fragment>
      ))}
    </View>
  );
};

export default TrainingList;
