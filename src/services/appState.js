import {AppState, Platform} from 'react-native';

const appState = {
  /**
   * Calls listener with 'active', 'inactive' (covered by system UI) or
   * 'background'. Returns a function that unsubscribes.
   */
  subscribe: listener => {
    const subscriptions = [AppState.addEventListener('change', listener)];
    // Android has no 'inactive' state. It emits 'blur' under the notification shade.
    if (Platform.OS === 'android') {
      const emitInForeground = state => {
        if (AppState.currentState === 'active') {
          listener(state);
        }
      };
      subscriptions.push(
        AppState.addEventListener('blur', () => emitInForeground('inactive')),
        AppState.addEventListener('focus', () => emitInForeground('active')),
      );
    }
    return () => subscriptions.forEach(subscription => subscription.remove());
  },
};

export default appState;
