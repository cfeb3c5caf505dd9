import {StyleSheet, View} from 'react-native';

import {actionStyles, colors, radii, sizes, spacing, withOpacity} from '../../constants/theme';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';
import {Thumbnail} from '../Common/Thumbnail';
import {Touchable} from '../Common/Touchable';
import {describeClip} from './clipFormats';

const BADGE_SIZE = 28;

/** A clip to pick. `position` is its one-based order in the selection, or undefined. */
export function MomentTile({clip, position, onToggle, onPreview}) {
  const isSelected = position !== undefined;
  const actionStyle = actionStyles[clip.actionType];
  const label = `${clip.title}, ${describeClip(clip)}`;
  return (
    <View style={styles.tile}>
      <Touchable role="checkbox" aria-label={label} aria-checked={isSelected} onPress={onToggle}>
        <Thumbnail url={clip.thumbnailUrl} width="100%">
          {isSelected && <View style={styles.outline} />}
          <View style={[styles.badge, styles.mark, isSelected && styles.selectedMark]}>
            <Text variant="tab" allowFontScaling={false} style={styles.position}>
              {position}
            </Text>
          </View>
        </Thumbnail>
        <View style={styles.titleRow}>
          {actionStyle && <Icon name={actionStyle.icon} color={actionStyle.color} size={14} />}
          <Text variant="bodyStrong" numberOfLines={1} style={styles.title}>
            {clip.title}
          </Text>
        </View>
        <Text variant="caption" color={colors.textMuted} numberOfLines={1}>
          {describeClip(clip)}
        </Text>
      </Touchable>
      <Touchable aria-label={`Preview ${label}`} onPress={onPreview} style={styles.previewTarget}>
        <View style={styles.badge}>
          <Icon name="play" size={18} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {flex: 1},
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: radii.thumbnail,
  },
  badge: {
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: withOpacity(colors.background, 0.6),
  },
  mark: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.textPrimary,
  },
  selectedMark: {backgroundColor: colors.accentFill},
  position: {letterSpacing: 0},
  previewTarget: {
    position: 'absolute',
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: 6},
  title: {flex: 1},
});
