import {StyleSheet, View} from 'react-native';

import {actionStyles, colors, spacing} from '../../constants/theme';
import {formatCount} from '../Common/formatting';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';
import {Figure} from '../Stats/Figure';
import {formatPassRating} from '../Stats/statFormats';

const SKILLS = [
  {
    type: 'attack',
    title: 'Attacks',
    stat: 'attackAttempts',
    describe: row => [formatCount(row.kills, 'kill'), formatCount(row.attackErrors, 'error')],
  },
  {
    type: 'serve',
    title: 'Serves',
    stat: 'serveAttempts',
    describe: row => [
      formatCount(row.aces, 'ace'),
      formatCount(row.serviceErrors, 'service error'),
    ],
  },
  {
    type: 'pass',
    title: 'Receptions',
    stat: 'receptionAttempts',
    describe: row => [
      `Rating ${formatPassRating(row.passRating)}`,
      formatCount(row.receptionErrors, 'error'),
    ],
  },
  {
    type: 'set',
    title: 'Sets',
    stat: 'setAttempts',
    describe: row => [formatCount(row.assists, 'assist')],
  },
  {
    type: 'block',
    title: 'Blocks',
    stat: 'blockTouches',
    describe: row => [formatCount(row.blockSolos, 'solo'), formatCount(row.blockAssists, 'assist')],
  },
  {type: 'dig', title: 'Digs', stat: 'digs', describe: row => [formatCount(row.digs, 'dig')]},
];

/** A row for each skill that `boxScore` has touches in, which plays them. */
export function SkillRows({boxScore, onPlay}) {
  const skills = SKILLS.filter(({stat}) => boxScore[stat] > 0);
  if (skills.length === 0) {
    return (
      <Text color={colors.textMuted} align="center" style={styles.emptyMessage}>
        No stats for this player here.
      </Text>
    );
  }
  return (
    <View>
      {skills.map(({type, title, stat, describe}, index) => {
        const {icon, color, label} = actionStyles[type];
        const flaggedCount = boxScore.flaggedCounts[stat];
        const description =
          describe(boxScore).join(', ') + (flaggedCount ? `\n${flaggedCount} not reviewed` : '');
        const clipCount = formatCount(boxScore[stat], 'clip');
        return (
          <Figure
            key={type}
            label={`${label}: ${description}, ${clipCount}`}
            onPress={() => onPlay(title, {stats: [stat]})}
            style={[styles.row, index > 0 && styles.dividedRow]}>
            <Icon name={icon} color={color} />
            <View style={styles.titles}>
              <Text variant="bodyStrong">{label}</Text>
              <Text variant="caption" color={colors.textMuted}>
                {description}
              </Text>
            </View>
            <Icon name="play" size={18} color={colors.accentText} />
            <Text variant="bodyStrong" color={colors.accentText}>
              {clipCount}
            </Text>
          </Figure>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 2, paddingVertical: 10},
  dividedRow: {borderTopWidth: 1, borderTopColor: colors.border},
  titles: {flex: 1, marginLeft: spacing.md},
  emptyMessage: {paddingVertical: spacing.lg},
});
