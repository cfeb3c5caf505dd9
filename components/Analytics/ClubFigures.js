import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {useClubDashboard} from '../../services/api/stats';
import {StatTile, StatTileRow} from '../Charts/StatTile';
import {formatCount, formatScore} from '../Common/formatting';
import {QueryView} from '../Common/QueryView';
import {Text} from '../Common/Text';
import {CardsSkeleton} from '../Stats/CardsSkeleton';
import {FlaggedNote} from '../Stats/FlaggedNote';
import {formatPercent} from '../Stats/statFormats';
import {RateTile} from './RateTile';

const TILE_RATE_KEYS = ['attackEfficiency', 'sideOutRate', 'acesPerSet'];

/** The record and rates of a club's teams together. */
export function ClubFigures({clubId, season}) {
  return (
    <QueryView
      isCompact
      query={useClubDashboard(clubId, season)}
      subject="The club’s figures"
      skeleton={<CardsSkeleton heights={[80, 72]} hasGutter={false} />}
      hasOfflineBanner={false}>
      {({record, rates, playerCount, flaggedCount}) => (
        <View style={styles.figures}>
          <ClubRecord {...record} />
          <StatTileRow>
            <StatTile label="Players" value={playerCount} />
            {TILE_RATE_KEYS.map(key => (
              <RateTile key={key} rates={rates} rateKey={key} />
            ))}
          </StatTileRow>
          <FlaggedNote flaggedCount={flaggedCount} />
        </View>
      )}
    </QueryView>
  );
}

function ClubRecord({wins, losses, winRate}) {
  return (
    <View
      accessible
      aria-label={`Club record: ${formatCount(wins, 'win')}, ${formatCount(losses, 'loss', 'losses')}`}
      style={styles.record}>
      <View>
        <Text variant="label" color={colors.textMuted}>
          Club record
        </Text>
        <Text variant="score">{formatScore(wins, losses)}</Text>
      </View>
      {winRate !== null && (
        <View style={styles.winRate}>
          <Text variant="stat" color={colors.accentText}>
            {formatPercent(winRate)}
          </Text>
          <Text variant="caption" color={colors.textMuted}>
            of {formatCount(wins + losses, 'match', 'matches')} won
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {gap: spacing.md},
  record: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  winRate: {alignItems: 'flex-end', paddingBottom: spacing.xs},
});
