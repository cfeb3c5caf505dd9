import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, radii, withOpacity} from '../../constants/theme';

const HEIGHT = 48;
const BLOCK_HEIGHT = 15;
const AXIS_GAP = 2;

export function getTimeRange(rallies) {
  return {startMs: rallies[0].startMs, durationMs: rallies.at(-1).endMs - rallies[0].startMs};
}

function getSpanStyle(rally, rallies) {
  const {startMs, durationMs} = getTimeRange(rallies);
  return {
    left: `${(100 * (rally.startMs - startMs)) / durationMs}%`,
    width: `${(100 * (rally.endMs - rally.startMs)) / durationMs}%`,
  };
}

/** One block per rally: ours above the axis, theirs below, and on it when the winner is unknown. */
export function RallyLine({rallies, selectedRally}) {
  return (
    <View aria-hidden style={styles.line}>
      <View style={styles.axis} />
      <RallyBlocks rallies={rallies} />
      {selectedRally && (
        <View style={[styles.selection, getSpanStyle(selectedRally, rallies)]}>
          <View style={styles.outline} />
        </View>
      )}
    </View>
  );
}

const RallyBlocks = memo(function Blocks({rallies}) {
  return rallies.map(rally => (
    <View
      key={rally.id}
      style={[styles.block, styles[rally.winner ?? 'unknown'], getSpanStyle(rally, rallies)]}
    />
  ));
});

const styles = StyleSheet.create({
  line: {height: HEIGHT, justifyContent: 'center'},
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
