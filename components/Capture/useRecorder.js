import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {useStore} from 'zustand';

import {createLiveTransport} from '../../services/capture/liveTransport';
import {createRecorder} from '../../services/capture/recorder';
import {useUploadQueue} from '../../services/upload/useUploads';

const FIRST_REOPEN_DELAY_MS = 500;
const REOPEN_INTERVAL_MS = 5000;

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

// The camera keeps running while iOS is merely `inactive`, such as under Control Center.
const getIsInBackground = () => AppState.currentState === 'background';

/**
 * Records into `upload`. Leaving the app or the screen, or `isBlocked`, interrupts it; it resumes
 * without a tap, because the phone usually stands unattended. Key the camera's view by `cameraKey`.
 */
export function useRecorder(upload, {isBlocked}) {
  const queue = useUploadQueue();
  const [transport] = useState(() => createLiveTransport(queue, upload.id));
  const [recorder] = useState(() => {
    const {kind, state, durationMs, totalBytes: sizeBytes} = upload;
    return createRecorder({kind, transport, initialState: {state, durationMs, sizeBytes}});
  });
  const {state, ...totals} = useStore(recorder.store);
  const [health, setHealth] = useState({status: 'good', backlogMs: 0});
  const [camera, setCamera] = useState(null);
  const [cameraKey, setCameraKey] = useState(0);
  const isInBackground = useSyncExternalStore(subscribeToAppState, getIsInBackground);
  const canRecord = useIsFocused() && !isInBackground && !isBlocked;

  useEffect(() => transport.onHealth(setHealth), [transport]);

  useEffect(() => {
    if (!canRecord) {
      recorder.interrupt();
    }
  }, [recorder, canRecord]);

  // Signing out unmounts the screen without a Stop.
  useEffect(() => () => recorder.interrupt(), [recorder]);

  // An interrupted camera session does not recover by itself, so its view is mounted again.
  useEffect(() => {
    if (state !== 'interrupted' || !canRecord) {
      return undefined;
    }
    const reopenCamera = () => setCameraKey(key => key + 1);
    const timeout = setTimeout(reopenCamera, FIRST_REOPEN_DELAY_MS);
    const interval = setInterval(reopenCamera, REOPEN_INTERVAL_MS);
    return () => {
      clearTimeout(timeout);
      clearInterval(interval);
    };
  }, [state, canRecord]);

  return {
    state,
    totals,
    health,
    cameraKey,
    canStart: camera !== null && canRecord,
    start: () => recorder.start(camera),
    end: recorder.end,
    cutFile: recorder.cutFile,
    handleCameraReady(readyCamera) {
      setCamera(readyCamera);
      if (state === 'interrupted' && canRecord) {
        recorder.start(readyCamera);
      }
    },
  };
}
