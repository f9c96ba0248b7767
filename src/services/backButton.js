import {BackHandler} from 'react-native';

const backButton = {
  /**
   * Calls listener instead of Android's default back action. The most recent
   * listener takes the event. Returns a function that unsubscribes.
   */
  intercept: listener => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        listener();
        return true;
      },
    );
    return () => subscription.remove();
  },
};

export default backButton;
