import {useRef, useState} from 'react';

import {useServices} from '../../services/ServicesContext';
import {showErrorToast, showToast} from '../Common/Toast';

export const SAVE_FAILURE_MESSAGE = 'Couldn’t save it. Check your connection and free space.';

/**
 * Saves a file to the photo library. `status` is idle, denied, saving or failed, and `savedUrl` is the
 * last file saved. Toasts report a download that ends after its sheet has closed.
 */
export function useSaveFile() {
  const {photoLibrary} = useServices();
  const [status, setStatus] = useState('idle');
  const [progress, setProgress] = useState(0);
  const [savedUrl, setSavedUrl] = useState(null);
  const abortControllerRef = useRef(null);

  async function saveFile(url) {
    abortControllerRef.current = new AbortController();
    const {signal} = abortControllerRef.current;
    setProgress(0);
    setStatus('saving');
    try {
      if (!(await photoLibrary.requestPermission())) {
        setStatus('denied');
        return;
      }
      await photoLibrary.saveFile(url, {signal, onProgress: setProgress});
      setStatus('idle');
      setSavedUrl(url);
      showToast('Saved to your photos');
    } catch {
      if (signal.aborted) {
        setStatus('idle');
      } else {
        setStatus('failed');
        showErrorToast(SAVE_FAILURE_MESSAGE);
      }
    }
  }

  return {
    status,
    progress,
    savedUrl,
    saveFile,
    cancelSaving: () => abortControllerRef.current.abort(),
  };
}
