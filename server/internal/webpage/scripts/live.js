// Runs a live stream's controls, and the score that follows the picture.
const RETRY_DELAY_MS = 5000;

const stage = document.querySelector('.stage');
const video = stage.querySelector('video');
const videoScore = document.getElementById('video-score');
const playbackButton = document.getElementById('toggle-playback');
const soundButton = document.getElementById('toggle-sound');
const fullscreenButton = document.getElementById('toggle-fullscreen');

function showVideoScore() {
  const points = JSON.parse(document.getElementById('points')?.textContent ?? null);
  const point = points?.findLast(({TsMs}) => TsMs <= video.currentTime * 1000);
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
  video.addEventListener('error', () => setTimeout(() => video.load(), RETRY_DELAY_MS));
  showControlLabels();
} else {
  document.getElementById('unsupported').hidden = false;
  stage.querySelector('.live-controls').hidden = true;
}
