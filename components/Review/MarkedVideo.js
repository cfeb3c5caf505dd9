import {ActivityIndicator, StyleSheet, View} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import {useStore} from 'zustand';

import {colors, durations, radii, spacing} from '../../constants/theme';
import {useLayoutWidth} from '../Charts/useLayoutWidth';
import {VideoError} from '../Video/VideoError';
import {VideoSurface} from '../Video/VideoSurface';
import {fitFrame, NO_ZOOM, zoomToBox} from './frameGeometry';

const ASPECT_RATIO = 16 / 9;
const MARKER_PADDING = 3;

/** A player's box is known only at the contact, and fits for about this long on either side of it. */
export const MARKER_TOLERANCE_MS = 250;

/**
 * The picture of `playback` with a marker around `playerBox`, if there is one. `frame` has the
 * video's width and height. `children` lie over the picture.
 */
export function MarkedVideo({
  playback,
  videoUrl,
  frame,
  playerBox,
  isMarkerDimmed = false,
  isZoomed = false,
  children,
}) {
  const status = useStore(playback.store, state => state.status);
  const isMotionReduced = useReducedMotion();
  const [viewportWidth, handleLayout] = useLayoutWidth();
  const size = fitFrame(frame, {width: viewportWidth, height: viewportWidth / ASPECT_RATIO});
  const zoom = isZoomed && playerBox ? zoomToBox(playerBox) : NO_ZOOM;
  const zoomStyle = {
    transform: [
      {translateX: zoom.x * size.width},
      {translateY: zoom.y * size.height},
      {scale: zoom.scale},
    ],
    transitionProperty: 'transform',
    transitionDuration: isMotionReduced ? 0 : durations.sheet,
  };

  return (
    <View onLayout={handleLayout} style={styles.viewport}>
      <Animated.View style={[size, zoomStyle]}>
        <VideoSurface playback={playback} style={size} />
        {playerBox && (
          <View
            role="img"
            aria-label="The player who made the touch"
            style={[
              styles.marker,
              isMarkerDimmed && styles.dimmed,
              {
                left: playerBox.x * size.width - MARKER_PADDING,
                top: playerBox.y * size.height - MARKER_PADDING,
                width: playerBox.width * size.width + 2 * MARKER_PADDING,
                height: playerBox.height * size.height + 2 * MARKER_PADDING,
                borderWidth: 2.5 / zoom.scale,
                borderRadius: radii.badge / Math.sqrt(zoom.scale),
              },
            ]}
          />
        )}
      </Animated.View>
      {status === 'loading' && (
        <ActivityIndicator
          accessible
          accessibilityLabel="Loading video"
          color={colors.textPrimary}
          style={styles.spinner}
        />
      )}
      {status === 'error' ? <VideoError onRetry={() => playback.reload(videoUrl)} /> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {
    width: '100%',
    aspectRatio: ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'black',
    overflow: 'hidden',
  },
  marker: {position: 'absolute', borderColor: colors.warning},
  dimmed: {opacity: 0.35},
  spinner: {position: 'absolute', top: spacing.md, right: spacing.md},
});
