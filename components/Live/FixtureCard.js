import {StyleSheet} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {Card} from '../Common/Card';
import {formatDay, formatTime} from '../Common/formatting';
import {Text} from '../Common/Text';
import {VersusRow} from '../Common/VersusRow';

/** The teams, start time and location of a match that has no video yet. */
export function FixtureCard({match, startsAt}) {
  return (
    <Card variant="feature" edgeColors={[colors.home, colors.away]} style={styles.card}>
      <VersusRow homeName={match.teamName} awayName={match.opponent}>
        <Text variant="label" color={colors.textSecondary}>
          {formatDay(startsAt)}
        </Text>
        <Text variant="display">{formatTime(startsAt)}</Text>
      </VersusRow>
      {Boolean(match.location) && (
        <Text variant="caption" color={colors.textMuted} align="center" numberOfLines={2}>
          {match.location}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingVertical: spacing.md},
});
