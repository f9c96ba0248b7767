import {useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import Inert from 'common/Inert/Inert';
import ToastHost from 'common/Toast/ToastHost';
import LockPanel from 'components/Lock/LockPanel';
import {DialogProvider} from 'hooks/useDialog';
import useInactivityTimeout from 'hooks/useInactivityTimeout';
import Rail from './Rail';
import styles from './styles';
import UnsavedProgressNotice from './UnsavedProgressNotice';

/** Surrounds the supervisor screens with the rail, dialogs, toasts and the inactivity lock. */
const SupervisorLayout = ({state, navigation, children}) => {
  const [isLocked, setIsLocked] = useState(false);
  const lockScreens = () => {
    Keyboard.dismiss();
    setIsLocked(true);
  };
  const recordActivity = useInactivityTimeout(lockScreens, !isLocked);

  // Returning false observes each touch without becoming its responder.
  const observeTouch = () => {
    recordActivity();
    return false;
  };

  return (
    <View
      testID="supervisor-layout"
      onStartShouldSetResponderCapture={observeTouch}
      style={styles.container}>
      <Inert isInert={isLocked}>
        <DialogProvider>
          <View style={styles.columns}>
            <Rail
              navigationState={state}
              navigation={navigation}
              onLock={lockScreens}
            />
            <SafeAreaView edges={['right']} style={styles.container}>
              <UnsavedProgressNotice />
              {children}
            </SafeAreaView>
          </View>
          <ToastHost />
        </DialogProvider>
      </Inert>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <LockPanel onUnlock={() => setIsLocked(false)} />
        </View>
      )}
    </View>
  );
};

export default SupervisorLayout;
