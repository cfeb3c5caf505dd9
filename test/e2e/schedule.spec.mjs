import {addDays, addMinutes, startOfHour} from 'date-fns';

import {createMatch} from './support/api.mjs';
import {expect, openApp, test} from './support/fixtures.mjs';

const START_TIME = startOfHour(addDays(new Date(), 2));

function pollReminderTimes(page) {
  return expect.poll(() =>
    page.evaluate(() => Object.values(globalThis.reminders).map(reminder => reminder.date)),
  );
}

async function openSchedule(page, coach) {
  await openApp(page, coach);
  await page.getByRole('button', {name: 'Schedule a stream'}).click();
}

test.describe('with a planned match', () => {
  let match;

  test.beforeEach(async ({coach, team}) => {
    match = await createMatch(coach, team, {opponent: 'Summit', date: START_TIME});
  });

  test('scheduling sets a reminder for the start', async ({page, coach}) => {
    await openSchedule(page, coach);
    await page.getByRole('button', {name: 'Schedule and notify team'}).click();
    await pollReminderTimes(page).toEqual([START_TIME]);
  });

  test('moving the stream moves its reminder', async ({page, coach}) => {
    await coach.put(`/matches/${match.id}/schedule`, {scheduledAt: START_TIME});
    await openSchedule(page, coach);
    await page.getByRole('button', {name: '15 minutes later'}).click();
    await page.getByRole('button', {name: 'Move and notify team'}).click();
    await pollReminderTimes(page).toEqual([addMinutes(START_TIME, 15)]);
  });

  test('cancelling the stream removes its reminder', async ({page, coach}) => {
    await coach.put(`/matches/${match.id}/schedule`, {scheduledAt: START_TIME});
    await openSchedule(page, coach);
    await pollReminderTimes(page).toEqual([START_TIME]);
    await page.getByRole('button', {name: 'Cancel this stream'}).click();
    await page.getByRole('button', {name: 'Cancel stream'}).click();
    await pollReminderTimes(page).toEqual([]);
  });

  test('a reminder can be turned off from Profile', async ({page, coach}) => {
    await coach.put(`/matches/${match.id}/schedule`, {scheduledAt: START_TIME});
    await openApp(page, coach);
    await pollReminderTimes(page).toEqual([START_TIME]);
    await page.getByRole('tab', {name: 'Profile'}).click();
    await page.getByRole('button', {name: 'Stream reminders On'}).click();
    await page.getByRole('switch', {name: 'Reminder for Summit'}).click();
    await pollReminderTimes(page).toEqual([]);
  });

  test('the stream is saved although notifications are denied', async ({page, coach}) => {
    await page.addInitScript(() => (globalThis.deniedPermissions = ['notifications']));
    await openSchedule(page, coach);
    await expect(page.getByText('Notifications are off on this phone')).toBeVisible();
    await page.getByRole('button', {name: 'Schedule and notify team'}).click();
    await expect(page.getByRole('switch', {name: 'Reminder for Summit'})).not.toBeChecked();
  });
});

test('New match schedules a stream for later', async ({page, coach, team}) => {
  await openApp(page, coach);
  await expect(page.getByText(team.name).first()).toBeVisible();
  await page.getByRole('button', {name: 'New match'}).last().click();
  await page.getByLabel('Opponent').fill('Summit');
  await page.getByRole('button', {name: 'Schedule a stream for later'}).click();
  await page.getByRole('button', {name: 'Schedule and notify team'}).click();
  await expect(page.getByRole('switch', {name: 'Reminder for Summit'})).toBeChecked();
});
