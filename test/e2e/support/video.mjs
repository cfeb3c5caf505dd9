// The generated match video, and the player that shows it.
import {execFileSync} from 'node:child_process';

import {getBinaryPath} from '../../../dev/scripts/processes.mjs';

/** Renders three simulated rallies to `path`. Returns `{path, roster, rallies}`, the ground truth. */
export function renderMatchVideo(path) {
  const output = execFileSync(getBinaryPath('simulate'), ['-rallies', '3', path]);
  return {path, ...JSON.parse(output)};
}

export function getPositionMs(page) {
  return page.locator('video').evaluate(video => video.currentTime * 1000);
}

/** Starts recording seeks. Returns a function that lists them as `{fromMs, toMs}`. */
export async function recordSeeks(page) {
  const handle = await page.locator('video').evaluateHandle(video => {
    const seeks = [];
    let fromMs = 0;
    video.addEventListener('timeupdate', () => {
      fromMs = video.seeking ? fromMs : Math.round(video.currentTime * 1000);
    });
    video.addEventListener('seeking', () => {
      seeks.push({fromMs, toMs: Math.round(video.currentTime * 1000)});
    });
    return seeks;
  });
  return () => handle.jsonValue();
}
