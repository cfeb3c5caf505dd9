// The states that every data screen shares: loading, timeout, "Not allowed" and offline.
import {getButton, getHeading, getOption, openTab} from '../../test/e2e/support/controls.mjs';
import {openApp} from '../../test/e2e/support/fixtures.mjs';
import {findDemoVideo, logInAs} from './demoClub.mjs';
import {test} from './fixtures.mjs';

const REQUEST_TIMEOUT_WAIT_MS = 40000;

/** Leaves every API request whose path matches `pathPattern` unanswered. */
function stallRequests(page, pathPattern) {
  const isStalled = url =>
    url.origin === process.env.STACK_API_URL && pathPattern.test(url.pathname);
  return page.route(isStalled, () => {});
}

test('a server that does not answer', async ({page, coach, team, saveScreenshot}) => {
  await stallRequests(page, /./);
  await openApp(page, coach);
  for (const tab of ['Home', 'Team', 'Profile']) {
    await openTab(page, tab);
    await saveScreenshot(`${tab.toLowerCase()}-loading`);
  }
  await openTab(page, 'Home');
  await getButton(page, 'Retry').waitFor({timeout: REQUEST_TIMEOUT_WAIT_MS});
  await saveScreenshot('home-timeout');

  await page.goto(`/team/${team.id}`);
  await getButton(page, 'Back').waitFor();
  await saveScreenshot('live-loading');
});

test('skeletons', async ({page, saveScreenshot}) => {
  await stallRequests(page, /^\/(matches|players|clubs|scorer)\/|\/(analytics|moments)$/);
  await openApp(page, await logInAs('admin'));
  await getButton(page, 'Keep score').click();
  await page.getByLabel('Text of the QR code').fill(`rallyline://scorer/${'x'.repeat(32)}`);
  await page.keyboard.press('Enter');
  await saveScreenshot('scorer-loading');
  await getButton(page, 'Close').click();

  await getButton(page, /^Harbor 17U Indoor/).click();
  await getButton(page, /Riley Okafor/)
    .first()
    .click();
  await saveScreenshot('player-loading');
  await getButton(page, 'Back').click();
  await openTab(page, 'Analytics');
  await saveScreenshot('analytics-loading');

  await openTab(page, 'Profile');
  await getButton(page, /Club dashboard/).click();
  await saveScreenshot('club-loading');
  await getButton(page, 'Back').click();
  await getButton(page, /New reel|Build a reel/).click();
  await saveScreenshot('reel-pick-loading');
});

test('not allowed', async ({page, saveScreenshot}) => {
  const parent = await logInAs('parent');
  const match = await findDemoVideo(parent);
  await page.route(`**/matches/${match.id}`, route =>
    route.fulfill({status: 403, json: {code: 'forbidden', message: 'Not allowed'}}),
  );
  await openApp(page, parent, `/match/${match.id}`);
  await getHeading(page, 'Not allowed').waitFor();
  await saveScreenshot('match-not-allowed');
});

test('offline', async ({page, context, saveScreenshot}) => {
  async function saveOffline(name) {
    await context.setOffline(true);
    await saveScreenshot(`${name}-offline`);
    await context.setOffline(false);
  }

  await openApp(page, await logInAs('admin'));
  await getButton(page, 'See all').waitFor();
  await saveOffline('home');

  await getButton(page, 'Schedule a stream').click();
  await getHeading(page, 'Start time').waitFor();
  await saveOffline('schedule');
  await getButton(page, 'Close').click();

  await getButton(page, 'Create or join').click();
  await saveOffline('team-create');
  await getButton(page, 'Back').click();

  await getButton(page, /^Harbor 17U Indoor/).click();
  await getHeading(page, /players$/).waitFor();
  await saveOffline('roster');
  await getButton(page, /Riley Okafor/)
    .first()
    .click();
  await getHeading(page, 'Personal bests').waitFor();
  await saveOffline('player');
  await getButton(page, 'Back').click();

  await openTab(page, 'Profile');
  await getButton(page, /Club dashboard/).click();
  await page.getByLabel('Club record').waitFor();
  await saveOffline('club');
  await getButton(page, 'Back').click();

  await getButton(page, /New reel|Build a reel/).click();
  await page.getByRole('checkbox').first().click();
  await getOption(page, /Order and export/).click();
  await saveOffline('reel-order');
});
