import Button from 'common/Button/Button';
import MessageScreen from 'common/MessageScreen/MessageScreen';

const StorageErrorScreen = ({isRetrying, onRetry}) => (
  <MessageScreen
    icon="pause"
    title="Let’s take a short break"
    message="You have done nothing wrong. Please hand the tablet to your supervisor."
    supervisorNote="Supervisor: the tablet could not save. Check free storage without closing TenTurns, then try again. The last answer is kept.">
    <Button isLarge label="Try again" isBusy={isRetrying} onPress={onRetry} />
  </MessageScreen>
);

export default StorageErrorScreen;
