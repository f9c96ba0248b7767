import {StyleSheet} from 'react-native';
import Colors from 'theme/Colors';
import Metrics from 'theme/Metrics';

export default StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: Colors.white,
  },
  stripedRow: {backgroundColor: Colors.tableStripe},
  headerRow: {backgroundColor: Colors.tableHeader},
  cells: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: 6,
  },
  headerCells: {minHeight: 44},
  cell: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 4,
    padding: 6,
  },
  action: {width: Metrics.controlHeight},
  stackedCells: {flexWrap: 'wrap', columnGap: Metrics.gap, paddingVertical: 4},
  stackedCell: {
    flexDirection: 'column',
    flexWrap: 'nowrap',
    alignItems: 'flex-start',
    gap: 0,
    maxWidth: '100%',
  },
  stackedContent: {padding: 0, maxWidth: '100%'},
});
