import {StyleSheet} from 'react-native';
import Colors from 'theme/Colors';
import Metrics from 'theme/Metrics';

export default StyleSheet.create({
  container: {flex: 1},
  columns: {flex: 1, flexDirection: 'row'},
  rail: {backgroundColor: Colors.navy},
  railContent: {
    flexGrow: 1,
    gap: 4,
    paddingHorizontal: 7,
    paddingVertical: Metrics.gap,
  },
  logo: {alignItems: 'center', paddingBottom: 12},
  railButton: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 10,
    borderRadius: Metrics.radius,
  },
  selectedRailButton: {backgroundColor: Colors.accentStrong},
  railText: {color: Colors.textOnNavy, fontSize: 13, textAlign: 'center'},
  spacer: {flexGrow: 1},
  banner: {padding: Metrics.smallGap},
});
