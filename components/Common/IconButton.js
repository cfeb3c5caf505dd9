import {StyleSheet} from 'react-native';

import {colors, radii, sizes} from '../../constants/theme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** A round button. `label` is its accessible name and `size` is the size of its icon. */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  size = 24,
  color,
  style,
  ...touchableProps
}) {
  const diameter = Math.max(sizes.target, Math.round(size * 1.7));
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], {width: diameter, height: diameter}, style]}
      {...touchableProps}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill},
  filled: {backgroundColor: colors.control},
  overlay: {backgroundColor: colors.scrim},
});
