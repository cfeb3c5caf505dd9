// `npm run screenshots` runs each *.scenes.mjs file on a small and a large phone.
import {join} from 'node:path';

import {test as base} from '../../test/e2e/support/fixtures.mjs';
import {DATA_DIRECTORY} from '../scripts/environment.mjs';

const TRANSITION_MS = 500;

export const test = base.extend({
  safeAreaInsets: [{}, {option: true}],

  /** Saves the page as `.data/screenshots/<phone>/<name>.png`. */
  saveScreenshot: async ({page, safeAreaInsets}, provide, {project}) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {insets: safeAreaInsets});
    await provide(async name => {
      await page.waitForTimeout(TRANSITION_MS);
      await page.screenshot({
        path: join(DATA_DIRECTORY, 'screenshots', project.name, `${name}.png`),
      });
    });
  },
});
