import {createMatch, createTeam} from './support/api.mjs';
import {
  getButton,
  getField,
  getHeading,
  getOption,
  getShownText,
  openTab,
} from './support/controls.mjs';
import {expect, openApp, test} from './support/fixtures.mjs';

const DAY_MS = 24 * 60 * 60 * 1000;
const getPastDate = dayCount => new Date(Date.now() - dayCount * DAY_MS).toISOString();
const getMatchRows = page => getButton(page, /vs /);

test.describe('with two teams', () => {
  test.beforeEach(async ({page, coach, team}) => {
    const earlierTeam = await createTeam(coach, {name: 'Harbor 16U', season: '2025–26'});
    await createMatch(coach, team, {opponent: 'Northgate', date: getPastDate(1)});
    await createMatch(coach, earlierTeam, {opponent: 'Lakeshore', date: getPastDate(300)});
    await openApp(page, coach);
    await openTab(page, 'Library');
    await expect(getMatchRows(page)).toHaveText([/Northgate/, /Lakeshore/]);
  });

  test('the team filter narrows the list', async ({page}) => {
    await getButton(page, 'Team: All teams').click();
    await getOption(page, /^Harbor 17U/).click();

    await expect(getMatchRows(page)).toHaveText([/Northgate/]);
  });

  test('the season filter narrows the list', async ({page}) => {
    await getButton(page, 'Season: All seasons').click();
    await getOption(page, '2025–26').click();

    await expect(getMatchRows(page)).toHaveText([/Lakeshore/]);
  });

  test('a status without matches offers to clear the filters', async ({page}) => {
    await getButton(page, 'Status: Any status').click();
    await getOption(page, 'Failed').click();
    await expect(getHeading(page, 'No matches found')).toBeVisible();

    await getButton(page, 'Show all matches').click();

    await expect(getMatchRows(page)).toHaveCount(2);
  });

  test('search finds part of an opponent’s name', async ({page}) => {
    await getButton(page, 'Search matches').click();
    await getField(page, 'Search matches').fill('lake');

    await expect(getMatchRows(page)).toHaveText([/Lakeshore/]);
  });

  test('search covers the cached matches offline', async ({page}) => {
    await page.context().setOffline(true);

    await getButton(page, 'Search matches').click();
    await getField(page, 'Search matches').fill('lake');

    await expect(getMatchRows(page)).toHaveText([/Lakeshore/]);
  });

  test('the list stays readable offline', async ({page}) => {
    await page.context().setOffline(true);

    await expect(getShownText(page, 'You’re offline')).toBeVisible();
    await expect(getMatchRows(page)).toHaveCount(2);
  });
});

test('scrolling loads the next page', async ({page, coach, team}) => {
  for (let index = 1; index <= 35; index++) {
    await createMatch(coach, team, {opponent: `Opponent ${index}`, date: getPastDate(index)});
  }
  await openApp(page, coach);
  await openTab(page, 'Library');

  await expect(async () => {
    await getMatchRows(page).last().scrollIntoViewIfNeeded();
    expect(await getMatchRows(page).last().textContent()).toContain('Opponent 35');
  }).toPass();
});

test('an added game appears on Home', async ({page, coach, team}) => {
  await openApp(page, coach);
  await getButton(page, new RegExp(`^${team.name}`)).click();
  await openTab(page, 'Matches');

  await getButton(page, 'Add game').click();
  await getField(page, 'Opponent').fill('Summit');
  await getField(page, 'Location').fill('Harbor Gym');
  await getButton(page, 'Add game').click();
  await openTab(page, 'Home');

  await expect(getButton(page, /vs Summit 6:00 PM · Harbor Gym/)).toBeVisible();
});

test('a coach edits a match’s opponent and format', async ({page, coach, team}) => {
  const match = await createMatch(coach, team);
  await openApp(page, coach, `/match/${match.id}`);

  await getButton(page, 'Match options').click();
  await getButton(page, 'Edit match').click();
  await getField(page, 'Opponent').fill('Northgate Elite');
  await getButton(page, 'Change format').click();
  await getOption(page, 'Best of 3').click();
  await getField(page, 'Point cap').fill('27');
  await getButton(page, 'Save changes').click();

  await expect(getHeading(page, 'vs Northgate Elite')).toBeVisible();
  const {format} = await coach.get(`/matches/${match.id}`);
  expect(format).toEqual({bestOf: 3, setTarget: 25, decidingSetTarget: 15, pointCap: 27});
});
