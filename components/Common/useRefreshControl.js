import {onlineManager} from '@tanstack/react-query';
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
    // Offline, a refetch stays pending until the phone reconnects, and so would the spinner.
    if (!onlineManager.isOnline()) {
      return;
    }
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
