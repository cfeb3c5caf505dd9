import {useCallback, useEffect, useEffectEvent, useState} from 'react';

/**
 * Plays `cue.clip` whenever `cue` is replaced, and calls `onEnd` after it. Replacing `cue` with an
 * equal object replays the clip.
 */
export function useClipCue(playback, cue, onEnd) {
  const reportEnd = useEffectEvent(onEnd);
  useEffect(() => {
    if (cue) {
      playback.playClip(cue.clip, () => reportEnd());
    }
    return () => playback.clearClip();
  }, [playback, cue]);
}

/** Plays a titled list of clips from one video in order. `sequence` is null while none is open. */
export function useClipSequence(playback) {
  const [sequence, setSequence] = useState(null);

  const playClips = useCallback(
    ({title, clips, index = 0}) => setSequence({title, clips, index, clip: clips[index]}),
    [],
  );
  const closeClips = useCallback(() => setSequence(null), []);

  useClipCue(playback, sequence, () => {
    if (sequence.index + 1 < sequence.clips.length) {
      playClips({...sequence, index: sequence.index + 1});
    } else {
      playback.pause();
    }
  });

  return {sequence, playClips, closeClips};
}
