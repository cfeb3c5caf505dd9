import {StyleSheet, View} from 'react-native';

import {radii, spacing} from '../../constants/theme';
import {Skeleton} from './Skeleton';

/** `count` equally wide loading blocks: tiles, chips, buttons or tab labels. */
export function SkeletonRow({count, height, radius = radii.control, style}) {
  return (
    <View style={[styles.row, style]}>
      {Array.from({length: count}, (_, index) => (
        <Skeleton key={index} height={height} radius={radius} style={styles.block} />
      ))}
    </View>
  );
}

/** The skeleton of the bar of `TopTabs`. */
export function TabsSkeleton({count}) {
  return <SkeletonRow count={count} height={14} radius={radii.badge} style={styles.tabs} />;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  block: {flex: 1},
  tabs: {gap: spacing.xxl, padding: spacing.gutter},
});
