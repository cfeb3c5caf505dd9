// A ready match whose every touch the test chooses.
import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {getBinaryPath, runProcess} from '../../../dev/scripts/processes.mjs';
import {createMatch, uploadVideo, waitForStatus} from './api.mjs';

// The `script` command starts a rally at this interval.
const RALLY_INTERVAL_SEC = 2;
// The picture is plain, and brightens by one step between two rallies.
const BASE_LUMA = 30;
const LUMA_STEP = 8;

async function uploadPlainVideo(account, match, durationSec) {
  const directory = mkdtempSync(join(tmpdir(), 'rallyline-'));
  try {
    const path = join(directory, 'plain.mp4');
    const luma = `${BASE_LUMA}+${LUMA_STEP}*round(T/${RALLY_INTERVAL_SEC})`;
    const source = `color=size=32x18:duration=${durationSec},geq=${luma}:160:108,scale=320:180`;
    await runProcess('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', source, path]);
    await uploadVideo(account, match, path);
  } finally {
    rmSync(directory, {recursive: true});
  }
}

/** Returns a ready match in whose video the analysis has found no rally. */
export async function createPlainMatch(account, team, durationSec, overrides) {
  const match = await createMatch(account, team, overrides);
  await uploadPlainVideo(account, match, durationSec);
  await waitForStatus(account, match, 'ready');
  return match;
}

/** `rallies` are in the notation of the server's `statstest.ParseRallies`. */
export async function createScriptedMatch(account, team, rallies, overrides) {
  const durationSec = (rallies.length + 1) * RALLY_INTERVAL_SEC;
  const match = await createPlainMatch(account, team, durationSec, overrides);
  await runProcess(getBinaryPath('script'), [match.id, ...rallies]);
  return match;
}

/** Returns the index of the scripted rally that the video at `url` shows at `timeSec`. */
export function readRallyIndex(url, timeSec) {
  const input = ['-v', 'error', '-ss', timeSec, '-i', url];
  const output = ['-frames:v', 1, '-vf', 'extractplanes=y,crop=1:1', '-f', 'rawvideo', '-'];
  const [luma] = execFileSync('ffmpeg', [...input, ...output]);
  return Math.round((luma - BASE_LUMA) / LUMA_STEP) - 1;
}
