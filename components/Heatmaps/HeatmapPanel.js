import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {useHeatmap} from '../../services/api/stats';
import {InsightCard} from '../Charts/InsightCard';
import {Notice} from '../Common/Notice';
import {QueryView} from '../Common/QueryView';
import {StateView} from '../Common/StateView';
import {CardsSkeleton} from '../Stats/CardsSkeleton';
import {FlaggedNote} from '../Stats/FlaggedNote';
import {usePlayMatchClips, usePlaySeasonClips} from '../Stats/useClipActions';
import {HeatmapFilters} from './HeatmapFilters';

/** One map with its filters. `filters.player` is a participant, or null for the whole team. */
export function HeatmapPanel({match, definition, filters, onChangeFilters, onPlayClips}) {
  const {kind, noun, hasPassFilter, Component} = definition;
  const {teamSide, player, setNo, passQuality, includeSeason} = filters;
  const touchFilter = {teamSide, player: player?.key, passQuality};
  const heatmapQuery = useHeatmap(match.id, {kind, setNo, includeSeason, ...touchFilter});
  const playMatchClips = usePlayMatchClips(match.id, onPlayClips);
  const playSeasonClips = usePlaySeasonClips(match.teamId);

  const ownerLabel = player?.label ?? (teamSide === 'home' ? match.teamName : match.opponent);
  const mapProps = {
    discipline: match.discipline,
    teamSide,
    ownerLabel,
    onPlay: (name, filter) =>
      playMatchClips(`${name} · ${ownerLabel}`, {...touchFilter, setNo, ...filter}),
    onPlaySeason: (name, filter) =>
      playSeasonClips(
        `${name} · ${player?.label ?? (teamSide === 'home' ? 'Season' : 'Opponents')}`,
        {
          ...touchFilter,
          discipline: match.discipline,
          ...filter,
        },
      ),
  };

  function renderHeatmap(heatmap) {
    if (heatmap.match.total.attempts === 0) {
      return (
        <StateView
          isCompact
          icon="map-marker-off"
          title={`No ${noun}s to show`}
          message="Try another player, set or team."
        />
      );
    }
    const isSeasonEmpty = heatmap.season?.total.attempts === 0;
    return (
      <View style={[styles.map, heatmapQuery.isPlaceholderData && styles.stale]}>
        {isSeasonEmpty && (
          <Notice
            title="No season to compare with"
            message="The season covers whole teams and players on your roster, in matches where your side is known."
          />
        )}
        <Component heatmap={isSeasonEmpty ? {...heatmap, season: null} : heatmap} {...mapProps} />
        {heatmap.insight && <InsightCard {...heatmap.insight} />}
        <FlaggedNote flaggedCount={heatmap.match.total.flaggedCount} />
      </View>
    );
  }

  return (
    <>
      <HeatmapFilters
        match={match}
        players={heatmapQuery.data?.players ?? []}
        filters={filters}
        hasPassFilter={hasPassFilter}
        onChange={onChangeFilters}
      />
      <QueryView
        isCompact
        query={heatmapQuery}
        subject="This map"
        skeleton={<CardsSkeleton heights={[64, 340]} hasGutter={false} />}
        hasOfflineBanner={false}>
        {renderHeatmap}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  map: {gap: spacing.md},
  stale: {opacity: 0.5, pointerEvents: 'none'},
});
