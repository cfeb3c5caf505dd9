// A ready match whose every touch the test chooses.
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {getBinaryPath, runProcess} from '../../../dev/scripts/processes.mjs';
import {createMatch, uploadVideo, waitForStatus} from './api.mjs';

// The `script` command starts a rally at this interval.
const RALLY_INTERVAL_SEC = 2;

async function uploadBlankVideo(account, match, durationSec) {
  const directory = mkdtempSync(join(tmpdir(), 'rallyline-'));
  try {
    const path = join(directory, 'blank.mp4');
    const source = `color=color=0x12407F:size=320x180:duration=${durationSec}`;
    await runProcess('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', source, path]);
    await uploadVideo(account, match, path);
  } finally {
    rmSync(directory, {recursive: true});
  }
}

/** `rallies` are in the notation of the server's `statstest.ParseRallies`. */
export async function createScriptedMatch(account, team, rallies, overrides) {
  const match = await createMatch(account, team, overrides);
  await uploadBlankVideo(account, match, (rallies.length + 1) * RALLY_INTERVAL_SEC);
  await waitForStatus(account, match, 'ready');
  await runProcess(getBinaryPath('script'), [match.id, ...rallies]);
  return match;
}
