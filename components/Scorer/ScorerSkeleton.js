import {StyleSheet, View} from 'react-native';

import {radii, sizes, spacing} from '../../constants/theme';
import {Skeleton} from '../Common/Skeleton';

export function ScorerSkeleton() {
  return (
    <View style={styles.content}>
      <Skeleton width={96} height={40} />
      <View style={styles.buttons}>
        <Skeleton radius={radii.sheet} style={styles.button} />
        <Skeleton radius={radii.sheet} style={styles.button} />
      </View>
      <Skeleton height={sizes.control} radius={radii.control} />
      <Skeleton height={sizes.control} radius={radii.control} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, gap: spacing.md, padding: spacing.gutter},
  buttons: {flex: 1, flexDirection: 'row', gap: spacing.sm},
  button: {flex: 1},
});
