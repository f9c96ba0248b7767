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
  wrappingRow: {flexDirection: 'row', flexWrap: 'wrap', gap: Metrics.gap},
  marksCard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: Metrics.smallGap,
    paddingVertical: Metrics.smallGap,
    paddingRight: Metrics.smallGap,
  },
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: Metrics.smallGap,
    maxWidth: '100%',
  },
  tile: {flexGrow: 1, minWidth: 140, gap: 0, paddingVertical: 12},
  tileValue: {color: Colors.accentStrong, fontSize: 28},
  landmark: {flexDirection: 'row', alignItems: 'center', gap: 12},
  detail: {maxWidth: '100%', paddingRight: Metrics.gap},
});
