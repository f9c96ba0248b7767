import {View} from 'react-native';
import {LabelText} from 'common/Text/Text';
import styles from './styles';

const TableHeader = ({columns, hasActionColumn = false}) => (
  <View style={[styles.row, styles.headerRow]}>
    <View style={[styles.cells, styles.headerCells]}>
      {columns.map(column => (
        <View key={column.title} style={[styles.cell, {flex: column.minWidth}]}>
          <LabelText>{column.title}</LabelText>
        </View>
      ))}
    </View>
    {hasActionColumn && <View style={styles.action} />}
  </View>
);

export default TableHeader;
