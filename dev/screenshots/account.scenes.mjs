import {createTeam} from '../../test/e2e/support/api.mjs';
import {getButton, getHeading, getOption, openTab} from '../../test/e2e/support/controls.mjs';
import {openApp} from '../../test/e2e/support/fixtures.mjs';
import {addClubCoach} from '../../test/e2e/support/membership.mjs';
import {test} from './fixtures.mjs';

test('profile, account and club', async ({page, coach, saveScreenshot}) => {
  const club = await coach.post('/clubs', {name: 'Harbor Volleyball'});
  await createTeam(coach, {clubId: club.id});
  await createTeam(await addClubCoach(coach, club, 'Taylor Brandt'), {
    clubId: club.id,
    name: 'Harbor 15U',
    season: '2025–26',
  });
  await coach.post(`/clubs/${club.id}/invitations`, {email: 'priya@example.com', role: 'admin'});
  await openApp(page, coach);
  await openTab(page, 'Profile');
  await getButton(page, /Club dashboard/).waitFor();
  await saveScreenshot('profile');

  await getButton(page, /^Stream reminders/).click();
  await getHeading(page, 'No streams scheduled').waitFor();
  await saveScreenshot('reminders-empty');

  await getButton(page, 'Back').click();
  await getButton(page, 'Account settings').click();
  await saveScreenshot('account');

  await getButton(page, 'Change password').click();
  await saveScreenshot('account-password');

  await page.keyboard.press('Escape');
  await getButton(page, 'Back').click();
  await getButton(page, /Club dashboard/).click();
  await getHeading(page, 'Staff').waitFor();
  await saveScreenshot('club-new');

  await getButton(page, /^Switch season/).click();
  await saveScreenshot('club-season-switcher');

  await getOption(page, '2026–27').click();
  await getButton(page, /^Role of Taylor/).click();
  await getButton(page, 'Change to Admin').click();
  await getButton(page, 'Change role').waitFor();
  await saveScreenshot('club-role-change');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Club settings').click();
  await saveScreenshot('club-settings');

  await page.goto('/club-invite/token');
  await getButton(page, 'Accept invitation').waitFor();
  await saveScreenshot('club-invitation');
});

test('a club without teams or staff', async ({page, coach, saveScreenshot}) => {
  await coach.post('/clubs', {name: 'Northern Lakes Junior Volleyball Association'});
  await openApp(page, coach);
  await openTab(page, 'Profile');
  await getButton(page, /Club dashboard/).click();
  await getHeading(page, 'No teams yet').waitFor();
  await saveScreenshot('club-empty');

  await getButton(page, 'Invite').click();
  await saveScreenshot('club-invite-staff');
});
