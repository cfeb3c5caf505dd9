import {openSettings} from 'expo-linking';

export const systemSettings = {
  /** Opens this app's page in the system's settings. */
  open: () => openSettings(),
};
