import {StyleSheet, View} from 'react-native';

import {radii, spacing} from '../../constants/theme';
import {Skeleton} from './Skeleton';

/** The skeleton of rows that have a picture and two lines of text. */
export function ListSkeleton({rowCount = 6, leadingWidth = 40, leadingHeight = 40}) {
  return (
    <View style={styles.list}>
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={leadingWidth} height={leadingHeight} radius={radii.thumbnail} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 ? '45%' : '60%'} height={14} />
            <Skeleton width={index % 2 ? '65%' : '80%'} height={10} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.lg, padding: spacing.gutter},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  lines: {flex: 1, gap: spacing.sm},
});
