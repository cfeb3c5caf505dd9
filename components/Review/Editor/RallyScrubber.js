import {StyleSheet, View} from 'react-native';
import {clamp} from 'react-native-reanimated';
import {useStore} from 'zustand';

import {actionStyles, colors, radii, sizes, spacing} from '../../../constants/theme';
import {ScrubArea} from '../../Video/ScrubArea';
import {formatExactTime} from '../reviewFormats';

const STEP_MS = 1000;

/** A slider over `range` of the video that shows `rally` as a band with a mark for each touch. */
export function RallyScrubber({playback, range, rally, onSeek}) {
  const positionMs = useStore(playback.store, state => state.positionMs);
  const rangeMs = range.endMs - range.startMs;
  const getPercent = timeMs => clamp((100 * (timeMs - range.startMs)) / rangeMs, 0, 100);
  const seekToFraction = fraction => onSeek(range.startMs + fraction * rangeMs);

  return (
    <View style={styles.gutter}>
      <ScrubArea
        label="Video position"
        valueText={formatExactTime(positionMs)}
        onDrag={seekToFraction}
        onRelease={seekToFraction}
        onStep={step => onSeek(positionMs + step * STEP_MS)}
        style={styles.area}>
        <View style={styles.track} />
        {rally && (
          <View
            style={[
              styles.band,
              {left: `${getPercent(rally.startMs)}%`, right: `${100 - getPercent(rally.endMs)}%`},
            ]}
          />
        )}
        {rally?.actions.map(({id, type, tMs}) => (
          <View
            key={id}
            style={[
              styles.mark,
              {left: `${getPercent(tMs)}%`, backgroundColor: actionStyles[type].color},
            ]}
          />
        ))}
        <View style={[styles.playhead, {left: `${getPercent(positionMs)}%`}]} />
      </ScrubArea>
    </View>
  );
}

const styles = StyleSheet.create({
  gutter: {paddingHorizontal: spacing.gutter},
  area: {height: sizes.target, justifyContent: 'center'},
  track: {height: 4, borderRadius: radii.pill, backgroundColor: colors.borderStrong},
  band: {
    position: 'absolute',
    minWidth: 4,
    height: 24,
    borderRadius: radii.badge,
    backgroundColor: colors.accentDeep,
  },
  mark: {position: 'absolute', width: 4, height: 14, marginLeft: -2, borderRadius: radii.pill},
  playhead: {
    position: 'absolute',
    width: 3,
    height: 34,
    marginLeft: -1.5,
    borderRadius: radii.pill,
    backgroundColor: colors.textPrimary,
  },
});
