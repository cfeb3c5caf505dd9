import {useAuthenticationStore} from '../../stores/authentication';
import {refreshReminders, syncReminders} from './syncReminders';

/**
 * Refreshes the reminders in the background, and removes them on sign-out. `sessionRestoration`
 * resolves once the stored session is loaded.
 */
export function startReminders({notifications, backgroundRefresh}, sessionRestoration) {
  backgroundRefresh.register(async () => {
    await sessionRestoration;
    await refreshReminders(notifications);
  });
  useAuthenticationStore.subscribe((state, previousState) => {
    if (previousState.userId && !state.userId) {
      syncReminders(notifications, []);
    }
  });
}
