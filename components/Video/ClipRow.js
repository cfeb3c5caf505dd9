import {StyleSheet, View} from 'react-native';

import {actionStyles, colors, radii, spacing} from '../../constants/theme';
import {formatDuration} from '../Common/formatting';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';
import {Thumbnail} from '../Common/Thumbnail';
import {Touchable} from '../Common/Touchable';
import {formatSetAndScore} from './moments';

const THUMBNAIL_WIDTH = 76;
const RALLY_STYLE = {icon: 'play', color: colors.accentText};

export function ClipRow({clip, isSelected, onPress}) {
  const {icon, color} = actionStyles[clip.actionType] ?? RALLY_STYLE;
  return (
    <Touchable
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}>
      {clip.thumbnailUrl ? (
        <Thumbnail url={clip.thumbnailUrl} width={THUMBNAIL_WIDTH} />
      ) : (
        <View style={styles.icon}>
          <Icon name={icon} color={color} size={20} />
        </View>
      )}
      <View style={styles.titles}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {clip.title}
        </Text>
        <Text variant="caption" color={colors.textMuted} numberOfLines={1}>
          vs {clip.opponent} · {formatSetAndScore(clip)}
        </Text>
      </View>
      {isSelected ? (
        <Text variant="label" color={colors.accentText}>
          Playing
        </Text>
      ) : (
        <Text variant="caption" color={colors.textMuted}>
          {formatDuration((clip.endMs - clip.startMs) / 1000)}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.card,
  },
  selectedRow: {borderColor: colors.accent, backgroundColor: colors.surfaceSelected},
  icon: {padding: 10, borderRadius: radii.thumbnail, backgroundColor: colors.surfaceElevated},
  titles: {flex: 1},
});
