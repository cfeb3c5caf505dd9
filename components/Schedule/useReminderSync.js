import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

import {useStreams} from '../../services/api/streams';
import {syncReminders} from '../../services/reminders/syncReminders';
import {useServices} from '../../services/ServicesContext';
import {useReminderStore} from '../../stores/reminders';
import {useNotificationPermission} from './useNotificationPermission';

const POLL_INTERVAL_MS = 60000;

/** Keeps the local reminders in step with the server's streams, and opens a tapped one. */
export function useReminderSync() {
  const navigation = useNavigation();
  const {notifications} = useServices();
  const {permission} = useNotificationPermission();
  const mutedMatchIds = useReminderStore(state => state.mutedMatchIds);
  const query = useStreams({staleTime: 0, refetchInterval: POLL_INTERVAL_MS});
  // The cache may be older than what the background task has scheduled.
  const streams = query.isSuccess && query.isFetchedAfterMount ? query.data : null;

  useEffect(() => {
    if (streams) {
      syncReminders(notifications, streams);
    }
  }, [notifications, streams, permission, mutedMatchIds]);

  useEffect(
    () => notifications.subscribeToTaps(matchId => navigation.navigate('LiveViewer', {matchId})),
    [notifications, navigation],
  );
}
