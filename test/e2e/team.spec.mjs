import {createCredentials, createTeam} from './support/api.mjs';
import {
  getButton,
  getField,
  getHeading,
  getOption,
  getShownText,
  openTab,
} from './support/controls.mjs';
import {expect, openApp, test} from './support/fixtures.mjs';
import {addPlayer} from './support/membership.mjs';

async function openTeamSettings(page, coach) {
  await openApp(page, coach);
  await openTab(page, 'Team');
  await getButton(page, 'Team settings').click();
}

test('acceptance check 1: a new account’s team appears on Home with an invite code', async ({
  page,
}) => {
  const {email, password} = createCredentials();
  await openApp(page);
  await getButton(page, 'Create account').click();
  await getField(page, 'Your name').fill('Morgan Ellis');
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Create account').click();

  await getField(page, 'Team name').fill('Harbor 17U');
  await getOption(page, 'Indoor').click();
  await getButton(page, 'Create team').click();
  await openTab(page, 'Home');

  await expect(getButton(page, /^Harbor 17U Indoor · Invite code \w{4}\s\w{4}/)).toBeVisible();
});

test('leaving a form asks before its text is lost', async ({page, coach}) => {
  await openApp(page, coach);
  await getButton(page, 'Create a team').click();
  await getField(page, 'Team name').fill('Harbor');

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'Team name')).toHaveValue('Harbor');

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await expect(getHeading(page, 'Create a team or join with a code')).toBeVisible();
});

test('the chosen team stays active after a restart', async ({page, coach, team}) => {
  await createTeam(coach, {name: 'Harbor Beach', discipline: 'beach'});
  await openApp(page, coach);

  await getButton(page, 'Switch team: Harbor Beach').click();
  await getOption(page, new RegExp(team.name)).click();
  await expect(getButton(page, `Switch team: ${team.name}`)).toBeVisible();
  await page.reload();

  await expect(getButton(page, `Switch team: ${team.name}`)).toBeVisible();
});

test('a coach renames the team', async ({page, coach, team}) => {
  await openTeamSettings(page, coach);

  await getButton(page, 'Edit team').click();
  await getField(page, 'Team name').fill(`${team.name} Blue`);
  await getButton(page, 'Save changes').click();

  await expect(getShownText(page, `${team.name} Blue`)).toBeVisible();
});

test('a new season starts with the returning players', async ({page, coach, team}) => {
  await addPlayer(coach, team);
  await addPlayer(coach, team, {name: 'Jordan Reyes', jersey: 12});
  await openTeamSettings(page, coach);

  await getButton(page, 'Start a new season').click();
  await page.getByRole('checkbox', {name: 'Jordan Reyes'}).click();
  await getButton(page, 'Start season').click();

  await expect(getShownText(page, 'Indoor · 2027–28')).toBeVisible();
  await expect(getHeading(page, '1 player')).toBeVisible();
  await expect(getShownText(page, 'Riley Okafor')).toBeVisible();
});

test('deleting the only team returns to the empty state', async ({page, coach, team}) => {
  await openTeamSettings(page, coach);

  await getButton(page, 'Delete team').click();
  await expect(getHeading(page, `Delete ${team.name}?`)).toBeVisible();
  await getButton(page, 'Delete team and videos').click();

  await expect(getHeading(page, 'Create a team or join with a code')).toBeVisible();
});
