import {useLayoutEffect, useMemo, useRef, useState} from 'react';
import {createViewport} from './projection';

/**
 * Measures the view that receives ref and onLayout. viewport is null until the
 * view has a size.
 */
const useViewport = () => {
  const ref = useRef(null);
  const [size, setSize] = useState({width: 0, height: 0});

  // measure is synchronous in a layout effect, so the first frame has scenery.
  useLayoutEffect(() => {
    ref.current.measure((x, y, width, height) => setSize({width, height}));
  }, []);

  const viewport = useMemo(
    () => (size.height > 0 ? createViewport(size.width, size.height) : null),
    [size.width, size.height],
  );
  return {ref, viewport, onLayout: event => setSize(event.nativeEvent.layout)};
};

export default useViewport;
