import {useState} from 'react';
import {RefreshControl} from 'react-native';

import {colors} from '../../constants/theme';

/**
 * Returns a list's `refreshControl`, or undefined without `onRefresh`. The spinner follows the
 * promise of `onRefresh`, not the query's state, so that background polling does not show it.
 */
export function useRefreshControl(onRefresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) {
    return undefined;
  }

  async function refreshContent() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      tintColor={colors.textMuted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceElevated}
    />
  );
}
