import {useState} from 'react';

/** Returns the size of the view that receives onLayout. It is zero until the first layout. */
const useMeasuredSize = () => {
  const [{width, height}, setLayout] = useState({width: 0, height: 0});
  return {
    width,
    height,
    onLayout: event => setLayout(event.nativeEvent.layout),
  };
};

export default useMeasuredSize;
