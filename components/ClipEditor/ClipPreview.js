import {useEffect, useEffectEvent} from 'react';
import {ActivityIndicator, Pressable, StyleSheet} from 'react-native';
import {useStore} from 'zustand';

import {colors, radii} from '../../constants/theme';
import {useMatch} from '../../services/api/matches';
import {Thumbnail} from '../Common/Thumbnail';
import {PlayDisc} from '../Video/PlayDisc';
import {useClipCue} from '../Video/useClipSequence';
import {usePlayback} from '../Video/usePlayback';
import {VideoError} from '../Video/VideoError';
import {VideoSurface} from '../Video/VideoSurface';

/**
 * A player with no controls but play and pause. It shows the picture of `clip` until there is a
 * `cue`, which useClipCue plays; with `cue.heldMs` it holds that frame instead.
 */
export function ClipPreview({clip, cue, onStart, children, ...videoProps}) {
  const {data: match, isLoading, refetch} = useMatch(clip.matchId);
  const videoUrl = match?.videoUrl;
  return (
    <Thumbnail url={clip.thumbnailUrl} width="100%" style={styles.frame}>
      {!cue && <PlayToggle isPlaying={false} onPress={onStart} />}
      {cue && videoUrl && (
        <PreviewVideo key={match.videoAssetId} videoUrl={videoUrl} cue={cue} {...videoProps} />
      )}
      {cue && !videoUrl && !isLoading && <VideoError onRetry={() => refetch()} />}
      {children}
    </Thumbnail>
  );
}

function PreviewVideo({videoUrl, cue, onPositionChange, onEnd}) {
  const playback = usePlayback(videoUrl);
  const status = useStore(playback.store, state => state.status);
  const isPlaying = useStore(playback.store, state => state.isPlaying);
  const {heldMs} = cue;
  const isHeld = heldMs !== undefined;

  const reportPosition = useEffectEvent(onPositionChange);
  useEffect(() => playback.store.subscribe(state => reportPosition(state.positionMs)), [playback]);
  useClipCue(playback, isHeld ? null : cue, onEnd);
  useEffect(() => {
    if (isHeld) {
      playback.pause();
      playback.seek(heldMs);
    }
  }, [playback, isHeld, heldMs]);

  if (status === 'error') {
    return <VideoError onRetry={() => playback.reload(videoUrl)} />;
  }
  return (
    <>
      <VideoSurface playback={playback} style={styles.video} />
      {status === 'loading' ? (
        <ActivityIndicator
          accessible
          accessibilityLabel="Loading video"
          color={colors.textPrimary}
        />
      ) : (
        <PlayToggle
          isPlaying={isPlaying || isHeld}
          onPress={() => (isPlaying ? playback.pause() : playback.play())}
        />
      )}
    </>
  );
}

function PlayToggle({isPlaying, onPress}) {
  return (
    <Pressable
      role="button"
      aria-label={isPlaying ? 'Pause preview' : 'Play preview'}
      onPress={onPress}
      style={styles.toggle}>
      {!isPlaying && <PlayDisc />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  frame: {borderRadius: radii.card},
  video: {position: 'absolute', width: '100%', height: '100%', backgroundColor: 'black'},
  toggle: {position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center'},
});
