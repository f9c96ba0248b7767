import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ParticipantText} from 'common/Text/Text';
import useLayout from 'hooks/useLayout';
import Colors from 'theme/Colors';
import Metrics from 'theme/Metrics';

/** The counter in the top left corner of the study and recall phases. */
const StepCounter = ({label}) => {
  const insets = useSafeAreaInsets();
  const {isPortrait, pagePadding} = useLayout();
  return (
    <View
      style={[
        styles.counter,
        !isPortrait && styles.besideSign,
        {
          top: insets.top + pagePadding,
          left: insets.left + pagePadding,
          paddingHorizontal: pagePadding,
        },
      ]}>
      <ParticipantText isStrong style={styles.label}>
        {label}
      </ParticipantText>
    </View>
  );
};

const styles = StyleSheet.create({
  counter: {
    position: 'absolute',
    paddingVertical: 8,
    borderRadius: Metrics.largeRadius,
    backgroundColor: Colors.navy,
    pointerEvents: 'none',
  },
  // Large text wraps instead of covering the landmark's sign.
  besideSign: {maxWidth: '28%'},
  label: {color: Colors.white, textAlign: 'center'},
});

export default StepCounter;
