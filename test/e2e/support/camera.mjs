// Drives the preview's scripted camera with real video files, faster than real time.
import {execFileSync} from 'node:child_process';

import {expect} from '@playwright/test';

// Every frame of file n has the gray level (n + 1) × GRAY_STEP, which identifies it in the final video.
const GRAY_STEP = 24;
const RESTART_GAP_MS = 500;
// Capture times start this long ago, so that files written faster than real time are never in the future.
const CAPTURE_BACKDATE_MS = 120000;

function runFfmpeg(commandArguments) {
  return execFileSync('ffmpeg', ['-v', 'error', ...commandArguments, 'pipe:1']);
}

/** Returns a fragmented H.264 and AAC file, as an iPhone writes it. */
export function encodeCameraFile(fileIndex, durationSec) {
  const gray = ((fileIndex + 1) * GRAY_STEP).toString(16).repeat(3);
  return runFfmpeg([
    ...['-f', 'lavfi', '-i', `color=0x${gray}:size=160x90:rate=10`],
    ...['-f', 'lavfi', '-i', 'sine=sample_rate=48000'],
    ...['-t', String(durationSec), '-pix_fmt', 'yuv420p', '-preset', 'ultrafast', '-g', '10'],
    ...['-movflags', 'frag_keyframe', '-f', 'mp4'],
  ]);
}

/** Call before the app opens. Returns the controls of the camera of `page`. */
export async function installScriptedCamera(page) {
  await page.addInitScript(() => (globalThis.scriptedCamera = {}));
  let fileIndex = 0;
  let capturedAt = Date.now() - CAPTURE_BACKDATE_MS;

  /** Fills the open file. `keptShare` below 1 cuts it off, as a force-close does. */
  async function writeOpenFile(durationSec, keptShare = 1) {
    const bytes = encodeCameraFile(fileIndex++, durationSec);
    const base64 = bytes.subarray(0, bytes.length * keptShare).toString('base64');
    const durationMs = 1000 * durationSec * keptShare;
    await page.waitForFunction(() => globalThis.scriptedCamera.openFile);
    await page.evaluate(file => globalThis.scriptedCamera.openFile.write(file), {
      base64,
      durationMs,
      capturedAt,
    });
    capturedAt += durationMs + RESTART_GAP_MS;
  }

  async function recordFiles(fileCount) {
    for (let index = 0; index < fileCount; index++) {
      await writeOpenFile(10);
      await page.evaluate(() => globalThis.scriptedCamera.openFile.close());
    }
  }

  return {writeOpenFile, recordFiles};
}

/** Opens New match from a tab, names `opponent` and presses the button `source`. */
export async function chooseVideoSource(page, source, opponent = 'Eastlake') {
  await page.getByRole('button', {name: 'New match'}).last().click();
  await page.getByLabel('Opponent').fill(opponent);
  await page.getByRole('button', {name: source}).click();
}

export function rotatePhone(page) {
  const {width, height} = page.viewportSize();
  return page.setViewportSize({width: height, height: width});
}

export async function startCamera(page, source, opponent) {
  await chooseVideoSource(page, source, opponent);
  await expect(page.getByText('Turn your phone sideways')).toBeVisible();
  await rotatePhone(page);
  await page.getByRole('button', {name: source}).click();
}

/** Waits for the final video of the account's only match. Returns the camera file shown in each second. */
export async function listFilesInFinalVideo(account) {
  const getVideoUrl = async () => (await account.get('/matches')).items[0]?.videoUrl;
  await expect.poll(getVideoUrl, {timeout: 120000}).toBeTruthy();
  const filter = 'fps=1,scale=1:1,format=gray';
  const grayLevels = runFfmpeg(['-i', await getVideoUrl(), '-vf', filter, '-f', 'rawvideo']);
  return [...grayLevels].map(level => Math.round(level / GRAY_STEP) - 1);
}
