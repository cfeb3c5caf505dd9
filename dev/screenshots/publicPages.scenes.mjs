import {addDays, startOfHour} from 'date-fns';

import {createMatch, createTeam} from '../../test/e2e/support/api.mjs';
import {getHeading} from '../../test/e2e/support/controls.mjs';
import {expect} from '../../test/e2e/support/fixtures.mjs';
import {addPlayer} from '../../test/e2e/support/membership.mjs';
import {createScriptedMatch} from '../../test/e2e/support/scriptedMatch.mjs';
import {createShareLink} from '../../test/e2e/support/sharing.mjs';
import {scorePoints, sendLiveFiles, startStream} from '../../test/e2e/support/streams.mjs';
import {loadDemoMatch} from './demoClub.mjs';
import {test as base} from './fixtures.mjs';
import {LONG_OPPONENT_NAME, LONG_PLAYER_NAME, LONG_TEAM_NAME} from './longNames.mjs';

const DESKTOP = {width: 1366, height: 860};
// Chromium's video controls show a spinner for about this long after a page has loaded.
const SPINNER_MS = 1500;
const RENDER_TIMEOUT_MS = 120000;

const test = base.extend({
  /** Saves the open page on the phone and on a desktop. */
  savePage: ({page, saveScreenshot}, provide) =>
    provide(async name => {
      const phone = page.viewportSize();
      await page.waitForTimeout(SPINNER_MS);
      await saveScreenshot(name);
      await page.setViewportSize(DESKTOP);
      await saveScreenshot(`${name}-desktop`);
      await page.setViewportSize(phone);
    }),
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

test('public page on match day', async ({page, coach, team, savePage, saveScreenshot}) => {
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

  await coach.patch(`/sessions/${session.id}`, {state: 'interrupted'});
  await page.getByText('The camera has lost its signal').waitFor();
  await saveScreenshot('page-live-interrupted');

  await coach.patch(`/sessions/${session.id}`, {state: 'ended'});
  await page.reload();
  await getHeading(page, 'The video is on its way').waitFor();
  await savePage('page-processing');
});

test('public pages with long names', async ({page, coach, saveScreenshot}) => {
  const team = await createTeam(coach, {name: LONG_TEAM_NAME});
  const athlete = await addPlayer(coach, team, {name: LONG_PLAYER_NAME});
  const overrides = {opponent: LONG_OPPONENT_NAME};
  const match = await createScriptedMatch(coach, team, ['home#7 serve point'], overrides);
  await page.goto((await createShareLink(coach, 'match', match)).url);
  await saveScreenshot('page-match-long-names');
  await page.goto((await createShareLink(coach, 'stat', athlete, match.id)).url);
  await saveScreenshot('page-card-long-names');

  const stream = await startStream(coach, team, overrides);
  await scorePoints(coach, stream.match, 'hah'.repeat(3));
  await sendLiveFiles(coach, stream.session, 1);
  await page.addInitScript(() => (HTMLMediaElement.prototype.canPlayType = () => ''));
  await page.goto((await createShareLink(coach, 'match', stream.match)).url);
  await page.getByText('This browser can’t play live video').waitFor();
  await saveScreenshot('page-live-unsupported');
});

test('public page of a reel that is being replaced', async ({
  page,
  coach,
  team,
  saveScreenshot,
}) => {
  const match = await createScriptedMatch(coach, team, ['home serve point', 'away serve point']);
  const {items: rallies} = await coach.get(`/matches/${match.id}/rallies`);
  const input = {title: 'Serves to study', clips: rallies.map(({id}) => ({id}))};
  const reel = await coach.post('/reels', input);
  const reelPath = `/reels/${reel.id}`;
  const getStatus = async () => (await coach.get(reelPath)).status;
  await coach.post(`${reelPath}/render`);
  await expect.poll(getStatus, {timeout: RENDER_TIMEOUT_MS}).toBe('ready');
  const link = await createShareLink(coach, 'reel', reel);
  // The page would reload once the new video is ready.
  await page.route('**/shares/*/status*', route => route.abort());

  await coach.put(reelPath, input);
  await page.goto(link.url);
  await saveScreenshot('page-reel-draft');
  await coach.post(`${reelPath}/render`);
  await page.reload();
  await getHeading(page, 'This reel is being updated').waitFor();
  await saveScreenshot('page-reel-updating');
});

test('an invitation opened without the app', async ({page, team, savePage}) => {
  await page.goto(team.inviteUrl);
  await savePage('page-invitation');
});
