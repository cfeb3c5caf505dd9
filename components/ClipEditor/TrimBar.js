import {StyleSheet, View} from 'react-native';
import {clamp} from 'react-native-reanimated';

import {actionStyles, colors, radii, sizes, spacing} from '../../constants/theme';
import {useLayoutWidth} from '../Charts/useLayoutWidth';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';
import {getDurationMs} from './clipFormats';
import {TrimHandle} from './TrimHandle';

const ICON_SIZE = 20;
const TICK_INTERVAL_MS = 1000;

/**
 * The time that `clip` may cover, with a handle on each of its bounds. A handle calls
 * `onMove(bound, timeMs)` and then `onRelease()`.
 */
export function TrimBar({clip, positionMs, onMove, onRelease}) {
  const [barWidth, handleLayout] = useLayoutWidth();
  const rangeMs = clip.maxEndMs - clip.minStartMs;
  // Android ignores touches outside a parent, so the bar leaves room for a handle at each end.
  const pointsPerMs = Math.max(1, barWidth - 2 * sizes.target) / rangeMs;
  const getX = timeMs => sizes.target + (timeMs - clip.minStartMs) * pointsPerMs;
  const actionStyle = actionStyles[clip.actionType];

  return (
    <View style={styles.trimmer}>
      <View onLayout={handleLayout} style={styles.bar}>
        <View style={styles.track}>
          {Array.from({length: Math.round(rangeMs / TICK_INTERVAL_MS) + 1}, (_, index) => (
            <View key={index} style={styles.tick} />
          ))}
        </View>
        <View
          style={[
            styles.selection,
            {left: getX(clip.startMs), width: getDurationMs(clip) * pointsPerMs},
          ]}
        />
        <View
          style={[styles.playhead, {left: getX(clamp(positionMs, clip.startMs, clip.endMs))}]}
        />
        {actionStyle && (
          <Icon
            name={actionStyle.icon}
            color={actionStyle.color}
            size={ICON_SIZE}
            style={[styles.touch, {left: getX(clip.tMs) - ICON_SIZE / 2}]}
          />
        )}
        {['startMs', 'endMs'].map(bound => (
          <TrimHandle
            key={bound}
            isStart={bound === 'startMs'}
            timeMs={clip[bound]}
            x={getX(clip[bound])}
            pointsPerMs={pointsPerMs}
            onMove={timeMs => onMove(bound, timeMs)}
            onRelease={onRelease}
          />
        ))}
      </View>
      <View style={styles.caption}>
        <Text variant="caption" color={colors.textMuted} style={styles.hint}>
          Drag either end to show more or less.
        </Text>
        <Text variant="number">{(getDurationMs(clip) / 1000).toFixed(1)} s</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  trimmer: {gap: spacing.sm},
  bar: {height: sizes.control, justifyContent: 'center', marginHorizontal: -spacing.gutter},
  track: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: spacing.gutter,
    paddingHorizontal: sizes.target - spacing.gutter,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.background,
  },
  tick: {width: 1, height: 12, backgroundColor: colors.borderStrong},
  selection: {
    position: 'absolute',
    height: '100%',
    borderTopWidth: 3,
    borderBottomWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.accentDark,
  },
  playhead: {
    position: 'absolute',
    width: 2,
    height: '70%',
    marginLeft: -1,
    backgroundColor: colors.textPrimary,
  },
  touch: {position: 'absolute'},
  caption: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  hint: {flex: 1},
});
