import {getButton, getField, getHeading, getSheet, openTab} from './support/controls.mjs';
import {expect, openApp, test as base} from './support/fixtures.mjs';
import {addMember, addPlayer} from './support/membership.mjs';
import {createScriptedMatch, readRallyIndex} from './support/scriptedMatch.mjs';
import {copyShareLink} from './support/sharing.mjs';
import {getPositionMs} from './support/video.mjs';

const RENDER_TIMEOUT_MS = 90000;
const TITLE_CARD_SEC = 2.5;
const CLIP_SEC = 2.7;
const PUNCTUATED_TITLE = `Zoë's "best": 100% <b>`;

const test = base.extend({
  athlete: async ({coach, team}, provide) => provide(await addPlayer(coach, team)),

  /** An ace, a kill and a block by the athlete, then a teammate's kill. */
  match: async ({coach, team, athlete: {jersey}}, provide) => {
    const rallies = ['serve', 'attack', 'block'].map(type => `home#${jersey} ${type} point`);
    await provide(await createScriptedMatch(coach, team, [...rallies, 'home#9 attack point']));
  },
});

const pickClip = (page, title) => page.getByRole('checkbox', {name: title}).click();
const getPlayingRow = page => getButton(page, /Playing$/);

async function dragClip(page, fromPosition, toPosition) {
  await getButton(page, `Move clip ${fromPosition}`).hover();
  const target = await getButton(page, `Move clip ${toPosition}`).boundingBox();
  await page.mouse.down();
  await expect(getButton(page, `Move clip ${fromPosition}`)).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 4, {steps: 20});
  await page.mouse.up();
}

async function expectPlaybackOrder(page, titles) {
  for (const title of titles) {
    await expect(getPlayingRow(page)).toContainText(title);
  }
  await expect(page.locator('video').last()).toHaveJSProperty('paused', true);
}

async function openReelBuilder(page, account) {
  await openApp(page, account);
  await openTab(page, 'Profile');
  await getButton(page, /^Build a reel/).click();
}

async function exportReel(page, account) {
  await getButton(page, 'Export reel').click();
  await expect(getButton(page, 'Play reel')).toBeVisible({timeout: RENDER_TIMEOUT_MS});
  return (await account.get('/reels')).items[0];
}

test('acceptance check 12: a reel of three actions renders in order, and its link plays', async ({
  createPhone,
  page,
  coach,
  match,
}) => {
  await openReelBuilder(page, coach);
  await expect(getHeading(page, `vs ${match.opponent}`)).toBeVisible();
  for (const title of ['Block · #7', 'Kill · #7', 'Ace · #7']) {
    await pickClip(page, title);
  }
  await getButton(page, 'Order clips').click();
  await getField(page, 'Title').fill(PUNCTUATED_TITLE);
  await dragClip(page, 3, 2);
  await expect(getButton(page, /^Clip 2: Ace/)).toBeVisible();

  const {videoUrl} = await exportReel(page, coach);

  const clipMiddlesSec = [0.5, 1.5, 2.5].map(clipCount => TITLE_CARD_SEC + clipCount * CLIP_SEC);
  expect(clipMiddlesSec.map(timeSec => readRallyIndex(videoUrl, timeSec))).toEqual([2, 0, 1]);
  const visitor = await createPhone();
  await visitor.goto(await copyShareLink(page, 'Share reel'));
  await expect(getHeading(visitor, PUNCTUATED_TITLE)).toBeVisible();
  await visitor.locator('video').evaluate(video => video.play());
  await expect.poll(() => getPositionMs(visitor)).toBeGreaterThan(1000 * TITLE_CARD_SEC);
});

test('the preview plays one clip after another', async ({page, coach, match}) => {
  await openReelBuilder(page, coach);
  await expect(getHeading(page, `vs ${match.opponent}`)).toBeVisible();
  await pickClip(page, 'Block · #7');
  await pickClip(page, 'Ace · #7');
  await getButton(page, 'Order clips').click();

  await getButton(page, 'Play preview').click();

  await expect(page.getByText(/0:0[34] \/ 0:05/)).toBeVisible();
  await expect(getButton(page, 'Play preview')).toBeVisible();
});

test('an edited reel is exported in place', async ({page, coach, match}) => {
  const {clips} = await coach.get(`/matches/${match.id}/highlights`);
  const {id, actionIds} = await coach.post('/reels', {
    title: 'Points',
    actionIds: clips.map(clip => clip.id),
  });
  await openApp(page, coach);
  await openTab(page, 'Profile');
  await getButton(page, /^Points/).click();

  await getButton(page, 'Reel options').click();
  await getButton(page, 'Edit reel').click();
  await getButton(page, 'Remove clip 1').click();

  expect(await exportReel(page, coach)).toMatchObject({id, actionIds: actionIds.slice(1)});
});

test('dragging a trim handle lengthens the exported clip', async ({page, coach, match}) => {
  await openReelBuilder(page, coach);
  await getButton(page, /^Preview Ace/).click();
  await expect(getSheet(page, 'Ace · #7 Okafor')).toContainText(match.opponent);

  await page.getByRole('slider', {name: 'Clip end'}).hover();
  const {y} = await page.getByRole('slider', {name: 'Clip end'}).boundingBox();
  await page.mouse.down();
  await page.mouse.move(page.viewportSize().width, y, {steps: 20});
  await page.mouse.up();
  await getButton(page, 'Add clip').click();
  await getButton(page, 'Order clips').click();
  await getField(page, 'Title').fill('Ace');

  const [clip] = (await coach.get(`/reels/${(await exportReel(page, coach)).id}/clips`)).items;
  expect(clip.endMs).toBe(clip.maxEndMs);
});

test('a parent watches their athlete’s automatic highlights', async ({
  page,
  team,
  athlete,
  match,
}) => {
  await openApp(page, await addMember(team, 'parent', 'Pat Okafor', [athlete]));
  await openTab(page, 'Team');
  await openTab(page, 'Highlights');

  await getButton(page, new RegExp(`^Best vs ${match.opponent}`)).click();

  await expectPlaybackOrder(page, ['Ace · #7', 'Kill · #7', 'Block · #7']);
  await expect(getButton(page, /#9/)).toHaveCount(0);
});

test('a new playlist plays through with the current rally highlighted', async ({
  page,
  coach,
  match,
}) => {
  await openApp(page, coach, `/match/${match.id}`);
  await openTab(page, 'Playlists');
  await getButton(page, 'New playlist').click();
  await pickClip(page, 'Block · #7');
  await pickClip(page, 'Ace · #7');
  await getButton(page, 'Order clips').click();
  await getField(page, 'Name').fill('To review');
  await getButton(page, 'Save playlist').click();

  await getButton(page, /^To review/).click();

  await expectPlaybackOrder(page, ['Block · #7', 'Ace · #7']);
});

test('a coach renames a playlist and then deletes it', async ({page, coach, match}) => {
  const [rally] = (await coach.get(`/matches/${match.id}/rallies`)).items;
  await coach.post(`/matches/${match.id}/playlists`, {name: 'Serving', rallyIds: [rally.id]});
  await openApp(page, coach, `/match/${match.id}`);
  await openTab(page, 'Playlists');
  await getButton(page, /^Serving/).click();

  await getButton(page, 'Playlist options').click();
  await getButton(page, 'Rename').click();
  await getField(page, 'Name').fill('Float serves');
  await getButton(page, 'Save').click();
  await expect(getHeading(page, 'Float serves')).toBeVisible();
  await getButton(page, 'Playlist options').click();
  await getButton(page, 'Delete playlist').click();
  await getButton(getSheet(page, 'Delete this playlist?'), 'Delete playlist').click();

  await expect(getButton(page, 'New playlist')).toBeVisible();
  await expect(getButton(page, /^Float serves/)).toHaveCount(0);
});

test('deleting a match names the reel that its highlights were exported to', async ({
  page,
  coach,
  match,
}) => {
  await openApp(page, coach, `/match/${match.id}`);
  await openTab(page, 'Summary');
  await getButton(page, /^Match highlights/).click();
  await getButton(page, 'Make a video to share').click();
  await exportReel(page, coach);
  await page.goto(`/match/${match.id}`);

  await getButton(page, 'Match options').click();
  await getButton(page, 'Delete match').click();

  const sheet = getSheet(page, 'Delete this match?');
  await expect(sheet).toContainText(/Best vs Northgate.*Loses all 4 clips/);
  await getButton(sheet, 'Delete match').click();
  await openTab(page, 'Profile');
  await expect(getButton(page, /^Best vs Northgate/)).toContainText('No clips left');
});
