import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useLayout from 'hooks/useLayout';

/** Returns the padding of a page's scrolling content, which includes the vertical insets. */
const usePagePadding = () => {
  const {pagePadding} = useLayout();
  const insets = useSafeAreaInsets();
  return {
    paddingTop: pagePadding + insets.top,
    paddingBottom: pagePadding + insets.bottom,
    paddingHorizontal: pagePadding,
  };
};

export default usePagePadding;
