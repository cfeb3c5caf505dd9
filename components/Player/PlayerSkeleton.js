import {StyleSheet, View} from 'react-native';

import {radii, sizes, spacing} from '../../constants/theme';
import {Skeleton} from '../Common/Skeleton';
import {SkeletonRow, TabsSkeleton} from '../Common/SkeletonRow';
import {JERSEY_SIZE} from './PlayerHeader';

export function PlayerSkeleton() {
  return (
    <>
      <View style={styles.header}>
        <Skeleton width={JERSEY_SIZE} height={JERSEY_SIZE} radius={radii.card} />
        <View style={styles.titles}>
          <Skeleton width="70%" height={32} />
          <Skeleton width="55%" height={14} />
        </View>
      </View>
      <TabsSkeleton count={4} />
      <View style={styles.season}>
        <SkeletonRow count={4} height={70} />
        <SkeletonRow count={5} height={sizes.chip} radius={radii.pill} />
        <Skeleton height={280} radius={radii.card} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  titles: {flex: 1, gap: spacing.sm},
  season: {gap: spacing.md, padding: spacing.gutter},
});
