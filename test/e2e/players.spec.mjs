import {createAthleteTeam} from './support/athlete.mjs';
import {getButton, getField, getHeading, getShownText, openTab} from './support/controls.mjs';
import {test as base, expect, openApp} from './support/fixtures.mjs';
import {addMember} from './support/membership.mjs';
import {createScriptedMatch} from './support/scriptedMatch.mjs';

const KILL = 'away#4 serve; home#1 pass rating=3; home#2 set; home#7 attack point';
const OPPOSING_ERROR = 'home#2 serve; away#1 pass rating=2; away#2 set; away#9 attack error';
const SERVICE_ERROR = 'home#7 serve error';
const LATEST_RALLIES = [KILL, OPPOSING_ERROR, SERVICE_ERROR].flatMap(rally => Array(8).fill(rally));

const test = base.extend({
  /** A team whose athlete had 2 kills against Eastlake, then 8 in `match` against Northgate. */
  season: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const members = await createAthleteTeam();
      const {coach, team} = members;
      const earlier = {opponent: 'Eastlake', date: '2026-10-03T18:00:00Z'};
      await createScriptedMatch(coach, team, [KILL, KILL], earlier);
      await provide({...members, match: await createScriptedMatch(coach, team, LATEST_RALLIES)});
    },
    {scope: 'worker'},
  ],
});

test.describe('profile', () => {
  test('a season total opens its clips', async ({page, season}) => {
    await openApp(page, season.player);
    await page.getByRole('button', {name: /^Jersey 7 Riley Okafor/}).click();
    await getButton(page, 'Kills: 10').click();
    await expect(page.getByRole('button', {name: /Kill · #7 Okafor/})).toHaveCount(10);
  });

  test('a compared number opens the clips of its match only', async ({page, season}) => {
    await openApp(page, season.coach, `/match/${season.match.id}`);
    await openTab(page, 'Score sheet');
    await getButton(page, 'Box score of Riley Okafor').click();
    await getButton(page, 'Open profile').click();
    await openTab(page, 'Compare');
    await getButton(page, 'Kills, Second match: 2').click();
    await expect(getHeading(page, 'Kills vs Eastlake')).toBeVisible();
    await expect(getShownText(page, /^2 clips$/)).toBeVisible();
  });

  test('a parent reads the latest report and watches a claim', async ({page, season}) => {
    await openApp(page, season.parent);
    await page.getByRole('button', {name: 'Report vs Northgate'}).click();
    await expect(getHeading(page, 'Your hitting is winning points')).toBeVisible();
    await expect(page.getByText('Goal: 10 serves in a row in the court')).toBeVisible();
    await page.getByRole('button', {name: /^Strength: Hitting, 1\.000/}).click();
    await expect(page.getByRole('button', {name: /Kill · #7 Okafor/})).toHaveCount(8);
  });

  test('a teammate cannot read the report', async ({page, season}) => {
    const teammate = await addMember(season.team, 'player', 'Quinn Adler');
    await openApp(page, teammate, `/player/${season.athlete.id}`);
    await openTab(page, 'Report');
    await expect(getHeading(page, 'This report is private')).toBeVisible();
  });
});

test.describe('comments', () => {
  test('a coach’s comment reaches the player, who watches it and replies', async ({
    page,
    createPhone,
    season,
  }) => {
    await openApp(page, season.coach, `/match/${season.match.id}`);
    await openTab(page, 'Comments');
    await page.getByRole('button', {name: /^Comment on Set 1/}).click();
    await getButton(page, 'Attack · #7 Okafor').click();
    await getField(page, 'Comment').fill('Great reach! 100% <b>yours</b>');
    await getButton(page, 'Send comment').click();
    await expect(page.getByText('Sent to Riley Okafor')).toBeVisible();

    const phone = await createPhone();
    await openApp(phone, season.player);
    await phone.getByRole('button', {name: /New.*Great reach! 100% <b>yours<\/b>/}).click();
    await expect(phone.getByText('Attack · Set 1 · 1–0').first()).toBeVisible();
    await expect
      .poll(() => phone.locator('video').evaluate(video => video.currentTime))
      .toBeGreaterThan(0.5);
    await getField(phone, 'Reply').fill('Thanks, coach');
    await getButton(phone, 'Send').click();
    await expect(getField(phone, 'Reply')).toBeEmpty();

    await page.getByRole('button', {name: /Great reach/}).click();
    await expect(getShownText(page, /^Thanks, coach$/)).toBeVisible();
  });

  test('a deleted comment leaves Home', async ({page, season: {coach, match}}) => {
    const {items: rallies} = await coach.get(`/matches/${match.id}/rallies`);
    await coach.post(`/matches/${match.id}/comments`, {rallyId: rallies[3].id, text: 'Talk more'});
    await openApp(page, coach);
    await page.getByRole('button', {name: /Talk more/}).click();
    await getButton(page, 'Delete comment').click();
    await getButton(page, 'Delete').click();
    await expect(page.getByText(/Talk more/)).toHaveCount(0);
  });
});
