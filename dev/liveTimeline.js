const JOIN_SEGMENT_COUNT = 3;

async function fetchJoinTimeSec(playlistUrl) {
  const playlist = await (await fetch(playlistUrl)).text();
  const durations = [...playlist.matchAll(/#EXTINF:([\d.]+)/g)].map(([, text]) => Number(text));
  return durations.slice(0, -JOIN_SEGMENT_COUNT).reduce((total, duration) => total + duration, 0);
}

/**
 * Makes `currentTime` of a live stream count from the playlist's start, as on a phone. Chromium
 * counts from where it joined, JOIN_SEGMENT_COUNT segments before the live edge.
 */
export function alignLiveTimeline() {
  const joinTimes = new WeakMap();
  const {get, set} = Object.getOwnPropertyDescriptor(HTMLMediaElement.prototype, 'currentTime');
  Object.defineProperty(HTMLMediaElement.prototype, 'currentTime', {
    set,
    get() {
      return get.call(this) + (joinTimes.get(this) ?? 0);
    },
  });
  async function storeJoinTime({target: video}) {
    if (video.duration === Infinity) {
      joinTimes.set(video, await fetchJoinTimeSec(video.currentSrc));
    }
  }
  document.addEventListener('loadedmetadata', storeJoinTime, {capture: true});
}
