import {createCredentials, logIn} from './support/api.mjs';
import {
  getButton,
  getField,
  getHeading,
  getSheet,
  openTab,
  submitSignIn,
} from './support/controls.mjs';
import {expect, openApp, test} from './support/fixtures.mjs';
import {waitForLinkPath} from './support/membership.mjs';

async function requestSignInLink(page, email) {
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Email me a sign-in link').click();
  await expect(getHeading(page, 'Check your email')).toBeVisible();
  return waitForLinkPath(email, /sign-in link/);
}

test('signing in tolerates capitals and spaces in the email', async ({page, coach, team}) => {
  await openApp(page);

  await submitSignIn(page, {...coach, email: ` ${coach.email.toUpperCase()} `});

  await expect(getButton(page, `Switch team: ${team.name}`)).toBeVisible();
});

test('a wrong password shows the message and keeps the email', async ({page, coach}) => {
  await openApp(page);

  await submitSignIn(page, {...coach, password: 'incorrect password'});

  await expect(page.getByRole('alert')).toContainText('Wrong email or password');
  await expect(getField(page, 'Email')).toHaveValue(coach.email);
});

test('signing in without a server says so', async ({page}) => {
  await openApp(page);
  await page.route('**/auth/login', route => route.abort());

  await submitSignIn(page, createCredentials());

  await expect(page.getByRole('alert')).toContainText("Can't reach server, try again");
});

test('a mailed link signs in', async ({page, coach, team}) => {
  await openApp(page);

  await page.goto(await requestSignInLink(page, coach.email));

  await expect(getButton(page, `Switch team: ${team.name}`)).toBeVisible();
});

test('a used link says that it has expired', async ({page, coach, createPhone}) => {
  await openApp(page);
  const linkPath = await requestSignInLink(page, coach.email);
  await page.goto(linkPath);
  await expect(getHeading(page, 'Set up your team')).toBeVisible();

  const secondPhone = await createPhone();
  await secondPhone.goto(linkPath);

  await expect(getHeading(secondPhone, 'This link has expired')).toBeVisible();
});

test('a forgotten password is replaced after signing in by link', async ({page, coach, team}) => {
  await openApp(page);
  await page.goto(await requestSignInLink(page, coach.email));
  await expect(getButton(page, `Switch team: ${team.name}`)).toBeVisible();

  await openTab(page, 'Profile');
  await getButton(page, 'Set a password').click();
  await getField(page, 'New password').fill('replacement password');
  await getButton(page, 'Save password').click();

  await expect(page.getByText('Password saved')).toBeVisible();
  const account = await logIn({email: coach.email, password: 'replacement password'});
  expect(account.user.id).toBe(coach.user.id);
});

test('an invite link survives a restart and a sign-in by mail', async ({page, team}) => {
  await openApp(page, null, `/join/${team.inviteCode}`);

  await page.goto(await requestSignInLink(page, createCredentials().email));

  await expect(getField(page, 'Invite code')).toHaveValue(team.inviteCode);
});

test('signing out removes the cached data', async ({page, coach, team}) => {
  const getStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await openApp(page, coach);
  await expect.poll(getStorage).toContain(team.inviteCode);

  await openTab(page, 'Profile');
  await getButton(page, 'Sign out').click();
  await getButton(getSheet(page, 'Sign out?'), 'Sign out').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect.poll(getStorage).not.toContain(team.inviteCode);
});

test('signing out warns about unsent video', async ({page, coach, team}) => {
  await openApp(page, coach);
  await expect(getButton(page, `Switch team: ${team.name}`)).toBeVisible();
  await page.route('**/chunks/**', route => route.abort());
  await getButton(page, 'New match').click();
  await getField(page, 'Opponent').fill('Northgate');
  await getButton(page, /^Upload video/).click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Files/).click();
  await (
    await fileChooser
  ).setFiles({name: 'match.mp4', mimeType: 'video/mp4', buffer: Buffer.alloc(1024)});
  await expect(getHeading(page, 'vs Northgate')).toBeVisible();
  await getButton(page, 'Back').click();

  await openTab(page, 'Profile');
  await getButton(page, 'Sign out').click();

  await expect(getSheet(page, 'Sign out?')).toContainText('1 video has not been sent');
});
