import {ActivityIndicator, StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing} from '../../constants/theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const LABEL_COLORS = {
  primary: colors.textPrimary,
  outline: colors.accentText,
  neutral: colors.textPrimary,
  light: colors.background,
  danger: colors.textPrimary,
  text: colors.accentText,
  dangerText: colors.danger,
};

/** While `isLoading`, a spinner replaces the icon and presses are ignored. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isLoading && styles.loading,
        style,
      ]}
      {...touchableProps}>
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={color} />}
      <Text
        variant={isCompact ? 'bodyStrong' : 'heading'}
        color={color}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: {minHeight: sizes.target, gap: 6, paddingHorizontal: 14},
  loading: {opacity: 0.8},
  label: {flexShrink: 1},
  primary: {backgroundColor: colors.accentFill},
  outline: {
    backgroundColor: colors.barBackground,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  neutral: {backgroundColor: colors.control},
  light: {backgroundColor: colors.textPrimary},
  danger: {backgroundColor: colors.live},
});
