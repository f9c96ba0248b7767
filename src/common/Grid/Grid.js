import {Children} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import useMeasuredSize from 'hooks/useMeasuredSize';
import Metrics from 'theme/Metrics';

const getColumnWidth = (gridWidth, minWidth, cellCount) => {
  const availableWidth = gridWidth + Metrics.gap;
  const maxColumnCount = Math.floor(availableWidth / (minWidth + Metrics.gap));
  const rowCount = Math.ceil(cellCount / Math.max(maxColumnCount, 1));
  const columnCount = Math.ceil(cellCount / rowCount);
  // One spare point keeps pixel rounding from wrapping the last column.
  return (availableWidth - 1) / columnCount - Metrics.gap;
};

/**
 * Lays out children in equal columns and balanced rows. minColumnWidth follows the
 * font scale. isLastRowStretched widens the cells of an incomplete row to fill it.
 */
const Grid = ({minColumnWidth, isLastRowStretched = false, children}) => {
  const {fontScale} = useWindowDimensions();
  const {width, onLayout} = useMeasuredSize();
  const cells = Children.toArray(children);
  const minWidth = minColumnWidth * fontScale;
  const cellStyle = {
    width: width > 0 ? getColumnWidth(width, minWidth, cells.length) : minWidth,
    flexGrow: isLastRowStretched ? 1 : 0,
  };
  return (
    <View onLayout={onLayout} style={styles.grid}>
      {cells.map(cell => (
        <View key={cell.key} style={cellStyle}>
          {cell}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: Metrics.gap},
});

export default Grid;
