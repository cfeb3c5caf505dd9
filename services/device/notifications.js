import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'streams';

// Without a handler, a notification that is due while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

// Android shows neither its permission prompt nor a notification without a channel.
function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Stream reminders',
    // eslint-disable-next-line import/namespace -- The plugin cannot parse this enum's export.
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toPermission({granted, canAskAgain}) {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Local notifications, one a match. A permission is `granted`, `denied` or `undetermined`. */
export const notifications = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  /** Replaces the match's pending reminder. A null `date` shows it now. */
  async scheduleReminder({matchId, title, body, date}) {
    await createChannel();
    const timing = date && {type: Notifications.SchedulableTriggerInputTypes.DATE, date};
    await Notifications.scheduleNotificationAsync({
      identifier: matchId,
      content: {title, body, sound: true},
      trigger: {...timing, channelId: CHANNEL_ID},
    });
  },

  cancelReminder: matchId => Notifications.cancelScheduledNotificationAsync(matchId),

  /** Removes both the pending reminders and those that are showing. */
  async removeAllReminders() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  async listPendingMatchIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(request => request.identifier);
  },

  /** Calls `listener(matchId)` for each tap, also the one that launched the app. Returns the unsubscriber. */
  subscribeToTaps(listener) {
    function handleResponse(response) {
      if (response) {
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      }
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
