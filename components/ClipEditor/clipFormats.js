import {formatCount, formatDuration} from '../Common/formatting';
import {formatSetAndScore} from '../Video/moments';

export const getDurationMs = clip => clip.endMs - clip.startMs;

export function sumDurationsMs(clips) {
  return clips.reduce((totalMs, clip) => totalMs + getDurationMs(clip), 0);
}

/** Formats `clip` as "Set 1 · 17–16 · 8 s". */
export function describeClip(clip) {
  return `${formatSetAndScore(clip)} · ${Math.round(getDurationMs(clip) / 1000)} s`;
}

/** Formats `clips` as "12 moments · 1:24", or as "3 rallies · 0:36" when all are whole rallies. */
export function describeClips(clips) {
  const nouns = clips.some(clip => clip.actionId) ? ['moment'] : ['rally', 'rallies'];
  return `${formatCount(clips.length, ...nouns)} · ${formatDuration(sumDurationsMs(clips) / 1000)}`;
}
