import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

export const useScorerStore = create(
  persist(
    () => ({
      /** Score events that the server has not stored yet, in order: `{userId, matchId, event, refusal}`. */
      taps: [],
      /** The match last scored on this phone: `{userId, token, opponent, joinedAt}`. */
      lastJoin: null,
    }),
    {name: 'scorer', storage: createJSONStorage(() => AsyncStorage)},
  ),
);
