import {View} from 'react-native';
import MessageScreen from 'common/MessageScreen/MessageScreen';
import Handover from 'components/Handover/Handover';
import Instructions from 'components/Instructions/Instructions';
import RecallPhase from 'components/RecallPhase/RecallPhase';
import SessionComplete from 'components/SessionComplete/SessionComplete';
import StudyPhase from 'components/StudyPhase/StudyPhase';
import styles from './styles';

const PhaseScreen = ({state, dispatch, turnInput}) => {
  switch (state.phase) {
    case 'handover':
      return (
        <Handover
          onSessionSaved={session => dispatch({type: 'sessionSaved', session})}
        />
      );
    case 'instructions':
      return (
        <Instructions
          session={state.session}
          onContinue={() => dispatch({type: 'instructionsConfirmed'})}
        />
      );
    case 'studyNotice':
    case 'study':
      return (
        <View style={styles.nonInteractive}>
          <StudyPhase
            session={state.session}
            junctionIndex={state.junctionIndex}
            onsetTimestamp={
              state.phase === 'study' ? state.onsetTimestamp : null
            }
            isNoticeShown={state.phase === 'studyNotice'}
          />
        </View>
      );
    case 'finished':
      return state.progress.status === 'completed' ? (
        <SessionComplete
          session={state.session}
          score={state.progress.score}
          onShowResults={() => dispatch({type: 'exitDialogOpened'})}
        />
      ) : (
        <MessageScreen icon="hourglass" title="Ending the session" />
      );
    default:
      return (
        <RecallPhase
          state={state}
          turnInput={turnInput}
          onReminderPress={() => dispatch({type: 'reminderRequested'})}
        />
      );
  }
};

export default PhaseScreen;
