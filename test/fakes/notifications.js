/** Creates a `notifications` service. `pending` holds reminders by match id; `shown` those shown at once. */
export function createFakeNotifications(permission = 'granted') {
  const pending = new Map();
  const shown = [];
  return {
    pending,
    shown,
    getPermission: async () => permission,
    requestPermission: async () => permission,
    scheduleReminder: async reminder =>
      reminder.date ? pending.set(reminder.matchId, reminder) : shown.push(reminder),
    cancelReminder: async matchId => pending.delete(matchId),
    removeAllReminders: async () => pending.clear(),
    listPendingMatchIds: async () => [...pending.keys()],
    subscribeToTaps: () => () => {},
  };
}
