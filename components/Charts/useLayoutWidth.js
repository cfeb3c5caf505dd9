import {useState} from 'react';

/** Returns the width of a view, 0 before its first layout, and that view's `onLayout` handler. */
export function useLayoutWidth() {
  const [width, setWidth] = useState(0);
  return [width, ({nativeEvent}) => setWidth(nativeEvent.layout.width)];
}
