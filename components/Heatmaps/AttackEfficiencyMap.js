import {EfficiencyFigures} from '../Stats/EfficiencyFigures';
import {UnlocatedNote} from './UnlocatedNote';
import {ZoneCourts} from './ZoneCourts';
import {ZONE_MEASURES} from './zoneMeasures';

export function AttackEfficiencyMap({heatmap, discipline, onPlay, onPlaySeason}) {
  const {total} = heatmap.match;
  return (
    <>
      <EfficiencyFigures
        efficiency={total.efficiency}
        attemptCount={total.attempts}
        outcomeCounts={[total.points, total.inPlay, total.errors]}
        onPlay={onPlay}
      />
      <ZoneCourts
        discipline={discipline}
        measure={ZONE_MEASURES.efficiency}
        match={heatmap.match}
        season={heatmap.season}
        onPlay={onPlay}
        onPlaySeason={onPlaySeason}
      />
      <UnlocatedNote count={total.attempts - total.locatedCount} noun="attack" />
    </>
  );
}
