import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Touchable from 'common/Touchable/Touchable';
import styles from './styles';

const LONG_PRESS_MS = 1000;
const CORNER_SIZE = 72;

/** The invisible target in the top right corner that asks for the PIN. */
const ExitCorner = ({onLongPress}) => {
  const insets = useSafeAreaInsets();
  return (
    <Touchable
      testID="exit-corner"
      aria-label="Supervisor exit"
      accessibilityHint="Press and hold"
      accessibilityActions={[{name: 'longpress', label: 'Exit with PIN'}]}
      onAccessibilityAction={onLongPress}
      android_disableSound
      delayLongPress={LONG_PRESS_MS}
      onLongPress={onLongPress}
      style={[
        styles.exitCorner,
        {width: CORNER_SIZE + insets.right, height: CORNER_SIZE + insets.top},
      ]}
    />
  );
};

export default ExitCorner;
