import {Image} from 'expo-image';
import {StatusBar} from 'expo-status-bar';
import {ActivityIndicator, StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {colors, durations, spacing} from '../../constants/theme';
import {Button} from '../Common/Button';
import {IconButton} from '../Common/IconButton';
import {DockedControls} from './DockedControls';
import {PinchZoomView} from './PinchZoomView';
import {useControlsVisibility} from './useControlsVisibility';
import {VideoControls} from './VideoControls';
import {VideoError} from './VideoError';
import {VideoSurface} from './VideoSurface';

const ASPECT_RATIO = 16 / 9;
const DOCKED_HEIGHT = 63;

/**
 * Shows `playback` at 16:9, docked or fullscreen, without remounting the picture.
 *
 * `video` is `{videoUrl, thumbnailUrl, durationSec}`. `fullscreen` comes from useFullscreen.
 * `moment` is the rally or clip on screen: `{title, subtitle, onPrevious?, onNext?}`.
 */
export function VideoPlayer({playback, video, moment, fullscreen, isDocked = false, onExpand}) {
  const {isFullscreen, toggleFullscreen} = fullscreen;
  const status = useStore(playback.store, state => state.status);
  const isAtStart = useStore(playback.store, state => state.positionMs === 0 && !state.isPlaying);
  const {areControlsVisible, toggleControls, touchHandlers} = useControlsVisibility(playback);
  const heightStyle = useHeightStyle({isFullscreen, isDocked});
  const hasFailed = status === 'error';
  const isInteractive = !isDocked && !hasFailed;

  return (
    <Animated.View style={[styles.frame, heightStyle]} {...touchHandlers}>
      {isFullscreen && <StatusBar hidden />}
      <View style={[styles.picture, isFullscreen ? styles.fullWidth : styles.fixedRatio]}>
        <PinchZoomView onTap={toggleControls}>
          <VideoSurface playback={playback} style={styles.video} />
          {(isAtStart || hasFailed) && (
            <Image alt="" source={video.thumbnailUrl} contentFit="contain" style={styles.poster} />
          )}
        </PinchZoomView>
      </View>
      {isDocked && (
        <DockedControls
          playback={playback}
          moment={moment}
          pictureWidth={DOCKED_HEIGHT * ASPECT_RATIO}
          onExpand={onExpand}
        />
      )}
      {isInteractive && isAtStart && (
        <IconButton
          icon="play"
          label="Start video"
          variant="overlay"
          size={40}
          onPress={() => playback.play()}
          style={styles.startButton}
        />
      )}
      {isInteractive && areControlsVisible && (
        <VideoControls
          playback={playback}
          durationSec={video.durationSec}
          moment={moment}
          isFullscreen={isFullscreen}
          onToggleFullscreen={toggleFullscreen}
        />
      )}
      {!isDocked && status === 'loading' && (
        <ActivityIndicator
          accessible
          accessibilityLabel="Loading video"
          color={colors.textPrimary}
          style={styles.spinner}
        />
      )}
      {!isDocked && hasFailed && (
        <VideoError onRetry={() => playback.reload(video.videoUrl)}>
          {isFullscreen && (
            <Button label="Exit fullscreen" variant="text" isCompact onPress={toggleFullscreen} />
          )}
        </VideoError>
      )}
    </Animated.View>
  );
}

function useHeightStyle({isFullscreen, isDocked}) {
  const {width, height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  if (isFullscreen) {
    return {height: height - insets.top - insets.bottom};
  }
  return {
    height: isDocked ? DOCKED_HEIGHT : Math.min(width / ASPECT_RATIO, height / 2),
    transitionProperty: 'height',
    transitionDuration: isMotionReduced ? 0 : durations.sheet,
    transitionTimingFunction: 'ease-out',
  };
}

const styles = StyleSheet.create({
  frame: {backgroundColor: colors.barBackground},
  picture: {height: '100%', backgroundColor: colors.background},
  fixedRatio: {alignSelf: 'flex-start', aspectRatio: ASPECT_RATIO},
  fullWidth: {width: '100%'},
  video: {width: '100%', height: '100%'},
  poster: {position: 'absolute', inset: 0},
  startButton: {position: 'absolute', top: '25%', alignSelf: 'center', zIndex: 1},
  spinner: {position: 'absolute', top: spacing.md, right: spacing.md},
});
