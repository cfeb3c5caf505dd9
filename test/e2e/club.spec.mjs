import {createTeam, signUp} from './support/api.mjs';
import {
  getButton,
  getField,
  getHeading,
  getOption,
  getSheet,
  openTab,
} from './support/controls.mjs';
import {expect, openApp, test} from './support/fixtures.mjs';
import {addClubCoach, waitForLinkPath} from './support/membership.mjs';

const CLUB_NAME = 'Harbor Volleyball';

const createClub = owner => owner.post('/clubs', {name: CLUB_NAME});

async function openClub(page, account) {
  await openApp(page, account);
  await getButton(page, /Club dashboard/).click();
}

test('a coach creates a club and adds their team', async ({page, coach, team}) => {
  await openApp(page, coach);
  await openTab(page, 'Profile');
  await getButton(page, 'Create a club').click();
  await getField(page, 'Club name').fill(CLUB_NAME);
  await getButton(page, 'Create club').click();

  await getButton(page, 'Add team').click();
  await getButton(getSheet(page, 'Add a team'), new RegExp(team.name)).click();
  await getButton(page, 'Add to club').click();

  await expect(getButton(page, /^Harbor 17U, Indoor/)).toBeVisible();
});

test('the season switcher leaves out the teams of other seasons', async ({page, coach}) => {
  const {id: clubId} = await createClub(coach);
  await createTeam(coach, {clubId, name: 'Harbor 16U', season: '2025–26'});
  await createTeam(coach, {clubId});
  await openClub(page, coach);

  await getButton(page, /^Switch season/).click();
  await getOption(page, '2025–26').click();

  await expect(getButton(page, /attack efficiency/)).toHaveText([/Harbor 16U/]);
});

test('an invited coach joins the staff from the mail', async ({page, coach, createPhone}) => {
  await createClub(coach);
  const invitee = await signUp('Taylor Brandt');
  await openClub(page, coach);
  await getButton(page, 'Invite').click();
  await getField(page, 'Email').fill(invitee.email);
  await getButton(page, 'Send invitation').click();

  const inviteePhone = await createPhone();
  await openApp(inviteePhone, invitee, await waitForLinkPath(invitee.email, /staff/));
  await getButton(inviteePhone, 'Accept invitation').click();

  await expect(getHeading(inviteePhone, CLUB_NAME)).toBeVisible();
  await expect(getButton(inviteePhone, /^(Invite|Role of)/)).toHaveCount(0);
});

test('an admin changes a coach’s role', async ({page, coach}) => {
  await addClubCoach(coach, await createClub(coach), 'Taylor Brandt');
  await openClub(page, coach);

  await getButton(page, 'Role of Taylor Brandt: Coach').click();
  await getButton(page, 'Change to Admin').click();
  await getButton(page, 'Change role').click();

  await expect(getButton(page, 'Role of Taylor Brandt: Admin')).toBeVisible();
});

test('an owner who has transferred the club can leave it', async ({page, coach}) => {
  await addClubCoach(coach, await createClub(coach), 'Taylor Brandt');
  await openClub(page, coach);
  await getButton(page, /^Role of Taylor Brandt/).click();
  await getButton(page, 'Make owner').click();
  await getButton(page, 'Transfer ownership').click();

  await getButton(page, 'Club settings').click();
  await getButton(page, 'Leave club').click();
  await getButton(getSheet(page, `Leave ${CLUB_NAME}?`), 'Leave club').click();

  await expect(getHeading(page, 'Create a team or join with a code')).toBeVisible();
  expect((await coach.get('/clubs')).items).toEqual([]);
});
