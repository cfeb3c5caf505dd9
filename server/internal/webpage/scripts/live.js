// Runs a live stream's controls, and the score that follows the picture.
const RETRY_DELAY_MS = 5000;
// An HLS player joins a live stream this many segments before its end.
const JOIN_SEGMENT_COUNT = 3;

const stage = document.querySelector('.stage');
const video = stage.querySelector('video');
const videoScore = document.getElementById('video-score');
const playbackButton = document.getElementById('toggle-playback');
const soundButton = document.getElementById('toggle-sound');
const fullscreenButton = document.getElementById('toggle-fullscreen');
// NaN matches no point, so no score is shown until the time is known.
let joinTimeSec = NaN;

async function loadJoinTime() {
  const playlist = await (await fetch(video.src)).text();
  const durationsSec = [...playlist.matchAll(/#EXTINF:([\d.]+)/g)].map(match => Number(match[1]));
  joinTimeSec = durationsSec.slice(0, -JOIN_SEGMENT_COUNT).reduce((sum, value) => sum + value, 0);
}

// Chromium cannot seek in a live stream, and counts currentTime from where it joined.
function getVideoTimeMs() {
  return 1000 * (video.currentTime + (video.seekable.length === 0 ? joinTimeSec : 0));
}

function reloadStream() {
  video.load();
  loadJoinTime();
}

function showVideoScore() {
  const points = JSON.parse(document.getElementById('points')?.textContent ?? null);
  const point = points?.findLast(({TsMs}) => TsMs <= getVideoTimeMs());
  videoScore.hidden = !point;
  if (point) {
    videoScore.querySelector('b').textContent = `${point.PointsHome}–${point.PointsAway}`;
  }
}

function showControlLabels() {
  playbackButton.textContent = video.paused ? 'Play' : 'Pause';
  soundButton.textContent = video.muted ? 'Turn sound on' : 'Mute';
}

function setExpanded(isExpanded) {
  stage.classList.toggle('expanded', isExpanded);
  fullscreenButton.textContent = isExpanded ? 'Exit full screen' : 'Full screen';
}

// An iPhone has no full screen for elements, so there the stage only fills the window.
function toggleFullscreen() {
  const isExpanded = !stage.classList.contains('expanded');
  setExpanded(isExpanded);
  if (isExpanded) {
    stage.requestFullscreen?.();
  } else if (document.fullscreenElement) {
    document.exitFullscreen();
  }
}

if (video.canPlayType('application/vnd.apple.mpegurl')) {
  playbackButton.addEventListener('click', () => (video.paused ? video.play() : video.pause()));
  soundButton.addEventListener('click', () => (video.muted = !video.muted));
  fullscreenButton.addEventListener('click', toggleFullscreen);
  stage.addEventListener('fullscreenchange', () =>
    setExpanded(Boolean(document.fullscreenElement)),
  );
  for (const eventName of ['play', 'pause', 'volumechange']) {
    video.addEventListener(eventName, showControlLabels);
  }
  video.addEventListener('timeupdate', showVideoScore);
  video.addEventListener('error', () => setTimeout(reloadStream, RETRY_DELAY_MS));
  showControlLabels();
  loadJoinTime();
} else {
  document.getElementById('unsupported').hidden = false;
  stage.querySelector('.live-controls').hidden = true;
}
