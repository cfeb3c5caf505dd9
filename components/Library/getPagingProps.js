import {ActivityIndicator, StyleSheet} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {Button} from '../Common/Button';

/** Returns the list props that load the next page of the infinite `query` near the list's end. */
export function getPagingProps(query, itemsName = 'matches') {
  const {hasNextPage, isFetchingNextPage, isFetchNextPageError, fetchNextPage} = query;
  const canLoadMore = hasNextPage && !isFetchingNextPage;
  const footer = canLoadMore ? (
    <Button label={`Show more ${itemsName}`} variant="text" onPress={() => fetchNextPage()} />
  ) : (
    <ActivityIndicator
      accessible
      accessibilityLabel={`Loading more ${itemsName}`}
      color={colors.textMuted}
      style={styles.spinner}
    />
  );
  return {
    onEndReached: () => canLoadMore && !isFetchNextPageError && fetchNextPage(),
    onEndReachedThreshold: 1,
    ListFooterComponent: hasNextPage ? footer : null,
  };
}

const styles = StyleSheet.create({
  spinner: {padding: spacing.lg},
});
