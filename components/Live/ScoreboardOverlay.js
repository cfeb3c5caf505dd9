import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../constants/theme';
import {Icon} from '../Common/Icon';
import {getTeamInitials} from '../Common/initials';
import {Text} from '../Common/Text';
import {SIDES} from './sides';

/** The broadcast-style score over a picture. `isCompact` suits a picture in portrait. */
export function ScoreboardOverlay({match, scoreboard, isCompact = false}) {
  const cellStyle = isCompact ? styles.compactCell : styles.cell;
  return (
    <View
      accessible
      aria-label={`Score in the video: ${scoreboard.pointsHome} to ${scoreboard.pointsAway}`}
      style={[styles.board, isCompact && styles.compactBoard]}>
      {!isCompact && (
        <View style={[styles.row, styles.header]}>
          <Text variant="label" style={styles.name}>
            Set {scoreboard.setNo}
          </Text>
          {['Sets', 'Pts'].map(title => (
            <Text key={title} variant="label" color={colors.textSecondary} style={styles.cell}>
              {title}
            </Text>
          ))}
        </View>
      )}
      {SIDES.map(({side, nameKey, pointsKey, setsKey, fill, text}) => (
        <View key={side} style={[styles.row, isCompact && styles.compactRow]}>
          <Text variant={isCompact ? 'label' : 'number'} numberOfLines={1} style={styles.name}>
            {isCompact ? getTeamInitials(match[nameKey]) : match[nameKey]}
          </Text>
          {scoreboard.server === side && <Icon name="volleyball" size={isCompact ? 12 : 18} />}
          <Text
            variant={isCompact ? 'label' : 'number'}
            color={colors.textSecondary}
            style={cellStyle}>
            {scoreboard[setsKey]}
          </Text>
          <Text
            variant={isCompact ? 'number' : 'stat'}
            color={text}
            style={[cellStyle, {backgroundColor: fill}]}>
            {scoreboard[pointsKey]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  board: {
    width: 236,
    borderRadius: radii.control,
    backgroundColor: colors.scrim,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  compactBoard: {width: 112, borderRadius: radii.badge},
  row: {flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md},
  compactRow: {paddingLeft: spacing.sm},
  header: {backgroundColor: colors.surfaceElevated},
  name: {flex: 1, textTransform: 'uppercase'},
  cell: {width: 46, paddingVertical: spacing.xs, textAlign: 'center'},
  compactCell: {width: 28, textAlign: 'center'},
});
