import {execFileSync} from 'node:child_process';

import {expect, openApp, test} from './support/fixtures.mjs';

const ANALYSIS_TIMEOUT = {timeout: 150000};

async function uploadThroughApp(page, file) {
  await page.getByRole('button', {name: 'New match'}).last().click();
  await page.getByLabel('Opponent').fill('Northgate');
  await page.getByRole('button', {name: 'Upload video'}).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Photo library'}).click();
  await (await fileChooser).setFiles(file);
  await expect(page.getByRole('heading', {name: 'vs Northgate'})).toBeVisible();
}

test.beforeEach(async ({page, coach, team}) => {
  await openApp(page, coach);
  await expect(page.getByText(team.name).first()).toBeVisible();
});

test('acceptance check 3: an upload goes from processing to ready and lists its rallies', async ({
  page,
  matchVideo,
}) => {
  await uploadThroughApp(page, matchVideo.path);
  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('tab', {name: 'Library'}).click();

  const libraryRow = page.getByRole('button', {name: /vs Northgate/});
  await expect(libraryRow).toContainText('Processing');
  await expect(libraryRow).toContainText('Ready', ANALYSIS_TIMEOUT);
  await libraryRow.click();
  await expect(page.getByRole('button', {name: /^Rally \d/})).toHaveCount(
    matchVideo.rallies.length,
  );
});

test('a video without volleyball becomes a playable match with no rallies', async ({page}) => {
  const path = test.info().outputPath('pattern.mp4');
  const input = ['-f', 'lavfi', '-i', 'smptebars=duration=3:size=640x360'];
  execFileSync('ffmpeg', ['-v', 'error', ...input, '-pix_fmt', 'yuv420p', path]);

  await uploadThroughApp(page, path);

  await expect(page.getByText('No rallies found')).toBeVisible(ANALYSIS_TIMEOUT);
  await expect(page.getByRole('button', {name: 'Play', exact: true})).toBeVisible();
});

test('an unreadable file fails with its cause', async ({page, coach}) => {
  const file = {name: 'match.mp4', mimeType: 'video/mp4', buffer: Buffer.from('plain text')};

  await uploadThroughApp(page, file);

  await expect(page.getByRole('button', {name: 'Choose another video'})).toBeVisible();
  const {items} = await coach.get('/matches');
  await expect(page.getByText(items[0].failureReason)).toBeVisible();
});

test('an upload queued offline is listed in a Library that has never loaded', async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await uploadThroughApp(page, {name: 'match.mp4', mimeType: 'video/mp4', buffer: Buffer.alloc(9)});

  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('tab', {name: 'Library'}).click();

  await expect(page.getByRole('button', {name: /vs Northgate/})).toContainText('Queued');
});
