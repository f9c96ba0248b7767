import {View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {
  getJunction,
  getLastResponse,
  isReminderAvailable,
} from 'assessment/sessionState';
import JunctionScene from 'common/JunctionScene/JunctionScene';
import StepCounter from 'common/StepCounter/StepCounter';
import {ParticipantText} from 'common/Text/Text';
import useLayout from 'hooks/useLayout';
import useMeasuredSize from 'hooks/useMeasuredSize';
import FeedbackMark from './FeedbackMark';
import ReminderButton from './ReminderButton';
import styles from './styles';
import TurnButtons from './TurnButtons';

// A non-breaking space keeps the line's height, so the scene does not move.
const BLANK_MESSAGE = '\u00A0';

const getMessage = state => {
  if (state.phase === 'prompt') {
    return state.attempt === 1
      ? 'Which way did you go here?'
      : 'Please choose again.';
  }
  if (state.phase === 'correction') {
    return 'This was the way.';
  }
  if (state.session.kind === 'evaluation') {
    return BLANK_MESSAGE;
  }
  const {correct, chosen} = getLastResponse(state);
  if (correct) {
    return 'That’s correct.';
  }
  return chosen === 'timeout' ? 'Time ran out.' : 'Not that way.';
};

/** Draws the prompt, feedback and correction phases. */
const RecallPhase = ({state, turnInput, onReminderPress}) => {
  const {pagePadding} = useLayout();
  // Rendering after each layout makes the turn buttons measure themselves again.
  const {onLayout} = useMeasuredSize();
  const {session, phase} = state;
  const junction = getJunction(state);
  const isPrompt = phase === 'prompt';
  const isFeedback = phase === 'feedback';
  const isTurnShown = phase === 'correction' || state.isReminderShown;

  return (
    <View onLayout={onLayout} style={styles.container}>
      <View style={styles.container}>
        {/* The landmark is absent between prompts, so that a retry has a visible onset. */}
        <JunctionScene
          landmarkId={isFeedback ? null : junction.landmarkId}
          turn={isTurnShown ? junction.correctTurn : null}
        />
        <StepCounter
          label={`Step ${junction.index} of ${session.junctionCount}`}
        />
        {isFeedback && session.kind === 'training' && (
          <FeedbackMark isCorrect={getLastResponse(state).correct} />
        )}
        {isReminderAvailable(state) && !isTurnShown && (
          <ReminderButton isDisabled={!isPrompt} onPress={onReminderPress} />
        )}
      </View>
      <SafeAreaView edges={['left', 'right', 'bottom']}>
        <View
          style={{
            padding: pagePadding,
            paddingTop: pagePadding / 2,
            gap: pagePadding / 2,
          }}>
          <View aria-live="polite" collapsable={false}>
            <ParticipantText isStrong style={styles.message}>
              {getMessage(state)}
            </ParticipantText>
          </View>
          <TurnButtons isDisabled={!isPrompt} turnInput={turnInput} />
        </View>
      </SafeAreaView>
    </View>
  );
};

export default RecallPhase;
