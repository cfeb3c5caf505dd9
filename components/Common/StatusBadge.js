import {StyleSheet, View} from 'react-native';

import {colors, fonts, radii, spacing, withOpacity} from '../../constants/theme';
import {Icon} from './Icon';
import {PulsingDot} from './PulsingDot';
import {Text} from './Text';

/** A match's statuses, plus `queued` and `paused` for video that is still on this phone. */
export const STATUS_STYLES = {
  scheduled: {label: 'Scheduled', icon: 'calendar-blank', color: colors.textSecondary},
  live: {label: 'Live', color: colors.textPrimary, backgroundColor: colors.live},
  uploading: {label: 'Uploading', icon: 'arrow-up-bold', color: colors.textSecondary},
  queued: {label: 'Queued', icon: 'pause', color: colors.warning},
  paused: {label: 'Paused', icon: 'pause', color: colors.warning},
  processing: {label: 'Processing', icon: 'progress-clock', color: colors.accentText},
  ready: {label: 'Ready', icon: 'check-bold', color: colors.success},
  failed: {label: 'Failed', icon: 'alert', color: colors.danger},
};

/** `label` replaces the status's own wording. */
export function StatusBadge({status, label = STATUS_STYLES[status].label, style}) {
  const {icon, color, backgroundColor = withOpacity(color, 0.14)} = STATUS_STYLES[status];
  return (
    <View style={[styles.badge, {backgroundColor}, style]}>
      {icon ? <Icon name={icon} size={13} color={color} /> : <PulsingDot />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
  label: {fontFamily: fonts.condensedBold},
});
