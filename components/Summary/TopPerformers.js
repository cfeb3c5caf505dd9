import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {Card} from '../Common/Card';
import {SectionHeader} from '../Common/SectionHeader';
import {Text} from '../Common/Text';
import {Figure} from '../Stats/Figure';
import {FlaggedDot} from '../Stats/FlaggedNote';
import {ParticipantBadge} from '../Stats/ParticipantBadge';

const STAT_NAMES = {
  kills: {title: 'Kills', singular: 'kill'},
  assists: {title: 'Assists', singular: 'assist'},
  digs: {title: 'Digs', singular: 'dig'},
  aces: {title: 'Aces', singular: 'ace'},
  blockPoints: {title: 'Blocks', singular: 'block'},
};

export function TopPerformers({performers, onPlay}) {
  if (performers.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Top performers" />
      <View style={styles.row}>
        {performers.map(performer => (
          <PerformerCard key={performer.stat} performer={performer} onPlay={onPlay} />
        ))}
      </View>
    </>
  );
}

function PerformerCard({performer: {player, stat, count, flaggedCount}, onPlay}) {
  const {title, singular} = STAT_NAMES[stat];
  const noun = count === 1 ? singular : title.toLowerCase();
  return (
    <Figure
      label={`${player.name}, ${count} ${noun}`}
      isFlagged={flaggedCount > 0}
      onPress={() => onPlay(`${title} · ${player.label}`, {stats: [stat], player: player.key})}
      style={styles.performer}>
      <Card variant="feature" style={styles.card}>
        <View style={styles.player}>
          <ParticipantBadge participant={player} size={28} />
          <Text
            variant="longName"
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.75}
            style={styles.name}>
            {player.shortName}
          </Text>
        </View>
        <View style={styles.figure}>
          <Text variant="display">{count}</Text>
          <Text variant="caption" color={colors.textMuted}>
            {noun}
          </Text>
        </View>
        {flaggedCount > 0 && <FlaggedDot style={styles.flaggedDot} />}
      </Card>
    </Figure>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  performer: {flex: 1},
  card: {
    flexGrow: 1,
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingLeft: 10,
    paddingRight: spacing.xs,
  },
  player: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  name: {flex: 1},
  figure: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs},
  flaggedDot: {position: 'absolute', top: spacing.sm, right: spacing.sm},
});
