import {StyleSheet} from 'react-native';
import Colors from 'theme/Colors';

export const CELL_PADDING = 6;

const centredRow = {flexDirection: 'row', alignItems: 'center'};

export default StyleSheet.create({
  header: {
    ...centredRow,
    minHeight: 44,
    paddingHorizontal: CELL_PADDING,
    backgroundColor: Colors.tableHeader,
  },
  row: {...centredRow, backgroundColor: Colors.white},
  stripedRow: {backgroundColor: Colors.tableStripe},
  rowBody: {
    ...centredRow,
    flex: 1,
    minHeight: 52,
    paddingHorizontal: CELL_PADDING,
  },
  cells: {...centredRow, flex: 1},
  stackedCells: {
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    paddingVertical: 4,
  },
  cell: {flexShrink: 1, padding: CELL_PADDING},
  cellContent: {...centredRow, flexWrap: 'wrap', gap: 4},
});
