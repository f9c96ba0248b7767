import {useEffect, useEffectEvent, useSyncExternalStore} from 'react';
import {SafeAreaView} from 'react-native-safe-area-context';
import Button from 'common/Button/Button';
import Notice from 'common/Notice/Notice';
import useAction from 'hooks/useAction';
import useServices from 'hooks/useServices';
import styles from './styles';

/**
 * Shown after the supervisor leaves a session whose last save failed. The save is
 * retried whenever they return to the app, as they do after freeing storage.
 */
const UnsavedProgressNotice = () => {
  const {appState, repository} = useServices();
  const hasUnsavedProgress = useSyncExternalStore(
    repository.subscribeToWrites,
    repository.hasUnsavedProgress,
  );
  const {runAction, isBusy} = useAction(repository.runPendingWrites);

  const handleAppState = useEffectEvent(state => {
    if (state === 'active') {
      runAction();
    }
  });
  useEffect(
    () => appState.subscribe(state => handleAppState(state)),
    [appState],
  );

  return (
    hasUnsavedProgress && (
      <SafeAreaView edges={['top']} style={styles.banner}>
        <Notice
          tone="danger"
          message="The end of the last session is not saved yet. Free some storage without closing TenTurns."
          action={
            <Button label="Save now" isBusy={isBusy} onPress={runAction} />
          }
        />
      </SafeAreaView>
    )
  );
};

export default UnsavedProgressNotice;
