import Button from 'common/Button/Button';
import MessageScreen from 'common/MessageScreen/MessageScreen';

const HAND_BACK_MESSAGE = 'Please hand the tablet back to your supervisor.';

const SessionComplete = ({session, score, onShowResults}) => (
  <MessageScreen
    icon="flag"
    title="Thank you"
    message={
      session.kind === 'training'
        ? `You remembered ${score.firstTryCorrect} of ${session.junctionCount} turns first time.\n${HAND_BACK_MESSAGE}`
        : HAND_BACK_MESSAGE
    }>
    <Button
      isLarge
      label="Show results"
      icon="lock"
      variant="secondary"
      onPress={onShowResults}
    />
  </MessageScreen>
);

export default SessionComplete;
