import {View} from 'react-native';
import {BodyText, CaptionText} from 'common/Text/Text';
import Touchable from 'common/Touchable/Touchable';
import styles from './styles';

const TableCell = ({column, record, isStacked}) => {
  const value = column.renderCell(record);
  const content =
    typeof value === 'object' ? value : <BodyText>{value}</BodyText>;
  return isStacked ? (
    <View style={[styles.cell, styles.stackedCell]}>
      <CaptionText>{column.title}</CaptionText>
      <View style={[styles.cell, styles.stackedContent]}>{content}</View>
    </View>
  ) : (
    <View style={[styles.cell, {flex: column.minWidth}]}>{content}</View>
  );
};

/** action is a control at the end of the row, outside the area that calls onPress. */
const TableRow = ({
  columns,
  record,
  rowIndex,
  isStacked,
  action,
  testID,
  onPress,
}) => {
  const Cells = onPress ? Touchable : View;
  return (
    <View
      testID={testID}
      style={[styles.row, rowIndex % 2 === 1 && styles.stripedRow]}>
      <Cells
        onPress={onPress && (() => onPress(record))}
        style={[styles.cells, isStacked && styles.stackedCells]}>
        {columns.map(column => (
          <TableCell
            key={column.title}
            column={column}
            record={record}
            isStacked={isStacked}
          />
        ))}
      </Cells>
      {action}
    </View>
  );
};

export default TableRow;
