import {StyleSheet, View} from 'react-native';

import {isAccessLost} from '../../services/api/errors';
import {ErrorState} from './ErrorState';
import {ListSkeleton} from './ListSkeleton';
import {StaleDataBanner} from './StaleDataBanner';
import {StateView} from './StateView';

export function hasUsableData({data, error}) {
  return data !== undefined && !isAccessLost(error);
}

/**
 * Renders every state of a react-query result: `skeleton`, an error with Retry, "Not allowed", or
 * `children(data)`. Cached data stays on screen under a banner when offline or after a failed
 * refresh. `subject` names the content in messages, such as "This match".
 */
export function QueryView({
  query,
  subject = 'This page',
  skeleton = <ListSkeleton />,
  hasOfflineBanner = true,
  isBannerCompact = false,
  isCompact = false,
  children,
}) {
  const {data, error, isPaused, refetch} = query;
  if (hasUsableData(query)) {
    return (
      <>
        {hasOfflineBanner && (
          <StaleDataBanner
            hasRefreshFailed={Boolean(error)}
            isCompact={isBannerCompact}
            onRetry={refetch}
          />
        )}
        {children(data)}
      </>
    );
  }
  if (isPaused) {
    return (
      <StateView
        icon="cloud-off-outline"
        tone="warning"
        title="You’re offline"
        message={`${subject} will load when you reconnect.`}
        isCompact={isCompact}
      />
    );
  }
  if (error) {
    return (
      <ErrorState error={error} subject={subject} isCompact={isCompact} onRetry={() => refetch()} />
    );
  }
  return (
    <View accessible aria-busy aria-label="Loading" style={!isCompact && styles.skeleton}>
      {skeleton}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: {flexGrow: 1, flexShrink: 1, overflow: 'hidden'},
});
