import {useServices} from '../../services/ServicesContext';
import {findNearestRally} from '../Video/rallyPosition';
import {ScrubArea} from '../Video/ScrubArea';
import {getTimeRange, RallyLine} from './RallyLine';

/** A `RallyLine` on which a tap or a drag snaps to the nearest rally. */
export function RallyTimeline({rallies, selectedRally, valueText, onDrag, onSelect}) {
  const {haptics} = useServices();
  const range = getTimeRange(rallies);
  const findRally = fraction =>
    findNearestRally(rallies, range.startMs + fraction * range.durationMs);

  function dragTo(fraction) {
    const rally = findRally(fraction);
    if (rally !== selectedRally) {
      haptics.playSelection();
      onDrag(rally);
    }
  }

  function selectNeighbor(step) {
    const neighbor = rallies[rallies.indexOf(selectedRally) + step];
    if (neighbor) {
      onSelect(neighbor);
    }
  }

  return (
    <ScrubArea
      label="Rally timeline"
      valueText={valueText}
      onDrag={dragTo}
      onRelease={fraction => onSelect(findRally(fraction))}
      onStep={selectNeighbor}>
      <RallyLine rallies={rallies} selectedRally={selectedRally} />
    </ScrubArea>
  );
}
