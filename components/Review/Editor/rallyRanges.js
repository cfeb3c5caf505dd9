const MARGIN_MS = 4000;

/** Returns the stretch of video that the editor shows around `rally`. */
export function getRallyRange(rally, match) {
  return {
    startMs: Math.max(0, rally.startMs - MARGIN_MS),
    endMs: Math.max(rally.endMs, Math.min(match.durationSec * 1000, rally.endMs + MARGIN_MS)),
  };
}

/** Returns the pause before the rally at `index`, or after the last one when there is none. */
export function getPauseRange(rallies, index, match) {
  return {
    startMs: rallies[index - 1]?.endMs ?? 0,
    endMs: rallies[index]?.startMs ?? match.durationSec * 1000,
  };
}
