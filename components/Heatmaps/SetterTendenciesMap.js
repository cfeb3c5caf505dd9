import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {Legend} from '../Charts/Legend';
import {ShareBar} from '../Charts/ShareBar';
import {Card} from '../Common/Card';
import {formatCount} from '../Common/formatting';
import {SectionHeader} from '../Common/SectionHeader';
import {Text} from '../Common/Text';
import {Figure} from '../Stats/Figure';
import {ParticipantBadge} from '../Stats/ParticipantBadge';
import {formatPercent} from '../Stats/statFormats';
import {UnlocatedNote} from './UnlocatedNote';
import {ZoneCourts} from './ZoneCourts';
import {ZONE_MEASURES} from './zoneMeasures';

const LONGEST_BAR_FRACTION = 0.88;

export function SetterTendenciesMap({heatmap, discipline, teamSide, onPlay, onPlaySeason}) {
  const {total, players} = heatmap.match;
  return (
    <>
      {players.length > 0 && (
        <AttackerShares heatmap={heatmap} teamSide={teamSide} onPlay={onPlay} />
      )}
      <SectionHeader title="Where it goes" />
      <ZoneCourts
        discipline={discipline}
        measure={ZONE_MEASURES.sets}
        match={heatmap.match}
        season={heatmap.season}
        onPlay={onPlay}
        onPlaySeason={onPlaySeason}
      />
      <UnlocatedNote count={total.attempts - total.locatedCount} noun="set" />
    </>
  );
}

function AttackerShares({heatmap: {match, season}, teamSide, onPlay}) {
  const attackers = match.players.map(attacker => ({
    ...attacker,
    seasonShare:
      season?.players.find(({player}) => player.key === attacker.player.key)?.share ?? null,
  }));
  const fullBarShare =
    Math.max(...attackers.flatMap(({share, seasonShare}) => [share, seasonShare])) /
    LONGEST_BAR_FRACTION;
  const legendItems = [
    {label: 'Match', color: colors[teamSide]},
    {label: 'Season', color: colors.textPrimary, isTick: true},
  ];

  return (
    <Card style={styles.card}>
      <SectionHeader title="Who gets the ball">
        {attackers.some(({seasonShare}) => seasonShare !== null) && <Legend items={legendItems} />}
      </SectionHeader>
      {attackers.map(({player, attempts, share, seasonShare, flaggedCount}) => (
        <Figure
          key={player.key}
          label={`${player.name}: ${formatCount(attempts, 'set')}, ${formatPercent(share)}${seasonShare === null ? '' : `, season ${formatPercent(seasonShare)}`}`}
          isFlagged={flaggedCount > 0}
          onPress={() =>
            onPlay(`Sets to ${player.shortName}`, {stats: ['setAttempts'], attacker: player.key})
          }
          style={styles.attacker}>
          <ParticipantBadge participant={player} side={teamSide} size={36} />
          <View style={styles.figures}>
            <View style={styles.labels}>
              <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
                {player.shortName}
                <Text variant="caption" color={colors.textMuted}>
                  {` · ${formatCount(attempts, 'set')}`}
                </Text>
              </Text>
              <Text variant="number">{formatPercent(share)}</Text>
            </View>
            <ShareBar
              fraction={share / fullBarShare}
              markerFraction={seasonShare === null ? null : seasonShare / fullBarShare}
              color={colors[teamSide]}
              height={8}
            />
          </View>
        </Figure>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingBottom: spacing.sm},
  attacker: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10},
  figures: {flex: 1, gap: spacing.xs},
  labels: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm},
  name: {flex: 1},
});
