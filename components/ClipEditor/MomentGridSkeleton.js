import {StyleSheet, View} from 'react-native';

import {radii, spacing} from '../../constants/theme';
import {Skeleton} from '../Common/Skeleton';

const TILE_COUNT = 8;

export function MomentGridSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton width="45%" height={24} />
      <View style={styles.grid}>
        {Array.from({length: TILE_COUNT}, (_, index) => (
          <View key={index} style={styles.tile}>
            <Skeleton radius={radii.thumbnail} style={styles.picture} />
            <Skeleton width="70%" height={14} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: {gap: spacing.lg, padding: spacing.gutter},
  grid: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xl},
  tile: {flexGrow: 1, flexBasis: '40%', gap: spacing.sm},
  picture: {aspectRatio: 16 / 9},
});
