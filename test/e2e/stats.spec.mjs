import {readFile} from 'node:fs/promises';

import {createTeam, signUp} from './support/api.mjs';
import {getButton, getOption, openTab} from './support/controls.mjs';
import {test as base, expect, openApp} from './support/fixtures.mjs';
import {createScriptedMatch} from './support/scriptedMatch.mjs';

const BUILD_UP = 'away#4 serve; home#1 pass rating=3; home#18 set; ';
const KILL = `${BUILD_UP}home#9 attack point from=0.1,0.45 to=0.9,0.9`;
const ATTACK_IN_PLAY = `${BUILD_UP}home#9 attack from=0.5,0.45 to=0.9,0.6; away#1 dig; away#7 attack point`;
const ATTACK_ERROR = `${BUILD_UP}home#9 attack error from=0.1,0.45 to=0,1`;
const TEN_ATTEMPTS = [...Array(5).fill(KILL), ...Array(4).fill(ATTACK_IN_PLAY), ATTACK_ERROR];

const test = base.extend({
  /** `{coach, team, match}` in which Casey Moreau has 10 attempts, 5 kills and 1 error. */
  scripted: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const coach = await signUp();
      const team = await createTeam(coach);
      const players = [
        {name: 'Casey Moreau', jersey: 9, position: 'MB'},
        {name: 'Łucja', jersey: 1, position: 'L'},
      ];
      await coach.post(`/teams/${team.id}/players/batch`, {players});
      await provide({coach, team, match: await createScriptedMatch(coach, team, TEN_ATTEMPTS)});
    },
    {scope: 'worker'},
  ],
});

const getClipBar = page => page.getByRole('slider', {name: 'Clips'});

async function openMatchTab(page, {coach, match}, tabName) {
  await openApp(page, coach, `/match/${match.id}`);
  await openTab(page, tabName);
}

test.describe('score sheet', () => {
  test.beforeEach(({page, scripted}) => openMatchTab(page, scripted, 'Score sheet'));

  test('acceptance check 6: 5 kills and 1 error in 10 attempts show as 0.400', async ({page}) => {
    await expect(page.getByLabel('Casey Moreau, attack efficiency')).toHaveText('0.400');
  });

  test('a player with no attempts has a dash', async ({page}) => {
    await expect(page.getByLabel('Łucja, attack efficiency')).toHaveText('—');
  });

  test('a jersey that is not on the roster has a row of its own', async ({page}) => {
    await expect(page.getByLabel('Unassigned #18, assists')).toHaveText('5');
  });

  test('five kills open five clips, which play through', async ({page}) => {
    await getButton(page, 'Casey Moreau, kills: 5').click();

    await expect(page.getByText('Kills · #9 Moreau')).toBeVisible();
    await expect(getClipBar(page)).toHaveAttribute('aria-valuetext', 'Clip 5 of 5', {
      timeout: 60000,
    });
  });

  test('a player’s box score plays their attacks', async ({page}) => {
    await getButton(page, 'Box score of Casey Moreau').click();
    await getButton(page, 'Attack: 5 kills, 1 error, 10 clips').click();

    await expect(getClipBar(page)).toHaveAttribute('aria-valuetext', /of 10$/);
  });

  test('the CSV export has each player’s row', async ({page}) => {
    const download = page.waitForEvent('download');

    await getButton(page, 'Export score sheet').click();
    await page.getByRole('button', {name: 'CSV'}).click();

    const content = await readFile(await (await download).path(), 'utf8');
    expect(content).toContain('Harbor 17U,9,Casey Moreau,1,5,5,1,10,0.400,');
    expect(content).toContain('Harbor 17U,1,Łucja,');
  });
});

test.describe('heatmaps', () => {
  test('acceptance check 11: a beach match shows the serve map and no rotations', async ({
    page,
    coach,
  }) => {
    const team = await createTeam(coach, {discipline: 'beach'});
    const match = await createScriptedMatch(coach, team, [
      'home#1 serve point from=0.5,-0.05 to=0.2,0.9',
    ]);

    await openMatchTab(page, {coach, match}, 'Heatmaps');

    await expect(page.getByRole('img', {name: 'Serve map of Harbor 17U: 1 serve'})).toBeVisible();
    await expect(getButton(page, 'Sets')).toHaveCount(0);
    await expect(page.getByText(/rotation/i)).toHaveCount(0);
  });

  test('an indoor match shows the rotations', async ({page, scripted}) => {
    await openMatchTab(page, scripted, 'Heatmaps');

    await expect(getOption(page, 'Rotation 6')).toBeVisible();
  });

  test('a zone plays the sets that went there', async ({page, scripted}) => {
    await openMatchTab(page, scripted, 'Heatmaps');

    await getButton(page, 'Sets to zone 3: 40%, 4 sets').click();

    await expect(getClipBar(page)).toHaveAttribute('aria-valuetext', /of 4$/);
  });

  test('a route plays its one attack', async ({page, scripted}) => {
    await openMatchTab(page, scripted, 'Heatmaps');
    await getButton(page, 'Routes').click();

    const farLeftCorner = {x: 12, y: 12};
    await page.getByRole('img', {name: 'Attack routes'}).tap({position: farLeftCorner});

    await expect(page.getByText('Clip 1 of 1 · Set 1 · 5–5')).toBeVisible();
  });
});

test('the summary names the leading attacker', async ({page, scripted}) => {
  await openMatchTab(page, scripted, 'Summary');

  await expect(page.getByText('Casey Moreau led the attack with 5 kills.')).toBeVisible();
});

test('team analytics show the season’s efficiency', async ({page, scripted: {coach}}) => {
  await openApp(page, coach);
  await openTab(page, 'Team');
  await openTab(page, 'Analytics');

  await expect(getButton(page, 'Efficiency: 0.400')).toBeVisible();
});
