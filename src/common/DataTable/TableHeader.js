import {View} from 'react-native';
import {LabelText} from 'common/Text/Text';
import styles from './styles';

const TableHeader = ({columns, layout}) =>
  !layout.isStacked && (
    <View style={styles.header}>
      {columns.map(column => (
        <View
          key={column.title}
          style={[styles.cell, layout.getCellStyle(column)]}>
          <LabelText>{column.title}</LabelText>
        </View>
      ))}
      <View style={{width: layout.trailingWidth}} />
    </View>
  );

export default TableHeader;
