// Connects a match's rally list and rally line to its video.
const LEAD_IN_MS = 2000;
// Browsers round currentTime, so a seek can report a position just before its target.
const SEEK_TOLERANCE_MS = 50;

const video = document.querySelector('video');
const skipDowntime = document.getElementById('skip-downtime');
const blocks = document.querySelectorAll('.rally-line i');
const rallies = [...document.querySelectorAll('.rally')].map((row, index) => ({
  row,
  block: blocks[index],
  setNo: row.closest('.set').dataset.setNo,
  startMs: Number(row.dataset.startMs),
  endMs: Number(row.dataset.endMs),
}));
let currentRally;

function showSet(setNo) {
  document.querySelector(`[name=set][value="${setNo}"]`).checked = true;
  for (const set of document.querySelectorAll('.set')) {
    set.hidden = set.dataset.setNo !== setNo;
  }
}

function markRally(rally) {
  if (rally === currentRally) {
    return;
  }
  currentRally?.row.removeAttribute('aria-current');
  currentRally?.block.removeAttribute('aria-current');
  currentRally = rally;
  if (rally) {
    rally.row.setAttribute('aria-current', 'true');
    rally.block.setAttribute('aria-current', 'true');
    showSet(rally.setNo);
    revealRow(rally.row);
  }
}

// scrollIntoView would scroll the page as well.
function revealRow({parentElement: list, offsetTop, offsetHeight}) {
  if (offsetTop < list.scrollTop || offsetTop + offsetHeight > list.scrollTop + list.clientHeight) {
    list.scrollTop = offsetTop - offsetHeight;
  }
}

function playRally(rally) {
  video.currentTime = rally.startMs / 1000;
  markRally(rally);
  video.play();
}

function followPlayback() {
  const positionMs = video.currentTime * 1000 + SEEK_TOLERANCE_MS;
  const unfinishedRally = rallies.find(({endMs}) => endMs > positionMs);
  if (unfinishedRally && positionMs >= unfinishedRally.startMs - LEAD_IN_MS) {
    markRally(unfinishedRally);
  } else if (unfinishedRally && skipDowntime.checked && !video.paused) {
    video.currentTime = (unfinishedRally.startMs - LEAD_IN_MS) / 1000;
  } else {
    markRally(rallies.findLast(({startMs}) => startMs <= positionMs));
  }
}

for (const rally of rallies) {
  rally.row.addEventListener('click', () => playRally(rally));
  rally.block.addEventListener('click', () => playRally(rally));
}
document.querySelector('.chips').addEventListener('change', event => showSet(event.target.value));
video.addEventListener('timeupdate', followPlayback);
showSet(rallies[0].setNo);
