import {addDays, setHours, startOfHour} from 'date-fns';

import {createMatch, createTeam} from '../../test/e2e/support/api.mjs';
import {rotatePhone} from '../../test/e2e/support/camera.mjs';
import {openApp} from '../../test/e2e/support/fixtures.mjs';
import {
  addTeammate,
  scorePoints,
  sendLiveFiles,
  startStream,
} from '../../test/e2e/support/streams.mjs';
import {test} from './fixtures.mjs';
import {LONG_OPPONENT_NAME, LONG_TEAM_NAME} from './longNames.mjs';

// 25–20, 23–25, then 18–16.
const THREE_SETS = `${'ha'.repeat(20)}hhhhh${'ha'.repeat(23)}aa${'hhahaaah'.repeat(4)}hh`;

const pressButton = (page, name) => page.getByRole('button', {name}).last().click();

test('scorer', async ({page, context, coach, team, saveScreenshot}) => {
  const {match, session} = await startStream(coach, team);
  const scanCode = async text => {
    await page.getByLabel('Text of the QR code').fill(text);
    await page.keyboard.press('Enter');
  };
  await openApp(page, await addTeammate(team));
  await pressButton(page, 'Keep score');
  await scanCode('https://example.com');
  await saveScreenshot('scorer-scan-invalid');
  await scanCode(`rallyline://scorer/${'x'.repeat(32)}`);
  await page.getByText('This code doesn’t work').waitFor();
  await saveScreenshot('scorer-unknown-code');
  await pressButton(page, 'Scan another code');
  await scanCode(`rallyline://scorer/${session.scorerToken}`);
  await page.getByText('Give serve').waitFor();
  await saveScreenshot('scorer-start');

  await scorePoints(coach, match, THREE_SETS);
  await page.getByLabel('Point to Harbor 17U, 18–16').waitFor();
  await saveScreenshot('scorer');
  await context.setOffline(true);
  await pressButton(page, '+1 Away');
  await saveScreenshot('scorer-offline');
  await scorePoints(coach, match, 'hhhhhhh');
  await context.setOffline(false);
  await page.getByText('Someone else changed the score').waitFor();
  await saveScreenshot('scorer-conflict');
  await pressButton(page, 'Keep their score');
  await saveScreenshot('scorer-set-won');
  await scorePoints(coach, match, 'h'.repeat(25));
  await page.getByText('won the match').waitFor();
  await saveScreenshot('scorer-match-won');

  await pressButton(page, 'Close');
  await page.evaluate(() => (globalThis.deniedPermissions = ['camera']));
  await pressButton(page, 'Keep score');
  await saveScreenshot('scorer-camera-denied');
});

test('live viewer', async ({page, context, coach, team, saveScreenshot}) => {
  const {match, session} = await startStream(coach, team, {location: 'Harbor Gym'});
  await scorePoints(coach, match, THREE_SETS);
  await openApp(page, await addTeammate(team));
  await page.getByText('18–16').waitFor();
  await saveScreenshot('live-banner');
  await pressButton(page, /^Watch/);
  await saveScreenshot('live-starting');

  await sendLiveFiles(coach, session, 3);
  // The controls stay on screen while the video is paused.
  await page.waitForFunction(() => globalThis.document.querySelector('video')?.played.length);
  await page.locator('video').evaluate(video => video.pause());
  await saveScreenshot('live-viewer');
  await pressButton(page, 'Fullscreen');
  await rotatePhone(page);
  await saveScreenshot('live-fullscreen');
  await pressButton(page, 'Exit fullscreen');
  await rotatePhone(page);
  await context.setOffline(true);
  await page.getByText('Reconnecting').waitFor();
  await saveScreenshot('live-reconnecting');
  await coach.patch(`/sessions/${session.id}`, {state: 'ended'});
  await context.setOffline(false);
  await page.getByText('The stream has ended').waitFor();
  await saveScreenshot('live-ended');
});

test('match day with long names', async ({page, coach, saveScreenshot}) => {
  const team = await createTeam(coach, {name: LONG_TEAM_NAME});
  const {match, session} = await startStream(coach, team, {
    opponent: LONG_OPPONENT_NAME,
    location: 'Northern Lakes Convention Center, hall C, court 47',
  });
  await scorePoints(coach, match, 'hah'.repeat(10));
  await openApp(page, coach, `/scorer/${session.scorerToken}`);
  await page.getByText('Last 5 points').waitFor();
  await saveScreenshot('scorer-long-names');
  await pressButton(page, 'Close');
  await page.getByText('20–10').first().waitFor();
  await saveScreenshot('live-banner-long-names');

  await sendLiveFiles(coach, session, 3);
  await page.route(/\.m3u8/, () => {});
  await pressButton(page, /^Watch/);
  await page.locator('video').waitFor();
  await saveScreenshot('live-buffering-long-names');
});

test('schedule', async ({page, coach, team, saveScreenshot}) => {
  await page.addInitScript(() => (globalThis.deniedPermissions = ['notifications']));
  await openApp(page, coach);
  await pressButton(page, 'Schedule a stream');
  await page.getByText('No match to stream yet').waitFor();
  await saveScreenshot('schedule-empty');

  const date = startOfHour(addDays(new Date(), 4));
  await createMatch(coach, team, {opponent: 'Summit', location: 'Harbor Gym', date});
  await page.goto('/');
  await pressButton(page, 'Schedule a stream');
  await page.getByText('Start time').waitFor();
  await saveScreenshot('schedule');
  await pressButton(page, 'Schedule and notify team');
  await page.getByText('Upcoming streams').waitFor();
  await saveScreenshot('schedule-home');
  await page
    .getByRole('button', {name: /vs Summit/})
    .first()
    .click();
  await saveScreenshot('live-not-started');

  await page.goto('/');
  await page.getByRole('tab', {name: 'Profile'}).click();
  await pressButton(page, 'Stream reminders');
  await saveScreenshot('reminders-denied');
});

test('schedule with long words', async ({page, coach, saveScreenshot}) => {
  const team = await createTeam(coach, {name: 'Northwestern Thunderbirds'});
  const date = setHours(startOfHour(addDays(new Date(), 4)), 10);
  await createMatch(coach, team, {opponent: 'Mönchengladbach', date});
  await openApp(page, coach);
  await pressButton(page, 'Schedule a stream');
  await page.getByText('Start time').waitFor();
  await saveScreenshot('schedule-long-words');
});
