import {StyleSheet, View} from 'react-native';
import {isPaused} from 'assessment/sessionState';
import Inert from 'common/Inert/Inert';
import MessageScreen from 'common/MessageScreen/MessageScreen';
import useBackButton from 'hooks/useBackButton';
import ExitCorner from './ExitCorner';
import ExitDialog from './ExitDialog';
import PhaseScreen from './PhaseScreen';
import StorageErrorScreen from './StorageErrorScreen';
import styles from './styles';
import useSession from './useSession';
import useSessionExit from './useSessionExit';
import useTurnInput from './useTurnInput';

const UNTIMED_PHASES = ['handover', 'instructions', 'finished'];

/** The only screen in participant mode. It draws the session's phase, from Handover on. */
const Session = () => {
  const {state, dispatch} = useSession();
  const turnInput = useTurnInput(dispatch);
  useSessionExit(state);
  useBackButton();

  const hasStorageError = state.saveStatus !== 'ok';
  // The overlay is opaque, so that a pause gives no extra time with the stimulus.
  const hasOverlay =
    hasStorageError ||
    (isPaused(state) && !UNTIMED_PHASES.includes(state.phase));

  return (
    <View
      testID="session-container"
      collapsable={false}
      onStartShouldSetResponderCapture={turnInput.observeTouchDown}
      style={styles.container}>
      <Inert isInert={state.isExitDialogOpen}>
        <Inert isInert={hasOverlay}>
          <PhaseScreen
            state={state}
            dispatch={dispatch}
            turnInput={turnInput}
          />
        </Inert>
        {hasOverlay && (
          <View
            style={[
              StyleSheet.absoluteFill,
              !hasStorageError && styles.nonInteractive,
            ]}>
            {hasStorageError ? (
              <StorageErrorScreen
                isRetrying={state.saveStatus === 'retrying'}
                onRetry={() => dispatch({type: 'saveRetried'})}
              />
            ) : (
              <MessageScreen icon="pause" title="Paused" />
            )}
          </View>
        )}
        <ExitCorner onLongPress={() => dispatch({type: 'exitDialogOpened'})} />
      </Inert>
      {state.isExitDialogOpen && (
        <ExitDialog state={state} dispatch={dispatch} />
      )}
    </View>
  );
};

export default Session;
