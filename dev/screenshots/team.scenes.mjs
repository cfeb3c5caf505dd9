import {createTeam} from '../../test/e2e/support/api.mjs';
import {
  getButton,
  getField,
  getHeading,
  getOption,
  getSheet,
  openTab,
} from '../../test/e2e/support/controls.mjs';
import {openApp} from '../../test/e2e/support/fixtures.mjs';
import {addMember, addPlayer} from '../../test/e2e/support/membership.mjs';
import {test} from './fixtures.mjs';

const ROSTER_TEXT = [
  '1 Dani Park L',
  '2 Noa Haddad S',
  '4 Sam Lindqvist OH',
  '7 Riley Okafor OH',
  '9 Alexandria Montgomery-Featherstonehaugh MB',
  '12 Jordan Reyes OPP',
].join('\n');

test('setting up a team', async ({page, coach, saveScreenshot}) => {
  await openApp(page, coach);
  await getButton(page, 'Join with a code').waitFor();
  await saveScreenshot('home-no-teams');

  await getButton(page, 'Join with a code').click();
  await getField(page, 'Invite code').fill('K7QM4XPB');
  await getOption(page, 'Player').click();
  await getButton(page, 'Join team').click();
  await page.getByRole('alert').waitFor();
  await saveScreenshot('team-join-unknown-code');

  await getOption(page, 'Create a team').click();
  await getField(page, 'Team name').fill('Harbor 17U');
  await saveScreenshot('team-create');

  await getButton(page, 'Create team').click();
  await getHeading(page, 'No players yet').waitFor();
  await saveScreenshot('roster-empty');

  await openTab(page, 'Home');
  await saveScreenshot('home-new-team');

  await openTab(page, 'Team');
  await getButton(page, 'Paste a roster').click();
  await getField(page, 'One player a line').fill(`Quinn Adler\n${ROSTER_TEXT}`);
  await saveScreenshot('roster-paste');

  await getField(page, 'One player a line').fill(ROSTER_TEXT);
  await getButton(page, 'Add 6 players').click();
  await getHeading(page, '6 players').waitFor();
  await saveScreenshot('roster');

  await getButton(page, 'Add player').click();
  await getField(page, 'Jersey').fill('7');
  await getField(page, 'Name').fill('Avery Chen');
  await getOption(page, 'Middle blocker').click();
  await getButton(getSheet(page, 'Add player'), 'Add player').click();
  await page.getByRole('alert').waitFor();
  await saveScreenshot('roster-duplicate-jersey');
});

test('managing a team', async ({page, coach, saveScreenshot}) => {
  await createTeam(coach, {name: 'Harbor Beach', discipline: 'beach'});
  const team = await createTeam(coach, {name: 'Harbor Volleyball Academy 17U National Blue'});
  const player = await addPlayer(coach, team);
  await addPlayer(coach, team, {name: 'Dani Park', jersey: 1, position: 'L'});
  await addMember(team, 'parent', 'Patricia Okafor-Williamson', [player]);
  await addMember(team, 'player', 'Dani Park');
  await openApp(page, coach);
  await getButton(page, /^Switch team/).click();
  await saveScreenshot('team-switcher');

  await page.keyboard.press('Escape');
  await getButton(page, 'Review members').click();
  await getHeading(page, 'To confirm').waitFor();
  await saveScreenshot('members');

  await getButton(page, /^Patricia/).click();
  await saveScreenshot('member');

  await getButton(page, /^Follows/).click();
  await saveScreenshot('member-athletes');

  await openApp(page, coach);
  await openTab(page, 'Team');
  await getButton(page, 'Options for Dani Park').click();
  await saveScreenshot('roster-player-menu');

  await getButton(page, /^Remove from roster/).click();
  await getButton(page, 'Remove player').waitFor();
  await saveScreenshot('roster-remove');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Team settings').click();
  await saveScreenshot('team-settings');

  await getButton(page, 'Edit team').click();
  await saveScreenshot('team-edit');

  await getButton(page, 'Back').click();
  await getButton(page, 'Shared links').click();
  await getHeading(page, 'No shared links').waitFor();
  await saveScreenshot('share-list-empty');

  await getButton(page, 'Back').click();
  await getButton(page, 'Invite people').click();
  await saveScreenshot('team-invite');

  await getButton(page, 'Back').click();
  await getButton(page, 'Start a new season').click();
  await saveScreenshot('team-new-season');

  await getButton(page, 'Back').click();
  await getButton(page, 'Delete team').click();
  await saveScreenshot('team-delete');
});
