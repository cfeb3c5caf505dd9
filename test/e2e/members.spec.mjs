import {createCredentials, createTeam, signUp} from './support/api.mjs';
import {
  getButton,
  getField,
  getHeading,
  getOption,
  getSheet,
  getShownText,
  openTab,
} from './support/controls.mjs';
import {expect, openApp, test} from './support/fixtures.mjs';
import {addMember, addPlayer, waitForLinkPath} from './support/membership.mjs';
import {createScriptedMatch} from './support/scriptedMatch.mjs';

const EDITING_CONTROLS =
  /^(Add|Paste|Options for|Invite|Team settings|Copy invite|Make a new|New match|New playlist|Schedule|Edit|Delete|Match options)/;

async function openMembers(page, coach) {
  await openApp(page, coach);
  await openTab(page, 'Team');
  await getButton(page, 'Team settings').click();
  await getButton(page, /^Members/).click();
}

test('acceptance check 10: a parent sees only their team, without editing controls', async ({
  page,
  coach,
  team,
}) => {
  const parent = await addMember(team, 'parent', 'Pat Okafor', [await addPlayer(coach, team)]);
  const otherTeam = await createTeam(coach, {name: 'Harbor 15U'});
  await createScriptedMatch(coach, team, ['home#7 serve point'], {opponent: 'Northgate'});
  await createScriptedMatch(coach, otherTeam, ['home#7 serve point'], {opponent: 'Lakeshore'});
  await openApp(page, parent);

  await openTab(page, 'Team');
  await expect(getHeading(page, '1 player')).toBeVisible();
  await expect(getButton(page, EDITING_CONTROLS)).toHaveCount(0);

  const expectedRowsByTab = {
    Matches: [/^Best vs Northgate/, /^vs Northgate/],
    Highlights: [/^Best vs Northgate/],
    Library: [/vs Northgate/],
  };
  for (const [tabName, expectedRows] of Object.entries(expectedRowsByTab)) {
    await openTab(page, tabName);
    await expect(getButton(page, /vs /)).toHaveText(expectedRows);
    await expect(getButton(page, EDITING_CONTROLS)).toHaveCount(0);
  }

  await getButton(page, /vs Northgate/).click();
  await openTab(page, 'Playlists');
  await expect(getButton(page, /^Match highlights/)).toBeVisible();
  await expect(getButton(page, EDITING_CONTROLS)).toHaveCount(0);
});

test('a parent joins with a loosely typed code and picks their athlete', async ({
  page,
  coach,
  team,
}) => {
  await addPlayer(coach, team);
  await openApp(page, await signUp('Pat Okafor'));

  await getButton(page, 'Join with a code').click();
  await getField(page, 'Invite code').fill(` ${team.inviteCode.toLowerCase()} `);
  await getOption(page, 'Parent or family').click();
  await getButton(page, 'Join team').click();
  await page.getByRole('checkbox', {name: 'Riley Okafor'}).click();
  await getButton(page, 'Done').click();
  await openTab(page, 'Home');

  await expect(getShownText(page, 'Waiting for the coach to confirm')).toBeVisible();
});

test('an unknown invite code is refused', async ({page, coach}) => {
  await openApp(page, coach, '/join/AAAA2222');

  await getOption(page, 'Player').click();
  await getButton(page, 'Join team').click();

  await expect(page.getByRole('alert')).toContainText('No team has that code');
});

test('an invitation mail links to the team’s code', async ({page, coach, team}) => {
  const {email} = createCredentials();
  await openApp(page, coach);
  await openTab(page, 'Team');

  await getButton(page, 'Invite people').click();
  await getButton(page, 'Invite by email').click();
  await getField(page, 'Email addresses').fill(`Pat Okafor <${email}>,`);
  await getButton(page, 'Send invitations').click();

  expect(await waitForLinkPath(email, /Join/)).toBe(`/join/${team.inviteCode}`);
});

test('a coach replaces the invite code', async ({page, coach, team}) => {
  await openApp(page, coach);
  await openTab(page, 'Team');

  await getButton(page, 'Make a new code').click();
  await getButton(page, 'Make new code').click();
  await getButton(page, 'Copy invite code').click();

  const {inviteCode} = await coach.get(`/teams/${team.id}`);
  expect(inviteCode).not.toBe(team.inviteCode);
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(inviteCode);
});

test('a coach confirms a member’s roster link from Home', async ({page, coach, team}) => {
  const parent = await addMember(team, 'parent', 'Pat Okafor', [await addPlayer(coach, team)]);
  await openApp(page, coach);

  await getButton(page, 'Review members').click();
  await getButton(page, 'Confirm Pat Okafor').click();

  await expect(getHeading(page, 'Families')).toBeVisible();
  expect((await parent.get(`/teams/${team.id}`)).athleteLinks[0].isConfirmed).toBe(true);
});

test('a parent who may film gets New match', async ({page, coach, team, createPhone}) => {
  const parent = await addMember(team, 'parent', 'Pat Okafor');
  await openMembers(page, coach);

  await getButton(page, /^Pat Okafor/).click();
  await page.getByRole('switch', {name: 'Can film'}).click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /Can film/)).toBeVisible();

  const parentPhone = await createPhone();
  await openApp(parentPhone, parent);
  await expect(getButton(parentPhone, 'New match')).toBeVisible();
});

test('a coach promotes a member', async ({page, coach, team}) => {
  await addMember(team, 'parent', 'Pat Okafor');
  await openMembers(page, coach);

  await getButton(page, /^Pat Okafor/).click();
  await getButton(page, 'Role Parent').click();
  await getOption(page, /^Coach/).click();
  await getButton(page, 'Change role').click();

  await expect(getButton(page, 'Role Coach')).toBeVisible();
});

test('a removed member loses the team', async ({page, coach, team}) => {
  const parent = await addMember(team, 'parent', 'Pat Okafor');
  await openMembers(page, coach);

  await getButton(page, /^Pat Okafor/).click();
  await getButton(page, 'Remove from team').click();
  await getButton(page, 'Remove member').click();

  await expect(getHeading(page, 'Nobody has joined yet')).toBeVisible();
  expect((await parent.get('/teams')).items).toEqual([]);
});

test('a member leaves from Profile', async ({page, team}) => {
  await openApp(page, await addMember(team, 'player', 'Riley Okafor'));
  await openTab(page, 'Profile');

  await getButton(page, new RegExp(`^${team.name}`)).click();
  await getButton(page, 'Leave team').click();
  await getButton(getSheet(page, `Leave ${team.name}?`), 'Leave team').click();
  await openTab(page, 'Home');

  await expect(getHeading(page, 'Create a team or join with a code')).toBeVisible();
});

test('a coach who was demoted mid-edit sees "Not allowed"', async ({page, coach, team}) => {
  const assistant = await addMember(team, 'parent', 'Pat Okafor');
  const memberPath = `/teams/${team.id}/members/${assistant.user.id}`;
  await coach.patch(memberPath, {role: 'coach'});
  await openApp(page, assistant);
  await openTab(page, 'Team');
  await getButton(page, 'Paste a roster').click();
  await getField(page, 'One player a line').fill('7 Riley Okafor');

  await coach.patch(memberPath, {role: 'parent'});
  await getButton(page, 'Add 1 player').click();

  await expect(page.getByRole('alert')).toContainText('Not allowed');
});
