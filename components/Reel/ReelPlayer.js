import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useStore} from 'zustand';

import {colors, radii, spacing} from '../../constants/theme';
import {Thumbnail} from '../Common/Thumbnail';
import {Touchable} from '../Common/Touchable';
import {PlayDisc} from '../Video/PlayDisc';
import {usePlayback} from '../Video/usePlayback';
import {VideoError} from '../Video/VideoError';
import {VideoSurface} from '../Video/VideoSurface';
import {ORIENTATIONS} from './orientations';

const MAX_HEIGHT_FRACTION = 0.55;

/** Plays a rendered reel in its own shape, with the platform's controls. */
export function ReelPlayer({reel}) {
  const {width, height} = useWindowDimensions();
  const playback = usePlayback(reel.videoUrl);
  const hasFailed = useStore(playback.store, state => state.status === 'error');
  const [hasStarted, setHasStarted] = useState(false);
  const {aspectRatio} = ORIENTATIONS[reel.orientation];
  const maxWidth = MAX_HEIGHT_FRACTION * height * aspectRatio;

  function startVideo() {
    setHasStarted(true);
    playback.play();
  }

  return (
    <View
      style={[styles.frame, {aspectRatio, width: Math.min(maxWidth, width - 2 * spacing.gutter)}]}>
      <VideoSurface
        playback={playback}
        nativeControls={hasStarted}
        fullscreenOptions={{enable: true, orientation: reel.orientation}}
        style={styles.video}
      />
      {!hasStarted && (
        <Touchable aria-label="Play reel" onPress={startVideo} style={StyleSheet.absoluteFill}>
          <Thumbnail url={reel.posterUrl} style={[styles.poster, {aspectRatio}]}>
            <PlayDisc />
          </Thumbnail>
        </Touchable>
      )}
      {hasStarted && hasFailed && <VideoError onRetry={() => playback.reload(reel.videoUrl)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: 'black',
    overflow: 'hidden',
  },
  video: {width: '100%', height: '100%'},
  // The poster's title is in its middle.
  poster: {alignItems: 'flex-end', justifyContent: 'flex-end', padding: spacing.md},
});
