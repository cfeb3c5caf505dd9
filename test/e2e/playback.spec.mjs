import {expect, openApp, test} from './support/fixtures.mjs';
import {getPositionMs, recordSeeks} from './support/video.mjs';

const getRallyRow = (page, rally) => page.getByRole('button', {name: `Rally ${rally.index + 1}:`});

/** Returns the point of the timeline at the middle of `rally`. */
async function getTimelinePoint(page, rallies, rally) {
  const box = await page.getByRole('slider', {name: 'Rally timeline'}).boundingBox();
  const offsetMs = (rally.startMs + rally.endMs) / 2 - rallies[0].startMs;
  const fraction = offsetMs / (rallies.at(-1).endMs - rallies[0].startMs);
  return [box.x + fraction * box.width, box.y + box.height / 2];
}

test.beforeEach(async ({page, readyMatch: {coach, match, rallies}}) => {
  await openApp(page, coach, `/match/${match.id}`);
  await expect(getRallyRow(page, rallies[0])).toBeVisible();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
});

test('acceptance check 4: tapping a rally in the timeline seeks to its start', async ({
  page,
  readyMatch: {rallies},
}) => {
  const listSeeks = await recordSeeks(page);

  await page.touchscreen.tap(...(await getTimelinePoint(page, rallies, rallies[1])));

  await expect.poll(async () => (await listSeeks())[0]?.toMs).toBe(rallies[1].startMs);
});

test('acceptance check 5: skip downtime jumps to the next rally and highlights it', async ({
  page,
  readyMatch: {rallies},
}) => {
  await expect(page.getByRole('switch', {name: 'Skip downtime'})).toBeChecked();
  const listSeeks = await recordSeeks(page);

  await getRallyRow(page, rallies[0]).click();

  await expect(getRallyRow(page, rallies[0])).toHaveAttribute('aria-selected', 'true');
  await expect(getRallyRow(page, rallies[1])).toHaveAttribute('aria-selected', 'true');
  await expect.poll(async () => (await listSeeks())[1]?.toMs).toBe(rallies[1].startMs - 2000);
  const {fromMs} = (await listSeeks())[1];
  expect(Math.abs(fromMs - rallies[0].endMs)).toBeLessThan(1500);
});

test('downtime plays when skip downtime is off', async ({page, readyMatch: {rallies}}) => {
  await page.getByRole('switch', {name: 'Skip downtime'}).click();
  const listSeeks = await recordSeeks(page);

  await getRallyRow(page, rallies[0]).click();

  await expect.poll(() => getPositionMs(page)).toBeGreaterThan(rallies[0].endMs + 1000);
  expect(await listSeeks()).toHaveLength(1);
});

test('scrubbing the timeline plays the rally under the finger', async ({
  page,
  readyMatch: {rallies},
}) => {
  const listSeeks = await recordSeeks(page);

  await page.mouse.move(...(await getTimelinePoint(page, rallies, rallies[0])));
  await page.mouse.down();
  await page.mouse.move(...(await getTimelinePoint(page, rallies, rallies[2])), {steps: 10});
  await page.mouse.up();

  await expect.poll(async () => (await listSeeks())[0]?.toMs).toBe(rallies[2].startMs);
});

test('the playing touch is highlighted', async ({page, readyMatch: {rallies}}) => {
  await page.getByRole('button', {name: 'Speed'}).click();

  await getRallyRow(page, rallies[2]).click();

  const touches = page.getByRole('button', {name: /^(Serve|Pass|Set|Attack|Block|Dig),/});
  await expect(touches.first()).toHaveAttribute('aria-selected', 'true');
  await expect(touches.last()).toHaveAttribute('aria-selected', 'true');
});

test('the speed button slows the video', async ({page}) => {
  await page.getByRole('button', {name: 'Speed'}).click();

  await expect(page.locator('video')).toHaveJSProperty('playbackRate', 0.5);
});

test('a pinch zooms the picture to at most 3×', async ({page}) => {
  const video = page.locator('video');
  const box = await video.boundingBox();
  const session = await page.context().newCDPSession(page);
  const dispatchTouches = (type, offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map(offset => ({x: box.width / 2 + offset, y: box.y + 30})),
    });

  await dispatchTouches('touchStart', [-15, 15]);
  for (let offset = 25; offset <= 185; offset += 10) {
    await dispatchTouches('touchMove', [-offset, offset]);
  }
  await dispatchTouches('touchEnd', []);

  await expect.poll(async () => (await video.boundingBox()).width).toBeCloseTo(3 * box.width, 0);
});

test('fullscreen keeps the same video element', async ({page}) => {
  const video = await page.locator('video').elementHandle();

  await page.getByRole('button', {name: 'Fullscreen'}).click();

  await expect(page.getByRole('slider', {name: 'Rally timeline'})).toBeHidden();
  await expect
    .poll(async () => (await video.boundingBox()).height)
    .toBe(page.viewportSize().height);
});
