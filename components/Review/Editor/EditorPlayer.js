import {StyleSheet, View} from 'react-native';
import {clamp} from 'react-native-reanimated';
import {useStore} from 'zustand';

import {colors, spacing} from '../../../constants/theme';
import {IconButton} from '../../Common/IconButton';
import {Text} from '../../Common/Text';
import {MarkedVideo, MARKER_TOLERANCE_MS} from '../MarkedVideo';
import {formatExactTime} from '../reviewFormats';
import {RallyScrubber} from './RallyScrubber';

const SHORT_STEP_MS = 100;
const LONG_STEP_MS = 5000;

/** A player for finding an exact moment within `range`. It marks the touches of `rally`, if given. */
export function EditorPlayer({playback, match, frame, range, rally}) {
  const isPlaying = useStore(playback.store, state => state.isPlaying);
  const touch = useStore(playback.store, ({positionMs}) =>
    findNearestTouch(rally?.actions ?? [], positionMs),
  );

  function holdFrame(positionMs) {
    playback.pause();
    playback.seek(Math.round(clamp(positionMs, 0, match.durationSec * 1000)));
  }
  const stepBy = stepMs => holdFrame(playback.store.getState().positionMs + stepMs);

  function playToEndOfRange() {
    const {positionMs} = playback.store.getState();
    const startMs = positionMs < range.endMs - SHORT_STEP_MS ? positionMs : range.startMs;
    playback.playClip({startMs, endMs: range.endMs}, () => playback.pause());
  }

  return (
    <View style={styles.player}>
      <MarkedVideo
        playback={playback}
        videoUrl={match.videoUrl}
        frame={frame}
        playerBox={touch?.playerBox}
      />
      <RallyScrubber playback={playback} range={range} rally={rally} onSeek={holdFrame} />
      <View style={styles.transport}>
        <PositionText playback={playback} />
        <IconButton icon="rewind-5" label="Back 5 seconds" onPress={() => stepBy(-LONG_STEP_MS)} />
        <IconButton icon="step-backward" label="Step back" onPress={() => stepBy(-SHORT_STEP_MS)} />
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause' : 'Play'}
          variant="filled"
          onPress={isPlaying ? () => playback.pause() : playToEndOfRange}
        />
        <IconButton
          icon="step-forward"
          label="Step forward"
          onPress={() => stepBy(SHORT_STEP_MS)}
        />
        <IconButton
          icon="fast-forward-5"
          label="Forward 5 seconds"
          onPress={() => stepBy(LONG_STEP_MS)}
        />
      </View>
    </View>
  );
}

function findNearestTouch(actions, positionMs) {
  const getDistanceMs = action => Math.abs(action.tMs - positionMs);
  return actions
    .filter(action => getDistanceMs(action) <= MARKER_TOLERANCE_MS)
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second))[0];
}

function PositionText({playback}) {
  const text = useStore(playback.store, state => formatExactTime(state.positionMs));
  return (
    <Text variant="number" numberOfLines={1} style={styles.position}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  player: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.barBackground,
  },
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
    paddingBottom: spacing.xs,
  },
  position: {flex: 1},
});
