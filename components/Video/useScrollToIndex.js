import {useEffect, useRef} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import {spacing} from '../../constants/theme';

// Rows change height when the selection moves; the list measures them in this time.
const LAYOUT_DELAY_MS = 100;

/** Returns FlatList props that keep row `index` at the top. A negative `index` does not scroll. */
export function useScrollToIndex(index) {
  const ref = useRef(null);
  const animated = !useReducedMotion();
  useEffect(() => {
    if (index < 0) {
      return undefined;
    }
    const timeout = setTimeout(
      () => ref.current.scrollToIndex({index, viewOffset: spacing.sm, animated}),
      LAYOUT_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  }, [index, animated]);
  return {
    ref,
    onScrollToIndexFailed: ({averageItemLength}) =>
      ref.current.scrollToOffset({offset: index * averageItemLength, animated}),
  };
}
