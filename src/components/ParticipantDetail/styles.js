import {StyleSheet} from 'react-native';
import Colors from 'theme/Colors';
import Metrics from 'theme/Metrics';

export default StyleSheet.create({
  columns: {flex: 1, flexDirection: 'row'},
  pane: {
    width: '33%',
    minWidth: 300,
    borderLeftWidth: 1,
    borderLeftColor: Colors.divider,
    backgroundColor: Colors.white,
  },
  paneContent: {paddingHorizontal: 24, paddingTop: Metrics.gap},
  paneFooter: {padding: 24, paddingTop: 12},
  spreadRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
    paddingVertical: 12,
  },
  trainingRow: {borderTopWidth: 1, borderTopColor: Colors.divider},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: Metrics.smallGap},
  cellLines: {maxWidth: '100%'},
  gateCaption: {width: '100%'},
  action: {flexGrow: 1},
  mainAction: {minHeight: 56},
});
