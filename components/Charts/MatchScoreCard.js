import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {Card} from '../Common/Card';
import {TeamCrest} from '../Common/TeamCrest';
import {Text} from '../Common/Text';

const CREST_SIZE = 52;

/** Returns the sets won, or the points when the video ends within the first set. */
function getMainScore({setsHome, setsAway, sets, isFinal}) {
  if (sets.length === 1 && sets[0].winner === null) {
    return {
      caption: 'Points',
      scoreHome: sets[0].pointsHome,
      scoreAway: sets[0].pointsAway,
      sets: [],
    };
  }
  return {caption: isFinal ? 'Final' : 'Sets', scoreHome: setsHome, scoreAway: setsAway, sets};
}

/** The result in a match's `summary`, above the score of each set. */
export function MatchScoreCard({summary}) {
  const {home, away} = summary;
  const {caption, scoreHome, scoreAway, sets} = getMainScore(summary);
  const scoreVariant = Math.max(scoreHome, scoreAway) < 10 ? 'score' : 'display';
  return (
    <Card variant="feature" edgeColors={[colors.home, colors.away]} style={styles.card}>
      <View
        accessible
        aria-label={`${caption}: ${home.name} ${scoreHome}, ${away.name} ${scoreAway}`}
        style={styles.row}>
        <Team name={home.name} side="home" />
        <View style={styles.score}>
          <Text
            variant={scoreVariant}
            color={scoreHome < scoreAway ? colors.textMuted : colors.textPrimary}>
            {scoreHome}
          </Text>
          <Text variant="label" color={colors.textSecondary}>
            {caption}
          </Text>
          <Text
            variant={scoreVariant}
            color={scoreAway < scoreHome ? colors.textMuted : colors.textPrimary}>
            {scoreAway}
          </Text>
        </View>
        <Team name={away.name} side="away" />
      </View>
      {sets.length > 0 && (
        <View style={[styles.row, styles.sets]}>
          {sets.map(set => (
            <SetScore key={set.setNo} set={set} />
          ))}
        </View>
      )}
    </Card>
  );
}

function Team({name, side}) {
  return (
    <View style={[styles.column, styles.team]}>
      <TeamCrest name={name} side={side} size={CREST_SIZE} />
      <Text variant="bodyStrong" align="center" numberOfLines={2}>
        {name}
      </Text>
    </View>
  );
}

function SetScore({set: {setNo, pointsHome, pointsAway, winner}}) {
  return (
    <View
      accessible
      aria-label={`Set ${setNo}: ${pointsHome} to ${pointsAway}`}
      style={styles.column}>
      <Text variant="label" color={colors.textSecondary}>
        Set {setNo}
      </Text>
      <Text variant="title" color={colors.textMuted}>
        <Text variant="title" color={winner === 'home' ? colors.textPrimary : colors.textMuted}>
          {pointsHome}
        </Text>
        –
        <Text variant="title" color={winner === 'away' ? colors.away : colors.textMuted}>
          {pointsAway}
        </Text>
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  row: {flexDirection: 'row'},
  sets: {paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border},
  column: {flex: 1, alignItems: 'center'},
  team: {gap: spacing.sm},
  score: {
    minHeight: CREST_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.md,
  },
});
