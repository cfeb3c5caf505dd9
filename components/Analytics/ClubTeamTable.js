import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {DISCIPLINE_LABELS} from '../../constants/volleyball';
import {useClubDashboard} from '../../services/api/stats';
import {ShareBar} from '../Charts/ShareBar';
import {formatCount, formatScore} from '../Common/formatting';
import {ListCard} from '../Common/ListCard';
import {TeamCrest} from '../Common/TeamCrest';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';
import {CardsSkeleton} from '../Stats/CardsSkeleton';
import {formatEfficiency} from '../Stats/statFormats';

const FULL_BAR_EFFICIENCY = 0.4;

/** A club's teams side by side. ClubFigures, which shares the query, shows its failures. */
export function ClubTeamTable({clubId, season, onSelectTeam}) {
  const {data: dashboard, isLoading} = useClubDashboard(clubId, season);
  if (!dashboard) {
    return isLoading ? <CardsSkeleton heights={[200]} hasGutter={false} /> : null;
  }
  const hasSeveralSeasons = new Set(dashboard.teams.map(team => team.season)).size > 1;
  return (
    <ListCard>
      <View aria-hidden style={styles.row}>
        <Text variant="label" color={colors.textMuted} style={styles.name}>
          Team
        </Text>
        <Text variant="label" color={colors.textMuted} align="center" style={styles.record}>
          W–L
        </Text>
        <Text variant="label" color={colors.textMuted} align="right" style={styles.efficiency}>
          Efficiency
        </Text>
      </View>
      {dashboard.teams.map(team => (
        <TeamRow
          key={team.teamId}
          team={team}
          hasSeason={hasSeveralSeasons}
          onPress={() => onSelectTeam(team.teamId)}
        />
      ))}
    </ListCard>
  );
}

function TeamRow({
  team: {name, discipline, season, playerCount, record, rates},
  hasSeason,
  onPress,
}) {
  const details = `${DISCIPLINE_LABELS[discipline]} · ${hasSeason ? season : formatCount(playerCount, 'player')}`;
  const efficiency = formatEfficiency(rates.attackEfficiency);
  return (
    <Touchable
      aria-label={`${name}, ${details}: won ${record.wins}, lost ${record.losses}, attack efficiency ${efficiency}`}
      onPress={onPress}
      style={styles.row}>
      <TeamCrest name={name} size={38} />
      <View style={styles.name}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color={colors.textMuted}>
          {details}
        </Text>
      </View>
      <Text variant="number" align="center" style={styles.record}>
        {formatScore(record.wins, record.losses)}
      </Text>
      <View style={styles.efficiency}>
        <Text variant="number" align="right">
          {efficiency}
        </Text>
        <ShareBar fraction={rates.attackEfficiency / FULL_BAR_EFFICIENCY} height={4} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md},
  name: {flex: 1},
  record: {minWidth: 48},
  efficiency: {minWidth: 66, gap: spacing.xs},
});
