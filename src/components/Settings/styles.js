import {StyleSheet} from 'react-native';
import Metrics from 'theme/Metrics';

export default StyleSheet.create({
  stack: {gap: Metrics.gap},
  columns: {flexDirection: 'row'},
  column: {flex: 1},
});
