import {signUp} from './support/api.mjs';
import {submitSignIn} from './support/controls.mjs';
import {expect, openApp, test} from './support/fixtures.mjs';
import {startStream} from './support/streams.mjs';

const getViewerTitle = page => page.getByRole('heading', {name: 'Harbor 17U vs Eastlake'});

test('a team link opens the live stream from a cold start', async ({page, coach, team}) => {
  await startStream(coach, team);
  await openApp(page, coach, `/team/${team.id}`);
  await expect(getViewerTitle(page)).toBeVisible();
});

test('a team link opens the live stream after signing in', async ({page, coach, team}) => {
  await startStream(coach, team);
  await openApp(page, null, `/team/${team.id}`);
  await submitSignIn(page, coach);
  await expect(getViewerTitle(page)).toBeVisible();
});

test('a team link opens the team while it is off air', async ({page, coach, team}) => {
  await openApp(page, coach, `/team/${team.id}`);
  await expect(page.getByRole('tab', {name: 'Roster'})).toBeVisible();
});

test('a team link shows an outsider nothing of the stream', async ({page, coach, team}) => {
  await startStream(coach, team);
  await openApp(page, await signUp('Outsider'), `/team/${team.id}`);
  await expect(page.getByRole('heading', {name: 'Not allowed'})).toBeVisible();
});

test('a scorer link opens Scorer from a cold start', async ({page, coach, team}) => {
  const {session} = await startStream(coach, team);
  await openApp(page, coach, `/scorer/${session.scorerToken}`);
  await expect(page.getByRole('button', {name: '+1 Home'})).toBeVisible();
});

test('a scorer link opens Scorer after signing in', async ({page, coach, team}) => {
  const {session} = await startStream(coach, team);
  await openApp(page, null, `/scorer/${session.scorerToken}`);
  await submitSignIn(page, coach);
  await expect(page.getByRole('button', {name: '+1 Home'})).toBeVisible();
});

test('an unknown scorer link offers another scan', async ({page, coach}) => {
  await openApp(page, coach, `/scorer/${'x'.repeat(32)}`);
  await expect(page.getByRole('button', {name: 'Scan another code'})).toBeVisible();
});

test('a tapped reminder opens the stream from a cold start', async ({page, coach, team}) => {
  const {match} = await startStream(coach, team);
  await page.addInitScript(matchId => (globalThis.tappedMatchId = matchId), match.id);
  await openApp(page, coach);
  await expect(getViewerTitle(page)).toBeVisible();
});
