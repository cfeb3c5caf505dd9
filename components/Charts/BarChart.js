import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';

import {colors, radii, spacing} from '../../constants/theme';
import {Text} from '../Common/Text';
import {Figure} from '../Stats/Figure';

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 2;

/**
 * Columns that rise from zero. Each of `bars` is
 * `{label, caption, accessibleLabel, value, isHighlighted?, onPress?}`; its value may be null.
 */
export function BarChart({bars, formatValue}) {
  const maxValue = Math.max(...bars.map(bar => bar.value ?? 0));
  return (
    <View style={styles.chart}>
      {bars.map(({label, caption, accessibleLabel, value, isHighlighted, onPress}) => {
        const height = Math.max(
          MIN_BAR_HEIGHT,
          value > 0 ? (value / maxValue) * MAX_BAR_HEIGHT : 0,
        );
        return (
          <Figure key={label} label={accessibleLabel} onPress={onPress} style={styles.column}>
            <Text variant="number" color={isHighlighted ? colors.danger : colors.textPrimary}>
              {formatValue(value)}
            </Text>
            <Svg width="100%" height={height} style={styles.bar}>
              {/* The lower corners are rounded too, outside the canvas. */}
              <Rect
                width="100%"
                height={height + radii.badge}
                rx={radii.badge}
                fill={isHighlighted ? colors.danger : colors.accentFill}
              />
            </Svg>
            <Text variant="label" color={colors.textSecondary}>
              {label}
            </Text>
            <Text variant="tabBarLabel" color={colors.textMuted} numberOfLines={1}>
              {caption}
            </Text>
          </Figure>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {flexDirection: 'row', marginHorizontal: -spacing.xs},
  column: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.xs,
  },
  bar: {marginTop: spacing.xs, marginBottom: 6},
});
