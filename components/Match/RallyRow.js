/** @import {Rally} from '../../services/api/schema' */
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {actionStyles, colors, radii, spacing} from '../../constants/theme';
import {CommentButton} from '../Comment/CommentButton';
import {formatDuration} from '../Common/formatting';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';
import {EditRallyButton} from '../Review/Editor/EditRallyButton';
import {ActionStrip} from './ActionStrip';
import {RallyScore} from './RallyScore';

const MAX_ACTION_ICON_COUNT = 9;

const formatLength = rally => `${Math.max(1, Math.round((rally.endMs - rally.startMs) / 1000))} s`;

/** @param {Rally} rally */
function describeRally(rally) {
  return [
    rally.isSideOut && 'Side-out',
    rally.homeRotation && `Rotation ${rally.homeRotation}`,
    formatLength(rally),
    rally.hasGap && 'Gap in the video',
  ]
    .filter(Boolean)
    .join(' · ');
}

/** One rally. The current one opens to show its touches. */
export const RallyRow = memo(function Row({match, rally, isCurrent, playback, onPlayFrom}) {
  return (
    <View style={isCurrent ? styles.currentRow : styles.row}>
      <Touchable
        aria-label={`Rally ${rally.index + 1}: ${rally.title}, ${rally.pointsHome} to ${rally.pointsAway}`}
        aria-selected={isCurrent}
        onPress={() => onPlayFrom(rally.startMs)}
        style={styles.summary}>
        <RallyScore rally={rally} />
        <View style={styles.titles}>
          <Text variant={isCurrent ? 'heading' : 'bodyStrong'} numberOfLines={1}>
            {rally.title}
          </Text>
          {isCurrent ? (
            <Text variant="caption" color={colors.textMuted}>
              {describeRally(rally)}
            </Text>
          ) : (
            <ActionIcons rally={rally} />
          )}
        </View>
        {rally.isFlagged && <Icon name="flag-outline" size={14} color={colors.textMuted} />}
        <Text variant="caption" color={isCurrent ? colors.accentText : colors.textMuted}>
          {formatDuration(rally.startMs / 1000)}
        </Text>
      </Touchable>
      {isCurrent && (
        <ActionStrip actions={rally.actions} playback={playback} onPlayFrom={onPlayFrom}>
          <CommentButton
            match={match}
            rally={rally}
            playback={playback}
            label="Comment"
            variant="text"
            isCompact
            style={styles.button}
          />
          <EditRallyButton match={match} rally={rally} label="Edit" style={styles.button} />
        </ActionStrip>
      )}
    </View>
  );
});

function ActionIcons({rally}) {
  const hiddenCount = rally.actions.length - MAX_ACTION_ICON_COUNT;
  return (
    <View style={styles.icons}>
      {rally.actions.slice(0, MAX_ACTION_ICON_COUNT).map(({id, type}) => (
        <Icon key={id} name={actionStyles[type].icon} color={actionStyles[type].color} size={14} />
      ))}
      <Text variant="caption" color={colors.textMuted} numberOfLines={1} style={styles.length}>
        {hiddenCount > 0 ? `+${hiddenCount}` : formatLength(rally)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {marginHorizontal: spacing.gutter, borderBottomWidth: 1, borderBottomColor: colors.border},
  currentRow: {
    marginHorizontal: spacing.sm,
    paddingHorizontal: spacing.sm - 1,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceSelected,
  },
  summary: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  titles: {flex: 1, marginLeft: spacing.xs},
  icons: {flexDirection: 'row', alignItems: 'center', gap: 3, overflow: 'hidden'},
  button: {paddingHorizontal: spacing.sm},
  length: {marginLeft: spacing.xs},
});
