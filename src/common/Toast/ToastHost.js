import {StyleSheet, View} from 'react-native';
import Toast from 'react-native-toast-message';
import Notice from 'common/Notice/Notice';
import Colors from 'theme/Colors';
import Metrics from 'theme/Metrics';

export const showToast = message =>
  Toast.show({type: 'success', text1: message});

const TOAST_CONFIG = {
  success: ({text1, isVisible}) =>
    isVisible && (
      <View style={styles.toast}>
        <Notice tone="success" message={text1} />
      </View>
    ),
};

// The root KeyboardAvoidingView already lifts the toast above the keyboard.
const ToastHost = () => (
  <Toast config={TOAST_CONFIG} position="bottom" avoidKeyboard={false} />
);

const styles = StyleSheet.create({
  toast: {
    maxWidth: '90%',
    borderRadius: Metrics.radius,
    boxShadow: `0 2px 12px ${Colors.backdrop}`,
  },
});

export default ToastHost;
