import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../constants/theme';
import {Text} from '../Common/Text';

/** The key of a chart. Each of `items` is `{label, color, isTick?}`. */
export function Legend({items}) {
  return (
    <View aria-hidden style={styles.legend}>
      {items.map(({label, color, isTick}) => (
        <View key={color} style={styles.item}>
          <View style={[styles.dot, isTick && styles.tick, {backgroundColor: color}]} />
          <Text
            variant="caption"
            color={colors.textSecondary}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {maxWidth: '62%', flexDirection: 'row', gap: spacing.md},
  item: {flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6},
  dot: {width: 8, height: 8, borderRadius: radii.pill},
  tick: {width: 3, height: 14},
  label: {flexShrink: 1},
});
