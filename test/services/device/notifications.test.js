import * as Notifications from 'expo-notifications';

import {notifications} from '../../../services/device/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {HIGH: 6},
  SchedulableTriggerInputTypes: {DATE: 'date'},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const DATE = new Date('2027-01-12T18:00:00Z');

test.each([
  [DATE, {type: 'date', date: DATE, channelId: 'streams'}],
  [null, {channelId: 'streams'}],
])("a reminder dated %s is stored under its match's id", async (date, trigger) => {
  await notifications.scheduleReminder({matchId: 'match', title: 'title', body: 'body', date});
  expect(Notifications.scheduleNotificationAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({identifier: 'match', trigger}),
  );
});

test.each([
  [{granted: true, canAskAgain: true}, 'granted'],
  [{granted: false, canAskAgain: true}, 'undetermined'],
  [{granted: false, canAskAgain: false}, 'denied'],
])('the permission %j is %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await notifications.getPermission()).toBe(expected);
});

test('the tap that launched the app is reported and cleared', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: {request: {identifier: 'match'}},
  });
  notifications.subscribeToTaps(listener);
  expect(listener).toHaveBeenCalledWith('match');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
