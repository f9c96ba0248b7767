import {StyleSheet, View} from 'react-native';
import {CaptionText} from 'common/Text/Text';
import Colors from 'theme/Colors';

/** progress runs from 0 to 1. */
const ProgressBar = ({label, progress}) => {
  const percentage = Math.floor(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.container}>
      <CaptionText>{`${percentage} %`}</CaptionText>
      <View style={styles.track}>
        <View style={[styles.fill, {width: `${percentage}%`}]} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {gap: 4},
  track: {
    height: 8,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: Colors.divider,
  },
  fill: {height: '100%', backgroundColor: Colors.accentStrong},
});

export default ProgressBar;
