import {addDays, startOfHour} from 'date-fns';

import {createMatch} from '../../test/e2e/support/api.mjs';
import {getButton, getHeading, openTab} from '../../test/e2e/support/controls.mjs';
import {expect, openApp} from '../../test/e2e/support/fixtures.mjs';
import {createShareLink} from '../../test/e2e/support/sharing.mjs';
import {scorePoints, sendLiveFiles, startStream} from '../../test/e2e/support/streams.mjs';
import {findDemoVideo, logInAs} from './demoClub.mjs';
import {test as base} from './fixtures.mjs';

const DESKTOP = {width: 1366, height: 860};
const RENDER_TIMEOUT_MS = 120000;

const test = base.extend({
  /** Saves the open page on the phone and on a desktop. */
  savePage: ({page, saveScreenshot}, provide) =>
    provide(async name => {
      const phone = page.viewportSize();
      await saveScreenshot(name);
      await page.setViewportSize(DESKTOP);
      await saveScreenshot(`${name}-desktop`);
      await page.setViewportSize(phone);
    }),
});

async function loadDemoMatch() {
  const coach = await logInAs('coach');
  const match = await findDemoVideo(coach);
  const {items: players} = await coach.get(`/teams/${match.teamId}/players`);
  return {coach, match, athlete: players.find(player => player.jersey === 7)};
}

test('share sheet', async ({page, context, saveScreenshot}) => {
  const {coach, match} = await loadDemoMatch();
  await page.addInitScript(() => (globalThis.deniedPermissions = ['photos']));
  await openApp(page, coach, `/match/${match.id}`);
  await getButton(page, 'Share match').click();
  await saveScreenshot('share-match');
  await getButton(page, 'Copy link').click();
  await getButton(page, 'Link copied').waitFor();
  await saveScreenshot('share-copied');
  await getButton(page, 'Turn off link').click();
  await saveScreenshot('share-turn-off');
  await page.keyboard.press('Escape');

  await openTab(page, 'Score sheet');
  await getButton(page, 'Box score of Riley Okafor').click();
  await saveScreenshot('share-box-score');
  await getButton(page, 'Share stat card').click();
  await expect(page.locator('img[alt^="#7"]')).toHaveJSProperty('complete', true);
  await saveScreenshot('share-card');
  await page.route('**/share-links', () => {});
  await getButton(page, 'Copy link').click();
  await getButton(page, 'Save picture').click();
  await saveScreenshot('share-creating-and-denied');
  await context.setOffline(true);
  await saveScreenshot('share-offline');
});

test('shared links', async ({page, saveScreenshot}) => {
  const {coach, match, athlete} = await loadDemoMatch();
  const matchLink = await createShareLink(coach, 'match', match);
  const cardLink = await createShareLink(await logInAs('parent'), 'stat', athlete);
  for (const link of [matchLink, cardLink]) {
    await openApp(page, null, `/s/${link.token}`);
    await getHeading(page, 'Shared with you').waitFor();
    await saveScreenshot(`share-opened-${link.targetType}`);
  }

  await openApp(page, coach, `/s/${'x'.repeat(26)}`);
  await getHeading(page, 'This link no longer works').waitFor();
  await saveScreenshot('share-opened-unavailable');
  await page.goto('/');
  await openTab(page, 'Profile');
  await getButton(page, /^Harbor 17U/).click();
  await getButton(page, 'Shared links').click();
  await getButton(page, /^Turn off vs/)
    .first()
    .waitFor();
  await saveScreenshot('share-list');
});

test('public pages', async ({page, savePage, saveScreenshot}) => {
  const {coach, match, athlete} = await loadDemoMatch();
  await page.goto((await createShareLink(coach, 'match', match)).url);
  await savePage('page-match');
  await page.locator('.rally').nth(2).click();
  await page.locator('.rallies').evaluate(rallies => rallies.scrollIntoView(false));
  await saveScreenshot('page-match-rallies');
  await page.locator('footer').scrollIntoViewIfNeeded();
  await savePage('page-match-end');

  await page.goto((await createShareLink(coach, 'stat', athlete, match.id)).url);
  await savePage('page-card');

  const findReel = async () => (await coach.get('/reels')).items.find(reel => reel.videoUrl);
  await expect.poll(findReel, {timeout: RENDER_TIMEOUT_MS}).toBeDefined();
  await page.goto((await createShareLink(coach, 'reel', await findReel())).url);
  await savePage('page-reel');
});

test('public page on match day', async ({page, coach, team, savePage}) => {
  const date = startOfHour(addDays(new Date(), 4));
  const link = await createShareLink(coach, 'match', await createMatch(coach, team, {date}));
  await page.goto(link.url);
  await savePage('page-scheduled');
  await coach.delete(`/share-links/${link.id}`);
  await page.reload();
  await savePage('page-unavailable');

  const {match, session} = await startStream(coach, team);
  await scorePoints(coach, match, `${'ha'.repeat(20)}hhhhh${'hhahaaah'.repeat(4)}hh`);
  await sendLiveFiles(coach, session, 3);
  await page.goto((await createShareLink(coach, 'match', match)).url);
  await page.getByLabel('Score in the video').waitFor();
  await savePage('page-live');
});
