import {useServices} from '../../services/ServicesContext';
import {setReminderMuted, useReminderStore} from '../../stores/reminders';
import {useNotificationPermission} from './useNotificationPermission';

/** Whether this phone reminds the user of a match's stream. Turning it on obtains the permission. */
export function useReminder(matchId) {
  const {systemSettings} = useServices();
  const {permission, requestPermission} = useNotificationPermission();
  const isMuted = useReminderStore(state => state.mutedMatchIds.includes(matchId));
  const isOn = permission === 'granted' && !isMuted;
  return {
    isOn,
    toggle() {
      setReminderMuted(matchId, isOn);
      if (permission === 'undetermined') {
        requestPermission();
      } else if (permission === 'denied') {
        systemSettings.open();
      }
    },
  };
}
