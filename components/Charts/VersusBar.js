import {StyleSheet, View} from 'react-native';

import {colors, radii, sizes, spacing} from '../../constants/theme';
import {Text} from '../Common/Text';
import {Figure} from '../Stats/Figure';
import {FlaggedDot} from '../Stats/FlaggedNote';

/**
 * Compares `left` and `right`, each `{name, value, color, isFlagged?, onPress?}`, on a split bar.
 * The leader is bright: the larger value, or with `isLowerBetter` the smaller.
 */
export function VersusBar({label, left, right, formatValue = String, isLowerBetter = false}) {
  const difference = (left.value ?? 0) - (right.value ?? 0);
  const leftAdvantage = isLowerBetter ? -difference : difference;
  const sideProps = {label, formatValue};
  return (
    <View>
      <View style={styles.row}>
        <SideValue side={left} isTrailing={leftAdvantage < 0} {...sideProps} />
        <Text aria-hidden variant="caption" color={colors.textSecondary} style={styles.label}>
          {label}
        </Text>
        <SideValue
          side={right}
          isTrailing={leftAdvantage > 0}
          style={styles.right}
          {...sideProps}
        />
      </View>
      <View style={[styles.bar, !(left.value > 0 || right.value > 0) && styles.emptyBar]}>
        {[left, right].map(
          ({value, color}) =>
            value > 0 && (
              // Flex factors that sum to less than 1 would leave the bar partly empty.
              <View
                key={color}
                style={[styles.part, {flex: value * 1000, backgroundColor: color}]}
              />
            ),
        )}
      </View>
    </View>
  );
}

function SideValue({side, label, formatValue, isTrailing, style}) {
  const text = formatValue(side.value);
  return (
    <Figure
      label={`${label}, ${side.name}: ${text}`}
      isFlagged={side.isFlagged}
      onPress={side.onPress}
      style={[styles.value, style]}>
      <Text variant="title" color={isTrailing ? colors.textMuted : colors.textPrimary}>
        {text}
      </Text>
      {side.isFlagged && <FlaggedDot style={styles.flaggedDot} />}
    </Figure>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end'},
  value: {
    flex: 1,
    minWidth: 64,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs,
    paddingBottom: 2,
  },
  right: {flexDirection: 'row-reverse'},
  flaggedDot: {marginBottom: spacing.lg},
  label: {flexShrink: 1, paddingBottom: spacing.xs},
  bar: {height: 5, flexDirection: 'row', gap: 3},
  emptyBar: {borderRadius: radii.pill, backgroundColor: colors.control},
  part: {borderRadius: radii.pill},
});
