import {useActiveTeamStore} from '../stores/activeTeam';
import {useAuthenticationStore} from '../stores/authentication';
import {useReminderStore} from '../stores/reminders';

/**
 * Removes what a user has left on the phone when they sign out. Unsent video and score taps stay,
 * hidden from other users.
 */
export function startSignOutCleanup({fileCache, notifications}) {
  return useAuthenticationStore.subscribe((state, previousState) => {
    if (previousState.userId && !state.userId) {
      for (const store of [useActiveTeamStore, useReminderStore]) {
        store.setState(store.getInitialState());
      }
      fileCache.removeAllFiles();
      notifications.removeAllReminders();
    }
  });
}
