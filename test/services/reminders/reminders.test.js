import {apiClient} from '../../../services/api/client';
import {startReminders} from '../../../services/reminders/startReminders';
import {syncReminders} from '../../../services/reminders/syncReminders';
import {useAuthenticationStore} from '../../../stores/authentication';
import {setReminderMuted, useReminderStore} from '../../../stores/reminders';
import {createFakeNotifications} from '../../fakes/notifications';

jest.useFakeTimers({now: new Date('2027-01-12T12:00:00Z')});

const STREAM = {
  matchId: 'match',
  teamName: 'Harbor 17U',
  opponent: 'Summit',
  scheduledAt: '2027-01-12T18:00:00Z',
  isLive: false,
};

let notifications;

beforeEach(() => {
  notifications = createFakeNotifications();
  useReminderStore.setState(useReminderStore.getInitialState());
});

const listPendingDates = () => [...notifications.pending.values()].map(({date}) => date);

test('a scheduled stream gets a reminder at its start', async () => {
  await syncReminders(notifications, [STREAM]);
  expect(notifications.pending.get('match')).toMatchObject({
    title: 'Harbor 17U vs Summit',
    date: new Date(STREAM.scheduledAt),
  });
});

test('a moved stream keeps one reminder, at the new time', async () => {
  const scheduledAt = '2027-01-13T09:30:00Z';
  await syncReminders(notifications, [STREAM]);
  await syncReminders(notifications, [{...STREAM, scheduledAt}]);
  expect(listPendingDates()).toEqual([new Date(scheduledAt)]);
});

test('a cancelled stream loses its reminder', async () => {
  await syncReminders(notifications, [STREAM]);
  await syncReminders(notifications, []);
  expect(listPendingDates()).toEqual([]);
});

test('an unscheduled stream is announced once', async () => {
  const streams = [{...STREAM, scheduledAt: null, isLive: true}];
  await Promise.all([syncReminders(notifications, streams), syncReminders(notifications, streams)]);
  expect(notifications.shown).toMatchObject([{body: 'Live now. Tap to watch.'}]);
});

test('a stream that starts early has no reminder at its planned time', async () => {
  await syncReminders(notifications, [STREAM]);
  await syncReminders(notifications, [{...STREAM, isLive: true}]);
  expect(listPendingDates()).toEqual([]);
});

test('a late stream is not reminded of again', async () => {
  await syncReminders(notifications, [{...STREAM, scheduledAt: '2027-01-12T11:45:00Z'}]);
  expect(listPendingDates()).toEqual([]);
});

test('a muted stream has no reminder', async () => {
  setReminderMuted('match', true);
  await syncReminders(notifications, [STREAM]);
  expect(listPendingDates()).toEqual([]);
});

test('nothing is scheduled without the permission', async () => {
  notifications = createFakeNotifications('denied');
  await syncReminders(notifications, [STREAM]);
  expect(listPendingDates()).toEqual([]);
});

describe('once started', () => {
  let runBackgroundTask;

  beforeEach(() => {
    jest.spyOn(apiClient, 'get').mockResolvedValue({items: [STREAM]});
    useAuthenticationStore.setState({token: 'token', userId: 'parent'});
    const backgroundRefresh = {register: task => (runBackgroundTask = task)};
    startReminders({notifications, backgroundRefresh}, Promise.resolve());
  });

  test('the background task schedules reminders', async () => {
    await runBackgroundTask();
    expect(listPendingDates()).toEqual([new Date(STREAM.scheduledAt)]);
  });
});
