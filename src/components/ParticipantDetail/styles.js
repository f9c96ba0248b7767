import {StyleSheet} from 'react-native';
import Colors from 'theme/Colors';
import Metrics from 'theme/Metrics';

export default StyleSheet.create({
  columns: {flex: 1, flexDirection: 'row'},
  pane: {
    width: '30%',
    minWidth: 280,
    borderLeftWidth: 1,
    borderLeftColor: Colors.divider,
    backgroundColor: Colors.white,
  },
  paneContent: {gap: Metrics.gap, padding: Metrics.cardPadding, paddingTop: 28},
  paneFooter: {
    padding: Metrics.cardPadding,
    borderTopWidth: 1,
    borderTopColor: Colors.divider,
  },
  inlineRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Metrics.smallGap,
  },
  spreadRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 4,
  },
  trainingHeader: {paddingBottom: 12},
  trainingRow: {
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: Colors.divider,
  },
  trainingSummary: {flex: 1},
  note: {gap: 4},
  trendCard: {gap: Metrics.smallGap},
  legend: {flexDirection: 'row', flexWrap: 'wrap', columnGap: Metrics.smallGap},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: Metrics.smallGap},
  cellLines: {maxWidth: '100%'},
  gateCaption: {width: '100%'},
  action: {flexGrow: 1},
  mainAction: {minHeight: 56},
});
