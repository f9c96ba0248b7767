import {View} from 'react-native';
import DisclosureIcon from 'common/Icon/DisclosureIcon';
import {BodyText, CaptionText} from 'common/Text/Text';
import Touchable from 'common/Touchable/Touchable';
import styles from './styles';

const TableCell = ({column, record, layout}) => {
  const value = column.renderCell(record);
  // A screen reader does not connect a cell to the header row.
  const label = layout.isStacked ? undefined : `${column.title}, ${value}`;
  return (
    <View style={[styles.cell, layout.getCellStyle(column)]}>
      {layout.isStacked && <CaptionText>{column.title}</CaptionText>}
      {typeof value === 'object' ? (
        <View style={styles.cellContent}>{value}</View>
      ) : (
        <BodyText aria-label={label}>{value}</BodyText>
      )}
    </View>
  );
};

/** action is a control at the end of the row, outside the area that calls onPress. */
const TableRow = ({
  columns,
  record,
  rowIndex,
  layout,
  action,
  testID,
  onPress,
}) => {
  const RowBody = onPress ? Touchable : View;
  return (
    <View
      testID={testID}
      style={[styles.row, rowIndex % 2 === 1 && styles.stripedRow]}>
      <RowBody
        accessible
        onPress={onPress && (() => onPress(record))}
        style={styles.rowBody}>
        <View style={[styles.cells, layout.isStacked && styles.stackedCells]}>
          {columns.map(column => (
            <TableCell
              key={column.title}
              column={column}
              record={record}
              layout={layout}
            />
          ))}
        </View>
        {onPress && <DisclosureIcon />}
      </RowBody>
      {action}
    </View>
  );
};

export default TableRow;
