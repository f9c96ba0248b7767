import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {getLandmark} from 'assessment/landmarks';
import {
  getJunction,
  getLastResponse,
  isReminderAvailable,
} from 'assessment/sessionState';
import JunctionScene from 'common/JunctionScene/JunctionScene';
import SceneNotice from 'common/SceneNotice/SceneNotice';
import StepCounter from 'common/StepCounter/StepCounter';
import {ParticipantText} from 'common/Text/Text';
import useLayout from 'hooks/useLayout';
import useMeasuredSize from 'hooks/useMeasuredSize';
import FeedbackMark from './FeedbackMark';
import {getRecallMessage} from './messages';
import ReminderButton from './ReminderButton';
import styles from './styles';
import TurnButtons from './TurnButtons';

// A non-breaking space keeps the line's height, so the scene does not move.
const BLANK_MESSAGE = '\u00A0';

// SafeAreaView would move the buttons natively, without the render that measures them.
const usePanelStyle = () => {
  const {pagePadding} = useLayout();
  const insets = useSafeAreaInsets();
  return {
    gap: pagePadding / 2,
    paddingTop: pagePadding / 2,
    paddingBottom: pagePadding + insets.bottom,
    paddingHorizontal: pagePadding + Math.max(insets.left, insets.right),
  };
};

/**
 * Draws the recallNotice, prompt, feedback and correction phases. Mounting the
 * scene under the notice keeps its drawing time out of the first prompt's latency.
 */
const RecallPhase = ({state, turnInput, onReminderPress}) => {
  const panelStyle = usePanelStyle();
  // Rendering after each layout makes the turn buttons measure themselves again.
  const {onLayout} = useMeasuredSize();
  const {session, phase} = state;
  const junction = getJunction(state);
  const isPrompt = phase === 'prompt';
  const isFeedback = phase === 'feedback';
  const isCorrection = phase === 'correction';
  const message = getRecallMessage(state);

  const announcement = isPrompt
    ? `${getLandmark(junction.landmarkId).label}. ${message}`
    : message;
  useEffect(() => {
    if (announcement) {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [announcement]);

  return (
    <View onLayout={onLayout} style={styles.container}>
      <View style={styles.container}>
        {/* The landmark is absent between prompts, so that a retry has a visible onset. */}
        <JunctionScene
          landmarkId={isPrompt || isCorrection ? junction.landmarkId : null}
          turn={
            isCorrection || state.isReminderShown ? junction.correctTurn : null
          }
        />
        {phase === 'recallNotice' ? (
          <SceneNotice
            title="Now it is your turn"
            message="Tap the way you went at each picture."
          />
        ) : (
          <StepCounter
            label={`Step ${junction.index} of ${session.junctionCount}`}
          />
        )}
        {isFeedback && session.kind === 'training' && (
          <FeedbackMark isCorrect={getLastResponse(state).correct} />
        )}
        {(isPrompt || isFeedback) && isReminderAvailable(state) && (
          <ReminderButton isDisabled={!isPrompt} onPress={onReminderPress} />
        )}
      </View>
      <View style={panelStyle}>
        <ParticipantText isStrong style={styles.message}>
          {message ?? BLANK_MESSAGE}
        </ParticipantText>
        <TurnButtons isDisabled={!isPrompt} turnInput={turnInput} />
      </View>
    </View>
  );
};

export default RecallPhase;
