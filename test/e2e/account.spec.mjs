import {readFile} from 'node:fs/promises';

import {logIn} from './support/api.mjs';
import {getButton, getField, openTab} from './support/controls.mjs';
import {expect, openApp, test} from './support/fixtures.mjs';
import {addMember} from './support/membership.mjs';

test.beforeEach(async ({page, coach}) => {
  await openApp(page, coach);
  await openTab(page, 'Profile');
  await getButton(page, 'Account settings').click();
});

test('a user changes their name', async ({page}) => {
  await getButton(page, /^Name/).click();
  await getField(page, 'Your name').fill('Morgan Ellis-Park');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Name Morgan Ellis-Park')).toBeVisible();
});

test('a wrong current password is refused without signing out', async ({page}) => {
  await getButton(page, 'Change password').click();
  await getField(page, 'Current password').fill('incorrect password');
  await getField(page, 'New password').fill('replacement password');
  await getButton(page, 'Save password').click();

  await expect(page.getByRole('alert')).toContainText('current password');
});

test('signing out other devices revokes their tokens', async ({page, coach}) => {
  const otherDevice = await logIn(coach);

  await getButton(page, 'Sign out other devices').click();
  await getButton(page, 'Sign them out').click();

  await expect(page.getByText('Other devices signed out')).toBeVisible();
  await expect(otherDevice.get('/me')).rejects.toThrow('401');
});

test('the export holds the account’s data', async ({page, coach}) => {
  const download = page.waitForEvent('download');

  await getButton(page, 'Export my data').click();

  expect(await readFile(await (await download).path(), 'utf8')).toContain(coach.email);
});

test('deleting the account ends its login', async ({page, coach}) => {
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(logIn(coach)).rejects.toThrow('401');
});

test('the last coach of a team with members cannot delete their account', async ({page, team}) => {
  await addMember(team, 'player', 'Riley Okafor');

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();

  await expect(page.getByRole('alert')).toContainText(team.name);
});
