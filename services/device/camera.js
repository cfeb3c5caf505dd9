import {Camera, CameraView} from 'expo-camera';
import {File} from 'expo-file-system';
import {useEffect, useEffectEvent, useRef, useState} from 'react';

import {RECORDING_VIDEO_BITRATE} from '../../constants/videoLimits';

// On Android, a view that is being removed unbinds every camera, also that of the view replacing it.
const MOUNT_DELAY_MS = 200;
// On iOS, a recording that starts right after onCameraReady can hang without an error.
const READY_DELAY_MS = 500;
const PROGRESS_TIMEOUT_MS = 8000;
const FINALIZATION_TIMEOUT_MS = 5000;

/** Returns a `promise` that rejects unless `restart` is called every PROGRESS_TIMEOUT_MS. */
function startWatchdog() {
  let timeout;
  let restart;
  const promise = new Promise((_, reject) => {
    restart = () => {
      clearTimeout(timeout);
      const message = `no recording progress within ${PROGRESS_TIMEOUT_MS} ms`;
      timeout = setTimeout(() => reject(new Error(message)), PROGRESS_TIMEOUT_MS);
    };
  });
  restart();
  return {promise, restart, stop: () => clearTimeout(timeout)};
}

/** Records one file with `view`. `progressListener` is the ref that receives its progress events. */
async function recordFile(view, progressListener, {maxDurationSec, onProgress}) {
  const watchdog = startWatchdog();
  let capturedAt = null;
  let recordedMs = 0;
  progressListener.current = ({duration, fileSize}) => {
    const durationMs = Math.round(1000 * duration);
    capturedAt ??= Date.now() - durationMs;
    // iOS reports progress from a timer, so a stalled recording repeats the same duration.
    if (durationMs > recordedMs) {
      recordedMs = durationMs;
      watchdog.restart();
    }
    onProgress({durationMs, sizeBytes: fileSize});
  };
  // iOS ignores videoBitrate unless a codec is named.
  const recording = view.recordAsync({maxDuration: maxDurationSec, codec: 'avc1'});
  try {
    const {uri} = await Promise.race([recording, watchdog.promise]);
    capturedAt ??= Date.now();
    const durationMs = Math.min(Date.now() - capturedAt, 1000 * maxDurationSec);
    return {uri, capturedAt, durationMs, sizeBytes: new File(uri).size};
  } catch (error) {
    view.stopRecording();
    // Recovery stores the file's size, which grows until the camera has appended its index.
    const timeout = new Promise(resolve => setTimeout(resolve, FINALIZATION_TIMEOUT_MS));
    await Promise.race([recording, timeout]);
    throw error;
  } finally {
    watchdog.stop();
    progressListener.current = null;
  }
}

/** The video camera's preview. It calls `onReady({record, stop})` once it can record. */
function RecorderView({isMuted, onReady, onError, style}) {
  const view = useRef(null);
  const progressListener = useRef(null);
  const [canMount, setCanMount] = useState(false);
  const [isOpen, setIsOpen] = useState(false);
  const reportReady = useEffectEvent(() =>
    onReady({
      record: options => recordFile(view.current, progressListener, options),
      stop: () => view.current?.stopRecording(),
    }),
  );
  useEffect(() => {
    const timeout = setTimeout(() => setCanMount(true), MOUNT_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  useEffect(() => {
    const timeout = isOpen ? setTimeout(() => reportReady(), READY_DELAY_MS) : undefined;
    return () => clearTimeout(timeout);
  }, [isOpen]);

  if (!canMount) {
    return null;
  }
  return (
    <CameraView
      ref={view}
      mode="video"
      videoQuality="1080p"
      videoBitrate={RECORDING_VIDEO_BITRATE}
      videoStabilizationMode="off"
      mute={isMuted}
      onCameraReady={() => setIsOpen(true)}
      onMountError={onError}
      onRecordingProgress={progress => progressListener.current?.(progress)}
      style={style}
    />
  );
}

/** A preview that calls `onScan(text)` for each frame with a QR code. */
function ScannerView({onScan, style}) {
  return (
    <CameraView
      barcodeScannerSettings={{barcodeTypes: ['qr']}}
      onBarcodeScanned={({data}) => onScan(data)}
      style={style}
    />
  );
}

const PERMISSION_METHODS = {
  camera: {get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync},
  microphone: {
    get: Camera.getMicrophonePermissionsAsync,
    request: Camera.requestMicrophonePermissionsAsync,
  },
};

/** A permission's `name` is `camera` or `microphone`. */
export const camera = {
  RecorderView,
  ScannerView,
  hasPermission: async name => (await PERMISSION_METHODS[name].get()).granted,
  requestPermission: async name => (await PERMISSION_METHODS[name].request()).granted,
};
