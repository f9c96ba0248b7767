import {createContext, useCallback, useContext, useRef, useState} from 'react';
import {ScrollView} from 'react-native';
import useMeasuredSize from 'hooks/useMeasuredSize';
import Metrics from 'theme/Metrics';
import {getRevealOffset} from './revealOffset';

const ScrollAreaContext = createContext(null);

/**
 * Returns scrollIntoView(view), or null outside a ScrollArea. It is a new function
 * whenever the area's height changes, as it does when the keyboard opens.
 */
export const useScrollIntoView = () => useContext(ScrollAreaContext);

/**
 * A ScrollView for content with text fields, whose controls work with the keyboard
 * open. overflowHint is drawn below it while the content does not fit.
 */
const ScrollArea = ({overflowHint, children, ...scrollViewProps}) => {
  const scrollViewRef = useRef(null);
  const offsetRef = useRef(0);
  const [contentHeight, setContentHeight] = useState(0);
  const {height: areaHeight, onLayout} = useMeasuredSize();
  const isOverflowing =
    areaHeight > 0 && contentHeight - areaHeight > Metrics.gap;

  const scrollIntoView = useCallback(
    view => {
      if (areaHeight === 0) {
        return;
      }
      const scrollView = scrollViewRef.current;
      view.measureLayout(
        scrollView.getInnerViewRef(),
        (left, top, width, height) =>
          scrollView.scrollTo({
            y: getRevealOffset(
              {top, height},
              {top: offsetRef.current, height: areaHeight},
            ),
          }),
      );
    },
    [areaHeight],
  );

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        persistentScrollbar
        onContentSizeChange={(width, height) => setContentHeight(height)}
        onLayout={onLayout}
        onScroll={event => {
          offsetRef.current = event.nativeEvent.contentOffset.y;
        }}
        {...scrollViewProps}>
        <ScrollAreaContext value={scrollIntoView}>{children}</ScrollAreaContext>
      </ScrollView>
      {isOverflowing && overflowHint}
    </>
  );
};

export default ScrollArea;
