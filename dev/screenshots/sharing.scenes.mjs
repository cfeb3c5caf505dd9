import {getButton, getHeading, getOption, openTab} from '../../test/e2e/support/controls.mjs';
import {openApp} from '../../test/e2e/support/fixtures.mjs';
import {createShareLink} from '../../test/e2e/support/sharing.mjs';
import {loadDemoMatch, logInAs} from './demoClub.mjs';
import {test} from './fixtures.mjs';

test('share sheet', async ({page, context, saveScreenshot}) => {
  const {coach, match} = await loadDemoMatch();
  await page.addInitScript(() => (globalThis.deniedPermissions = ['photos']));
  await openApp(page, coach, `/match/${match.id}`);
  await getButton(page, 'Share match').click();
  await saveScreenshot('share-match');
  await getOption(page, 'Reel').click();
  await page.getByText(/watch this reel|No reel from/).waitFor();
  await saveScreenshot('share-match-reel');
  await getOption(page, 'Stat card').click();
  await page.locator('img[alt^="#"]').waitFor();
  await saveScreenshot('share-match-card');
  await getOption(page, 'Match').click();
  await getButton(page, 'Copy link').click();
  await getButton(page, 'Link copied').waitFor();
  await saveScreenshot('share-copied');
  await getButton(page, 'Turn off link').click();
  await saveScreenshot('share-turn-off');
  await page.keyboard.press('Escape');

  await openTab(page, 'Score sheet');
  await getButton(page, 'Box score of Camille Moreau').click();
  await getButton(page, 'Share stat card').click();
  await page.locator('img[alt^="#"]').waitFor();
  await saveScreenshot('share-card');
  await context.setOffline(true);
  await saveScreenshot('share-offline');
  await context.setOffline(false);
  await page.route('**/share-links', () => {});
  await getButton(page, 'Copy link').click();
  await getButton(page, 'Save picture').click();
  await saveScreenshot('share-creating-and-denied');
});

test('shared links', async ({page, saveScreenshot}) => {
  const {coach, match, athlete} = await loadDemoMatch();
  const matchLink = await createShareLink(coach, 'match', match);
  const cardLink = await createShareLink(await logInAs('parent'), 'stat', athlete);
  for (const link of [matchLink, cardLink]) {
    await openApp(page, null, `/s/${link.token}`);
    await getHeading(page, 'Shared with you').waitFor();
    await saveScreenshot(`share-opened-${link.targetType}`);
  }

  await openApp(page, coach, `/s/${'x'.repeat(26)}`);
  await getHeading(page, 'This link no longer works').waitFor();
  await saveScreenshot('share-opened-unavailable');
  await page.goto('/');
  await openTab(page, 'Profile');
  await getButton(page, /^Harbor 17U/).click();
  await getButton(page, 'Shared links').click();
  await getButton(page, /^Turn off vs/)
    .first()
    .waitFor();
  await saveScreenshot('share-list');
});
