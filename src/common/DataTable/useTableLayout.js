import {useWindowDimensions} from 'react-native';
import {DISCLOSURE_ICON_SIZE} from 'common/Icon/DisclosureIcon';
import useMeasuredSize from 'hooks/useMeasuredSize';
import Metrics from 'theme/Metrics';
import {CELL_PADDING} from './styles';

/**
 * isStacked is true when the view that receives onLayout is narrower than the
 * columns need. Each row then wraps its cells and labels them itself.
 * trailingWidth is the width of a row's disclosure icon and action.
 */
const useTableLayout = ({columns, isPressable, hasAction = false}) => {
  const {fontScale} = useWindowDimensions();
  const {width, onLayout} = useMeasuredSize();
  const trailingWidth =
    (isPressable ? DISCLOSURE_ICON_SIZE : 0) +
    (hasAction ? Metrics.controlHeight : 0);
  const minWidth = columns.reduce(
    (sum, column) => sum + column.minWidth * fontScale,
    2 * CELL_PADDING + trailingWidth,
  );
  const isStacked = width > 0 && width < minWidth;
  return {
    isStacked,
    trailingWidth,
    onLayout,
    getCellStyle: column => ({
      width: column.minWidth * fontScale,
      flexGrow: column.flexGrow ?? column.minWidth,
    }),
  };
};

export default useTableLayout;
