import {useWindowDimensions} from 'react-native';

// Below Android's 600 dp tablet threshold, because system bars reduce the window.
const MIN_TABLET_SIDE = 500;
const MIN_WIDE_WIDTH = 900;

/**
 * Classifies the current window.
 * isCompact: phone-sized. isNarrow: too narrow for side-by-side content at the
 * current fontScale.
 */
const useLayout = () => {
  const {width, height, fontScale} = useWindowDimensions();
  const isCompact = Math.min(width, height) < MIN_TABLET_SIDE;
  return {
    isCompact,
    isNarrow: width / fontScale < MIN_WIDE_WIDTH,
    isPortrait: height > width,
    pagePadding: isCompact ? 12 : 24,
  };
};

export default useLayout;
