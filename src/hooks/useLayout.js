import {useWindowDimensions} from 'react-native';

// Below Android's 600 dp tablet threshold, because system bars reduce the window.
const MIN_TABLET_SIDE = 500;
const MIN_WIDE_WIDTH = 900;
const MIN_PANE_LAYOUT_WIDTH = 1010;

/**
 * Classifies the current window.
 * isCompact: phone-sized. These also depend on fontScale:
 * isNarrow: too narrow for side-by-side content.
 * isShort: too short for decoration.
 * hasPane: wide enough for a side pane beside a table.
 */
const useLayout = () => {
  const {width, height, fontScale} = useWindowDimensions();
  const isCompact = Math.min(width, height) < MIN_TABLET_SIDE;
  return {
    isCompact,
    isNarrow: width / fontScale < MIN_WIDE_WIDTH,
    isShort: height / fontScale < MIN_TABLET_SIDE,
    hasPane: !isCompact && width / fontScale >= MIN_PANE_LAYOUT_WIDTH,
    isPortrait: height > width,
    pagePadding: isCompact ? 12 : 24,
  };
};

export default useLayout;
