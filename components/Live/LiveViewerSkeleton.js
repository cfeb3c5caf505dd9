import {StyleSheet, View} from 'react-native';

import {radii, sizes, spacing} from '../../constants/theme';
import {Skeleton} from '../Common/Skeleton';

export function LiveViewerSkeleton() {
  return (
    <>
      <Skeleton radius={0} style={styles.picture} />
      <View style={styles.content}>
        <Skeleton height={184} radius={radii.card} />
        <Skeleton width={120} height={24} />
        <Skeleton height={sizes.control} radius={radii.thumbnail} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  picture: {aspectRatio: 16 / 9},
  content: {gap: spacing.lg, padding: spacing.gutter},
});
