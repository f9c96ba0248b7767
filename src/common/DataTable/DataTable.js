import {View} from 'react-native';
import TableHeader from './TableHeader';
import TableRow from './TableRow';
import useTableLayout from './useTableLayout';

/**
 * A striped table of records, each with an id. A column is {title, minWidth,
 * flexGrow?, renderCell(record)}. Columns share the spare width in proportion to
 * flexGrow, which defaults to minWidth.
 */
const DataTable = ({columns, records, rowTestID, onRowPress}) => {
  const layout = useTableLayout({columns, isPressable: Boolean(onRowPress)});
  return (
    <View onLayout={layout.onLayout}>
      <TableHeader columns={columns} layout={layout} />
      {records.map((record, rowIndex) => (
        <TableRow
          key={record.id}
          columns={columns}
          record={record}
          rowIndex={rowIndex}
          layout={layout}
          testID={rowTestID}
          onPress={onRowPress}
        />
      ))}
    </View>
  );
};

export default DataTable;
