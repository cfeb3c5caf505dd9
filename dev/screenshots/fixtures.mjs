// `npm run screenshots` runs each *.scenes.mjs file on a small and a large phone.
import {join} from 'node:path';

import {openApp, openBlankPage, test as base} from '../../test/e2e/support/fixtures.mjs';
import {DATA_DIRECTORY} from '../scripts/environment.mjs';

const TRANSITION_MS = 500;

// The server cuts each picture when it is first requested. Pictures off screen load lazily.
function areVisibleImagesLoaded() {
  return [...document.images].every(image => {
    const {top, left, bottom, right} = image.getBoundingClientRect();
    const isVisible = bottom > 0 && right > 0 && top < innerHeight && left < innerWidth;
    return image.complete || !isVisible;
  });
}

export const test = base.extend({
  safeAreaInsets: [{}, {option: true}],

  /** Saves the page, with its orientation's safe area, as `.data/screenshots/<phone>/<name>.png`. */
  saveScreenshot: async ({page, safeAreaInsets}, provide, {project}) => {
    const session = await page.context().newCDPSession(page);
    function applyInsets() {
      const {width, height} = page.viewportSize();
      const insets = safeAreaInsets[width > height ? 'landscape' : 'portrait'];
      return session.send('Emulation.setSafeAreaInsetsOverride', {insets});
    }

    await applyInsets();
    await provide(async name => {
      await applyInsets();
      await page.waitForTimeout(TRANSITION_MS);
      await page.waitForFunction(areVisibleImagesLoaded);
      await page.screenshot({
        path: join(DATA_DIRECTORY, 'screenshots', project.name, `${name}.png`),
        // A phone draws no focus ring.
        style: ':focus-visible {outline: none}',
      });
    });
  },
});

export function scrollToTop(locator) {
  return locator.evaluate(element => element.scrollIntoView({inline: 'nearest'}));
}

/** Like `openApp`, but without the responses that the page has cached so far. */
export async function openAppWithEmptyCache(page, account, path) {
  await openBlankPage(page);
  await page.evaluate(() => localStorage.clear());
  await openApp(page, account, path);
}
