import {createAthleteTeam} from '../../test/e2e/support/athlete.mjs';
import {
  getButton,
  getField,
  getHeading,
  getOption,
  openTab,
} from '../../test/e2e/support/controls.mjs';
import {openApp} from '../../test/e2e/support/fixtures.mjs';
import {addMember} from '../../test/e2e/support/membership.mjs';
import {createScriptedMatch} from '../../test/e2e/support/scriptedMatch.mjs';
import {findDemoVideo, logInAs} from './demoClub.mjs';
import {openAppWithEmptyCache, scrollToTop, test} from './fixtures.mjs';
import {LONG_PLAYER_NAME} from './longNames.mjs';

test('player profile', async ({page, saveScreenshot}) => {
  await openApp(page, await logInAs('player'));
  await page.getByRole('button', {name: /^Jersey 7/}).click();
  await getHeading(page, 'Latest highlights').waitFor();
  await saveScreenshot('player-season');
  await scrollToTop(getHeading(page, 'Personal bests'));
  await saveScreenshot('player-bests');
  await scrollToTop(getHeading(page, 'Every touch'));
  await saveScreenshot('player-touches');
  await getButton(page, /^Attack: /).click();
  await page.getByText('Playing', {exact: true}).waitFor();
  await saveScreenshot('player-clips');
  await getButton(page, 'Back').click();

  await openTab(page, 'Compare');
  await saveScreenshot('player-compare');
  await page.getByRole('button', {name: /^Second match/}).click();
  await saveScreenshot('player-compare-picker');
  await page.keyboard.press('Escape');

  await openTab(page, 'Report');
  await page.getByText('Try this drill').waitFor();
  await saveScreenshot('player-report');
  await scrollToTop(page.getByText('Work on next'));
  await saveScreenshot('player-report-drill');
  await getButton(page, 'Report: Whole season').click();
  await Promise.all([
    page.waitForResponse(/report\?matchId/),
    getOption(page, /^vs Northgate/)
      .first()
      .click(),
  ]);
  await saveScreenshot('player-report-match');

  await openTab(page, 'Highlights');
  await saveScreenshot('player-highlights');
});

test('player states', async ({page, saveScreenshot}) => {
  const {coach, team, athlete, player} = await createAthleteTeam({
    name: LONG_PLAYER_NAME,
    position: 'L',
  });
  await openApp(page, coach, `/player/${athlete.id}`);
  for (const tab of ['Season', 'Compare', 'Report']) {
    await openTab(page, tab);
    await saveScreenshot(`player-empty-${tab.toLowerCase()}`);
  }

  await createScriptedMatch(coach, team, ['home#7 serve point']);
  await openAppWithEmptyCache(page, player, `/player/${athlete.id}?tab=report`);
  await getHeading(page, 'Too few plays to say yet').waitFor();
  await saveScreenshot('player-report-too-few');

  const parent = await addMember(team, 'parent', 'Sam Reyes', [athlete]);
  await openAppWithEmptyCache(page, parent, `/player/${athlete.id}?tab=report`);
  await getHeading(page, 'This report is private').waitFor();
  await saveScreenshot('player-report-private');
});

test('comments', async ({page, saveScreenshot}) => {
  const coach = await logInAs('coach');
  const match = await findDemoVideo(coach);
  const {items: rallies} = await coach.get(`/matches/${match.id}/rallies`);
  const rally = rallies.find(({title}) => title.startsWith('Kill · #7'));
  await openApp(page, coach, `/match/${match.id}`);
  await page.getByRole('button', {name: `Rally ${rally.index + 1}:`}).click();
  await saveScreenshot('comment-button');
  await getButton(page, 'Comment').click();
  await getButton(page, 'Attack · #7 Okafor').last().click();
  await getField(page, 'Comment').fill('Look how high you meet the ball. Do that on every swing.');
  await saveScreenshot('comment-new');
  const [response] = await Promise.all([
    page.waitForResponse(candidate => candidate.status() === 201),
    getButton(page, 'Send comment').click(),
  ]);
  const comment = await response.json();
  await openTab(page, 'Comments');
  await saveScreenshot('comments-tab');

  await openAppWithEmptyCache(page, await logInAs('player'));
  await scrollToTop(getButton(page, 'All comments'));
  await saveScreenshot('comments-home');
  await getButton(page, 'All comments').click();
  await saveScreenshot('comments-list');
  await page
    .getByRole('button', {name: /Look how high/})
    .first()
    .click();
  await getField(page, 'Reply').fill('I started my approach later. It felt good!');
  await saveScreenshot('comment-thread');
  await getButton(page, 'Send').click();
  await getButton(page, 'Delete reply by Riley Okafor').click();
  await saveScreenshot('comment-delete');
  await coach.delete(`/comments/${comment.id}`);
});
