import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';

export const keepAwake = {
  /** The screen stays on while any `tag` is active. */
  setActive: (tag, isActive) => (isActive ? activateKeepAwakeAsync(tag) : deactivateKeepAwake(tag)),
};
