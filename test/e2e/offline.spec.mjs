import {createTeam, logIn, signUp} from './support/api.mjs';
import {installScriptedCamera, listFilesInFinalVideo, startCamera} from './support/camera.mjs';
import {
  getButton,
  getHeading,
  getSheet,
  getShownText,
  openTab,
  submitSignIn,
} from './support/controls.mjs';
import {expect, openApp, test} from './support/fixtures.mjs';
import {createScriptedMatch} from './support/scriptedMatch.mjs';

const KILL = 'away#4 serve; home#1 pass; home#18 set; home#9 attack point';

const routeApi = (page, handler) => page.route(`${process.env.STACK_API_URL}/**`, handler);
const blockApi = page => routeApi(page, route => route.abort());
const readStorage = page => page.evaluate(() => JSON.stringify(localStorage));
const getTeamSwitcher = (page, team) => getButton(page, `Switch team: ${team.name}`);

// The preview's bundle comes over the network, so the browser itself must stay online for a restart.
async function disconnectPhone(page) {
  await blockApi(page);
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', {value: false}));
}

async function stopCamera(page) {
  await getButton(page, /^Stop/).click();
  await getButton(page, /and save$/).click();
}

/** Starts the app on each screen in turn, and expects its content. */
async function visitScreens(page, {team, match, player}) {
  const waitUntilSaved = text => expect.poll(() => readStorage(page)).toContain(text);
  await page.goto('/');
  await expect(getTeamSwitcher(page, team)).toBeVisible();
  await expect(getButton(page, /Northgate/)).toBeVisible();
  await openTab(page, 'Library');
  await getButton(page, /vs Northgate/).click();
  await expect(getButton(page, /^Rally \d/)).toHaveCount(2);
  await openTab(page, 'Score sheet');
  await expect(page.getByLabel('Casey Moreau, attack efficiency')).toHaveText('1.000');
  await waitUntilSaved(`${match.id}/score-sheet`);

  await page.goto(`/player/${player.id}`);
  await expect(getShownText(page, '1.000').first()).toBeVisible();
  await waitUntilSaved(`/players/${player.id}/stats`);
}

for (const [condition, cutConnection, expectedBanner] of [
  ['with no network', disconnectPhone, 'You’re offline'],
  ['with the server unreachable', blockApi, 'Showing what was saved'],
]) {
  test(`after a restart ${condition}, opened screens show from the cache`, async ({
    page,
    coach,
    team,
  }) => {
    const athlete = {name: 'Casey Moreau', jersey: 9, position: 'MB'};
    const player = await coach.post(`/teams/${team.id}/players`, athlete);
    const match = await createScriptedMatch(coach, team, [KILL, KILL]);
    await openApp(page, coach);
    await visitScreens(page, {team, match, player});

    await cutConnection(page);

    await visitScreens(page, {team, match, player});
    await page.clock.setSystemTime(Date.now() + 60000);
    await page.goto('/');
    await expect(getShownText(page, expectedBanner).first()).toBeVisible();
  });
}

test('a slow call shows a skeleton, and offers Retry after 15 s', async ({page, coach, team}) => {
  await routeApi(page, () => {});
  await openApp(page, coach);
  await expect(page.getByLabel('Loading')).toBeVisible();
  await expect(page.getByText('The server took too long to answer.')).toBeVisible();

  await page.unrouteAll();
  await getButton(page, 'Retry').click();

  await expect(getTeamSwitcher(page, team)).toBeVisible();
});

test.describe('with a recording in progress', () => {
  let camera;

  test.beforeEach(async ({page, coach, team}) => {
    camera = await installScriptedCamera(page);
    await openApp(page, coach);
    await expect(getTeamSwitcher(page, team)).toBeVisible();
    await startCamera(page, 'Record');
  });

  test('an expired token neither stops it nor discards its video', async ({page, coach}) => {
    const otherPhone = await logIn(coach);
    await otherPhone.post('/auth/logout-others');
    const refusal = page.waitForResponse(
      response => response.status() === 401 && response.request().method() !== 'PUT',
    );
    await camera.recordFiles(1);
    await refusal;
    await camera.writeOpenFile(2);
    await stopCamera(page);
    await expect(page.getByText('You’ve been signed out')).toBeVisible();

    await submitSignIn(page, coach);

    expect((await listFilesInFinalVideo(otherPhone)).join('')).toBe('000000000011');
  });

  test('the next user sees neither its unsent video nor its team', async ({page, team}) => {
    const nextUser = await signUp('Sam Summit');
    const nextTeam = await createTeam(nextUser, {name: 'Summit 15U'});
    await page.route('**/chunks/**', route => route.abort());
    await camera.writeOpenFile(2);
    await stopCamera(page);
    await expect(getHeading(page, 'vs Eastlake')).toBeVisible();
    await getButton(page, 'Back').click();
    await openTab(page, 'Profile');
    await getButton(page, 'Sign out').click();
    await getButton(getSheet(page, 'Sign out?'), 'Sign out anyway').click();

    await submitSignIn(page, nextUser);

    await expect(getTeamSwitcher(page, nextTeam)).toBeVisible();
    await openTab(page, 'Library');
    await openTab(page, 'Profile');
    await expect(page.getByText(nextUser.email)).toBeVisible();
    await expect(page.getByText(new RegExp(`Eastlake|Morgan|${team.name}`))).toHaveCount(0);
  });
});
