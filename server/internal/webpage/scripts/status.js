// Keeps a share page current: its live score, its target's progress, and the end of its link.
const LIVE_POLL_INTERVAL_MS = 2000;
const POLL_INTERVAL_MS = 5000;
const REQUEST_TIMEOUT_MS = 10000;

const {url, revision} = document.getElementById('status').dataset;
const video = document.querySelector('video');
const scoreboard = document.getElementById('scoreboard');

// Video runs behind the camera, so a stream that has ended still plays out before the page reloads.
const isBeingWatched = () => video?.played.length > 0 && !video.ended && !video.error;

function showStatus({isInterrupted, lastSeq, scoreboardHtml}) {
  document.getElementById('interruption')?.toggleAttribute('hidden', !isInterrupted);
  if (scoreboard && scoreboardHtml) {
    scoreboard.innerHTML = scoreboardHtml;
    scoreboard.dataset.lastSeq = lastSeq;
  }
}

async function updatePage() {
  const response = await fetch(`${url}?afterSeq=${scoreboard?.dataset.lastSeq ?? 0}`, {
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (response.status === 404) {
    location.reload();
  } else if (response.ok) {
    const status = await response.json();
    showStatus(status);
    if (status.revision !== revision && !isBeingWatched()) {
      location.reload();
    }
  }
}

async function pollStatus() {
  if (!document.hidden || video?.paused === false) {
    // The next poll is the retry.
    await updatePage().catch(console.warn);
  }
  schedulePoll();
}

function schedulePoll() {
  setTimeout(pollStatus, scoreboard ? LIVE_POLL_INTERVAL_MS : POLL_INTERVAL_MS);
}

schedulePoll();
