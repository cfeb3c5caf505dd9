import {use, useMemo} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

import {describeUpload} from './describeUpload';
import {UploadQueueContext} from './UploadQueueProvider';

export function useUploadQueue() {
  return use(UploadQueueContext);
}

function listOwnUploads({uploads, userId, isRestored}) {
  return uploads.filter(
    upload => isRestored && upload.userId === userId && upload.state !== 'cancelled',
  );
}

/** Returns the signed-in user's unsent videos, oldest first, as `describeUpload` gives them. */
export function useUploads() {
  const state = useStore(useUploadQueue().store);
  return useMemo(() => listOwnUploads(state).map(upload => describeUpload(upload, state)), [state]);
}

/** Returns the first of `useUploads` whose stored record satisfies `predicate`, or undefined. */
export function useUpload(predicate) {
  const {store} = useUploadQueue();
  // Without a matching upload, the progress of other uploads does not render the caller.
  const [upload, state] = useStore(
    store,
    useShallow(current => {
      const found = listOwnUploads(current).find(predicate);
      return found ? [found, current] : [];
    }),
  );
  return useMemo(() => upload && describeUpload(upload, state), [upload, state]);
}

export function useMatchUpload(matchId) {
  return useUpload(upload => upload.match.id === matchId);
}

export function useIsWifiOnly() {
  return useStore(useUploadQueue().store, state => state.isWifiOnly);
}
