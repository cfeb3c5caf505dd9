import {VideoView} from 'expo-video';
import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useStore} from 'zustand';

import {colors, radii, spacing} from '../../constants/theme';
import {Thumbnail} from '../Common/Thumbnail';
import {Touchable} from '../Common/Touchable';
import {PlayDisc} from '../Video/PlayDisc';
import {usePlayback} from '../Video/usePlayback';
import {VideoError} from '../Video/VideoError';
import {ORIENTATIONS} from './orientations';

const MAX_HEIGHT_FRACTION = 0.55;

/** Plays a rendered reel in its own shape, with the platform's controls. */
export function ReelPlayer({reel}) {
  const window = useWindowDimensions();
  const playback = usePlayback(reel.videoUrl);
  const hasFailed = useStore(playback.store, state => state.status === 'error');
  const [hasStarted, setHasStarted] = useState(false);
  const {aspectRatio} = ORIENTATIONS[reel.orientation];
  const maxWidth = MAX_HEIGHT_FRACTION * window.height * aspectRatio;

  function startVideo() {
    setHasStarted(true);
    playback.play();
  }

  return (
    <View
      style={[
        styles.frame,
        {aspectRatio, width: Math.min(maxWidth, window.width - 2 * spacing.gutter)},
      ]}>
      <VideoView
        player={playback.player}
        nativeControls={hasStarted}
        fullscreenOptions={{enable: true, orientation: reel.orientation}}
        surfaceType="textureView"
        playsInline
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
