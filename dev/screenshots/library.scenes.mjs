import {createMatch} from '../../test/e2e/support/api.mjs';
import {getButton, getField, getHeading, openTab} from '../../test/e2e/support/controls.mjs';
import {openApp} from '../../test/e2e/support/fixtures.mjs';
import {test} from './fixtures.mjs';

const MATCH_LIST_URL = /\/matches(\?|$)/;
// These states last only seconds on a real server, so the scene writes them into the response.
const MATCH_STATES = [
  {opponent: 'Costa / Webb', status: 'uploading', byteCount: 8.6e8, expectedByteCount: 2.25e9},
  {opponent: 'Lakeshore', status: 'processing', progress: 0.64, remainingSec: 360},
  {opponent: 'Redwood Volleyball Academy 17 Elite', status: 'failed', isRetryable: true},
  {opponent: 'Northgate', status: 'ready', durationSec: 6130, setsHome: 3, setsAway: 1},
  {opponent: 'Summit', status: 'ready', durationSec: 95, rallyCount: 4},
  {opponent: 'Eastlake', status: 'live'},
];

test('the Library’s states', async ({page, coach, team, saveScreenshot}) => {
  const match = await createMatch(coach, team);
  const items = MATCH_STATES.map((state, index) => ({...match, ...state, id: String(index)}));
  const listRequest = Promise.withResolvers();
  await openApp(page, coach);
  await getButton(page, /^Add your first match/).waitFor();
  await page.route(MATCH_LIST_URL, listRequest.resolve);
  await openTab(page, 'Library');
  await saveScreenshot('library-loading');

  await page.route(MATCH_LIST_URL, route => route.abort());
  await (await listRequest.promise).abort();
  await getButton(page, 'Retry').waitFor();
  await saveScreenshot('library-error');

  await page.route(MATCH_LIST_URL, route =>
    route.fulfill({json: {items, nextCursor: null, totalCount: items.length}}),
  );
  await getButton(page, 'Retry').click();
  await getButton(page, /vs Lakeshore/).waitFor();
  await saveScreenshot('library');

  await page.context().setOffline(true);
  await saveScreenshot('library-offline');
});

test('adding a game', async ({page, coach, team, saveScreenshot}) => {
  await openApp(page, coach);
  await getButton(page, `Switch team: ${team.name}`).waitFor();
  await openTab(page, 'Library');
  await saveScreenshot('library-empty');

  await getButton(page, 'Search matches').click();
  await getField(page, 'Search matches').fill('Bayview');
  await getHeading(page, 'No matches found').waitFor();
  await saveScreenshot('library-search');

  await openTab(page, 'Team');
  await openTab(page, 'Matches');
  await getButton(page, 'Add game').click();
  await getField(page, 'Opponent').fill('Summit');
  await getField(page, 'Location').fill('Harbor Gym');
  await getButton(page, 'Change format').click();
  await saveScreenshot('game-add');

  await getButton(page, 'Add game').click();
  await getButton(page, /vs Summit/).waitFor();
  await saveScreenshot('team-matches-empty');
});
