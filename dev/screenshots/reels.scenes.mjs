import {
  getButton,
  getField,
  getHeading,
  getOption,
  openTab,
} from '../../test/e2e/support/controls.mjs';
import {openApp} from '../../test/e2e/support/fixtures.mjs';
import {findDemoVideo, logInAs} from './demoClub.mjs';
import {scrollToTop, test} from './fixtures.mjs';

const RENDER_TIMEOUT_MS = 120000;

/** Applies `changes` to every reel that the app loads from now on. */
function overrideReels(page, changes) {
  return page.route(/\/reels(\?|\/[\w-]+$)/, async route => {
    const response = await route.fetch();
    const json = await response.json();
    (json.items ?? [json]).forEach(reel => Object.assign(reel, changes));
    await route.fulfill({response, json});
  });
}

test('building a reel', async ({page, saveScreenshot}) => {
  await openApp(page, await logInAs('player'));
  await openTab(page, 'Profile');
  await getButton(page, /New reel|Build a reel/).click();
  await getOption(page, /Order and export/).click();
  await saveScreenshot('reel-order-empty');
  await getButton(page, 'Pick clips').click();
  for (const index of [0, 3, 1]) {
    await page.getByRole('checkbox').nth(index).click();
  }
  await saveScreenshot('reel-pick');

  await getButton(page, 'Order clips').click();
  await getButton(page, 'Export reel').click();
  await saveScreenshot('reel-order-invalid');
  await getField(page, 'Title').fill('Cross-court kills');
  await saveScreenshot('reel-order');
  await getButton(page, /^Style/).click();
  await getOption(page, /Vertical/).click();
  await page.getByRole('switch', {name: 'Spotlight the athlete'}).click();
  await saveScreenshot('reel-style');
  await getButton(page, 'Done').click();
  await getButton(page, /^Clip 2:/).click();
  await saveScreenshot('reel-trim');
  await getButton(page, 'Done').click();
  await getButton(page, 'Move clip 3').scrollIntoViewIfNeeded();
  await saveScreenshot('reel-order-scrolled');
  await getButton(page, 'Move clip 2').hover();
  await page.mouse.down();
  await saveScreenshot('reel-drag');
  await page.mouse.up();

  await getButton(page, 'Export reel').click();
  await page.getByText('Making the video').waitFor();
  await saveScreenshot('reel-rendering');
  await getButton(page, 'Play reel').waitFor({timeout: RENDER_TIMEOUT_MS});
  await saveScreenshot('reel-ready');
  await getButton(page, 'Back').click();
  await saveScreenshot('reel-profile');
});

test('family highlights', async ({page, saveScreenshot}) => {
  await openApp(page, await logInAs('parent'));
  await openTab(page, 'Team');
  await openTab(page, 'Highlights');
  const card = getButton(page, /^Best vs/).first();
  await card.waitFor();
  await saveScreenshot('highlights-family');
  await card.click();
  await page.getByText('Playing', {exact: true}).waitFor();
  await saveScreenshot('highlights-playing');
  await getButton(page, 'Back').click();

  await getButton(page, 'Build a reel').click();
  await getButton(page, /^Action:/).click();
  await getOption(page, 'Dig').click();
  await getButton(page, 'Outcome: Any outcome').click();
  await getOption(page, 'Point').click();
  await getButton(page, 'Show every play').waitFor();
  await saveScreenshot('reel-pick-empty');
});

test('no highlights', async ({page, saveScreenshot}) => {
  await page.route(/\/highlights/, async route =>
    route.fulfill({response: await route.fetch(), json: {items: [], nextCursor: null}}),
  );
  await openApp(page, await logInAs('scorekeeper'));
  await openTab(page, 'Team');
  await openTab(page, 'Highlights');
  await page.getByText('No highlights yet').waitFor();
  await saveScreenshot('highlights-empty');
});

test('failed reel', async ({page, saveScreenshot}) => {
  await overrideReels(page, {status: 'failed', videoUrl: null});
  await openApp(page, await logInAs('player'));
  await openTab(page, 'Profile');
  await getButton(page, /Couldn’t render/)
    .first()
    .click();
  await getButton(page, 'Retry').waitFor();
  await saveScreenshot('reel-failed');

  await getButton(page, 'Back').click();
  await getButton(page, /^Jersey 7/).click();
  await openTab(page, 'Highlights');
  await scrollToTop(getHeading(page, 'Reels'));
  await saveScreenshot('player-reel-failed');
});

test('playlists', async ({page, saveScreenshot}) => {
  const coach = await logInAs('coach');
  await openApp(page, coach, `/match/${(await findDemoVideo(coach)).id}`);
  await openTab(page, 'Playlists');
  await getButton(page, /^Match highlights/).waitFor();
  await saveScreenshot('playlists');

  await getButton(page, /^Longest rallies/).click();
  await page.getByText('Playing', {exact: true}).waitFor();
  await saveScreenshot('playlist-playing');
  await getButton(page, 'Back').click();

  await getButton(page, 'Match options').click();
  await getButton(page, 'Delete match').click();
  await page.getByText(/will lose clips/).waitFor();
  await saveScreenshot('match-delete-reels');
  await getButton(page, 'Keep match').click();

  await getButton(page, 'New playlist').click();
  await page.getByRole('checkbox').nth(1).click();
  await saveScreenshot('playlist-pick');
});
