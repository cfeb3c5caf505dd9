import {getButton, getHeading, getOption, getSheet, openTab} from './support/controls.mjs';
import {expect, openApp, test as base} from './support/fixtures.mjs';
import {addMember, addPlayer} from './support/membership.mjs';
import {createScriptedMatch} from './support/scriptedMatch.mjs';
import {copyLink, copyShareLink, createShareLink} from './support/sharing.mjs';
import {scorePoints, sendLiveFiles, startStream} from './support/streams.mjs';
import {getPositionMs, recordSeeks} from './support/video.mjs';

const UNAVAILABLE_HEADING = 'This link no longer works';

const test = base.extend({
  athlete: async ({coach, team}, provide) => provide(await addPlayer(coach, team)),

  /** An ace, a kill and a block by the athlete. */
  match: async ({coach, team, athlete: {jersey}}, provide) => {
    const rallies = ['serve', 'attack', 'block'].map(type => `home#${jersey} ${type} point`);
    await provide(await createScriptedMatch(coach, team, rallies));
  },

  /** A browser with no account. */
  visitor: async ({createPhone}, provide) => provide(await createPhone()),
});

test('a shared match plays in a signed-out browser until its link is turned off', async ({
  page,
  visitor,
  coach,
  match,
}) => {
  const {items: rallies} = await coach.get(`/matches/${match.id}/rallies`);
  await openApp(page, coach, `/match/${match.id}`);
  await visitor.goto(await copyShareLink(page, 'Share match'));

  const listSeeks = await recordSeeks(visitor);
  await getButton(visitor, /Kill · Harbor 17U/).click();
  await expect.poll(listSeeks).toMatchObject([{toMs: rallies[1].startMs}]);
  await expect(getButton(visitor, /Block · Harbor 17U/)).toHaveAttribute('aria-current', 'true');

  await getButton(page, 'Turn off link').click();
  await getButton(getSheet(page, 'Turn off this link?'), 'Turn off link').click();

  await expect(getHeading(visitor, UNAVAILABLE_HEADING)).toBeVisible();
});

test('a coach shares a player’s stat card from the match’s share sheet', async ({
  page,
  visitor,
  coach,
  team,
  athlete,
}) => {
  await addPlayer(coach, team, {name: 'Dani Park', jersey: 1});
  const rally = `away serve; home#1 pass; home#${athlete.jersey} attack point`;
  await openApp(page, coach, `/match/${(await createScriptedMatch(coach, team, [rally])).id}`);

  await getButton(page, 'Share match').click();
  await getOption(page, 'Stat card').click();
  await getButton(page, `Player: ${athlete.name}`).click();
  await getOption(page, /Dani Park/).click();
  await getButton(page, 'Player: Dani Park').waitFor();
  await visitor.goto(await copyLink(page));

  await expect(visitor.getByRole('img', {name: /Dani Park.*Northgate/})).toBeVisible();
});

test('a coach turns off the stat card that a parent shared', async ({
  page,
  visitor,
  createPhone,
  coach,
  team,
  athlete,
  match,
}) => {
  const parent = await addMember(team, 'parent', 'Pat Okafor');
  await coach.put(`/teams/${team.id}/members/${parent.user.id}/athletes`, {
    playerIds: [athlete.id],
  });
  await openApp(page, parent, `/match/${match.id}`);
  await openTab(page, 'Score sheet');
  await getButton(page, 'Box score of Riley Okafor').click();
  await visitor.goto(await copyShareLink(page, 'Share stat card'));
  const card = visitor.getByRole('img', {name: /Riley Okafor.*1 kill/});
  await expect(card).toHaveJSProperty('naturalWidth', 1200);

  const coachPhone = await createPhone();
  await openApp(coachPhone, coach);
  await openTab(coachPhone, 'Profile');
  await getButton(coachPhone, /^Harbor 17U/).click();
  await getButton(coachPhone, 'Shared links').click();
  await getButton(coachPhone, 'Turn off Riley Okafor vs Northgate').click();
  await getButton(coachPhone, 'Turn off link').click();

  await expect(getHeading(coachPhone, 'No shared links')).toBeVisible();
  await expect(getHeading(visitor, UNAVAILABLE_HEADING)).toBeVisible();
});

test('a live match’s page plays the stream and follows the score', async ({
  visitor,
  coach,
  team,
}) => {
  const {match, session} = await startStream(coach, team);
  await visitor.goto((await createShareLink(coach, 'match', match)).url);
  await expect(getHeading(visitor, 'The stream is starting')).toBeVisible();

  await sendLiveFiles(coach, session, 3);
  await visitor.locator('video').waitFor();
  await expect.poll(() => getPositionMs(visitor)).toBeGreaterThan(0);
  await scorePoints(coach, match, 'hha');

  await expect(visitor.getByRole('listitem').last()).toContainText('2–1');
});

test('the score on the video follows the picture for a visitor who joins late', async ({
  visitor,
  coach,
  team,
}) => {
  const {match, session} = await startStream(coach, team);
  await sendLiveFiles(coach, session, 5);
  await scorePoints(coach, match, 'h', 0);
  await scorePoints(coach, match, 'h', 19000);
  await scorePoints(coach, match, 'a', 60000);

  // Playback starts at 20 s, three files before the end.
  await visitor.goto((await createShareLink(coach, 'match', match)).url);

  const score = visitor.getByLabel('Score in the video');
  await score.waitFor();
  expect(await score.textContent()).toContain('2–0');
});

test.describe('a link that opens the app', () => {
  const linkTest = test.extend({
    link: async ({coach, team}, provide) =>
      provide(await createShareLink(coach, 'match', (await startStream(coach, team)).match)),
  });

  linkTest('takes a member to its target', async ({page, team, link}) => {
    await openApp(page, await addMember(team, 'parent', 'Pat Okafor'), `/s/${link.token}`);

    await expect(getButton(page, 'Share the team link')).toBeVisible();
  });

  linkTest('takes a signed-out visitor to its page', async ({page, link}) => {
    await openApp(page, null, `/s/${link.token}`);

    const browserPage = page.waitForEvent('popup');
    await getButton(page, 'Watch the match').click();

    await expect(getHeading(await browserPage, 'Harbor 17U vs Eastlake')).toBeVisible();
  });

  linkTest('says when it has been turned off', async ({page, coach, link}) => {
    await coach.delete(`/share-links/${link.id}`);

    await openApp(page, coach, `/s/${link.token}`);

    await expect(getHeading(page, UNAVAILABLE_HEADING)).toBeVisible();
  });
});
