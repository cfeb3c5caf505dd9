/** @import {Stream} from '../api/schema' */
import {useAuthenticationStore} from '../../stores/authentication';
import {markAnnounced, useReminderStore} from '../../stores/reminders';
import {fetchStreams} from '../api/streams';

function createReminder({matchId, teamName, opponent}, body, date) {
  return {matchId, title: `${teamName} vs ${opponent}`, body, date};
}

/**
 * Makes this phone's local notifications match `streams`: one at each scheduled start, and one at
 * once for each stream that is newly live.
 * @param {Stream[]} streams
 */
export async function syncReminders(notifications, streams) {
  const isAllowed = (await notifications.getPermission()) === 'granted';
  const pendingMatchIds = await notifications.listPendingMatchIds();
  const {mutedMatchIds, announcedMatchIds} = useReminderStore.getState();
  const unmuted = streams.filter(({matchId}) => isAllowed && !mutedMatchIds.includes(matchId));
  const upcoming = unmuted.filter(
    ({isLive, scheduledAt}) => !isLive && Date.parse(scheduledAt) > Date.now(),
  );
  const newlyLive = unmuted.filter(
    ({isLive, matchId}) => isLive && !announcedMatchIds.includes(matchId),
  );
  newlyLive.forEach(({matchId}) => markAnnounced(matchId));

  const obsoleteIds = pendingMatchIds.filter(id => !upcoming.some(({matchId}) => matchId === id));
  await Promise.all(obsoleteIds.map(matchId => notifications.cancelReminder(matchId)));
  const reminders = [
    ...upcoming.map(stream =>
      createReminder(
        stream,
        'The stream is due to start. Tap to watch.',
        new Date(stream.scheduledAt),
      ),
    ),
    ...newlyLive.map(stream => createReminder(stream, 'Live now. Tap to watch.', null)),
  ];
  await Promise.all(reminders.map(reminder => notifications.scheduleReminder(reminder)));
}

/** The background task, which runs without any screen. */
export async function refreshReminders(notifications) {
  if (useAuthenticationStore.getState().token) {
    await useReminderStore.persist.rehydrate();
    await syncReminders(notifications, await fetchStreams());
  }
}
