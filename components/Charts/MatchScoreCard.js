import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {Card} from '../Common/Card';
import {Divider} from '../Common/Divider';
import {TeamCrest} from '../Common/TeamCrest';
import {Text} from '../Common/Text';

/** The sets won by each team of a match's `summary`, above the score of each set. */
export function MatchScoreCard({summary}) {
  const {home, away, setsHome, setsAway, sets, isFinal} = summary;
  const caption = isFinal ? 'Final' : 'Sets';
  return (
    <Card variant="feature" edgeColors={[colors.home, colors.away]} style={styles.card}>
      <View
        accessible
        aria-label={`${caption}: ${home.name} ${setsHome}, ${away.name} ${setsAway}`}
        style={styles.row}>
        <Team name={home.name} side="home" />
        <View style={styles.score}>
          <Text variant="score" color={setsHome < setsAway ? colors.textMuted : colors.textPrimary}>
            {setsHome}
          </Text>
          <Text variant="label" color={colors.textSecondary}>
            {caption}
          </Text>
          <Text variant="score" color={setsAway < setsHome ? colors.textMuted : colors.textPrimary}>
            {setsAway}
          </Text>
        </View>
        <Team name={away.name} side="away" />
      </View>
      <Divider />
      <View style={styles.row}>
        {sets.map(set => (
          <SetScore key={set.setNo} set={set} />
        ))}
      </View>
    </Card>
  );
}

function Team({name, side}) {
  return (
    <View style={[styles.column, styles.team]}>
      <TeamCrest name={name} side={side} size={52} />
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
  column: {flex: 1, alignItems: 'center'},
  team: {gap: spacing.sm},
  score: {flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', gap: spacing.md},
});
