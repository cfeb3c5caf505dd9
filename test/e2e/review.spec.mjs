import {getBinaryPath, runProcess} from '../../dev/scripts/processes.mjs';
import {
  getButton,
  getField,
  getHeading,
  getOption,
  getSheet,
  getShownText,
  openTab,
} from './support/controls.mjs';
import {expect, openApp, test as base} from './support/fixtures.mjs';
import {addMember} from './support/membership.mjs';
import {createPlainMatch} from './support/scriptedMatch.mjs';

const VIDEO_DURATION_SEC = 46;
// The simulated team also has a #15, who is left off the roster. #30 does not play.
const NAMES_BY_JERSEY = {
  2: 'Jo Park',
  4: 'Noa Haddad',
  7: 'Mei Tanaka',
  9: 'Casey Moreau',
  11: 'Sam Ito',
  12: 'Ana Reyes',
  30: 'Quinn Adler',
};

async function createSimulatedMatch(coach, team) {
  const match = await createPlainMatch(coach, team, VIDEO_DURATION_SEC);
  await runProcess(getBinaryPath('evidence'), [match.id]);
  return match;
}

const test = base.extend({
  /** Four rallies with two flagged serves. */
  match: async ({coach, team}, provide) => {
    const players = Object.entries(NAMES_BY_JERSEY).map(([jersey, name]) => ({
      name,
      jersey: Number(jersey),
      position: 'other',
    }));
    await coach.post(`/teams/${team.id}/players/batch`, {players});
    await provide(await createSimulatedMatch(coach, team));
  },
});

async function listRallies(coach, match) {
  return (await coach.get(`/matches/${match.id}/rallies`)).items;
}

async function findBoxScore(coach, match, name) {
  const {home} = await coach.get(`/matches/${match.id}/score-sheet`);
  return home.players.find(player => player.name === name);
}

async function openReview(page, coach, match) {
  await openApp(page, coach, `/match/${match.id}`);
  await getButton(page, /to check in Review/).click();
}

async function openRallyEditor(page, coach, match, rallyNumber) {
  await openApp(page, coach, `/match/${match.id}`);
  await getButton(page, new RegExp(`^Rally ${rallyNumber}:`)).click();
  await page.locator('video').evaluate(video => video.pause());
  await getButton(page, 'Edit rally').click();
  await expect(getHeading(page, `Edit rally ${rallyNumber}`)).toBeVisible();
}

test('a coach reassigns a jersey, and the score sheet follows', async ({page, coach, match}) => {
  const {attackAttempts} = await findBoxScore(coach, match, 'Unassigned #15');
  await openReview(page, coach, match);

  await getButton(page, 'Assign Unassigned #15').click();
  await getOption(getSheet(page, 'Who is #15?'), 'Quinn Adler').click();

  await expect(getShownText(page, 'Assigned #15 to Quinn Adler').last()).toBeVisible();
  await openTab(page, 'Score sheet');
  await expect(getButton(page, 'Box score of Quinn Adler')).toBeVisible();
  await expect(getShownText(page, 'Unassigned #15')).toHaveCount(0);
  expect(attackAttempts).toBeGreaterThan(0);
  expect(await findBoxScore(coach, match, 'Quinn Adler')).toMatchObject({attackAttempts});
});

test('a coach adds an unassigned number to the roster', async ({page, coach, match}) => {
  await openReview(page, coach, match);

  await getButton(page, 'Assign Unassigned #15').click();
  await getButton(page, 'Add #15 to the roster').click();
  await getField(page, 'Name').fill('Riley Okafor');
  await getButton(page, 'Add player').click();

  await expect(getShownText(page, 'Assigned #15 to Riley Okafor').last()).toBeVisible();
  expect((await findBoxScore(coach, match, 'Riley Okafor')).attackAttempts).toBeGreaterThan(0);
});

test('a coach works through the queue', async ({page, coach, match}) => {
  await openReview(page, coach, match);
  await expect(page.getByRole('img', {name: 'The player who made the touch'})).toBeVisible();

  await getButton(page, 'Confirm').click();
  await expect(page.getByText('1 of 1 to check')).toBeVisible();
  await getButton(page, 'Change').click();
  await getOption(page, 'Harbor 17U').click();
  await getOption(page, 'Quinn Adler').click();
  await getButton(page, 'Save touch').click();

  await expect(getHeading(page, 'Is this touch right?')).toBeHidden();
  expect(await findBoxScore(coach, match, 'Quinn Adler')).toMatchObject({serveAttempts: 1});
});

test('a failed answer stays in the queue with its error', async ({page, coach, match}) => {
  await openReview(page, coach, match);
  await page.route('**/actions/*', route => route.abort());

  await getButton(page, 'Confirm').click();

  await expect(page.getByText("Can't reach server, try again")).toBeVisible();
  await expect(page.getByText('1 of 2 to check')).toBeVisible();
});

test('a coach gives a rally to the other team, then undoes it', async ({page, coach, match}) => {
  const expectedRallies = await listRallies(coach, match);
  const loserName = expectedRallies[1].winner === 'home' ? 'Northgate' : 'Harbor 17U';
  await openRallyEditor(page, coach, match, 2);

  await getOption(page, loserName).click();
  await expect(getOption(page, loserName)).toBeChecked();
  await expect(getShownText(page, /Set 1 is now/)).toBeVisible();
  await getButton(page, 'Undo').click();

  await expect(getOption(page, loserName)).not.toBeChecked();
  expect(await listRallies(coach, match)).toEqual(expectedRallies);
});

test('a deleted rally leaves the rally list', async ({page, coach, match}) => {
  await openRallyEditor(page, coach, match, 4);

  await getButton(page, 'Delete rally').click();
  await getButton(page, 'Back to the match').click();

  await expect(getButton(page, /^Rally \d:/)).toHaveCount(3);
});

test('a match with no rallies gets its first, with an ace', async ({page, coach, team}) => {
  const match = await createPlainMatch(coach, team, 12);
  await openApp(page, coach, `/match/${match.id}`);

  await getButton(page, 'Add a rally yourself').click();
  for (const bound of ['serve', 'end']) {
    await getButton(page, 'Forward 5 seconds').click();
    await getButton(page, `Mark the ${bound}`).click();
  }
  await getButton(page, 'Add rally').click();
  await getButton(page, 'Add touch').click();
  await getOption(page, 'Point').click();
  await getButton(page, 'Save touch').click();

  await expect(getButton(page, /^Change touch 1: Serve/)).toBeVisible();
  expect(await listRallies(coach, match)).toMatchObject([
    {startMs: 5000, endMs: 10000, ending: 'ace'},
  ]);
});

test('the notice about an unsure side leads to its question', async ({page, coach, team}) => {
  const match = await createSimulatedMatch(coach, team);
  await openApp(page, coach, `/match/${match.id}`);

  await getButton(page, /not sure which team is yours/).click();
  await getButton(page, 'Pick your side').click();
  await getButton(page, 'Far side').click();

  await expect(page.getByText('Picked the far team as yours')).toBeVisible();
  await expect(page.getByText(/not sure which team is yours/)).toHaveCount(0);
});

test('a coach drags a corner of the court', async ({page, coach, match}) => {
  const getCorner = async () =>
    (await coach.get(`/matches/${match.id}/review`)).frame.court.corners[0];
  const [originalX] = await getCorner();
  await openReview(page, coach, match);
  await getButton(page, /^Court and net/).click();

  const canvas = await page.getByRole('img', {name: 'The court’s corners and net'}).boundingBox();
  const pointerY = canvas.y + canvas.height - 10;
  await page.mouse.move(canvas.x + 40, pointerY);
  await page.mouse.down();
  await page.mouse.move(canvas.x + 50, pointerY, {steps: 5});
  await page.mouse.up();
  await getButton(page, 'Save court').click();

  await expect(getShownText(page, 'Marked the court and net').last()).toBeVisible();
  expect((await getCorner())[0]).toBeGreaterThan(originalX);
});

test('a parent has no way to review or edit', async ({page, team, match}) => {
  await openApp(page, await addMember(team, 'parent', 'Ada Okafor'), `/match/${match.id}`);

  await getButton(page, /^Rally 1:/).click();

  await expect(getButton(page, /^Serve, /)).toBeVisible();
  await expect(getButton(page, 'Edit rally')).toHaveCount(0);
  await expect(page.getByRole('tab', {name: /Review/})).toHaveCount(0);
});
