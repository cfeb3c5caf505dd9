// The preview shows no notifications. Tests read window.reminders, which holds them by match id,
// and set window.deniedPermissions and window.tappedMatchId.
window.reminders = {};

const getPermission = async () =>
  window.deniedPermissions?.includes('notifications') ? 'denied' : 'granted';

export const notifications = {
  getPermission,
  requestPermission: getPermission,
  scheduleReminder: async reminder => (window.reminders[reminder.matchId] = reminder),
  cancelReminder: async matchId => delete window.reminders[matchId],
  removeAllReminders: async () => (window.reminders = {}),
  listPendingMatchIds: async () =>
    Object.keys(window.reminders).filter(id => window.reminders[id].date),
  subscribeToTaps(listener) {
    if (window.tappedMatchId) {
      listener(window.tappedMatchId);
    }
    return () => {};
  },
};
