import Button from 'common/Button/Button';
import MessageScreen from 'common/MessageScreen/MessageScreen';
import {CorruptDatabaseError, NewerDatabaseError} from 'store/errors';

const describeError = error => {
  if (error instanceof NewerDatabaseError) {
    return {
      title: 'These records need a newer TenTurns',
      message:
        'They were saved by a newer version of the app, and have not been changed. Update TenTurns without uninstalling it.',
    };
  }
  if (error instanceof CorruptDatabaseError) {
    return {
      title: 'The study records cannot be read',
      message:
        'The database on this tablet may be damaged. It has not been changed. Do not uninstall TenTurns: contact your study’s technical support.',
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
