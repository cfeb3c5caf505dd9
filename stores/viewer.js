import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

/** This phone's preferences for watching streams. */
export const useViewerStore = create(
  persist(() => ({areSpoilersHidden: false}), {
    name: 'viewer',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setSpoilersHidden(areSpoilersHidden) {
  useViewerStore.setState({areSpoilersHidden});
}
