import {create} from 'zustand';

export const useCaptureStore = create(() => ({
  /** The upload whose camera screen is open. */
  activeUploadId: null,
  /** Interrupted uploads whose Resume prompt the user has closed since the launch. */
  dismissedUploadIds: [],
}));

export function setActiveUploadId(activeUploadId) {
  useCaptureStore.setState({activeUploadId});
}

export function dismissResumePrompt(uploadId) {
  useCaptureStore.setState(state => ({
    dismissedUploadIds: [...state.dismissedUploadIds, uploadId],
  }));
}

export function showResumePrompt(uploadId) {
  useCaptureStore.setState(state => ({
    dismissedUploadIds: state.dismissedUploadIds.filter(id => id !== uploadId),
  }));
}
