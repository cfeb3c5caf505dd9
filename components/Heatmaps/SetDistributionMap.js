import {useState} from 'react';

import {colors} from '../../constants/theme';
import {formatCount} from '../Common/formatting';
import {SectionHeader} from '../Common/SectionHeader';
import {Text} from '../Common/Text';
import {formatRotation, RotationPicker} from './RotationPicker';
import {UnlocatedNote} from './UnlocatedNote';
import {ZoneCourts} from './ZoneCourts';
import {ZONE_MEASURES} from './zoneMeasures';

export function SetDistributionMap({heatmap, discipline, onPlay, onPlaySeason}) {
  const [rotation, setRotation] = useState(null);
  const selectRotation = distribution =>
    rotation === null ? distribution : distribution?.rotations[rotation - 1];
  const {total} = selectRotation(heatmap.match);
  const hasRotations = heatmap.match.rotations.some(entry => entry.total.attempts > 0);
  return (
    <>
      <RotationPicker distribution={heatmap.match} value={rotation} onChange={setRotation} />
      <SectionHeader title={formatRotation(rotation)}>
        <Text variant="caption" color={colors.textSecondary}>
          {formatCount(total.attempts, 'set')}
          {!hasRotations && ' · rotation unknown'}
        </Text>
      </SectionHeader>
      <ZoneCourts
        discipline={discipline}
        measure={ZONE_MEASURES.sets}
        match={selectRotation(heatmap.match)}
        season={selectRotation(heatmap.season)}
        filter={{rotation}}
        onPlay={onPlay}
        onPlaySeason={onPlaySeason}
      />
      <UnlocatedNote count={total.attempts - total.locatedCount} noun="set" />
    </>
  );
}
