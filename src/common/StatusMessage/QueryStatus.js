import {ActivityIndicator, StyleSheet} from 'react-native';
import Button from 'common/Button/Button';
import Colors from 'theme/Colors';
import StatusMessage from './StatusMessage';

/** The error or loading state of a query that has no data to show. */
const QueryStatus = ({query}) =>
  query.isError ? (
    <StatusMessage icon="warning" message="These records could not be loaded.">
      <Button
        label="Try again"
        variant="secondary"
        isBusy={query.isFetching}
        onPress={query.refetch}
      />
    </StatusMessage>
  ) : (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={Colors.accent}
      style={styles.indicator}
    />
  );

const styles = StyleSheet.create({
  indicator: {flexGrow: 1},
});

export default QueryStatus;
