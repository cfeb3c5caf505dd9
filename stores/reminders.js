import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

export const useReminderStore = create(
  persist(
    () => ({
      /** Matches whose reminder the user has turned off. */
      mutedMatchIds: [],
      /** Matches whose start this phone has already announced. */
      announcedMatchIds: [],
    }),
    {name: 'reminders', storage: createJSONStorage(() => AsyncStorage)},
  ),
);

export function setReminderMuted(matchId, isMuted) {
  useReminderStore.setState(({mutedMatchIds}) => {
    const otherIds = mutedMatchIds.filter(id => id !== matchId);
    return {mutedMatchIds: isMuted ? [...otherIds, matchId] : otherIds};
  });
}

const MAX_ANNOUNCED_COUNT = 50;

export function markAnnounced(matchId) {
  useReminderStore.setState(({announcedMatchIds}) => ({
    announcedMatchIds: [...announcedMatchIds, matchId].slice(-MAX_ANNOUNCED_COUNT),
  }));
}
