import {StatusBar} from 'expo-status-bar';
import {useEffect, useEffectEvent} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {colors, spacing} from '../../constants/theme';
import {useIsOnline} from '../../services/api/useIsOnline';
import {Button} from '../Common/Button';
import {PinchZoomView} from '../Video/PinchZoomView';
import {useControlsVisibility} from '../Video/useControlsVisibility';
import {usePlayback} from '../Video/usePlayback';
import {VideoError} from '../Video/VideoError';
import {VideoSurface} from '../Video/VideoSurface';
import {getLivePositionMs} from './getLivePositionMs';
import {LiveControls} from './LiveControls';

const ASPECT_RATIO = 16 / 9;
const RELOAD_INTERVAL_MS = 3000;

// HLS segments cannot carry the camera's rotation, so the view applies it.
function getRotationStyle(degrees) {
  const scale = degrees % 180 === 0 ? 1 : 1 / ASPECT_RATIO;
  return {transform: [{rotate: `${degrees}deg`}, {scale}]};
}

/** Plays `stream` under `children`, and calls `onPositionChange` with each second of video time. */
export function LivePlayer({stream, fullscreen, onPositionChange, children, ...controlProps}) {
  const playback = usePlayback(stream.url);
  const status = useStore(playback.store, state => state.status);
  const positionSec = useStore(playback.store, state => Math.floor(state.positionMs / 1000));
  const {areControlsVisible, toggleControls, touchHandlers} = useControlsVisibility(playback);
  const shouldReload = useIsOnline() && status === 'error';
  const {isFullscreen, toggleFullscreen} = fullscreen;

  function reloadStream() {
    const positionMs = controlProps.isRewound ? 1000 * positionSec : getLivePositionMs(stream);
    playback.reload(stream.url, positionMs);
  }
  const reloadLatestStream = useEffectEvent(reloadStream);

  useEffect(() => {
    playback.player.play();
  }, [playback]);
  useEffect(() => onPositionChange(positionSec), [onPositionChange, positionSec]);
  useEffect(() => {
    const interval = shouldReload
      ? setInterval(() => reloadLatestStream(), RELOAD_INTERVAL_MS)
      : undefined;
    return () => clearInterval(interval);
  }, [shouldReload]);

  return (
    <View
      style={[styles.frame, isFullscreen ? styles.fullscreen : styles.inline]}
      {...touchHandlers}>
      {isFullscreen && <StatusBar hidden />}
      <PinchZoomView onTap={toggleControls}>
        <VideoSurface
          playback={playback}
          style={[styles.video, getRotationStyle(stream.rotation)]}
        />
      </PinchZoomView>
      <View style={styles.overlay}>{children}</View>
      {status === 'loading' && (
        <ActivityIndicator
          accessible
          accessibilityLabel="Buffering"
          size="large"
          color={colors.textPrimary}
          style={styles.spinner}
        />
      )}
      {status !== 'error' && areControlsVisible && (
        <LiveControls
          playback={playback}
          stream={stream}
          positionSec={positionSec}
          fullscreen={fullscreen}
          {...controlProps}
        />
      )}
      {status === 'error' && (
        <VideoError onRetry={reloadStream}>
          {isFullscreen && (
            <Button label="Exit fullscreen" variant="text" isCompact onPress={toggleFullscreen} />
          )}
        </VideoError>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {backgroundColor: colors.background},
  inline: {aspectRatio: ASPECT_RATIO},
  fullscreen: {flex: 1},
  video: {position: 'absolute', width: '100%', height: '100%'},
  overlay: {position: 'absolute', top: spacing.md, left: spacing.md, pointerEvents: 'none'},
  spinner: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
