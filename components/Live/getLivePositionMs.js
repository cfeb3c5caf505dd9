// A player that starts closer than two segments to the live edge stalls before the next arrives.
const LIVE_EDGE_OFFSET_MS = 20000;

export function getLivePositionMs(stream) {
  return stream.durationMs - LIVE_EDGE_OFFSET_MS;
}
