import {isInProgress} from 'assessment/sessionState';
import PinDialog from 'common/Dialog/PinDialog';

const describeExit = state => {
  if (isInProgress(state)) {
    return {
      title: 'End this session?',
      message:
        'The session is paused. With the supervisor PIN it ends as aborted and cannot be resumed.',
      isDestructive: true,
    };
  }
  return state.progress?.status === 'completed'
    ? {
        title: 'For the supervisor',
        message: 'Enter the PIN to see the results.',
      }
    : {
        title: 'For the supervisor',
        message: 'Enter the PIN to leave this screen.',
      };
};

const ExitDialog = ({state, dispatch}) => (
  <PinDialog
    {...describeExit(state)}
    onVerified={() => dispatch({type: 'exitConfirmed'})}
    onDismiss={() => dispatch({type: 'exitDialogClosed'})}
  />
);

export default ExitDialog;
