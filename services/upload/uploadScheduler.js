import {ApiError} from '../api/errors';
import {getNextStep, isRetryable} from './uploadSteps';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60000;
const MAX_LIVE_RETRY_DELAY_MS = 4000;

function isStreaming(upload) {
  return upload.kind === 'live' && upload.state === 'capturing';
}

/**
 * Returns why `upload` may not send its next request in the store's `state`, or null when it may.
 * @returns {?('signedOut'|'failed'|'paused'|'offline'|'liveStream'|'wifi')}
 */
export function getHoldReason(upload, state) {
  if (upload.userId !== state.userId) {
    return 'signedOut';
  }
  if (upload.failure) {
    return 'failed';
  }
  if (upload.isPaused) {
    return 'paused';
  }
  if (!state.isOnline) {
    return 'offline';
  }
  if (upload.kind === 'live' || getNextStep(upload) !== 'sendChunk') {
    return null;
  }
  if (state.uploads.some(isStreaming)) {
    return 'liveStream';
  }
  return state.isWifiOnly && !state.isWifi ? 'wifi' : null;
}

/** Picks a live upload first, then one that needs a small JSON request, then the oldest. */
function selectUpload(state) {
  const candidates = state.uploads.filter(
    upload =>
      !getHoldReason(upload, state) && !state.backoffs[upload.id]?.isWaiting && getNextStep(upload),
  );
  return (
    candidates.find(isStreaming) ??
    candidates.find(upload => upload.kind === 'live') ??
    candidates.find(upload => getNextStep(upload) !== 'sendChunk') ??
    candidates[0]
  );
}

function getRetryDelayMs(upload, attemptCount) {
  const maxDelayMs = upload.kind === 'live' ? MAX_LIVE_RETRY_DELAY_MS : MAX_RETRY_DELAY_MS;
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), maxDelayMs);
}

function toFailure(error) {
  if (error.status === 404 || error.code === 'match_has_video') {
    return {message: 'This match was deleted or already has a video.', isMatchUnavailable: true};
  }
  const message =
    error instanceof ApiError ? error.message : 'This phone’s storage didn’t respond.';
  return {message, isMatchUnavailable: false};
}

/** Runs the `steps` of the uploads in `store`, one at a time. Returns the function that stops it. */
export function startUploadScheduler(store, steps) {
  const retryTimers = new Map();
  let activeRequest = null;

  function setBackoff(uploadId, backoff) {
    store.setState(({backoffs}) => ({backoffs: {...backoffs, [uploadId]: backoff}}));
  }

  function scheduleRetry(upload) {
    const attemptCount = (store.getState().backoffs[upload.id]?.attemptCount ?? 0) + 1;
    const endWait = () => setBackoff(upload.id, {attemptCount, isWaiting: false});
    retryTimers.set(upload.id, setTimeout(endWait, getRetryDelayMs(upload, attemptCount)));
    setBackoff(upload.id, {attemptCount, isWaiting: true});
  }

  async function handleFailure(upload, error) {
    if (isRetryable(error)) {
      scheduleRetry(upload);
      return;
    }
    await store.updateUpload(upload.id, {failure: toFailure(error)});
  }

  async function runNextStep(upload) {
    const controller = new AbortController();
    const onProgress = sentBytes => store.setState({transfer: {uploadId: upload.id, sentBytes}});
    activeRequest = {upload, controller};
    onProgress(0);
    try {
      await steps[getNextStep(upload)](upload, {signal: controller.signal, onProgress});
      setBackoff(upload.id, undefined);
    } catch (error) {
      if (!controller.signal.aborted) {
        await handleFailure(upload, error);
      }
    } finally {
      activeRequest = null;
      store.setState({transfer: null});
    }
  }

  function isActiveRequestObsolete(state) {
    const upload = store.getUpload(activeRequest.upload.id);
    if (!upload) {
      return false;
    }
    const isCancelled = upload.state === 'cancelled' && activeRequest.upload.state !== 'cancelled';
    return isCancelled || getHoldReason(upload, state) !== null;
  }

  function handleChange(_, previousState) {
    // A listener that changes the store makes the first argument outdated for later listeners.
    const state = store.getState();
    const hasReconnected = state.isOnline && !previousState.isOnline;
    const hasEnteredForeground = state.isForeground && !previousState.isForeground;
    if (hasReconnected || hasEnteredForeground) {
      retryTimers.forEach(clearTimeout);
      store.setState({backoffs: {}});
    } else if (activeRequest) {
      if (isActiveRequestObsolete(state)) {
        activeRequest.controller.abort();
      }
    } else if (state.isRestored) {
      const upload = selectUpload(state);
      if (upload) {
        runNextStep(upload);
      }
    }
  }

  const unsubscribe = store.subscribe(handleChange);
  return () => {
    unsubscribe();
    retryTimers.forEach(clearTimeout);
    activeRequest?.controller.abort();
  };
}
