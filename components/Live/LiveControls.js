import {useEvent} from 'expo';
import {LinearGradient} from 'expo-linear-gradient';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';

import {colors, sizes, spacing, withOpacity} from '../../constants/theme';
import {formatDuration} from '../Common/formatting';
import {IconButton} from '../Common/IconButton';
import {StatusBadge} from '../Common/StatusBadge';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';
import {getLivePositionMs} from './getLivePositionMs';

const REWIND_MS = 15000;
const GRADIENT_COLORS = [withOpacity(colors.background, 0), colors.scrim];

export function LiveControls({
  playback,
  stream,
  positionSec,
  fullscreen,
  isRewound,
  onRewoundChange,
}) {
  const {player} = playback;
  const isPlaying = useStore(playback.store, state => state.isPlaying);
  const {muted: isMuted} = useEvent(player, 'mutedChange', {muted: player.muted});

  function jumpToLive() {
    playback.playFrom(getLivePositionMs(stream));
    onRewoundChange(false);
  }

  function rewindStream() {
    playback.playFrom(1000 * positionSec - REWIND_MS);
    onRewoundChange(true);
  }

  function pauseStream() {
    playback.pause();
    onRewoundChange(true);
  }

  // The system also pauses, as in the background, and the stream has moved on since.
  function resumeStream() {
    if (isRewound) {
      player.play();
    } else {
      jumpToLive();
    }
  }

  return (
    <LinearGradient colors={GRADIENT_COLORS} style={styles.bar}>
      <Touchable aria-label="Jump to live" onPress={jumpToLive} style={styles.liveButton}>
        <StatusBadge
          status="live"
          label={isRewound ? 'Back to live' : 'Live'}
          style={isRewound && styles.rewoundBadge}
        />
      </Touchable>
      <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.time}>
        {formatDuration(positionSec)}
      </Text>
      <IconButton icon="rewind-15" label="Back 15 seconds" onPress={rewindStream} />
      {isPlaying ? (
        <IconButton icon="pause" label="Pause" onPress={pauseStream} />
      ) : (
        <IconButton icon="play" label="Play" onPress={resumeStream} />
      )}
      <IconButton
        icon={isMuted ? 'volume-off' : 'volume-high'}
        label={isMuted ? 'Unmute' : 'Mute'}
        onPress={() => playback.setMuted(!isMuted)}
      />
      <IconButton
        icon={fullscreen.isFullscreen ? 'fullscreen-exit' : 'fullscreen'}
        label={fullscreen.isFullscreen ? 'Exit fullscreen' : 'Fullscreen'}
        onPress={fullscreen.toggleFullscreen}
      />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xl,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  liveButton: {minHeight: sizes.target, justifyContent: 'center'},
  rewoundBadge: {backgroundColor: colors.control},
  time: {flex: 1, paddingLeft: spacing.sm, fontVariant: ['tabular-nums']},
});
