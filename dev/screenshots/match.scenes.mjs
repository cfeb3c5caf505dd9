import {getButton, getHeading, getOption, openTab} from '../../test/e2e/support/controls.mjs';
import {openApp} from '../../test/e2e/support/fixtures.mjs';
import {createScriptedMatch} from '../../test/e2e/support/scriptedMatch.mjs';
import {findDemoMatch, findDemoVideo, logInAs} from './demoClub.mjs';
import {test} from './fixtures.mjs';

/** Opens the demo match with `changes` applied to it, for states that the demo club does not have. */
async function openChangedMatch(page, changes) {
  const coach = await logInAs('coach');
  const match = await findDemoVideo(coach);
  await page.route(`**/matches/${match.id}`, route =>
    route.fulfill({json: {...match, ...changes}}),
  );
  await openApp(page, coach, `/match/${match.id}`);
}

test('rallies', async ({page, context, saveScreenshot}) => {
  const coach = await logInAs('coach');
  await openApp(page, coach, `/match/${(await findDemoVideo(coach)).id}`);
  const rallyRow = page.getByRole('button', {name: 'Rally 3:'});
  await rallyRow.waitFor();
  await saveScreenshot('match-opened');

  await rallyRow.click();
  await page.waitForTimeout(1500);
  await saveScreenshot('match-playing');

  const {width, height} = page.viewportSize();
  await page.locator('video').evaluate(video => video.pause());
  await getButton(page, 'Fullscreen').click();
  await page.setViewportSize({width: height, height: width});
  await saveScreenshot('match-fullscreen');
  await getButton(page, 'Exit fullscreen').click();
  await page.setViewportSize({width, height});

  await getButton(page, 'Match options').click();
  await saveScreenshot('match-menu');
  await getButton(page, 'Edit match').click();
  await page.getByLabel('Opponent').waitFor();
  await saveScreenshot('match-edit');
  await getButton(page, 'Back').click();
  await getButton(page, 'Match options').click();
  await getButton(page, 'Analyze again').click();
  await getButton(page, 'Cancel').waitFor();
  await saveScreenshot('match-analyze-again');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Match options').click();
  await getButton(page, 'Delete match').click();
  await getButton(page, 'Keep match').waitFor();
  await saveScreenshot('match-delete');
  await getButton(page, 'Keep match').click();

  await context.setOffline(true);
  await saveScreenshot('match-offline');
});

for (const status of ['scheduled', 'uploading', 'failed']) {
  test(`${status} match`, async ({page, saveScreenshot}) => {
    const admin = await logInAs('admin');
    await openApp(page, admin, `/match/${(await findDemoMatch(admin, status)).id}`);
    await getButton(page, 'Match options').waitFor();
    await saveScreenshot(`match-${status}`);
  });
}

// The worker soon finishes the demo club's processing and live matches.
test('processing match', async ({page, saveScreenshot}) => {
  await openChangedMatch(page, {
    status: 'processing',
    stage: 'analyzing',
    byteCount: 3e9,
    durationSec: 4900,
    progress: 0.64,
    stageProgress: 0.6,
    remainingSec: 360,
  });
  await getButton(page, 'Match options').waitFor();
  await saveScreenshot('match-processing');
});

test('processing match with provisional rallies', async ({page, saveScreenshot}) => {
  const rallies = page.waitForResponse(/\/rallies$/);
  await openChangedMatch(page, {
    status: 'processing',
    stage: 'preparing',
    byteCount: 3e9,
    progress: 0.12,
    videoUrl: null,
  });
  await rallies;
  await saveScreenshot('match-processing-provisional');
});

test('live match', async ({page, saveScreenshot}) => {
  await openChangedMatch(page, {status: 'live', videoUrl: null});
  await getButton(page, 'Watch live').waitFor();
  await saveScreenshot('match-live');
});

test('retryable failure', async ({page, saveScreenshot}) => {
  await openChangedMatch(page, {
    status: 'failed',
    stage: 'analyzing',
    byteCount: 3e9,
    isRetryable: true,
    failureReason:
      'Something went wrong on our side. Your video is safe, and retrying does not upload it again.',
  });
  await getButton(page, 'Retry analysis').waitFor();
  await saveScreenshot('match-failed-retryable');
});

test('notices', async ({page, saveScreenshot}) => {
  await openChangedMatch(page, {notices: ['no_court', 'uncertain_score', 'portrait_video']});
  await getButton(page, /^The court lines/).click();
  await saveScreenshot('match-notices');
});

test('loading', async ({page, saveScreenshot}) => {
  const coach = await logInAs('coach');
  await page.route(/\/matches/, () => {});
  await openApp(page, coach, `/match/${(await findDemoVideo(coach)).id}`);
  await page.getByLabel('Loading').last().waitFor();
  await saveScreenshot('match-loading');
});

test('video error', async ({page, context, saveScreenshot}) => {
  const coach = await logInAs('coach');
  const match = await findDemoVideo(coach);
  await page.route(match.videoUrl, route => route.abort());
  await openApp(page, coach, `/match/${match.id}`);
  await getButton(page, 'Reload video').waitFor();
  await saveScreenshot('match-video-error');
  await context.setOffline(true);
  await saveScreenshot('match-offline-without-video');
});

test('a match with one lost rally', async ({page, coach, team, saveScreenshot}) => {
  const match = await createScriptedMatch(coach, team, ['away serve point']);
  await openApp(page, coach, `/match/${match.id}`);
  await getButton(page, 'Share match').click();
  await getOption(page, 'Reel').click();
  await getHeading(page, 'No reel from this match yet').waitFor();
  await saveScreenshot('share-match-no-reel');
  await getOption(page, 'Stat card').click();
  await getHeading(page, 'No stat cards yet').waitFor();
  await saveScreenshot('share-match-no-card');
  await page.keyboard.press('Escape');

  await openTab(page, 'Comments');
  await getHeading(page, 'No comments yet').waitFor();
  await saveScreenshot('comments-empty');
  await openTab(page, 'Playlists');
  await getButton(page, /^Full match/).waitFor();
  await saveScreenshot('playlists-none-saved');

  await openTab(page, 'Rallies');
  await getButton(page, /^Rally 1:/).click();
  await getButton(page, 'Edit rally').click();
  await getButton(page, 'Delete rally').click();
  await getHeading(page, 'This rally is gone').waitFor();
  await saveScreenshot('review-rally-deleted');
});
