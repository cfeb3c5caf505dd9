import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {Card} from '../Common/Card';
import {Text} from '../Common/Text';
import {VersusRow} from '../Common/VersusRow';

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
      <VersusRow
        accessible
        aria-label={`${caption}: ${home.name} ${scoreHome}, ${away.name} ${scoreAway}`}
        homeName={home.name}
        awayName={away.name}
        crestSize={CREST_SIZE}>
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
      </VersusRow>
      {sets.length > 0 && (
        <View style={styles.sets}>
          {sets.map(set => (
            <SetScore key={set.setNo} set={set} />
          ))}
        </View>
      )}
    </Card>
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
  sets: {
    flexDirection: 'row',
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  column: {flex: 1, alignItems: 'center'},
  score: {
    minHeight: CREST_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
