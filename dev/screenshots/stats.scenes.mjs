import {createTeam} from '../../test/e2e/support/api.mjs';
import {getButton, getHeading, getOption, openTab} from '../../test/e2e/support/controls.mjs';
import {openApp} from '../../test/e2e/support/fixtures.mjs';
import {addPlayer} from '../../test/e2e/support/membership.mjs';
import {createScriptedMatch} from '../../test/e2e/support/scriptedMatch.mjs';
import {findDemoVideo, logInAs} from './demoClub.mjs';
import {scrollToTop, test} from './fixtures.mjs';
import {LONG_OPPONENT_NAME, LONG_PLAYER_NAME, LONG_TEAM_NAME} from './longNames.mjs';

async function openDemoMatch(page, discipline) {
  const admin = await logInAs('admin');
  const match = await findDemoVideo(admin, discipline);
  await openApp(page, admin, `/match/${match.id}`);
}

/** Clicks `control` and waits for the map that it requests. */
async function loadHeatmap(page, control) {
  await Promise.all([page.waitForResponse(/\/heatmap\?/), control.click()]);
}

test('summary and score sheet', async ({page, saveScreenshot}) => {
  await openDemoMatch(page, 'indoor');
  await openTab(page, 'Summary');
  await getHeading(page, 'Momentum').waitFor();
  await saveScreenshot('summary');

  await scrollToTop(getHeading(page, 'Top performers'));
  await saveScreenshot('summary-scrolled');
  await scrollToTop(getHeading(page, 'Head to head'));
  await saveScreenshot('summary-head-to-head');

  await openTab(page, 'Score sheet');
  await getButton(page, 'Export score sheet').waitFor();
  await saveScreenshot('score-sheet');

  for (const [buttonName, screenshotName] of [
    ['Export score sheet', 'score-sheet-export'],
    ['Box score of Riley Okafor', 'score-sheet-box-score'],
    ['What the columns mean', 'score-sheet-key'],
  ]) {
    await getButton(page, buttonName).click();
    await saveScreenshot(screenshotName);
    await page.keyboard.press('Escape');
  }

  await page.getByLabel('Harbor 17U, pass rating').scrollIntoViewIfNeeded();
  await saveScreenshot('score-sheet-scrolled');
});

test('heatmaps', async ({page, saveScreenshot}) => {
  await openDemoMatch(page, 'indoor');
  await loadHeatmap(page, page.getByRole('tab', {name: 'Heatmaps'}));
  await saveScreenshot('heatmap-sets');
  for (const name of ['Routes', 'Serves', 'Efficiency', 'Setter']) {
    await loadHeatmap(page, getButton(page, name));
    await saveScreenshot(`heatmap-${name.toLowerCase()}`);
  }

  await loadHeatmap(page, getOption(page, 'Match vs season'));
  await saveScreenshot('heatmap-setter-season');
  for (const name of ['Efficiency', 'Serves', 'Sets', 'Routes']) {
    await loadHeatmap(page, getButton(page, name));
    await saveScreenshot(`heatmap-${name.toLowerCase()}-season`);
  }

  await getButton(page, 'Player: All players').click();
  await saveScreenshot('heatmap-player-filter');
});

test('beach heatmaps', async ({page, saveScreenshot}) => {
  await openDemoMatch(page, 'beach');
  await loadHeatmap(page, page.getByRole('tab', {name: 'Heatmaps'}));
  await saveScreenshot('heatmap-beach');
});

test('team analytics and club figures', async ({page, saveScreenshot}) => {
  await openApp(page, await logInAs('admin'));
  await openTab(page, 'Profile');
  await page.getByRole('button', {name: 'Club dashboard'}).click();
  await page.getByLabel('Club record').waitFor();
  await saveScreenshot('club-figures');

  await page.getByRole('button', {name: /^Harbor 17U, Indoor/}).click();
  await openTab(page, 'Analytics');
  await getHeading(page, 'Side-out by rotation').waitFor();
  await saveScreenshot('analytics');

  await scrollToTop(getHeading(page, 'Side-out by rotation'));
  await saveScreenshot('analytics-scrolled');
});

test('analytics before the first match', async ({page, coach, team, saveScreenshot}) => {
  await openApp(page, coach);
  await openTab(page, 'Team');
  await openTab(page, 'Analytics');
  await getHeading(page, 'No analytics yet').waitFor();
  await saveScreenshot('analytics-empty');
});

test('a short match with long names, in each state', async ({page, coach, saveScreenshot}) => {
  const team = await createTeam(coach, {name: LONG_TEAM_NAME});
  await addPlayer(coach, team, {name: LONG_PLAYER_NAME});
  const rallies = ['away serve point', 'away#4 serve; home#18 pass; home#7 attack point flagged'];
  const match = await createScriptedMatch(coach, team, rallies, {opponent: LONG_OPPONENT_NAME});
  await openApp(page, coach, `/match/${match.id}`);
  await getButton(page, /^Rally 2:/).dispatchEvent('click');
  await saveScreenshot('match-long-names');

  const {promise: pendingRoute, resolve: holdRoute} = Promise.withResolvers();
  await page.route('**/summary', holdRoute, {times: 1});
  await openTab(page, 'Summary');
  await saveScreenshot('summary-loading');

  await (await pendingRoute).continue();
  await getHeading(page, 'Momentum').waitFor();
  await saveScreenshot('summary-short');

  await page.route('**/score-sheet', route => route.abort());
  await openTab(page, 'Score sheet');
  await getButton(page, 'Retry').waitFor();
  await saveScreenshot('score-sheet-error');

  await page.unroute('**/score-sheet');
  await getButton(page, 'Retry').click();
  await getButton(page, 'Export score sheet').waitFor();
  await saveScreenshot('score-sheet-short');

  await loadHeatmap(page, page.getByRole('tab', {name: 'Heatmaps'}));
  await saveScreenshot('heatmap-empty');

  await page.context().setOffline(true);
  await getButton(page, 'Routes').click();
  await saveScreenshot('heatmap-offline');
});
