// The rules of an ordered selection of clips. The limits repeat the API contract's.
import {z} from 'zod';

import {getDurationMs} from './clipFormats';

const MAX_CLIP_COUNT = 400;
const MIN_CLIP_DURATION_MS = 1000;

export const clipsSchema = z
  .array(z.any())
  .min(1, 'Pick at least one clip')
  .max(MAX_CLIP_COUNT, `Use ${MAX_CLIP_COUNT} clips or fewer`);

export const hasClip = (clips, {id}) => clips.some(clip => clip.id === id);

/** Removes `toggledClips` if all are selected, and otherwise appends those that are not. */
export function toggleClips(clips, toggledClips) {
  const addedClips = toggledClips.filter(clip => !hasClip(clips, clip));
  return addedClips.length > 0
    ? [...clips, ...addedClips]
    : clips.filter(clip => !hasClip(toggledClips, clip));
}

/** Replaces the clip that has the id of `editedClip`, or appends it. */
export function upsertClip(clips, editedClip) {
  return hasClip(clips, editedClip)
    ? clips.map(clip => (clip.id === editedClip.id ? editedClip : clip))
    : [...clips, editedClip];
}

/** Moves `bound` ('startMs' or 'endMs') of `clip` as near to `timeMs` as its limits allow. */
export function moveBound(clip, bound, timeMs) {
  const [minMs, maxMs] =
    bound === 'startMs'
      ? [clip.minStartMs, clip.endMs - MIN_CLIP_DURATION_MS]
      : [clip.startMs + MIN_CLIP_DURATION_MS, clip.maxEndMs];
  return {...clip, [bound]: Math.min(maxMs, Math.max(minMs, Math.round(timeMs)))};
}

/** Returns the clip that plays `offsetMs` into `clips`, and that position in its video. */
export function locateOffset(clips, offsetMs) {
  let remainingMs = offsetMs;
  for (const clip of clips) {
    if (remainingMs < getDurationMs(clip)) {
      return {clip, positionMs: clip.startMs + remainingMs};
    }
    remainingMs -= getDurationMs(clip);
  }
  return {clip: clips.at(-1), positionMs: clips.at(-1).endMs};
}
