import {View} from 'react-native';
import TableHeader from './TableHeader';
import TableRow from './TableRow';
import useTableLayout from './useTableLayout';

/**
 * A striped table of records, each with an id. A column is {title, minWidth,
 * renderCell(record)}, and columns share the width in proportion to minWidth.
 */
const DataTable = ({columns, records, rowTestID, onRowPress}) => {
  const {isStacked, onLayout} = useTableLayout(columns);
  return (
    <View onLayout={onLayout}>
      {!isStacked && <TableHeader columns={columns} />}
      {records.map((record, rowIndex) => (
        <TableRow
          key={record.id}
          columns={columns}
          record={record}
          rowIndex={rowIndex}
          isStacked={isStacked}
          testID={rowTestID}
          onPress={onRowPress}
        />
      ))}
    </View>
  );
};

export default DataTable;
