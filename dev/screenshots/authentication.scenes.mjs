import {getButton, getField, getHeading} from '../../test/e2e/support/controls.mjs';
import {openApp} from '../../test/e2e/support/fixtures.mjs';
import {test} from './fixtures.mjs';

test('signing in and up', async ({page, context, coach, saveScreenshot}) => {
  await openApp(page, null, '/sign-in/expired');
  await getHeading(page, 'This link has expired').waitFor();
  await saveScreenshot('sign-in-link-expired');

  await getButton(page, 'Back to sign in').click();
  await saveScreenshot('sign-in');

  await getField(page, 'Email').fill(coach.email);
  await getField(page, 'Password').fill('incorrect');
  await getButton(page, 'Sign in').click();
  await page.getByRole('alert').waitFor();
  await saveScreenshot('sign-in-refused');

  await context.setOffline(true);
  await getButton(page, 'Sign in').click();
  await page.getByText("Can't reach server, try again").waitFor();
  await saveScreenshot('sign-in-offline');
  await context.setOffline(false);

  await getButton(page, 'Email me a sign-in link').click();
  await getHeading(page, 'Check your email').waitFor();
  await saveScreenshot('sign-in-link-sent');

  await getButton(page, 'Use a password instead').click();
  await getButton(page, 'Create account').click();
  await getField(page, 'Your name').fill('Morgan Ellis');
  await getButton(page, 'Create account').click();
  await saveScreenshot('sign-up');
});

test('an expired session', async ({page, coach, saveScreenshot}) => {
  await coach.post('/auth/logout');
  await openApp(page, coach);
  await page.getByText('You’ve been signed out').waitFor();
  await saveScreenshot('sign-in-expired');
});
