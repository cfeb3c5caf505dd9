import AsyncStorage from '@react-native-async-storage/async-storage';
import {useQueryClient} from '@tanstack/react-query';
import {createContext, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useStore} from 'zustand';

import {useAuthenticationStore} from '../../stores/authentication';
import {matchKeys} from '../api/matches';
import {useServices} from '../ServicesContext';
import {useKeepAwake} from '../useKeepAwake';
import {createUploadQueue} from './uploadQueue';
import {getHoldReason} from './uploadScheduler';
import {getNextStep} from './uploadSteps';

export const UploadQueueContext = createContext(null);

function hasActiveUpload(state) {
  return state.uploads.some(upload => !getHoldReason(upload, state) && getNextStep(upload));
}

/** Runs the app's upload queue for the signed-in user. */
export function UploadQueueProvider({children}) {
  const {uploadFiles, network} = useServices();
  const queryClient = useQueryClient();
  const [queue] = useState(() =>
    createUploadQueue({
      storage: AsyncStorage,
      uploadFiles,
      onMatchChange: () => queryClient.invalidateQueries({queryKey: matchKeys.all}),
    }),
  );

  useEffect(() => {
    // A store subscription runs before React renders, so no request carries another user's token.
    const setUser = ({userId}) => queue.setConditions({userId});
    const unsubscribeFromUser = useAuthenticationStore.subscribe(setUser);
    const unsubscribeFromNetwork = network.subscribe((isOnline, {isWifi}) =>
      queue.setConditions({isOnline, isWifi}),
    );
    const appStateSubscription = AppState.addEventListener('change', appState =>
      queue.setConditions({isForeground: appState === 'active'}),
    );
    setUser(useAuthenticationStore.getState());
    queue.start();
    return () => {
      queue.stop();
      unsubscribeFromUser();
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [queue, network]);

  // A locked phone suspends the app and its upload.
  useKeepAwake(useStore(queue.store, hasActiveUpload));

  return <UploadQueueContext value={queue}>{children}</UploadQueueContext>;
}
