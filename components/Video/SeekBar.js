import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {clamp} from 'react-native-reanimated';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

import {colors, radii, sizes, spacing, withOpacity} from '../../constants/theme';
import {formatDuration} from '../Common/formatting';
import {Text} from '../Common/Text';
import {getSeekRange} from './getSeekRange';
import {ScrubArea} from './ScrubArea';

const STEP_SECONDS = 10;
const THUMB_SIZE = 12;
const TRACK_HEIGHT = 3;

/** The position in `clip` or the whole video: a slider, above its time between `leading` and `children`. */
export function SeekBar({playback, durationSec, clip, leading, children}) {
  const {startMs, lengthSec, playedSec} = useStore(
    playback.store,
    useShallow(({positionMs}) => getSeekRange(positionMs, durationSec, clip)),
  );
  const [draggedSec, setDraggedSec] = useState(null);
  const positionSec = Math.min(draggedSec ?? playedSec, lengthSec);
  const offset = `${(100 * positionSec) / Math.max(1, lengthSec)}%`;

  function seekToSecond(second) {
    setDraggedSec(null);
    playback.seek(startMs + clamp(second, 0, lengthSec) * 1000);
  }

  return (
    <>
      <View style={styles.slider}>
        <ScrubArea
          label="Video position"
          valueText={formatDuration(positionSec)}
          onDrag={fraction => setDraggedSec(fraction * lengthSec)}
          onRelease={fraction => seekToSecond(fraction * lengthSec)}
          onStep={step => seekToSecond(positionSec + step * STEP_SECONDS)}
          style={styles.area}>
          <View style={styles.track}>
            <View style={[styles.played, {width: offset}]} />
          </View>
          <View style={[styles.thumb, {left: offset}]} />
        </ScrubArea>
      </View>
      <View style={styles.row}>
        {leading}
        <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.time}>
          {formatDuration(positionSec)}
          <Text variant="caption" color={colors.textSecondary} maxFontSizeMultiplier={1.2}>
            {` / ${formatDuration(lengthSec)}`}
          </Text>
        </Text>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs},
  slider: {paddingHorizontal: spacing.gutter},
  time: {flex: 1, fontVariant: ['tabular-nums']},
  area: {
    height: sizes.target,
    justifyContent: 'flex-end',
    paddingBottom: (THUMB_SIZE - TRACK_HEIGHT) / 2,
  },
  track: {
    height: TRACK_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: withOpacity(colors.textPrimary, 0.35),
  },
  played: {height: TRACK_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.accent},
  thumb: {
    position: 'absolute',
    bottom: 0,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.textPrimary,
  },
});
