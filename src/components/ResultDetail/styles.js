import {StyleSheet} from 'react-native';
import Colors from 'theme/Colors';
import Metrics from 'theme/Metrics';

const IMAGE_MARGIN = 12;

export default StyleSheet.create({
  // The padding gives the summary image a margin, and is cancelled on screen.
  summaryContainer: {margin: -IMAGE_MARGIN},
  summary: {
    gap: Metrics.gap,
    padding: IMAGE_MARGIN,
    backgroundColor: Colors.page,
  },
  annotationsCard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: Metrics.smallGap,
    paddingVertical: Metrics.smallGap,
    paddingRight: Metrics.smallGap,
  },
  valueRow: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: Metrics.smallGap,
    maxWidth: '100%',
  },
  tile: {
    flexGrow: 1,
    gap: 0,
    paddingVertical: 12,
    paddingRight: Metrics.smallGap,
  },
  tileValue: {color: Colors.accentStrong, fontSize: 28},
  landmark: {flexDirection: 'row', alignItems: 'center', gap: 12},
  chartCard: {gap: Metrics.smallGap},
});
