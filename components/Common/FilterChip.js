import {StyleSheet, View} from 'react-native';

import {colors, radii, sizes, spacing} from '../../constants/theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/**
 * A 36 pt pill inside a 44 pt target. `hasMenu` adds the chevron of a chip that opens options.
 * Chips with `isFlexible` share the width of a row that does not scroll.
 */
export function FilterChip({
  label,
  icon,
  isSelected = false,
  hasMenu = false,
  isFlexible = false,
  ...touchableProps
}) {
  const color = isSelected ? colors.background : colors.textSecondary;
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      style={[styles.target, isFlexible && styles.flexibleTarget]}
      {...touchableProps}>
      <View style={[styles.chip, isFlexible && styles.flexibleChip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="bodyStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {hasMenu && <Icon name="chevron-down" size={18} color={color} style={styles.chevron} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {minHeight: sizes.target, justifyContent: 'center'},
  chip: {
    minHeight: sizes.chip,
    minWidth: sizes.target,
    maxWidth: 220,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceElevated,
  },
  flexibleTarget: {flexGrow: 1},
  flexibleChip: {paddingHorizontal: spacing.xs},
  selected: {borderColor: colors.textPrimary, backgroundColor: colors.textPrimary},
  label: {flexShrink: 1},
  chevron: {marginLeft: -3, marginRight: -6},
});
