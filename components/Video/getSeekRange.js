// A seek lands, and a clip pauses, slightly outside the clip's bounds.
const CLIP_TOLERANCE_MS = 1000;

/**
 * Returns the `{startMs, lengthSec, playedSec}` that the seek bar spans: `clip` while `positionMs`
 * is inside it, otherwise the whole video of `durationSec`.
 */
export function getSeekRange(positionMs, durationSec, clip) {
  const isInClip =
    clip &&
    positionMs > clip.startMs - CLIP_TOLERANCE_MS &&
    positionMs < clip.endMs + CLIP_TOLERANCE_MS;
  if (!isInClip) {
    return {startMs: 0, lengthSec: durationSec, playedSec: Math.floor(positionMs / 1000)};
  }
  return {
    startMs: clip.startMs,
    lengthSec: (clip.endMs - clip.startMs) / 1000,
    playedSec: Math.max(0, positionMs - clip.startMs) / 1000,
  };
}
