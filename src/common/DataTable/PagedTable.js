import {FlatList, StyleSheet, View} from 'react-native';
import usePagePadding from 'common/Page/usePagePadding';
import QueryStatus from 'common/StatusMessage/QueryStatus';
import Colors from 'theme/Colors';
import Metrics from 'theme/Metrics';
import TableHeader from './TableHeader';
import TableRow from './TableRow';
import useTableLayout from './useTableLayout';

/**
 * A whole page: header above a virtualized table, which loads the pages of an
 * infinite query as it scrolls. query.data is the array of loaded records.
 */
const PagedTable = ({
  query,
  columns,
  header,
  emptyState,
  rowTestID,
  renderRowAction,
  onRowPress,
}) => {
  const padding = usePagePadding();
  const layout = useTableLayout({
    columns,
    isPressable: Boolean(onRowPress),
    hasAction: Boolean(renderRowAction),
  });
  const records = query.isSuccess ? query.data : [];
  const hasRecords = records.length > 0;

  const loadNextPage = () => {
    if (query.hasNextPage) {
      query.fetchNextPage({cancelRefetch: false});
    }
  };

  const renderRow = ({item, index}) => (
    <View style={styles.cardBody}>
      <TableRow
        columns={columns}
        record={item}
        rowIndex={index}
        layout={layout}
        action={renderRowAction?.(item)}
        testID={rowTestID}
        onPress={onRowPress}
      />
    </View>
  );

  return (
    <FlatList
      data={records}
      renderItem={renderRow}
      initialNumToRender={15}
      onEndReached={loadNextPage}
      keyboardShouldPersistTaps="handled"
      removeClippedSubviews={false}
      contentContainerStyle={[styles.content, padding]}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {hasRecords && (
            <View style={[styles.cardBody, styles.cardTop]}>
              <View onLayout={layout.onLayout}>
                <TableHeader columns={columns} layout={layout} />
              </View>
            </View>
          )}
        </View>
      }
      ListEmptyComponent={
        query.isSuccess ? emptyState : <QueryStatus query={query} />
      }
      ListFooterComponent={
        hasRecords ? (
          <View style={[styles.cardBody, styles.cardBottom]} />
        ) : null
      }
    />
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  header: {gap: Metrics.gap},
  cardBody: {
    paddingHorizontal: Metrics.cardPadding,
    backgroundColor: Colors.white,
  },
  cardTop: {
    paddingTop: Metrics.cardPadding,
    borderTopLeftRadius: Metrics.radius,
    borderTopRightRadius: Metrics.radius,
  },
  cardBottom: {
    height: Metrics.cardPadding,
    borderBottomLeftRadius: Metrics.radius,
    borderBottomRightRadius: Metrics.radius,
  },
});

export default PagedTable;
