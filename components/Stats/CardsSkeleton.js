import {StyleSheet, View} from 'react-native';

import {radii, spacing} from '../../constants/theme';
import {Skeleton} from '../Common/Skeleton';

/** A column of loading cards with the given `heights`. */
export function CardsSkeleton({heights, hasGutter = true}) {
  return (
    <View style={[styles.column, hasGutter && styles.gutter]}>
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} radius={radii.card} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {gap: spacing.lg},
  gutter: {padding: spacing.gutter},
});
