import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, radii, withOpacity} from '../../constants/theme';
import {useServices} from '../../services/ServicesContext';
import {findNearestRally} from '../Video/rallyPosition';
import {ScrubArea} from '../Video/ScrubArea';

const HEIGHT = 48;
const BLOCK_HEIGHT = 15;
const AXIS_GAP = 2;

function getTimeRange(rallies) {
  return {startMs: rallies[0].startMs, durationMs: rallies.at(-1).endMs - rallies[0].startMs};
}

function getSpanStyle(rally, {startMs, durationMs}) {
  return {
    left: `${(100 * (rally.startMs - startMs)) / durationMs}%`,
    width: `${(100 * (rally.endMs - rally.startMs)) / durationMs}%`,
  };
}

/**
 * The rally line: one block per rally, ours above the axis, theirs below, and on the axis when the
 * winner is unknown. A tap or a drag snaps to the nearest rally.
 */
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
      onStep={selectNeighbor}
      style={styles.timeline}>
      <View style={styles.axis} />
      <RallyBlocks rallies={rallies} />
      {selectedRally && (
        <View style={[styles.selection, getSpanStyle(selectedRally, range)]}>
          <View style={styles.outline} />
        </View>
      )}
    </ScrubArea>
  );
}

const RallyBlocks = memo(function Blocks({rallies}) {
  const range = getTimeRange(rallies);
  return rallies.map(rally => (
    <View
      key={rally.id}
      style={[styles.block, styles[rally.winner ?? 'unknown'], getSpanStyle(rally, range)]}
    />
  ));
});

const styles = StyleSheet.create({
  timeline: {height: HEIGHT, justifyContent: 'center'},
  axis: {height: 1, backgroundColor: colors.borderStrong},
  block: {position: 'absolute', minWidth: 3, height: BLOCK_HEIGHT, borderRadius: 1.5},
  home: {top: HEIGHT / 2 - AXIS_GAP - BLOCK_HEIGHT, backgroundColor: colors.home},
  away: {top: HEIGHT / 2 + AXIS_GAP, backgroundColor: colors.away},
  unknown: {top: (HEIGHT - BLOCK_HEIGHT) / 2, backgroundColor: colors.textMuted},
  selection: {position: 'absolute', top: 2, bottom: 2, minWidth: 3},
  outline: {
    flex: 1,
    marginHorizontal: -4,
    borderWidth: 2,
    borderColor: colors.textPrimary,
    borderRadius: radii.badge,
    backgroundColor: withOpacity(colors.textPrimary, 0.08),
  },
});
