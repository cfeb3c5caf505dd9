import {StyleSheet, View} from 'react-native';

import {radii, sizes, spacing} from '../../constants/theme';
import {Skeleton} from '../Common/Skeleton';
import {SkeletonRow} from '../Common/SkeletonRow';

export function ScorerSkeleton() {
  return (
    <View style={styles.content}>
      <Skeleton width={96} height={40} />
      <SkeletonRow count={2} radius={radii.sheet} style={styles.scoreButtons} />
      <SkeletonRow count={2} height={sizes.target} />
      <Skeleton width={80} height={12} />
      <SkeletonRow count={5} height={sizes.control} />
      <SkeletonRow count={2} height={sizes.control} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.sm},
  scoreButtons: {flex: 1},
});
