import {ScrollView, StyleSheet} from 'react-native';

import {spacing} from '../../constants/theme';
import {useRefreshControl} from './useRefreshControl';

/** A vertical scroll view with the gutter. `onRefresh` returns a promise and enables pull to refresh. */
export function ScrollContent({onRefresh, contentStyle, children, ...scrollViewProps}) {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, contentStyle]}
      {...scrollViewProps}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.lg, padding: spacing.gutter},
});
