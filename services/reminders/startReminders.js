import {refreshReminders} from './syncReminders';

/** Refreshes the reminders in the background. `sessionRestoration` resolves once the stored session is loaded. */
export function startReminders({notifications, backgroundRefresh}, sessionRestoration) {
  backgroundRefresh.register(async () => {
    await sessionRestoration;
    await refreshReminders(notifications);
  });
}
