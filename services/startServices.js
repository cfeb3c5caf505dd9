import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';

import {restoreAuthentication} from '../stores/authentication';
import {setApiUrl} from './api/client';
import {startReminders} from './reminders/startReminders';
import {startSignOutCleanup} from './startSignOutCleanup';

/** Connects the API client, the query cache and the stores to the device `services`. */
export function startServices(services, apiUrl) {
  setApiUrl(apiUrl);
  onlineManager.setEventListener(services.network.subscribe);
  // React Query polls only while focused, so polling stops in the background.
  AppState.addEventListener('change', state => focusManager.setFocused(state === 'active'));
  startSignOutCleanup(services);
  startReminders(services, restoreAuthentication(services.secureStore));
}
