import {StyleSheet, View} from 'react-native';

import {colors, scaleSize, spacing} from '../../constants/theme';
import {findLeader} from '../../services/score/computeScoreboard';
import {Card} from '../Common/Card';
import {Divider} from '../Common/Divider';
import {formatCount, formatScore} from '../Common/formatting';
import {Icon} from '../Common/Icon';
import {NameText} from '../Common/NameText';
import {TeamCrest} from '../Common/TeamCrest';
import {Text} from '../Common/Text';
import {SIDE_DETAILS} from './sides';

// Widths in characters of a title, on the smallest phone.
const MAX_TITLE_LENGTH = 19;
const SET_COLUMN_LENGTH = 3;

/** Sets, the current score and the serving side. */
export function LiveScoreboard({match, scoreboard}) {
  const earlierSets = scoreboard.sets.filter(set => set.setNo < scoreboard.setNo);
  const rowProps = {match, scoreboard, earlierSets};
  return (
    <Card variant="feature" style={styles.card}>
      <View aria-hidden style={styles.row}>
        <Text variant="label" color={colors.textMuted} style={styles.team}>
          {scoreboard.isMatchComplete ? 'Final' : 'Sets'}{' '}
          {formatScore(scoreboard.setsHome, scoreboard.setsAway)}
        </Text>
        {earlierSets.map(({setNo}) => (
          <Text key={setNo} variant="label" color={colors.textMuted} style={styles.set}>
            {setNo}
          </Text>
        ))}
        <Text variant="label" style={styles.points}>
          Set {scoreboard.setNo}
        </Text>
      </View>
      <TeamRow details={SIDE_DETAILS.home} {...rowProps} />
      <Divider />
      <TeamRow details={SIDE_DETAILS.away} {...rowProps} />
    </Card>
  );
}

function TeamRow({details, match, scoreboard, earlierSets}) {
  const {side, nameKey, pointsKey, setsKey} = details;
  const isServing = scoreboard.server === side && !scoreboard.isSetComplete;
  const leader = findLeader(scoreboard.pointsHome, scoreboard.pointsAway) ?? side;
  const description = [
    match[nameKey],
    formatCount(scoreboard[pointsKey], 'point'),
    formatCount(scoreboard[setsKey], 'set'),
    ...(isServing ? ['serving'] : []),
  ].join(', ');
  return (
    <View accessible aria-label={description} style={styles.row}>
      <TeamCrest name={match[nameKey]} side={side} size={40} />
      <View style={[styles.team, styles.name]}>
        <NameText
          name={match[nameKey]}
          maxTitleLength={MAX_TITLE_LENGTH - SET_COLUMN_LENGTH * earlierSets.length}
        />
        {isServing && (
          <View style={styles.serving}>
            <Icon name="volleyball" size={15} />
            <Text variant="caption" color={colors.textSecondary} maxFontSizeMultiplier={1.3}>
              Serving
            </Text>
          </View>
        )}
      </View>
      {earlierSets.map(set => (
        <Text
          key={set.setNo}
          variant="number"
          color={set.winner === side ? colors.textPrimary : colors.textMuted}
          style={styles.set}>
          {set[pointsKey]}
        </Text>
      ))}
      <Text
        variant="score"
        color={leader === side ? colors.textPrimary : colors.textSecondary}
        style={styles.points}>
        {scoreboard[pointsKey]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingVertical: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center'},
  team: {flex: 1},
  name: {paddingLeft: 10},
  serving: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  set: {minWidth: scaleSize(28), textAlign: 'center'},
  points: {minWidth: scaleSize(72), textAlign: 'right'},
});
