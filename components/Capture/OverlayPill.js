import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../constants/theme';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';

/** A readout over the camera's picture: an `icon` with a `label`, or `children`. */
export function OverlayPill({icon, color = colors.textSecondary, label, children, ...viewProps}) {
  return (
    <View style={styles.pill} {...viewProps}>
      {children ?? (
        <>
          <Icon name={icon} size={20} color={color} />
          <Text variant="bodyStrong" maxFontSizeMultiplier={1.2} style={styles.label}>
            {label}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 40,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.scrim,
  },
  label: {flexShrink: 1},
});
