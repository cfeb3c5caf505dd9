import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

/** The team last chosen in the team switcher. Read it through `useActiveTeam`. */
export const useActiveTeamStore = create(
  persist(() => ({teamId: null}), {
    name: 'activeTeam',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setActiveTeamId(teamId) {
  useActiveTeamStore.setState({teamId});
}
