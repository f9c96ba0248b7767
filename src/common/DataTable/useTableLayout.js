import {useWindowDimensions} from 'react-native';
import useMeasuredSize from 'hooks/useMeasuredSize';

/**
 * isStacked is true when the view that receives onLayout is narrower than the
 * columns need. Each row then wraps its cells and labels them itself.
 */
const useTableLayout = columns => {
  const {fontScale} = useWindowDimensions();
  const {width, onLayout} = useMeasuredSize();
  const minWidth =
    columns.reduce((sum, column) => sum + column.minWidth, 0) * fontScale;
  return {isStacked: width > 0 && width < minWidth, onLayout};
};

export default useTableLayout;
