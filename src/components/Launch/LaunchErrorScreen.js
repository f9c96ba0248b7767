import Button from 'common/Button/Button';
import MessageScreen from 'common/MessageScreen/MessageScreen';
import {UnreadableDatabaseError, NewerDatabaseError} from 'store/errors';

const describeError = error => {
  if (error instanceof NewerDatabaseError) {
    return {
      title: 'These records need a newer TenTurns',
      message:
        'They were saved by a newer version of the app, and have not been changed. Update TenTurns without uninstalling it.',
    };
  }
  if (error instanceof UnreadableDatabaseError) {
    return {
      title: 'The study records cannot be read',
      message:
        'The database may be damaged, or the tablet’s storage may be full. Nothing has been changed. If freeing storage does not help, contact your study’s technical support, and do not uninstall TenTurns.',
    };
  }
  return {
    title: 'TenTurns could not start',
    message: 'Check free storage on this tablet, then try again.',
  };
};

const LaunchErrorScreen = ({error, onRetry}) => (
  <MessageScreen
    icon="warning"
    {...describeError(error)}
    supervisorNote={`Technical detail: ${error.message}`}>
    <Button isLarge label="Try again" onPress={onRetry} />
  </MessageScreen>
);

export default LaunchErrorScreen;
