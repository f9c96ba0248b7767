import {Pressable, StyleSheet} from 'react-native';
import {useIsInert} from 'common/Inert/Inert';
import Metrics from 'theme/Metrics';

/** The base of every pressable control: a role, a minimum size and a pressed state. */
const Touchable = ({isDisabled = false, style, ...props}) => {
  const isInert = useIsInert();
  return (
    <Pressable
      role="button"
      {...props}
      disabled={isDisabled || isInert}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
    />
  );
};

const styles = StyleSheet.create({
  target: {minHeight: Metrics.controlHeight, minWidth: Metrics.controlHeight},
  pressed: {opacity: Metrics.pressedOpacity},
});

export default Touchable;
