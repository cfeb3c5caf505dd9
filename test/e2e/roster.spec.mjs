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
import {addPlayer} from './support/membership.mjs';

async function submitPlayer(page, jersey, name) {
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await getButton(page, 'Add player').click();
  const sheet = getSheet(page, 'Add player');
  await getField(sheet, 'Jersey').fill(jersey);
  await getField(sheet, 'Name').fill(name);
  await getButton(sheet, 'Add player').click();
}

test.beforeEach(async ({page, coach, team}) => {
  await addPlayer(coach, team, {name: 'Noa Haddad', jersey: 2, position: 'S'});
  await openApp(page, coach);
  await openTab(page, 'Team');
  await expect(getHeading(page, '1 player')).toBeVisible();
});

test('acceptance check 2: a second #7 is rejected', async ({page}) => {
  await submitPlayer(page, '7', 'Riley Okafor');
  await expect(getHeading(page, '2 players')).toBeVisible();

  await submitPlayer(page, '7', 'Avery Chen');

  await expect(page.getByRole('alert')).toContainText('Jersey already used');
  await expect(getField(page, 'Name')).toHaveValue('Avery Chen');
});

test('jersey 0 is accepted', async ({page}) => {
  await submitPlayer(page, '0', 'Avery Chen');

  await expect(page.getByRole('img', {name: 'Jersey 0'})).toBeVisible();
});

test('closing the player sheet asks before its text is lost', async ({page}) => {
  await getButton(page, 'Add player').click();
  await getField(page, 'Name').fill('Avery');

  await getButton(page, 'Dismiss').click();
  await getButton(page, 'Keep editing').click();

  await expect(getField(page, 'Name')).toHaveValue('Avery');
});

test('a coach edits a player', async ({page}) => {
  await getButton(page, 'Options for Noa Haddad').click();
  await getButton(page, 'Edit player').click();
  await getOption(page, 'Libero').click();
  await getButton(page, 'Save player').click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getShownText(page, 'Libero')).toBeVisible();
});

test('a coach removes a player', async ({page}) => {
  await getButton(page, 'Options for Noa Haddad').click();
  await getButton(page, /^Remove from roster/).click();
  await getButton(page, 'Remove player').click();

  await expect(getHeading(page, 'No players yet')).toBeVisible();
});

test('a pasted roster keeps its rejected line until it is corrected', async ({page}) => {
  await getButton(page, 'Paste a roster').click();
  const field = getField(page, 'One player a line');

  await field.fill('7\tRiley Okafor\tOH\n#12 Jordan Reyes\n2 Avery Chen');
  await expect(page.getByText('Jersey already used by Noa Haddad')).toBeVisible();
  await getButton(page, 'Add 2 players').click();
  await expect(field).toHaveValue('2 Avery Chen');

  await field.fill('3 Avery Chen');
  await getButton(page, 'Add 1 player').click();
  await expect(getHeading(page, '4 players')).toBeVisible();
});

test('offline, the roster stays readable and editing is disabled', async ({page}) => {
  await page.context().setOffline(true);

  await expect(getShownText(page, 'You’re offline')).toBeVisible();
  await expect(getShownText(page, 'Noa Haddad')).toBeVisible();
  await expect(getButton(page, 'Add player')).toBeDisabled();
});
