import {getButton, getHeading, openTab} from '../../test/e2e/support/controls.mjs';
import {openApp} from '../../test/e2e/support/fixtures.mjs';
import {logInAs} from './demoClub.mjs';
import {scrollToTop, test} from './fixtures.mjs';

for (const role of ['admin', 'parent']) {
  test(`the demo club as ${role}`, async ({page, saveScreenshot}) => {
    await openApp(page, await logInAs(role));
    await getButton(page, /^Harbor 17U Indoor/).click();
    await getHeading(page, /players$/).waitFor();
    await saveScreenshot(`${role}-roster`);

    await openTab(page, 'Matches');
    await getHeading(page, 'Results').waitFor();
    await saveScreenshot(`${role}-team-matches`);

    await openTab(page, 'Library');
    await getButton(page, /vs /).first().waitFor();
    await saveScreenshot(`${role}-library`);

    await page.goto('/');
    await getButton(page, 'See all').waitFor();
    await saveScreenshot(`${role}-home`);

    await scrollToTop(getHeading(page, 'Recent matches'));
    await saveScreenshot(`${role}-home-scrolled`);
  });
}
